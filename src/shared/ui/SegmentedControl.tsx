import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {Pressable, View} from 'react-native';
import type {Option} from './option';
import {Text} from './Text';

interface SegmentedControlProps<TValue> {
  /** The accessible name. */
  label: string;
  options: readonly Option<TValue>[];
  value: TValue | null;
  onChange(value: TValue): unknown;
}

export function SegmentedControl<TValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): React.JSX.Element {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl bg-control p-0.5">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 rounded-xl p-0.5 active:opacity-70">
            <View
              className={cn(
                'grow items-center justify-center rounded-[10px] border px-1',
                isSelected
                  ? 'border-outline bg-card'
                  : 'border-transparent bg-control',
              )}>
              <Text
                className={cn(
                  'text-center',
                  isSelected
                    ? 'font-bold text-brandText'
                    : 'font-medium text-foregroundMuted',
                )}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
