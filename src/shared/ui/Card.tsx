import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?(): unknown;
  accessibilityLabel?: string;
  isSelected?: boolean;
  className?: string;
}

export function Card({
  onPress,
  accessibilityLabel,
  isSelected = false,
  className,
  children,
}: CardProps): React.JSX.Element {
  const cardClassName = cn(
    'rounded-2xl border bg-card p-4',
    isSelected ? 'border-brand' : 'border-outline',
    className,
  );
  if (!onPress) {
    return <View className={cardClassName}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={cn(cardClassName, 'active:bg-control')}>
      {children}
    </Pressable>
  );
}
