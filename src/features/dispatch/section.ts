import type {Section} from '@/shared/navigation/section';
import Route from 'lucide-react-native/icons/route';
import {DispatchScreen} from './ui/DispatchScreen';

export const dispatchSection: Section = {
  id: 'dispatch',
  group: 'deliveries',
  icon: Route,
  minimumRole: 'manager',
  screens: [{name: 'Dispatch', component: DispatchScreen}],
};
