import {AccountFooter} from '@/entities/member/ui/AccountFooter';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {InfoRow} from '@/shared/ui/InfoRow';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

export function UnreachableScreen({email}: {email: string}): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, session} = useServices();
  const retry = useAsyncAction(async () => {
    // Besides a lost connection, missing claims make the company unreadable.
    await callApi('repairClaims', {});
    session.retry();
  });

  return (
    <CenteredScreen title={t('auth.unreachable.title')}>
      <Card className="gap-4 rounded-3xl p-5">
        <InfoRow
          icon={CloudOff}
          tone="warning"
          title={t('auth.unreachable.action')}
          message={t('auth.unreachable.message')}
        />
        <Button
          title={t('common.retry')}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      </Card>
      <AccountFooter email={email} />
    </CenteredScreen>
  );
}
