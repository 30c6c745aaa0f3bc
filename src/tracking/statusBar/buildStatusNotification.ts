import {formatKm} from '@/shared/i18n/formatters';
import type {
  PermissionStates,
  StatusNotification,
} from '@/shared/platform/phoneAdapters';
import type {TFunction} from 'i18next';
import {findLocationIssue} from '../permissions/permissionIssues';
import type {Recording} from '../recording/recordingState';

interface TrackingStatus {
  recording: Recording | null;
  isSharing: boolean;
  permissions: PermissionStates;
  isForegroundService: boolean;
}

function getBody(
  t: TFunction,
  {recording, isSharing, permissions}: TrackingStatus,
): string {
  if (!recording && !isSharing) {
    return t('tracking.notification.idleBody');
  }
  const issue = findLocationIssue(permissions);
  if (issue) {
    return t(`tracking.issues.${issue}.notice`);
  }
  return t(
    isSharing
      ? 'tracking.notification.sharing'
      : 'tracking.notification.notSharing',
  );
}

export function buildStatusNotification(
  t: TFunction,
  status: TrackingStatus,
): StatusNotification {
  const {recording, isSharing, isForegroundService} = status;
  const commonFields = {
    body: getBody(t, status),
    channelName: t('tracking.channels.status'),
    isForegroundService,
  };
  if (recording) {
    return {
      ...commonFields,
      title: t('tracking.recordingVehicle', {plate: recording.plate}),
      progress: {
        startedAt: recording.startedAt,
        distanceText: formatKm(recording.distanceKm),
      },
      action: {id: 'stopTrip', title: t('tracking.stop')},
    };
  }
  return {
    ...commonFields,
    title: t(
      isSharing
        ? 'tracking.notification.sharingTitle'
        : 'tracking.notification.idleTitle',
    ),
    progress: null,
    action: {id: 'startTrip', title: t('tracking.start')},
  };
}
