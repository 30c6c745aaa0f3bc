import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {Pressable, View} from 'react-native';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange(value: boolean): unknown;
  isDisabled?: boolean;
}

export function Switch({
  label,
  value,
  onChange,
  isDisabled = false,
}: SwitchProps): React.JSX.Element {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={cn(
        'h-11 justify-center rounded-full active:opacity-70',
        isDisabled && 'opacity-40',
      )}>
      <View
        className={cn(
          'w-12 rounded-full p-0.5',
          value ? 'items-end bg-brand' : 'items-start bg-neutralSolid',
        )}>
        <View className="h-6 w-6 rounded-full bg-onSolid" />
      </View>
    </Pressable>
  );
}
