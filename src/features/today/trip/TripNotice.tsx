import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {Notice} from '@/shared/ui/Notice';
import {findTripAlert} from '@/tracking/statusBar/showTripAlerts';
import {useTracking} from '@/tracking/TrackingContext';
import {usePermissions} from '@/tracking/useTrackingState';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

/** Says what endangers the running trip, with the way to fix it. */
export function TripNotice(): React.JSX.Element | null {
  const {t} = useTranslation();
  const {recordingStore, permissions} = useTracking();
  const recordingState = useStore(recordingStore);
  const permissionStates = usePermissions();
  const resolution = useAsyncAction(permissions.resolveIssue);

  const isForegroundOnly =
    recordingState.recording !== null &&
    permissionStates?.location === 'whileInUse';
  const issue =
    findTripAlert(recordingState, permissionStates) ??
    (isForegroundOnly ? 'backgroundDenied' : null);
  if (!issue) {
    return null;
  }
  return (
    <Notice
      message={t(`tracking.issues.${issue}.notice`)}
      tone={
        issue === 'idle' || issue === 'backgroundDenied' ? 'warning' : 'error'
      }
      action={
        issue === 'idle' || issue === 'storageFailure'
          ? undefined
          : {
              title: t('tracking.openSettings'),
              onPress: () => resolution.run(issue),
            }
      }
    />
  );
}
