import {
  createDriverRoutes,
  type DriverRoutes,
} from '@/entities/route/model/driverRoutes';
import {getActiveMember} from '@/shared/auth/watchActiveMember';
import type {
  ClockAdapter,
  PhoneAdapters,
} from '@/shared/platform/phoneAdapters';
import type {Services} from '@/shared/services/createServices';
import type {StoreApi} from 'zustand/vanilla';
import {handleTripEvents} from './controls/handleTripEvents';
import {createTripControls, type TripControls} from './controls/tripControls';
import {
  createLocationWatcher,
  type LocationWatcher,
} from './location/locationWatcher';
import {
  createPermissionService,
  type PermissionService,
} from './permissions/permissionService';
import {createRecordingService} from './recording/recordingService';
import type {RecordingState} from './recording/recordingState';
import {
  createLocationSharing,
  type LocationSharing,
} from './sharing/locationSharing';
import {runBackgroundTracking} from './statusBar/runBackgroundTracking';
import {showTripAlerts} from './statusBar/showTripAlerts';
import {watchRouteNotifications} from './statusBar/watchRouteNotifications';

export interface TrackingServices {
  permissions: PermissionService;
  location: LocationWatcher;
  recordingStore: StoreApi<RecordingState>;
  controls: TripControls;
  driverRoutes: DriverRoutes;
  sharing: LocationSharing;
}

/** Trip recording and location sharing. They run whether or not a screen is mounted. */
export interface Tracking extends TrackingServices {
  clock: ClockAdapter;
  dispose(): void;
}

export function createTracking(
  services: Services,
  phone: PhoneAdapters,
): Tracking {
  function canUploadPoints(): boolean {
    const member = getActiveMember(services.session.store.getState());
    return (
      member?.locationConsent?.isGranted === true &&
      !member.sharingPaused &&
      !sharing.store.getState().isPaused
    );
  }

  const permissions = createPermissionService(phone);
  const recorder = createRecordingService(
    services,
    phone.clock,
    canUploadPoints,
  );
  const location = createLocationWatcher(phone, permissions, recorder.addFix);
  const controls = createTripControls(services, recorder, permissions);
  const driverRoutes = createDriverRoutes(services);
  const sharing = createLocationSharing({
    services,
    phone,
    location,
    recordingStore: recorder.store,
    driverRoutes,
  });
  const tracking = {
    permissions,
    location,
    recordingStore: recorder.store,
    controls,
    driverRoutes,
    sharing,
  };

  const disposers = [
    location.subscribeToTicks(recorder.handleTick),
    handleTripEvents(services, phone, controls, recorder.store),
    runBackgroundTracking(services, phone, tracking),
    showTripAlerts(services.i18n, phone.notifications, tracking),
    watchRouteNotifications(services, phone),
    sharing.dispose,
    driverRoutes.dispose,
    location.dispose,
    recorder.dispose,
    permissions.dispose,
  ];
  return {
    ...tracking,
    clock: phone.clock,
    dispose: () => disposers.forEach(dispose => dispose()),
  };
}
