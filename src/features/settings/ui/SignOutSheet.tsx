import {useServices} from '@/shared/services/ServicesContext';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Notice} from '@/shared/ui/Notice';
import {useRecording} from '@/tracking/useTrackingState';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

function RecordingWarning(): React.JSX.Element | null {
  const {t} = useTranslation();
  return (
    useRecording() && (
      <Notice
        tone="warning"
        icon={CircleDot}
        message={t('settings.signOut.recording')}
      />
    )
  );
}

export function SignOutSheet({onClose}: {onClose(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const {session, outbox, phone} = useServices();
  const hasUnsyncedData = useStore(
    outbox.store,
    state => state.queuedOperations.length > 0,
  );
  return (
    <ConfirmSheet
      icon={LogOut}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmTitle={t('auth.signOut')}
      onConfirm={session.signOut}
      onClose={onClose}>
      {phone && <RecordingWarning />}
      {hasUnsyncedData && (
        <Notice
          tone="warning"
          icon={CloudUpload}
          message={t('settings.signOut.unsynced')}
        />
      )}
    </ConfirmSheet>
  );
}
