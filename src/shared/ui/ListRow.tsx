import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Card} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';

const ROW_CLASS_NAME =
  'min-h-14 flex-row items-center gap-3 border-t border-outline px-4 py-2.5';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  value?: string;
  /** A tag, or a control if the row has no `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): unknown;
}

/** A card of ListRows. The negative margin hides the first row's divider. */
export function ListGroup({children}: PropsWithChildren): React.JSX.Element {
  return (
    <Card className="overflow-hidden p-0">
      <View className="-mt-px">{children}</View>
    </Card>
  );
}

export function ListRow({
  title,
  description,
  icon,
  value,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): React.JSX.Element {
  const content = (
    <>
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'error' : 'foregroundMuted'} />
      )}
      <View className="flex-1">
        <Text className={cn('font-medium', isDestructive && 'text-error')}>
          {title}
        </Text>
        {description !== undefined && (
          <Text className="text-sm text-foregroundMuted">{description}</Text>
        )}
      </View>
      {value !== undefined && (
        <Text className="max-w-[55%] text-right text-foregroundMuted">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={cn(ROW_CLASS_NAME, 'hover:bg-background active:bg-control')}>
      {content}
      <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
    </Pressable>
  );
}
