import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {useServices} from '@/shared/services/ServicesContext';
import {orderFieldsSchema} from '@domain/api/orders';
import type {Order} from '@domain/model/order';
import {useTranslation} from 'react-i18next';

const addressSchema = orderFieldsSchema.pick(['address']);

interface AddressCorrection {
  form: SchemaForm<{address: string}, {address: string}>;
  submission: FormSubmission;
}

export function useAddressCorrection(
  order: Order,
  onCorrected: () => void,
): AddressCorrection {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const form = useSchemaForm(addressSchema, {address: order.address});
  const submission = useFormSubmission(form, async ({address}) => {
    await callApi('correctOrderAddress', {orderId: order.id, address});
    toasts.showToast(t('orders.location.saved'));
    onCorrected();
  });
  return {form, submission};
}
