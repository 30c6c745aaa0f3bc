import {updateOwnProfile} from '@/entities/member/model/updateOwnProfile';
import {useMembership} from '@/shared/auth/useSession';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {
  NAVIGATION_APPS,
  THEME_PREFERENCES,
} from '@/shared/preferences/preferencesService';
import {usePreferences} from '@/shared/preferences/usePreferences';
import {useServices} from '@/shared/services/ServicesContext';
import {ListRow} from '@/shared/ui/ListRow';
import {LANGUAGES, type Language} from '@domain/model/member';
import Languages from 'lucide-react-native/icons/languages';
import Navigation from 'lucide-react-native/icons/navigation';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import {useTranslation} from 'react-i18next';
import {OptionRow} from './OptionRow';
import {SettingsGroup} from './SettingsGroup';

export function AppSettings(): React.JSX.Element {
  const {t} = useTranslation();
  const {firebase, phone, preferences} = useServices();
  const {member} = useMembership();
  const {theme, navigationApp} = usePreferences();
  const currentLanguage = useLanguage();
  const openScreen = useOpenScreen();

  function changeLanguage(language: Language): Promise<void> {
    // The member's copy only serves their other devices, so this one does not wait for it.
    updateOwnProfile(firebase.firestore, member.id, {language}).catch(
      console.warn,
    );
    return preferences.updatePreferences({language});
  }

  return (
    <SettingsGroup title={t('settings.groups.app')}>
      <OptionRow
        icon={Languages}
        title={t('settings.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={currentLanguage}
        onChange={changeLanguage}
      />
      <OptionRow
        icon={SunMoon}
        title={t('settings.theme')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={theme}
        onChange={value => preferences.updatePreferences({theme: value})}
      />
      {phone && (
        <OptionRow
          icon={Navigation}
          title={t('settings.navigationApp')}
          options={NAVIGATION_APPS.map(value => ({
            value,
            label: t(`common.navigationApps.${value}`),
          }))}
          value={navigationApp ?? undefined}
          placeholder={t('settings.noNavigationApp')}
          onChange={value =>
            preferences.updatePreferences({navigationApp: value})
          }
        />
      )}
      <ListRow
        icon={ScrollText}
        title={t('settings.licenses.title')}
        onPress={() => openScreen('Licenses')}
      />
    </SettingsGroup>
  );
}
