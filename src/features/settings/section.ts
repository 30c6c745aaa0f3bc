import type {Section} from '@/shared/navigation/section';
import Settings from 'lucide-react-native/icons/settings';
import {LicensesScreen} from './ui/LicensesScreen';
import {LocationAccessLogScreen} from './ui/privacy/LocationAccessLogScreen';
import {LocationPrivacyScreen} from './ui/privacy/LocationPrivacyScreen';
import {ProfileScreen} from './ui/ProfileScreen';
import {SettingsScreen} from './ui/SettingsScreen';

declare module '@/shared/navigation/screenParams' {
  interface ScreenParams {
    Profile: undefined;
    LocationAccessLog: undefined;
    Licenses: undefined;
  }
}

export const settingsSection: Section = {
  id: 'settings',
  group: 'company',
  icon: Settings,
  minimumRole: 'driver',
  screens: [
    {name: 'Settings', component: SettingsScreen},
    {name: 'Profile', component: ProfileScreen},
    {name: 'LocationPrivacy', component: LocationPrivacyScreen},
    {name: 'LocationAccessLog', component: LocationAccessLogScreen},
    {name: 'Licenses', component: LicensesScreen},
  ],
};
