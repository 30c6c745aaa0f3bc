import {formatKm} from '@/shared/i18n/formatters';
import {Field, FieldError} from '@/shared/ui/Field';
import {Input} from '@/shared/ui/Input';
import {Text} from '@/shared/ui/Text';
import {subtractKm} from '@domain/geo/tenths';
import {parseNumber} from '@domain/text/normalizeText';
import {
  useController,
  useFormContext,
  type UseControllerReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {EnteredReadings, TripFormInput} from '../../model/tripForm';

type ReadingName = keyof EnteredReadings;

interface ReadingInputProps extends UseControllerReturn<
  TripFormInput,
  ReadingName
> {
  label: string;
  returnKeyType?: 'next';
  onSubmitEditing(): unknown;
}

function ReadingInput({
  label,
  field,
  fieldState,
  ...inputProps
}: ReadingInputProps): React.JSX.Element {
  // With large text, a six-digit reading leaves no room for the unit.
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <Field label={label} className="flex-1">
      <Input
        {...inputProps}
        ref={field.ref}
        label={label}
        value={field.value}
        isInvalid={fieldState.invalid}
        inputMode="decimal"
        unit={hasLargeText ? undefined : 'km'}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
}

/** The two readings side by side, above their error or the distance between them. */
export function ReadingFields({
  onSubmit,
}: {
  onSubmit(): unknown;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {setFocus} = useFormContext<TripFormInput>();
  const start = useController<TripFormInput, ReadingName>({
    name: 'odometerStartKm',
    rules: {deps: 'odometerEndKm'},
  });
  const end = useController<TripFormInput, ReadingName>({
    name: 'odometerEndKm',
  });
  const error = start.fieldState.error ?? end.fieldState.error;
  const distanceKm = subtractKm(
    parseNumber(end.field.value),
    parseNumber(start.field.value),
  );

  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        <ReadingInput
          {...start}
          label={t('tripLog.fields.manualOdometerStartKm')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('odometerEndKm')}
        />
        <ReadingInput
          {...end}
          label={t('tripLog.fields.manualOdometerEndKm')}
          onSubmitEditing={onSubmit}
        />
      </View>
      {error?.message ? (
        <FieldError message={error.message} />
      ) : (
        <View accessible className="flex-row justify-between">
          <Text className="text-sm text-foregroundMuted">
            {t('tripLog.fields.distanceKm')}
          </Text>
          <Text className="text-sm font-bold">
            {distanceKm >= 0 ? formatKm(distanceKm) : '–'}
          </Text>
        </View>
      )}
    </View>
  );
}
