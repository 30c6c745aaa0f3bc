import {useTripCommands} from '@/entities/trip/model/useTripCommands';
import {useServices} from '@/shared/services/ServicesContext';
import type {Trip} from '@domain/model/trip';
import {
  planPersonalTrip,
  type OdometerIssue,
} from '@domain/trips/odometerIssues';
import {useTranslation} from 'react-i18next';

export function useAddPersonalTrip(
  trip: Trip,
  issue: OdometerIssue,
): () => Promise<void> {
  const {t} = useTranslation();
  const {toasts} = useServices();
  const {addTrip, editTrip} = useTripCommands();

  return async () => {
    const {personalTrip, clearsManualStart} = planPersonalTrip(trip, issue);
    await addTrip(personalTrip);
    if (clearsManualStart) {
      await editTrip(trip, {manualOdometerStartKm: null});
    }
    toasts.showToast(t('tripLog.added'));
  };
}
