import {useTripCommands} from '@/entities/trip/model/useTripCommands';
import {useServices} from '@/shared/services/ServicesContext';
import type {Trip} from '@domain/model/trip';
import {
  computeReadings,
  getBaseDistanceKm,
  getPreviousReadingKm,
  type Readings,
} from '@domain/trips/odometerChain';
import {listChangedFields} from '@domain/trips/tripChanges';
import {useTranslation} from 'react-i18next';

const NO_MANUAL_READINGS = {
  manualOdometerStartKm: null,
  manualOdometerEndKm: null,
};

interface ReadingsReset {
  isAvailable: boolean;
  automaticReadings: Readings;
  resetReadings(): Promise<void>;
}

export function useResetReadings(trip: Trip): ReadingsReset {
  const {t} = useTranslation();
  const {toasts} = useServices();
  const {editTrip} = useTripCommands();
  return {
    isAvailable:
      getBaseDistanceKm(trip) !== null &&
      listChangedFields(trip, NO_MANUAL_READINGS).length > 0,
    automaticReadings: computeReadings(
      {...trip, ...NO_MANUAL_READINGS},
      getPreviousReadingKm(trip),
    ),
    async resetReadings() {
      await editTrip(trip, NO_MANUAL_READINGS);
      toasts.showToast(t('common.saved'));
    },
  };
}
