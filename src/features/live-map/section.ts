import type {Section} from '@/shared/navigation/section';
import Radar from 'lucide-react-native/icons/radar';

export const liveMapSection: Section = {
  id: 'liveMap',
  group: 'deliveries',
  icon: Radar,
  minimumRole: 'manager',
  screens: [],
};
