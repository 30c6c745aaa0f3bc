import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useRootNavigation} from '@/shared/navigation/rootNavigation';
import {ListRow} from '@/shared/ui/ListRow';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from './SettingsGroup';
import {SignOutSheet} from './SignOutSheet';

export function AccountSettings(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const signOutSheet = useDisclosure();
  return (
    <SettingsGroup title={t('settings.groups.account')}>
      <ListRow
        icon={LogOut}
        title={t('auth.signOut')}
        onPress={signOutSheet.open}
      />
      <ListRow
        isDestructive
        icon={Trash2}
        title={t('auth.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
    </SettingsGroup>
  );
}
