import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {findLocationIssue} from '@/tracking/permissions/permissionIssues';
import {useTracking} from '@/tracking/TrackingContext';
import {usePermissions} from '@/tracking/useTrackingState';
import type {SharingStatus} from '@domain/deliveries/sharingStatus';
import {useStore} from 'zustand';

export type IndicatorStatus = SharingStatus | 'noPermission';

interface SharingIndicator {
  status: IndicatorStatus;
  enableLocation(): unknown;
}

/** Sharing is shown as running only if the phone can also read its location. */
export function useSharingIndicator(): SharingIndicator {
  const tracking = useTracking();
  const status = useStore(tracking.sharing.store, state => state.status);
  const permissions = usePermissions();
  const issue = permissions && findLocationIssue(permissions);
  const {run: enableLocation} = useAsyncAction(async () => {
    if (issue) {
      await tracking.permissions.resolveIssue(issue);
    }
    // A driver who records no trip is asked nowhere else, and would miss route changes.
    if (!findLocationIssue(await tracking.permissions.refresh())) {
      await tracking.permissions.requestNotifications();
    }
  });

  return {
    status: status === 'sharing' && issue ? 'noPermission' : status,
    enableLocation,
  };
}
