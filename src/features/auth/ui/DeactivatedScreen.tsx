import {AccountFooter} from '@/entities/member/ui/AccountFooter';
import {Card} from '@/shared/ui/Card';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {InfoRow} from '@/shared/ui/InfoRow';
import Building from 'lucide-react-native/icons/building';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useTranslation} from 'react-i18next';

export function DeactivatedScreen({email}: {email: string}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <CenteredScreen title={t('auth.deactivated.title')}>
      <Card className="gap-4 rounded-3xl p-5">
        <InfoRow
          icon={UserRoundCheck}
          title={t('auth.deactivated.returnTitle')}
          message={t('auth.deactivated.returnMessage')}
        />
        <InfoRow
          icon={Building}
          tone="neutral"
          title={t('auth.deactivated.moveTitle')}
          message={t('auth.deactivated.moveMessage')}
        />
      </Card>
      <AccountFooter email={email} />
    </CenteredScreen>
  );
}
