import {useFormatters} from '@/shared/i18n/useFormatters';
import {TONE_STYLES, type Tone} from '@/shared/theme/tones';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {SectionHeading} from '@/shared/ui/SectionHeading';
import {Text} from '@/shared/ui/Text';
import type {OrderEvent, OrderEventType} from '@domain/model/order';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {compact} from 'es-toolkit';
import type {LucideIcon} from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const EVENT_STYLES: Record<OrderEventType, {icon: LucideIcon; tone: Tone}> = {
  created: {icon: Package, tone: 'neutral'},
  assigned: {icon: Truck, tone: 'brand'},
  unassigned: {icon: UserMinus, tone: 'neutral'},
  delivered: {icon: Check, tone: 'success'},
  failed: {icon: X, tone: 'error'},
  reopened: {icon: Undo2, tone: 'neutral'},
  rescheduled: {icon: CalendarClock, tone: 'warning'},
};

interface TimelineEntryProps {
  event: OrderEvent;
  isLast: boolean;
}

function TimelineEntry({event, isLast}: TimelineEntryProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate, formatDateTime} = useFormatters();
  const {type, occurredAt, serviceDate, driverName, failReason} = event;
  const {icon, tone} = EVENT_STYLES[type];
  const {backgroundClassName, iconColor} = TONE_STYLES[tone];

  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <View
          className={cn(
            'h-8 w-8 items-center justify-center rounded-full',
            backgroundClassName,
          )}>
          <Icon icon={icon} size={16} color={iconColor} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-outline" />}
      </View>
      <View className={cn('flex-1 pt-1', !isLast && 'pb-4')}>
        <Text className="font-medium">
          {compact([
            t(`orders.events.${type}`),
            serviceDate && formatDate(serviceDate),
          ]).join(' → ')}
        </Text>
        <Text className="text-sm text-foregroundMuted">
          {compact([formatDateTime(occurredAt), driverName, failReason]).join(
            ' · ',
          )}
        </Text>
      </View>
    </View>
  );
}

export function OrderTimeline({
  events,
}: {
  events: readonly OrderEvent[];
}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeading title={t('orders.detail.timeline')} />
      <Card>
        {events.map((event, index) => (
          <TimelineEntry
            key={index}
            event={event}
            isLast={index === events.length - 1}
          />
        ))}
      </Card>
    </>
  );
}
