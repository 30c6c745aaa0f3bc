import type {DateTimeInputProps} from '@/shared/platform/components';
import {TextInput} from 'react-native';

/** Takes the picked date or time as text. */
export function FakeDateTimeInput({
  label,
  value,
  onChange,
}: DateTimeInputProps): React.JSX.Element {
  return (
    <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
  );
}
