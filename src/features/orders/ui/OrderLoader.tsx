import {useOrder} from '@/entities/order/model/orderQueries';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import type {Order} from '@domain/model/order';
import PackageX from 'lucide-react-native/icons/package-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface OrderLoaderProps {
  orderId: string;
  title: string;
  /** Renders the whole screen. */
  children(order: Order): ReactNode;
}

/** Shows the loading, error and missing states of a screen about one order. */
export function OrderLoader({
  orderId,
  title,
  children,
}: OrderLoaderProps): ReactNode {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const orderQuery = useOrder(orderId);
  if (orderQuery.data) {
    return children(orderQuery.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={orderQuery}>
        {() => (
          <EmptyState
            icon={PackageX}
            tone="neutral"
            title={t('orders.detail.missing')}>
            <Button
              title={t('orders.detail.openList')}
              variant="secondary"
              onPress={() => openScreen('Orders')}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
