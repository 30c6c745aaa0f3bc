import {cn} from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import type {Option} from './option';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface OptionSheetProps<TValue> extends Omit<SheetProps, 'children'> {
  options: readonly Option<TValue>[];
  value?: TValue;
  onSelect(value: TValue): unknown;
}

/** Lists choices, and closes when one is chosen. */
export function OptionSheet<TValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<TValue>): React.JSX.Element {
  function selectOption(option: Option<TValue>): void {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} className="gap-2">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              className={cn(
                'min-h-14 flex-row items-center gap-3 rounded-2xl border px-4 py-2 active:opacity-70',
                isSelected
                  ? 'border-brand bg-brandSubtle'
                  : 'border-outline bg-card',
              )}>
              <View className="flex-1">
                <Text
                  className={
                    isSelected ? 'font-bold text-brandText' : 'font-medium'
                  }>
                  {option.label}
                </Text>
                {option.description !== undefined && (
                  <Text className="text-sm text-foregroundMuted">
                    {option.description}
                  </Text>
                )}
              </View>
              {isSelected && <Icon icon={Check} color="brandText" />}
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
