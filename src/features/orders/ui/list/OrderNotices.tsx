import {useUnlocatedOrders} from '@/entities/order/model/orderQueries';
import {GeocodingProgress} from '@/entities/order/ui/GeocodingProgress';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import type {Order} from '@domain/model/order';
import {partition} from 'es-toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOrderCommands} from '../../model/useOrderCommands';
import {RescheduleSheet} from '../RescheduleSheet';

/** The work that keeps orders from being dispatched, each with its next action. */
export function OrderNotices({
  overdueOrders,
}: {
  overdueOrders: readonly Order[];
}): React.JSX.Element {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const retry = useAsyncAction(useOrderCommands().retryGeocoding);
  const [ordersToMove, setOrdersToMove] = useState<readonly Order[] | null>(
    null,
  );
  const [pendingOrders, unlocatedOrders] = partition(
    useUnlocatedOrders().data ?? [],
    order => order.status === 'new',
  );
  const retryableOrders = unlocatedOrders.filter(
    order => order.geocodeFailure?.status === 'unavailable',
  );

  return (
    <>
      {pendingOrders.length > 0 && (
        <Card>
          <GeocodingProgress />
        </Card>
      )}
      {retryableOrders.length > 0 && (
        <Notice
          icon={CloudAlert}
          message={t('orders.location.unavailable', {
            count: retryableOrders.length,
          })}
          action={{
            title: t('orders.location.search'),
            onPress: () => retry.run(retryableOrders),
          }}
        />
      )}
      {unlocatedOrders.length > 0 && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          message={t('orders.location.count', {count: unlocatedOrders.length})}
          action={{
            title: t('orders.location.title'),
            onPress: () => openScreen('OrderLocations'),
          }}
        />
      )}
      {overdueOrders.length > 0 && (
        <Notice
          tone="brand"
          icon={CalendarClock}
          message={t('orders.list.overdue', {count: overdueOrders.length})}
          action={{
            title: t('orders.rescheduling.moveToToday'),
            onPress: () => setOrdersToMove(overdueOrders),
          }}
        />
      )}
      {ordersToMove && (
        <RescheduleSheet
          orders={ordersToMove}
          onClose={() => setOrdersToMove(null)}
        />
      )}
    </>
  );
}
