import type {Section} from '@/shared/navigation/section';
import Settings from 'lucide-react-native/icons/settings';

export const settingsSection: Section = {
  id: 'settings',
  group: 'company',
  icon: Settings,
  minimumRole: 'driver',
  screens: [],
};
