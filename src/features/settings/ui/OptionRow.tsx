import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {ListRow} from '@/shared/ui/ListRow';
import type {Option} from '@/shared/ui/option';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import type {LucideIcon} from 'lucide-react-native';

interface OptionRowProps<TValue> {
  icon: LucideIcon;
  title: string;
  options: readonly Option<TValue>[];
  value: TValue | undefined;
  /** Shown while `value` is undefined. */
  placeholder?: string;
  onChange(value: TValue): Promise<void>;
}

/** A row that shows the current choice and opens a sheet to change it. */
export function OptionRow<TValue>({
  placeholder,
  onChange,
  ...sheetProps
}: OptionRowProps<TValue>): React.JSX.Element {
  const {icon, title, options, value} = sheetProps;
  const sheet = useDisclosure();
  const change = useAsyncAction(onChange);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={
          options.find(option => option.value === value)?.label ?? placeholder
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          {...sheetProps}
          onSelect={change.run}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
