import {describeRecordingTripsQuery} from '@/entities/trip/model/tripQueries';
import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {useIsOnline} from '@/shared/connection/useIsOnline';
import {useAsyncAction, type AsyncAction} from '@/shared/lib/useAsyncAction';
import {usePendingOperations} from '@/shared/outbox/usePendingOperations';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import {
  findTripOfOtherPhone,
  selectVehicle,
} from '@/tracking/controls/startConditions';
import {useTracking} from '@/tracking/TrackingContext';
import type {Trip} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';
import {useState} from 'react';
import {useStore} from 'zustand';

interface StartControlsModel {
  vehicle: Vehicle | null;
  chooseVehicle(vehicle: Vehicle): void;
  start: AsyncAction;
  tripOfOtherPhone: Trip | null;
  showTripOfOtherPhone(trip: Trip): void;
}

export function useStartControls(): StartControlsModel {
  const {member} = useMembership();
  const {controls, recordingStore} = useTracking();
  const lastVehicleId = useStore(recordingStore, state => state.lastVehicleId);
  const [chosenVehicleId, setChosenVehicleId] = useState<string | null>(null);
  const vehicle = selectVehicle(
    useVehicles().data ?? [],
    chosenVehicleId ?? lastVehicleId,
    member,
  );
  const isOnline = useIsOnline();
  const recordingTrips = useLiveQuery(describeRecordingTripsQuery(member));
  const pendingOperations = usePendingOperations();

  return {
    vehicle,
    chooseVehicle: ({id}) => setChosenVehicleId(id),
    start: useAsyncAction(() => controls.requestStart({vehicle})),
    tripOfOtherPhone: isOnline
      ? findTripOfOtherPhone(recordingTrips, pendingOperations)
      : null,
    showTripOfOtherPhone: trip =>
      controls.setPrompt({type: 'otherPhone', trip}),
  };
}
