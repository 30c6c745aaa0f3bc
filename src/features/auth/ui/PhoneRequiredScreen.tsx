import {AccountFooter} from '@/entities/member/ui/AccountFooter';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {APP_URL_PREFIX} from '@/shared/navigation/rootNavigation';
import {useServices} from '@/shared/services/ServicesContext';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {InfoRow} from '@/shared/ui/InfoRow';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';

interface PhoneRequiredScreenProps {
  email: string;
  companyName: string;
}

/** What a driver sees in the web build, which has only the manager screens. */
export function PhoneRequiredScreen({
  email,
  companyName,
}: PhoneRequiredScreenProps): React.JSX.Element {
  const {t} = useTranslation();
  const {sharing} = useServices().platform;
  const isWideScreen = useIsWideScreen();
  return (
    <CenteredScreen
      title={t('auth.phoneRequired.title')}
      message={t('auth.phoneRequired.membership', {companyName})}>
      <Card className="gap-4 rounded-3xl p-5">
        <InfoRow
          icon={Smartphone}
          title={t('auth.phoneRequired.action')}
          message={t('auth.phoneRequired.message')}
        />
        {!isWideScreen && (
          <Button
            title={t('auth.openApp')}
            onPress={() => sharing.openUrl(APP_URL_PREFIX)}
          />
        )}
      </Card>
      <AccountFooter email={email} />
    </CenteredScreen>
  );
}
