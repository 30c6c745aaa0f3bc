import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import type {RouteStop} from '@domain/model/route';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

const BACKGROUND_CLASS_NAMES = {
  pending: 'bg-control',
  delivered: 'bg-successSubtle',
  failed: 'bg-errorSubtle',
};

interface StopBadgeProps {
  stop: Pick<RouteStop, 'seq' | 'status'>;
  /** Marks the next stop. It must carry white text. */
  highlightColor?: string;
}

/** A pending stop's number, or the icon of its result. */
export function StopBadge({
  stop: {seq, status},
  highlightColor,
}: StopBadgeProps): React.JSX.Element {
  return (
    <View
      className={cn(
        'h-7 w-7 items-center justify-center rounded-full',
        BACKGROUND_CLASS_NAMES[status],
      )}
      style={highlightColor ? {backgroundColor: highlightColor} : undefined}>
      {status === 'delivered' && (
        <Icon icon={Check} size={16} color="success" />
      )}
      {status === 'failed' && <Icon icon={X} size={16} color="error" />}
      {status === 'pending' && (
        <Text
          allowFontScaling={false}
          className={cn(
            'text-sm font-bold',
            highlightColor ? 'text-onSolid' : 'text-foregroundMuted',
          )}>
          {seq}
        </Text>
      )}
    </View>
  );
}
