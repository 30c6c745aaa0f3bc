import type {Section} from '@/shared/navigation/section';
import Fuel from 'lucide-react-native/icons/fuel';

export const fuelSettlementSection: Section = {
  id: 'fuelSettlement',
  group: 'trips',
  icon: Fuel,
  minimumRole: 'driver',
  screens: [],
};
