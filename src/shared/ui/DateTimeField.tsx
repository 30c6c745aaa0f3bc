import {
  usePlatformComponents,
  type DateTimeInputProps,
} from '@/shared/platform/components';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';

export type DateTimeFieldProps = FieldProps &
  Omit<DateTimeInputProps, 'isInvalid'>;

export function DateTimeField({
  mode,
  value,
  onChange,
  onClear,
  onIncomplete,
  ...fieldProps
}: DateTimeFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const {DateTimeInput} = usePlatformComponents();
  const {label, errorMessage} = fieldProps;
  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <DateTimeInput
            mode={mode}
            label={label}
            value={value}
            isInvalid={errorMessage !== undefined}
            onChange={onChange}
            onClear={onClear}
            onIncomplete={onIncomplete}
          />
        </View>
        {onClear && Boolean(value) && (
          <IconButton
            icon={X}
            label={t('common.clearField', {label})}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
