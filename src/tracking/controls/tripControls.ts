import {waitForState} from '@/shared/lib/waitForState';
import type {Services} from '@/shared/services/createServices';
import type {Trip} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  findRecordingIssue,
  type RecordingIssue,
} from '../permissions/permissionIssues';
import type {PermissionService} from '../permissions/permissionService';
import type {RecordingService} from '../recording/recordingService';
import type {EndedTrip} from '../recording/recordingState';
import {selectVehicle} from './startConditions';
import {
  readActiveMember,
  readTripOfOtherPhone,
  readVehicles,
} from './startQueries';

/** What Start or Stop needs to ask or show. The app displays it as a sheet over any screen. */
type TripPrompt =
  | {type: 'consent'}
  | {type: 'vehicle'}
  | {type: 'permission'; issue: RecordingIssue; vehicle: Vehicle}
  | {type: 'otherPhone'; trip: Trip}
  | {type: 'summary'; trip: EndedTrip};

interface StartOptions {
  /** Defaults to the last vehicle, else the member's default one. */
  vehicle?: Vehicle | null;
  acceptsForegroundOnly?: boolean;
}

/** Start and Stop, as both the buttons and the notification's actions run them. */
export interface TripControls {
  store: StoreApi<{prompt: TripPrompt | null}>;
  chooseVehicle(vehicle: Vehicle): void;
  /** Starts a trip, or sets the prompt for the first condition that is not met. */
  requestStart(options?: StartOptions): Promise<void>;
  requestStop(): Promise<void>;
  setPrompt(prompt: TripPrompt | null): void;
}

export function createTripControls(
  services: Services,
  recorder: RecordingService,
  permissions: PermissionService,
): TripControls {
  const store = createStore<{prompt: TripPrompt | null}>(() => ({
    prompt: null,
  }));
  const setPrompt = (prompt: TripPrompt | null): void =>
    store.setState({prompt});

  async function startTrip(
    vehicle: Vehicle,
    acceptsForegroundOnly = false,
  ): Promise<void> {
    const issue = findRecordingIssue(await permissions.refresh());
    if (issue && !(issue === 'backgroundDenied' && acceptsForegroundOnly)) {
      return setPrompt({type: 'permission', issue, vehicle});
    }
    await recorder.startTrip(vehicle);
    setPrompt(null);
    await permissions.requestNotifications();
  }

  return {
    store,
    setPrompt,
    chooseVehicle: ({id}) => recorder.store.setState({lastVehicleId: id}),

    async requestStart(options = {}) {
      const member = await readActiveMember(services);
      await recorder.restoreTrip();
      const {recording, lastVehicleId} = recorder.store.getState();
      if (!member || recording) {
        return setPrompt(null);
      }
      if (!member.locationConsent?.isGranted) {
        return setPrompt({type: 'consent'});
      }
      const tripOfOtherPhone = await readTripOfOtherPhone(services, member);
      if (tripOfOtherPhone) {
        return setPrompt({type: 'otherPhone', trip: tripOfOtherPhone});
      }
      const vehicle =
        options.vehicle ??
        selectVehicle(
          await readVehicles(services, member),
          lastVehicleId,
          member,
        );
      return vehicle
        ? startTrip(vehicle, options.acceptsForegroundOnly)
        : setPrompt({type: 'vehicle'});
    },

    async requestStop() {
      await waitForState(recorder.store, state => state.isRestored);
      await recorder.stopTrip();
    },
  };
}
