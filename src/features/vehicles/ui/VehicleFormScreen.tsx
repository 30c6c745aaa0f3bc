import {FormSelectField, FormTextField} from '@/shared/form/FormFields';
import {FormScreen} from '@/shared/form/FormScreen';
import {SubmitWarningSheet} from '@/shared/form/SubmitWarningSheet';
import {formatKm} from '@/shared/i18n/formatters';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {FUEL_TYPES, type Vehicle} from '@domain/model/vehicle';
import Gauge from 'lucide-react-native/icons/gauge';
import {useTranslation} from 'react-i18next';
import {useVehicleFormScreen} from '../model/useVehicleFormScreen';
import {DeleteVehicleButton} from './DeleteVehicleButton';

/** Edits `vehicle`, or adds one if it is absent. */
export function VehicleFormScreen({
  vehicle,
}: {
  vehicle?: Vehicle;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission} = useVehicleFormScreen(vehicle);
  const {control} = form;

  return (
    <FormScreen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      actions={vehicle && <DeleteVehicleButton vehicle={vehicle} />}
      submission={submission}>
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="plate"
          label={t('vehicles.plate')}
          placeholder="12가3456"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('model')}
        />
        <FormTextField
          control={control}
          name="model"
          label={t('vehicles.model')}
          placeholder={t('vehicles.modelPlaceholder')}
        />
        <FormSelectField
          control={control}
          name="fuelType"
          label={t('vehicles.fuelType')}
          options={FUEL_TYPES.map(value => ({
            value,
            label: t(`vehicles.fuelTypes.${value}`),
          }))}
        />
        <FormTextField
          control={control}
          name="initialOdometerKm"
          label={t('vehicles.initialOdometer')}
          hint={t('vehicles.initialOdometerHint')}
          inputMode="decimal"
          unit="km"
          onSubmitEditing={submission.submit}
        />
      </Card>
      {vehicle && vehicle.odometerKm !== vehicle.initialOdometerKm && (
        <Notice
          tone="brand"
          icon={Gauge}
          message={t('vehicles.recomputeHint', {
            odometer: formatKm(vehicle.odometerKm),
          })}
        />
      )}
      <SubmitWarningSheet submission={submission} />
    </FormScreen>
  );
}
