import {IconButton} from '@/shared/ui/IconButton';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import type {Order} from '@domain/model/order';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteOrdersSheet} from '../DeleteOrdersSheet';
import {RescheduleSheet} from '../RescheduleSheet';

interface BulkAction {
  step: 'menu' | 'reschedule' | 'delete';
  /** Fixed when the menu opens, so that an order that arrives meanwhile is not changed unseen. */
  orders: readonly Order[];
}

/** Moves or deletes the listed orders, for example after an import of the wrong file or to the wrong date. */
export function BulkActionsButton({
  listedOrders,
}: {
  listedOrders: readonly Order[];
}): React.JSX.Element {
  const {t} = useTranslation();
  const [action, setAction] = useState<BulkAction | null>(null);
  const orders = listedOrders.filter(order => order.status !== 'delivered');
  const closeSheet = (): void => setAction(null);

  return (
    <>
      <IconButton
        icon={ListChecks}
        label={t('orders.list.bulkActions')}
        isDisabled={orders.length === 0}
        onPress={() => setAction({step: 'menu', orders})}
        className="h-12 w-12 border border-outline bg-card"
      />
      {action?.step === 'menu' && (
        <Sheet
          icon={ListChecks}
          title={t('orders.list.bulkActions')}
          message={t('orders.list.bulkMessage', {count: action.orders.length})}
          onClose={closeSheet}>
          <ListGroup>
            <ListRow
              icon={CalendarClock}
              title={t('orders.rescheduling.action')}
              onPress={() => setAction({...action, step: 'reschedule'})}
            />
            <ListRow
              icon={Trash}
              title={t('common.delete')}
              isDestructive
              onPress={() => setAction({...action, step: 'delete'})}
            />
          </ListGroup>
        </Sheet>
      )}
      {action?.step === 'reschedule' && (
        <RescheduleSheet orders={action.orders} onClose={closeSheet} />
      )}
      {action?.step === 'delete' && (
        <DeleteOrdersSheet orders={action.orders} onClose={closeSheet} />
      )}
    </>
  );
}
