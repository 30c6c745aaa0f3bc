import type {PermissionStates} from '@/shared/platform/phoneAdapters';

/** With one of these, no fix can pass the trip filter. */
export type LocationIssue =
  'locationDisabled' | 'locationDenied' | 'locationApproximate';

export type PermissionIssue =
  | LocationIssue
  | 'backgroundDenied'
  | 'notificationsDenied'
  | 'batteryOptimized';

export function findLocationIssue(
  states: PermissionStates,
): LocationIssue | null {
  // iOS reports every permission as denied while location is switched off.
  if (!states.isLocationEnabled) {
    return 'locationDisabled';
  }
  if (states.location === 'denied') {
    return 'locationDenied';
  }
  return states.isLocationPrecise ? null : 'locationApproximate';
}

/** With `backgroundDenied`, a trip can still be recorded while the app is open. */
export type RecordingIssue = LocationIssue | 'backgroundDenied';

export function findRecordingIssue(
  states: PermissionStates,
): RecordingIssue | null {
  return (
    findLocationIssue(states) ??
    (states.location === 'always' ? null : 'backgroundDenied')
  );
}
