import {OrderStatusTag} from '@/entities/order/ui/OrderStatusTag';
import {MapView} from '@/shared/map/MapView';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import type {Order} from '@domain/model/order';
import {getOrderPosition} from '@domain/orders/orderChanges';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MissingLocationCard} from '../location/MissingLocationCard';

interface OrderSummaryProps {
  order: Order;
  /** Sets the map's height. */
  mapClassName: string;
}

export function OrderSummary({
  order,
  mapClassName,
}: OrderSummaryProps): React.JSX.Element {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const position = getOrderPosition(order);
  const {id, label, address, status, failReason} = order;
  const openPinPicker = (): void => openScreen('OrderPin', {orderId: id});

  return (
    <>
      <Card className="overflow-hidden p-0">
        {position && (
          <MapView
            mode="static"
            className={mapClassName}
            markers={[{id, kind: 'pin', position}]}
          />
        )}
        {position && status !== 'delivered' && (
          <Button
            title={t('orders.location.movePin')}
            icon={MapPinned}
            variant="link"
            size="small"
            onPress={openPinPicker}
            className="absolute right-3 top-3 border border-outline bg-card"
          />
        )}
        <View className="gap-1 p-4">
          <View className="flex-row items-center gap-3">
            <Text
              role="heading"
              aria-level={2}
              className="flex-1 text-xl font-bold">
              {label}
            </Text>
            <OrderStatusTag status={status} />
          </View>
          <Text selectable className="text-foregroundMuted">
            {address}
          </Text>
          {failReason !== null && (
            <Notice
              message={t('orders.detail.failReason', {failReason})}
              className="mt-2"
            />
          )}
        </View>
      </Card>
      {!position && status !== 'new' && (
        <MissingLocationCard order={order} onPickOnMap={openPinPicker} />
      )}
    </>
  );
}
