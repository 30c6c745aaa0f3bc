import {useTripCommands} from '@/entities/trip/model/useTripCommands';
import {useMembership} from '@/shared/auth/useSession';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {
  useWarnedSubmission,
  type WarnedSubmission,
} from '@/shared/form/useWarnedSubmission';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {useServices} from '@/shared/services/ServicesContext';
import type {Option} from '@/shared/ui/option';
import {hasRole, type Member} from '@domain/model/member';
import type {Vehicle} from '@domain/model/vehicle';
import {MS_PER_MINUTE} from '@domain/time/units';
import {generateManualTripId} from '@domain/trips/manualTripIds';
import {findImplausibleEntry} from '@domain/trips/plausibility';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {toSubmitWarning} from './toSubmitWarning';
import {
  toAddTripPayload,
  tripCreateSchema,
  type TripCreateInput,
  type TripCreateValues,
} from './tripCreateForm';
import {toTripTimes} from './tripTimes';
import {useReturnToLog} from './useReturnToLog';

const DEFAULT_DURATION_MS = 30 * MS_PER_MINUTE;

interface TripCreateFormModel {
  form: SchemaForm<TripCreateInput, TripCreateValues>;
  submission: WarnedSubmission;
  selectedVehicle: Vehicle;
  /** `null` for a driver, who adds only their own trips. */
  driverOptions: Option<string>[] | null;
  returnToLog(): void;
}

function createDefaultInput(
  vehicleId: string,
  driverId: string,
): TripCreateInput {
  const now = Date.now();
  return {
    ...toTripTimes(now - DEFAULT_DURATION_MS, now),
    vehicleId,
    driverId,
    purpose: 'business',
    originLabel: '',
    destLabel: '',
    note: '',
    entryMode: 'distance',
    distanceKm: '',
    odometerStartKm: '',
    odometerEndKm: '',
  };
}

/** `vehicles` is not empty. */
export function useTripCreateForm(
  vehicles: Vehicle[],
  members: Member[],
): TripCreateFormModel {
  const {t} = useTranslation();
  const {toasts} = useServices();
  const {member} = useMembership();
  const {addTrip} = useTripCommands();
  const returnToLog = useReturnToLog();
  const [params] = useScreenParams('TripCreate');
  const selectVehicle = (vehicleId: string | null): Vehicle =>
    vehicles.find(({id}) => id === vehicleId) ?? vehicles[0];

  const [tripId] = useState(generateManualTripId);
  const [defaultInput] = useState(() => {
    const driver = members.find(({id}) => id === params?.driverId) ?? member;
    const vehicle = selectVehicle(params?.vehicleId ?? driver.defaultVehicleId);
    return createDefaultInput(vehicle.id, driver.id);
  });
  const form = useSchemaForm(tripCreateSchema, defaultInput);
  const selectedVehicle = selectVehicle(
    useWatch({control: form.control, name: 'vehicleId'}),
  );

  const submission = useWarnedSubmission(
    form,
    values =>
      toSubmitWarning(
        t,
        findImplausibleEntry(toAddTripPayload(tripId, values), selectedVehicle),
      ),
    async values => {
      await addTrip(toAddTripPayload(tripId, values));
      toasts.showToast(t('tripLog.added'));
    },
  );

  return {
    form,
    submission,
    selectedVehicle,
    driverOptions: hasRole(member, 'manager')
      ? members.map(({id, name}) => ({value: id, label: name}))
      : null,
    returnToLog: () => returnToLog(form.getValues('date')),
  };
}
