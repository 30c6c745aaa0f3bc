import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {useLeaveRootScreen} from '@/shared/navigation/rootNavigation';
import {useCallableQuery} from '@/shared/query/useCallableQuery';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {InfoRow} from '@/shared/ui/InfoRow';
import {SkeletonList} from '@/shared/ui/Skeleton';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {useLeaveAfterJoining} from '../model/useLeaveAfterJoining';
import {InviteAcceptance} from './InviteAcceptance';

interface InviteScreenProps {
  token: string;
  /** Asks before a member signs out to accept the invite. */
  SignOutSheet: ComponentType<{onClose(): void}>;
}

export function InviteScreen({
  token,
  SignOutSheet,
}: InviteScreenProps): React.JSX.Element {
  const {t} = useTranslation();
  const leaveScreen = useLeaveRootScreen();
  const {
    data: invite,
    error,
    retry,
  } = useCallableQuery('previewInvite', {token});
  const isUnreachable = error?.errorCode === 'unavailable';
  const [isAccepted, setIsAccepted] = useState(false);
  useLeaveAfterJoining(isAccepted);

  if (invite && (!error || isUnreachable)) {
    return (
      <CenteredScreen
        title={invite.companyName}
        message={t('auth.invite.greeting', {
          name: invite.name,
          role: t(`common.roles.${invite.role}`),
        })}>
        <InviteAcceptance
          token={token}
          invite={invite}
          onAccepted={() => setIsAccepted(true)}
          onReload={retry}
          SignOutSheet={SignOutSheet}
        />
        <Button
          title={t('auth.invite.notNow')}
          variant="link"
          size="small"
          onPress={leaveScreen}
        />
      </CenteredScreen>
    );
  }
  return (
    <CenteredScreen title={t('auth.invite.title')}>
      {error ? (
        <Card className="gap-4 rounded-3xl p-5">
          <InfoRow
            icon={isUnreachable ? CloudOff : Link2Off}
            tone="warning"
            title={t('auth.invite.failed')}
            message={getErrorMessage(t, error)}
          />
          {isUnreachable && (
            <Button title={t('common.retry')} onPress={retry} />
          )}
          <Button
            title={t('auth.invite.leave')}
            variant="secondary"
            onPress={leaveScreen}
          />
        </Card>
      ) : (
        <SkeletonList rowCount={2} className="p-0" />
      )}
    </CenteredScreen>
  );
}
