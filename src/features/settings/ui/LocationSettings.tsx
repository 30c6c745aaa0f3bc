import {useMembership} from '@/shared/auth/useSession';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {useServices} from '@/shared/services/ServicesContext';
import {ListRow} from '@/shared/ui/ListRow';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {PermissionRows} from './PermissionRows';
import {SettingsGroup} from './SettingsGroup';

export function LocationSettings(): React.JSX.Element {
  const {t} = useTranslation();
  const {locationConsent} = useMembership().member;
  const isPhone = useServices().phone !== null;
  const openScreen = useOpenScreen();

  return (
    <SettingsGroup title={t('settings.groups.location')}>
      {isPhone && <PermissionRows />}
      <ListRow
        icon={ShieldCheck}
        title={t('privacy.title')}
        value={t(
          locationConsent?.isGranted ? 'privacy.granted' : 'privacy.notGranted',
        )}
        onPress={() => openScreen('LocationPrivacy')}
      />
    </SettingsGroup>
  );
}
