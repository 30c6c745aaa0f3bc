import type {Section} from '@/shared/navigation/section';
import Fuel from 'lucide-react-native/icons/fuel';
import {FuelSettlementScreen} from './ui/FuelSettlementScreen';
import {SettlementDrawerCard} from './ui/SettlementDrawerCard';

export const fuelSettlementSection: Section = {
  id: 'fuelSettlement',
  group: 'trips',
  icon: Fuel,
  minimumRole: 'driver',
  screens: [{name: 'FuelSettlement', component: FuelSettlementScreen}],
  DrawerCard: SettlementDrawerCard,
};
