import {useMembership} from '@/shared/auth/useSession';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {InfoRow} from '@/shared/ui/InfoRow';
import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import {toKstDate} from '@domain/time/kst';
import Eye from 'lucide-react-native/icons/eye';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {useLocationConsent} from '../../model/useLocationConsent';
import {LocationDisclosure} from './LocationDisclosure';
import {WithdrawConsentSheet} from './WithdrawConsentSheet';

export function LocationPrivacyScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const {member, company} = useMembership();
  const openScreen = useOpenScreen();
  const grant = useLocationConsent({isGranted: true});
  const withdrawSheet = useDisclosure();
  const consent = member.locationConsent;

  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent>
        <Card className="rounded-3xl">
          {consent?.isGranted ? (
            <InfoRow
              icon={MapPinCheck}
              tone="success"
              title={t('privacy.grantedStatus')}
              message={formatFullDate(toKstDate(consent.decidedAt))}
            />
          ) : (
            <InfoRow
              icon={MapPinOff}
              tone="neutral"
              title={t('privacy.notGrantedStatus')}
              message={t('privacy.notGrantedMessage')}
            />
          )}
        </Card>
        <Card className="gap-5">
          <LocationDisclosure companyName={company.name} />
          {!consent?.isGranted && (
            <Button
              title={t('privacy.agree')}
              isLoading={grant.isRunning}
              onPress={grant.run}
            />
          )}
        </Card>
        <ListGroup>
          <ListRow
            icon={Eye}
            title={t('privacy.accessLog.title')}
            onPress={() => openScreen('LocationAccessLog')}
          />
          {consent?.isGranted && (
            <ListRow
              isDestructive
              icon={MapPinOff}
              title={t('privacy.withdrawal.action')}
              onPress={withdrawSheet.open}
            />
          )}
        </ListGroup>
      </ScrollContent>
      {withdrawSheet.isOpen && (
        <WithdrawConsentSheet onClose={withdrawSheet.close} />
      )}
    </Screen>
  );
}
