import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {IconButton} from '@/shared/ui/IconButton';
import {QueryList} from '@/shared/ui/QueryList';
import {Screen} from '@/shared/ui/Screen';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {useOrdersScreen} from '../../model/useOrdersScreen';
import {UnlocatedOrderSheet} from '../location/UnlocatedOrderSheet';
import {OrderCard} from './OrderCard';
import {OrderNotices} from './OrderNotices';
import {OrdersEmptyState} from './OrdersEmptyState';
import {OrdersToolbar} from './OrdersToolbar';
import {StatusFilter} from './StatusFilter';
import {useOrderColumns} from './useOrderColumns';

export function OrdersScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const model = useOrdersScreen();
  const {serviceDate, openOrder, unlocatedOrder} = model;
  const columns = useOrderColumns(serviceDate);
  const isWideScreen = useIsWideScreen();
  const phoneSearch = useDisclosure();

  const headerActions = (
    <>
      <IconButton
        icon={Search}
        variant="header"
        label={t('orders.list.search')}
        onPress={phoneSearch.open}
      />
      <IconButton
        icon={ClipboardPaste}
        variant="header"
        label={t('orders.import.open')}
        onPress={model.openImport}
      />
      <IconButton
        icon={Plus}
        variant="header"
        label={t('orders.form.add')}
        onPress={model.openCreateForm}
      />
    </>
  );

  return (
    <Screen
      title={t('navigation.sections.orders')}
      actions={!isWideScreen && headerActions}>
      <OrdersToolbar model={model} phoneSearch={phoneSearch} />
      <QueryList
        query={model.ordersQuery}
        header={
          <>
            <StatusFilter
              counts={model.statusCounts}
              value={model.statusFilter}
              onChange={model.setStatusFilter}
            />
            <OrderNotices overdueOrders={model.overdueOrders} />
          </>
        }
        table={{columns, onRowPress: openOrder}}
        renderItem={order => (
          <OrderCard
            order={order}
            isOverdue={order.serviceDate < serviceDate}
            onPress={() => openOrder(order)}
          />
        )}
        emptyState={<OrdersEmptyState model={model} />}
      />
      {unlocatedOrder && (
        <UnlocatedOrderSheet
          order={unlocatedOrder}
          onClose={model.closeLocationSheet}
        />
      )}
    </Screen>
  );
}
