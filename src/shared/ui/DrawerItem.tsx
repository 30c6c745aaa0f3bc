import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Platform, Pressable} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface DrawerItemProps {
  icon: LucideIcon;
  title: string;
  onPress(): unknown;
  /** A link opens a section; a button performs an action. */
  role?: 'link' | 'button';
  isSelected?: boolean;
  badge?: ReactNode;
}

export function DrawerItem({
  icon,
  title,
  onPress,
  role = 'button',
  isSelected = false,
  badge,
}: DrawerItemProps): React.JSX.Element {
  return (
    <Pressable
      role={role}
      aria-current={isSelected ? 'page' : undefined}
      // ARIA allows aria-selected on no link, and phones know no aria-current.
      aria-selected={Platform.OS === 'web' ? undefined : isSelected}
      onPress={() => onPress()}
      className={cn(
        'min-h-[52px] flex-row items-center gap-3 rounded-2xl border px-4 active:opacity-70',
        isSelected ? 'border-brand bg-brandSubtle' : 'border-outline bg-card',
      )}>
      <Icon
        icon={icon}
        size={22}
        color={isSelected ? 'brandText' : 'foregroundMuted'}
      />
      <Text
        className={cn(
          'flex-1',
          isSelected ? 'font-bold text-brandText' : 'font-medium',
        )}>
        {title}
      </Text>
      {badge}
    </Pressable>
  );
}
