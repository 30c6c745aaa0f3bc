import {FormScreen} from '@/shared/form/FormScreen';
import {useTranslation} from 'react-i18next';
import {useOrderCreateForm} from '../../model/useOrderForm';
import {OrderFormFields} from './OrderFormFields';

export function OrderCreateScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission, showCreatedOrder} = useOrderCreateForm();
  return (
    <FormScreen
      title={t('orders.form.add')}
      submission={submission}
      onSaved={showCreatedOrder}>
      <OrderFormFields form={form} />
    </FormScreen>
  );
}
