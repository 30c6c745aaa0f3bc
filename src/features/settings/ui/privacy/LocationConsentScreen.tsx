import {AccountFooter} from '@/entities/member/ui/AccountFooter';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {Text} from '@/shared/ui/Text';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLocationConsent} from '../../model/useLocationConsent';
import {LocationDisclosure} from './LocationDisclosure';

interface LocationConsentScreenProps {
  email: string;
  companyName: string;
}

/** Asks a driver once, at their first sign-in on a phone. */
export function LocationConsentScreen({
  email,
  companyName,
}: LocationConsentScreenProps): React.JSX.Element {
  const {t} = useTranslation();
  const grant = useLocationConsent({isGranted: true});
  const decline = useLocationConsent({isGranted: false});

  return (
    <CenteredScreen
      title={t('privacy.consentTitle')}
      message={t('privacy.consentMessage')}>
      <Card className="gap-5 rounded-3xl p-5">
        <LocationDisclosure companyName={companyName} />
        <View className="gap-2">
          <Button
            title={t('privacy.agree')}
            isLoading={grant.isRunning}
            isDisabled={decline.isRunning}
            onPress={grant.run}
          />
          <Button
            title={t('privacy.decline')}
            variant="neutral"
            isLoading={decline.isRunning}
            isDisabled={grant.isRunning}
            onPress={decline.run}
          />
          <Text className="pt-1 text-center text-xs text-foregroundMuted">
            {t('privacy.declineHint')}
          </Text>
        </View>
      </Card>
      <AccountFooter email={email} />
    </CenteredScreen>
  );
}
