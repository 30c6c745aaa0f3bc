import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import type {Order} from '@domain/model/order';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useCloseScreen} from '../../model/useCloseScreen';
import {DeleteOrdersSheet} from '../DeleteOrdersSheet';
import {OrderLoader} from '../OrderLoader';
import {CreatedOrderBar, RescheduleBar} from './OrderBottomBars';
import {OrderDetailContent} from './OrderDetailContent';

function OrderActions({order}: {order: Order}): React.JSX.Element {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const openScreen = useOpenScreen();
  const deleteSheet = useDisclosure();
  return (
    <>
      <IconButton
        icon={Pencil}
        variant="header"
        label={t('orders.form.edit')}
        onPress={() => openScreen('OrderEdit', {orderId: order.id})}
      />
      <IconButton
        icon={Trash}
        variant="header"
        label={t('orders.deletion.action')}
        onPress={deleteSheet.open}
      />
      {deleteSheet.isOpen && (
        <DeleteOrdersSheet
          orders={[order]}
          onDeleted={closeScreen}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}

export function OrderDetailScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const [{orderId, origin}] = useScreenParams('OrderDetail');
  const title = t('orders.detail.title');
  return (
    <OrderLoader orderId={orderId} title={title}>
      {order => (
        <Screen
          title={title}
          actions={
            order.status !== 'delivered' && <OrderActions order={order} />
          }>
          <OrderDetailContent order={order} />
          {origin === 'create' ? (
            <CreatedOrderBar order={order} />
          ) : (
            <RescheduleBar order={order} />
          )}
        </Screen>
      )}
    </OrderLoader>
  );
}
