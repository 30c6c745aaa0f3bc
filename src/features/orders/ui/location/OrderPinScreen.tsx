import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {Screen} from '@/shared/ui/Screen';
import {useTranslation} from 'react-i18next';
import {useCloseScreen} from '../../model/useCloseScreen';
import {OrderLoader} from '../OrderLoader';
import {OrderPositionPicker} from './OrderPositionPicker';

export function OrderPinScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const [{orderId}] = useScreenParams('OrderPin');
  const title = t('orders.location.title');
  return (
    <OrderLoader orderId={orderId} title={title}>
      {order => (
        <Screen title={title}>
          <OrderPositionPicker
            key={order.id}
            order={order}
            onSaved={closeScreen}
          />
        </Screen>
      )}
    </OrderLoader>
  );
}
