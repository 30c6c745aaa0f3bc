import type {Section} from '@/shared/navigation/section';
import Users from 'lucide-react-native/icons/users';

export const membersSection: Section = {
  id: 'members',
  group: 'company',
  icon: Users,
  minimumRole: 'manager',
  screens: [],
};
