import {describeRecordingTripsQuery} from '@/entities/trip/model/tripQueries';
import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {useIsOnline} from '@/shared/connection/useIsOnline';
import {useAsyncAction, type AsyncAction} from '@/shared/lib/useAsyncAction';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import {useServices} from '@/shared/services/ServicesContext';
import {
  findTripOfOtherPhone,
  selectVehicle,
} from '@/tracking/controls/startConditions';
import {useTracking} from '@/tracking/TrackingContext';
import type {Trip} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';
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
  const vehicle = selectVehicle(
    useVehicles().data ?? [],
    lastVehicleId,
    member,
  );
  const isOnline = useIsOnline();
  const recordingTrips = useLiveQuery(describeRecordingTripsQuery(member));
  const outboxState = useStore(useServices().outbox.store);

  return {
    vehicle,
    chooseVehicle: controls.chooseVehicle,
    start: useAsyncAction(() => controls.requestStart({vehicle})),
    tripOfOtherPhone: isOnline
      ? findTripOfOtherPhone(recordingTrips, outboxState)
      : null,
    showTripOfOtherPhone: trip =>
      controls.setPrompt({type: 'otherPhone', trip}),
  };
}
