import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {
  useWarnedSubmission,
  type SubmitWarning,
  type WarnedSubmission,
} from '@/shared/form/useWarnedSubmission';
import {formatKmValue} from '@/shared/i18n/formatters';
import {useServices} from '@/shared/services/ServicesContext';
import type {CallableRequest} from '@domain/api/callables';
import {vehicleFieldsSchema} from '@domain/api/vehicles';
import type {Vehicle} from '@domain/model/vehicle';
import {isStandardPlate} from '@domain/vehicles/plate';
import {useTranslation} from 'react-i18next';

type VehicleFields = CallableRequest<'createVehicle'>;
type VehicleInput = Record<keyof VehicleFields, string>;

interface VehicleFormScreenModel {
  form: SchemaForm<VehicleInput, VehicleFields>;
  submission: WarnedSubmission;
}

export function useVehicleFormScreen(
  vehicle: Vehicle | undefined,
): VehicleFormScreenModel {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const form = useSchemaForm<VehicleInput, VehicleFields>(vehicleFieldsSchema, {
    plate: vehicle?.plate ?? '',
    model: vehicle?.model ?? '',
    fuelType: vehicle?.fuelType ?? 'diesel',
    initialOdometerKm: vehicle ? formatKmValue(vehicle.initialOdometerKm) : '',
  });

  async function saveVehicle(fields: VehicleFields): Promise<void> {
    if (vehicle) {
      await callApi('updateVehicle', {...fields, vehicleId: vehicle.id});
      toasts.showToast(t('common.saved'));
    } else {
      const {isRestored} = await callApi('createVehicle', fields);
      toasts.showToast(
        t(isRestored ? 'vehicles.restored' : 'vehicles.added', {
          plate: fields.plate,
        }),
      );
    }
  }

  function findPlateWarning({plate}: VehicleFields): SubmitWarning | null {
    if (plate === vehicle?.plate || isStandardPlate(plate)) {
      return null;
    }
    return {
      title: t('vehicles.plateWarning.title'),
      message: t('vehicles.plateWarning.message'),
    };
  }

  const submission = useWarnedSubmission(form, findPlateWarning, saveVehicle);
  if (vehicle?.deleted) {
    // Deletion closes the form as a save does, without asking about typed text.
    return {
      form,
      submission: {...submission, isSaved: true, hasUnsavedChanges: false},
    };
  }
  return {form, submission};
}
