import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {useDateParam} from '@/shared/navigation/useDateParam';
import {useServices} from '@/shared/services/ServicesContext';
import {orderFieldsSchema} from '@domain/api/orders';
import {generateId} from '@domain/model/generateId';
import type {Order} from '@domain/model/order';
import type {OrderFields} from '@domain/orders/orderChanges';
import {StackActions, useNavigation} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

const EMPTY_DETAILS = {
  label: '',
  address: '',
  phoneNumber: '',
  instructions: '',
  windowStart: null,
  windowEnd: null,
};

export type OrderForm = SchemaForm<OrderFields, OrderFields>;

interface OrderFormModel {
  form: OrderForm;
  submission: FormSubmission;
}

export function useOrderCreateForm(): OrderFormModel & {
  showCreatedOrder(): void;
} {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const navigation = useNavigation();
  const [serviceDate] = useDateParam('OrderCreate');
  const [orderId] = useState(() => generateId());
  const form = useSchemaForm<OrderFields, OrderFields>(orderFieldsSchema, {
    ...EMPTY_DETAILS,
    serviceDate,
  });
  const submission = useFormSubmission(form, async fields => {
    await callApi('createOrder', {...fields, orderId});
    toasts.showToast(t('orders.form.added'));
  });
  return {
    form,
    submission,
    showCreatedOrder: () =>
      navigation.dispatch(
        StackActions.replace('OrderDetail', {orderId, origin: 'create'}),
      ),
  };
}

function toFormValues(order: Order): OrderFields {
  return {
    ...pick(order, [
      'label',
      'address',
      'serviceDate',
      'windowStart',
      'windowEnd',
    ]),
    phoneNumber: order.phoneNumber ?? '',
    instructions: order.instructions ?? '',
  };
}

export function useOrderEditForm(order: Order): OrderFormModel {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const form = useSchemaForm<OrderFields, OrderFields>(
    orderFieldsSchema,
    toFormValues(order),
  );
  // Save sends every field, so the untouched ones follow another manager's changes.
  const {reset} = form;
  useEffect(() => {
    reset(toFormValues(order), {
      keepDirtyValues: true,
      keepDirty: true,
      keepErrors: true,
      keepIsSubmitted: true,
    });
  }, [reset, order]);
  const submission = useFormSubmission(form, async fields => {
    await callApi('updateOrder', {...fields, orderId: order.id});
    toasts.showToast(t('common.saved'));
  });
  return {form, submission};
}
