import type {Section} from '@/shared/navigation/section';
import Radar from 'lucide-react-native/icons/radar';
import {LiveMapScreen} from './ui/LiveMapScreen';

export const liveMapSection: Section = {
  id: 'liveMap',
  group: 'deliveries',
  icon: Radar,
  minimumRole: 'manager',
  screens: [{name: 'LiveMap', component: LiveMapScreen}],
};
