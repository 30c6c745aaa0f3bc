import type {Section} from '@/shared/navigation/section';
import NotebookText from 'lucide-react-native/icons/notebook-text';

export const tripLogSection: Section = {
  id: 'tripLog',
  group: 'trips',
  icon: NotebookText,
  minimumRole: 'driver',
  screens: [],
};
