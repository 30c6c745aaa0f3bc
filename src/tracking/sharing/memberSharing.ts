import type {DriverRoutes} from '@/entities/route/model/driverRoutes';
import {getActiveMember} from '@/shared/auth/watchActiveMember';
import {isOnline} from '@/shared/connection/connectionService';
import type {PhoneAdapters} from '@/shared/platform/phoneAdapters';
import type {Services} from '@/shared/services/createServices';
import {
  getSharingStatus,
  requiresSharing,
  type SharingStatus,
} from '@domain/deliveries/sharingStatus';
import type {LivePosition} from '@domain/model/livePosition';
import type {Member} from '@domain/model/member';
import {MS_PER_SECOND} from '@domain/time/units';
import type {StoreApi} from 'zustand/vanilla';
import type {LocationWatcher} from '../location/locationWatcher';
import type {RecordingState} from '../recording/recordingState';
import {buildLivePosition} from './buildLivePosition';
import {createLivePositionDocument} from './livePositionDocument';
import {createPauseChoice} from './pauseChoice';
import {createPositionPublisher} from './positionPublisher';

/** Nothing else signals that a route's departure time has come. */
const STATUS_CHECK_INTERVAL_MS = 5 * MS_PER_SECOND;

export interface SharingDependencies {
  services: Services;
  phone: PhoneAdapters;
  location: LocationWatcher;
  recordingStore: StoreApi<RecordingState>;
  driverRoutes: DriverRoutes;
}

/** Location sharing for one member's session. */
export interface MemberSharing {
  setIsPaused(isPaused: boolean): Promise<void>;
  /** Resolves once the server has deleted the position, or at once while sharing. */
  waitForDeletion(): Promise<void>;
  /** Stops writing. It deletes nothing. */
  dispose(): void;
}

export function startMemberSharing(
  {
    services,
    phone,
    location,
    recordingStore,
    driverRoutes,
  }: SharingDependencies,
  initialMember: Member,
  onStatus: (status: SharingStatus) => void,
): MemberSharing {
  const pauseChoice = createPauseChoice(services, initialMember.id);
  const publisher = createPositionPublisher(
    createLivePositionDocument(services, initialMember),
    getSharedPosition,
    phone.clock.getTime,
  );
  let isSharing = false;

  function getSharedPosition(): LivePosition | null {
    const {latestFix} = location.store.getState();
    const {data: routes = []} = driverRoutes.store.getState();
    return isSharing && latestFix
      ? buildLivePosition(latestFix, routes, phone.clock.getTime())
      : null;
  }

  /** Returns `null` while the stored state is loading. */
  function computeStatus(): SharingStatus | null {
    const member = getActiveMember(services.session.store.getState());
    const {isLoaded, unsentChoice} = pauseChoice.store.getState();
    const {isRestored, recording} = recordingStore.getState();
    const {data: routes = []} = driverRoutes.store.getState();
    if (!member || !isLoaded || !isRestored) {
      return null;
    }
    const isOnDuty =
      recording !== null ||
      routes.some(route => requiresSharing(route, phone.clock.getTime()));
    const sharingPaused = unsentChoice?.isPaused ?? member.sharingPaused;
    return getSharingStatus({...member, sharingPaused}, isOnDuty);
  }

  function updateSharing(): void {
    const status = computeStatus();
    if (status === null) {
      return;
    }
    isSharing = status === 'sharing';
    onStatus(status);
    if (isSharing) {
      publisher.publishIfDue();
    } else {
      // At launch this also removes a position that an earlier process could not delete.
      void publisher.deletePosition();
    }
  }

  function publishAtOnce(): void {
    publisher.resetInterval();
    updateSharing();
  }

  const timer = setInterval(updateSharing, STATUS_CHECK_INTERVAL_MS);
  const subscriptions = [
    services.session.store.subscribe(updateSharing),
    driverRoutes.store.subscribe(updateSharing),
    recordingStore.subscribe(updateSharing),
    location.store.subscribe(updateSharing),
    location.subscribeToTicks(updateSharing),
    // The rules refuse a position until the server knows that sharing was resumed.
    pauseChoice.store.subscribe(publishAtOnce),
    services.connection.store.subscribe((state, previousState) => {
      if (isOnline(state) && !isOnline(previousState)) {
        publishAtOnce();
      }
    }),
  ];

  return {
    setIsPaused: pauseChoice.setIsPaused,
    async waitForDeletion() {
      if (!isSharing) {
        await publisher.deletePosition();
      }
    },
    dispose() {
      isSharing = false;
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      pauseChoice.dispose();
    },
  };
}
