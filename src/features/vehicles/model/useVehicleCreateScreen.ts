import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {useServices} from '@/shared/services/ServicesContext';
import type {CallableRequest} from '@domain/api/callables';
import {vehicleFieldsSchema} from '@domain/api/vehicles';
import {useTranslation} from 'react-i18next';

const EMPTY_VALUES = {
  plate: '',
  model: '',
  fuelType: 'diesel',
  initialOdometerKm: '',
};

interface VehicleCreateScreenModel {
  form: SchemaForm<typeof EMPTY_VALUES, CallableRequest<'createVehicle'>>;
  submission: FormSubmission;
}

export function useVehicleCreateScreen(): VehicleCreateScreenModel {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const form = useSchemaForm(vehicleFieldsSchema, EMPTY_VALUES);
  const submission = useFormSubmission(form, async fields => {
    await callApi('createVehicle', fields);
    toasts.showToast(t('vehicles.added', {plate: fields.plate}));
  });
  return {form, submission};
}
