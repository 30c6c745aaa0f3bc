import {useTrip} from '@/entities/trip/model/useTrip';
import {useTripCommands} from '@/entities/trip/model/useTripCommands';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import type {EndedTrip} from '@/tracking/recording/recordingState';
import type {Trip, TripPurpose} from '@domain/model/trip';
import {toKstMonth} from '@domain/time/kst';

interface TripSummaryModel {
  trip: Trip | null;
  changePurpose(purpose: TripPurpose): Promise<void>;
  openTripEdit(): void;
}

export function useTripSummary(
  {tripId, startedAt}: EndedTrip,
  onClose: () => void,
): TripSummaryModel {
  const {editTrip} = useTripCommands();
  const openScreen = useOpenScreen();
  const month = toKstMonth(startedAt);
  const purposeChange = useAsyncAction((purpose: TripPurpose) =>
    editTrip({id: tripId, startedAt}, {purpose}),
  );

  return {
    trip: useTrip(tripId, month).data ?? null,
    changePurpose: purposeChange.run,
    openTripEdit() {
      onClose();
      openScreen('TripEdit', {tripId, month});
    },
  };
}
