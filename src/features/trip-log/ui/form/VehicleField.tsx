import {toVehicleOption} from '@/entities/vehicle/model/toVehicleOption';
import {useVehiclesIncludingDeleted} from '@/entities/vehicle/model/useVehicles';
import {FormSelectField} from '@/shared/form/FormFields';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TripFormInput} from '../../model/tripForm';

interface VehicleFieldProps {
  hint?: string;
  className?: string;
}

/** A deleted vehicle is offered only to a trip that is already on it. */
export function VehicleField(props: VehicleFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const {control, formState} = useFormContext<TripFormInput>();
  const vehicles = useVehiclesIncludingDeleted().data ?? [];
  const options = vehicles
    .filter(
      ({id, deleted}) => !deleted || id === formState.defaultValues?.vehicleId,
    )
    .map(vehicle => toVehicleOption(t, vehicle));
  return (
    <FormSelectField
      {...props}
      control={control}
      name="vehicleId"
      label={t('tripLog.fields.vehicleId')}
      options={options}
    />
  );
}
