import {
  DateTimeField,
  type DateTimeFieldProps,
} from '@/shared/ui/DateTimeField';
import {Field, type FieldProps} from '@/shared/ui/Field';
import type {Option} from '@/shared/ui/option';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Select} from '@/shared/ui/Select';
import {TextField, type TextFieldProps} from '@/shared/ui/TextField';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

// Each component binds one control of the design system to a field of a form.

interface FieldBinding<TInput extends FieldValues, TOutput> {
  control: Control<TInput, unknown, TOutput>;
  name: FieldPath<TInput>;
}

export function FormTextField<TInput extends FieldValues, TOutput>({
  control,
  name,
  ...props
}: FieldBinding<TInput, TOutput> & TextFieldProps): React.JSX.Element {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

interface ChoiceFieldProps extends FieldProps {
  options: readonly Option<string | null>[];
}

export function FormSelectField<TInput extends FieldValues, TOutput>({
  control,
  name,
  options,
  ...props
}: FieldBinding<TInput, TOutput> & ChoiceFieldProps): React.JSX.Element {
  const {field, fieldState} = useController({control, name});
  return (
    <Field {...props} errorMessage={fieldState.error?.message}>
      <Select
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}

export function FormSegmentedField<TInput extends FieldValues, TOutput>({
  control,
  name,
  options,
  ...props
}: FieldBinding<TInput, TOutput> & ChoiceFieldProps): React.JSX.Element {
  const {field, fieldState} = useController({control, name});
  return (
    <Field {...props} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

// Every date and time schema refuses empty text.
const INCOMPLETE_VALUE = '';

interface FormDateTimeFieldProps
  extends FieldProps, Pick<DateTimeFieldProps, 'mode'> {
  isOptional?: boolean;
}

export function FormDateTimeField<TInput extends FieldValues, TOutput>({
  control,
  name,
  isOptional = false,
  ...props
}: FieldBinding<TInput, TOutput> & FormDateTimeFieldProps): React.JSX.Element {
  const {field, fieldState} = useController({control, name});
  const {t} = useTranslation();
  const errorMessage =
    field.value === INCOMPLETE_VALUE
      ? t('validation.incomplete')
      : fieldState.error?.message;
  return (
    <DateTimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      onIncomplete={() => field.onChange(INCOMPLETE_VALUE)}
      errorMessage={errorMessage}
    />
  );
}
