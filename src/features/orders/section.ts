import type {Section} from '@/shared/navigation/section';
import Package from 'lucide-react-native/icons/package';

export const ordersSection: Section = {
  id: 'orders',
  group: 'deliveries',
  icon: Package,
  minimumRole: 'manager',
  screens: [],
};
