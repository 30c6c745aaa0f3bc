import {useTheme} from '@/shared/theme/ThemeProvider';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useState, type ChangeEvent, type FocusEvent} from 'react';
import type {DateTimeInputProps} from '../components';

export function WebDateTimeInput({
  mode,
  label,
  value,
  isInvalid,
  onChange,
  onClear,
  onIncomplete,
}: DateTimeInputProps): React.JSX.Element {
  const {colorScheme} = useTheme();
  // A partly typed value reads as empty text. Showing `value` in its place would undo the keystroke.
  const [typedValue, setTypedValue] = useState<string | null>(null);

  function handleChange({target}: ChangeEvent<HTMLInputElement>): void {
    setTypedValue(target.value);
    if (target.value !== '') {
      onChange(target.value);
    }
  }

  function handleBlur({target}: FocusEvent<HTMLInputElement>): void {
    setTypedValue(null);
    if (target.validity.badInput) {
      onIncomplete?.();
    } else if (target.value === '') {
      onClear?.();
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={typedValue ?? value ?? ''}
      max={mode === 'date' ? '2099-12-31' : undefined}
      onChange={handleChange}
      onBlur={handleBlur}
      style={{colorScheme}}
      className={cn(
        'h-12 w-full min-w-0 rounded-xl border bg-card px-3.5 font-sans text-base text-foreground outline-none focus-within:border-brand',
        isInvalid ? 'border-error' : 'border-outline',
      )}
    />
  );
}
