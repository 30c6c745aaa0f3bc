import {useTheme} from '@/shared/theme/ThemeProvider';
import type {DateTimeInputProps} from '../components';

export function WebDateTimeInput({
  mode,
  label,
  value,
  isInvalid,
  onChange,
}: DateTimeInputProps): React.JSX.Element {
  const {colorScheme} = useTheme();

  function handleChange({target}: React.ChangeEvent<HTMLInputElement>): void {
    // A partly typed value reads as empty.
    if (target.value !== '') {
      onChange(target.value);
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value ?? ''}
      max={mode === 'date' ? '2099-12-31' : undefined}
      onChange={handleChange}
      style={{colorScheme}}
      className={`h-12 w-full min-w-0 rounded-xl border bg-card px-3.5 font-sans text-base text-foreground outline-none focus:border-brand ${isInvalid ? 'border-error' : 'border-outline'}`}
    />
  );
}
