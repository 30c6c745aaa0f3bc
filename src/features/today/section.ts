import type {Section} from '@/shared/navigation/section';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import {FinishDayDrawerItem, StopsLeftBadge} from './ui/DrawerParts';
import {TodayScreen} from './ui/TodayScreen';

export const todaySection: Section = {
  id: 'today',
  group: 'deliveries',
  icon: MapPinned,
  minimumRole: 'driver',
  requiresPhone: true,
  screens: [{name: 'Today', component: TodayScreen}],
  DrawerBadge: StopsLeftBadge,
  DrawerFooter: FinishDayDrawerItem,
};
