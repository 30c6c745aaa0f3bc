import {FormScreen} from '@/shared/form/FormScreen';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {Notice} from '@/shared/ui/Notice';
import type {Order} from '@domain/model/order';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {useOrderEditForm} from '../../model/useOrderForm';
import {OrderLoader} from '../OrderLoader';
import {OrderFormFields} from './OrderFormFields';

function OrderEditForm({order}: {order: Order}): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission} = useOrderEditForm(order);
  return (
    <FormScreen title={t('orders.form.edit')} submission={submission}>
      {order.status === 'assigned' && (
        <Notice
          tone="brand"
          icon={Truck}
          message={t('orders.form.assignedNotice')}
        />
      )}
      <OrderFormFields form={form} />
    </FormScreen>
  );
}

export function OrderEditScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const [{orderId}] = useScreenParams('OrderEdit');
  return (
    <OrderLoader orderId={orderId} title={t('orders.form.edit')}>
      {order => <OrderEditForm key={order.id} order={order} />}
    </OrderLoader>
  );
}
