import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {Order} from '@domain/model/order';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useOrderCommands} from '../model/useOrderCommands';

interface DeleteOrdersSheetProps {
  orders: readonly Order[];
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteOrdersSheet({
  orders,
  onClose,
  onDeleted,
}: DeleteOrdersSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {deleteOrders} = useOrderCommands();
  const hasAssignedOrder = orders.some(order => order.status === 'assigned');
  return (
    <ConfirmSheet
      icon={Trash}
      tone="error"
      title={t('orders.deletion.title', {count: orders.length})}
      message={t(
        hasAssignedOrder
          ? 'orders.deletion.assignedMessage'
          : 'orders.deletion.message',
      )}
      confirmTitle={t('common.delete')}
      onConfirm={() => deleteOrders(orders).then(onDeleted)}
      onClose={onClose}
    />
  );
}
