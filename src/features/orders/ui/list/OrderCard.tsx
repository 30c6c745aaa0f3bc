import {formatTimeWindow} from '@/entities/order/model/formatTimeWindow';
import {shortenAddress} from '@/entities/order/model/shortenAddress';
import {OrderStatusTag} from '@/entities/order/ui/OrderStatusTag';
import {Card} from '@/shared/ui/Card';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import {toKstTime} from '@domain/time/kst';
import {compact} from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ListedOrder} from '../../model/filterOrders';
import {OverdueTag} from './OverdueTag';

interface OrderCardProps {
  order: ListedOrder;
  isOverdue: boolean;
  onPress(): void;
}

export function OrderCard({
  order,
  isOverdue,
  onPress,
}: OrderCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const {deliveredAt, failReason, driverName} = order;
  const progressText =
    deliveredAt === null ? (failReason ?? driverName) : toKstTime(deliveredAt);
  const timeWindow =
    order.status === 'delivered' ? null : formatTimeWindow(t, order);

  return (
    <Card onPress={onPress} className="gap-1 py-3">
      <View className="flex-row items-center gap-3">
        <Text numberOfLines={1} className="flex-1 font-bold">
          {order.label}
        </Text>
        <OrderStatusTag status={order.status} />
      </View>
      <Text numberOfLines={2} className="text-sm text-foregroundMuted">
        {compact([shortenAddress(order.address), progressText]).join(' · ')}
      </Text>
      {(isOverdue || timeWindow !== null) && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {isOverdue && <OverdueTag serviceDate={order.serviceDate} />}
          {timeWindow !== null && <Tag icon={Clock} text={timeWindow} />}
        </View>
      )}
    </Card>
  );
}
