import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {Option} from './option';
import {OptionSheet} from './OptionSheet';
import {SelectButton} from './SelectButton';

interface SelectProps<TValue> {
  /** The accessible name and the title of the sheet. */
  label: string;
  options: readonly Option<TValue>[];
  value: TValue | undefined;
  onChange(value: TValue): unknown;
  isInvalid?: boolean;
  className?: string;
}

export function Select<TValue>({
  label,
  options,
  value,
  onChange,
  isInvalid,
  className,
}: SelectProps<TValue>): React.JSX.Element {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <SelectButton
        label={label}
        text={selectedOption?.label ?? null}
        isInvalid={isInvalid}
        className={className}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
