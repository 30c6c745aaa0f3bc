import {useTripCommands} from '@/entities/trip/model/useTripCommands';
import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {
  useWarnedSubmission,
  type SubmitWarning,
  type WarnedSubmission,
} from '@/shared/form/useWarnedSubmission';
import {formatKmValue} from '@/shared/i18n/formatters';
import {useServices} from '@/shared/services/ServicesContext';
import type {Trip} from '@domain/model/trip';
import {parseNumber} from '@domain/text/normalizeText';
import {
  findImplausibleChange,
  findImplausibleMove,
} from '@domain/trips/plausibility';
import {applyTripChanges} from '@domain/trips/tripChanges';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {toSubmitWarning} from './toSubmitWarning';
import {
  computeEndReadingKm,
  createTripEditSchema,
  toTripChanges,
  toTripEditInput,
  type TripEditValues,
} from './tripEditForm';
import type {TripFormInput} from './tripForm';
import {useReturnToLog} from './useReturnToLog';

type TripEditForm = SchemaForm<TripFormInput, TripEditValues>;

interface TripEditFormModel {
  form: TripEditForm;
  submission: WarnedSubmission;
  returnToLog(): void;
}

/** Moves an end reading that nobody typed along with the start reading, as saving will. */
function useAutomaticEndReading(form: TripEditForm, trip: Trip): void {
  const hasTypedEnd = useRef(false);
  const {watch, setValue} = form;

  useEffect(() => {
    const subscription = watch((values, {name, type}) => {
      // A value that code sets has no event type.
      if (type !== 'change') {
        return;
      }
      hasTypedEnd.current ||= name === 'odometerEndKm';
      if (name !== 'odometerStartKm' || hasTypedEnd.current) {
        return;
      }
      const odometerStartKm = parseNumber(values.odometerStartKm ?? '');
      if (!Number.isNaN(odometerStartKm)) {
        const odometerEndKm = computeEndReadingKm(trip, odometerStartKm);
        setValue('odometerEndKm', formatKmValue(odometerEndKm), {
          shouldDirty: true,
        });
      }
    });
    return subscription.unsubscribe;
  }, [watch, setValue, trip]);
}

export function useTripEditForm(trip: Trip): TripEditFormModel {
  const {t} = useTranslation();
  const {toasts} = useServices();
  const {editTrip} = useTripCommands();
  const returnToLog = useReturnToLog();
  const vehicles = useVehicles().data;
  const form = useSchemaForm(createTripEditSchema(trip), toTripEditInput(trip));
  useAutomaticEndReading(form, trip);

  function findWarning(values: TripEditValues): SubmitWarning | null {
    const changes = toTripChanges(trip, values);
    const newVehicle = vehicles?.find(({id}) => id === changes.vehicleId);
    return toSubmitWarning(
      t,
      newVehicle
        ? findImplausibleMove(applyTripChanges(trip, changes), newVehicle)
        : findImplausibleChange(trip, changes),
    );
  }

  const submission = useWarnedSubmission(form, findWarning, async values => {
    const changes = toTripChanges(trip, values);
    if (Object.keys(changes).length > 0) {
      await editTrip(trip, changes);
    }
    toasts.showToast(t('common.saved'));
  });

  return {
    form,
    submission,
    returnToLog: () => returnToLog(form.getValues('date')),
  };
}
