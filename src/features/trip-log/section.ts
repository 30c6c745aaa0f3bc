import type {Section} from '@/shared/navigation/section';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import {TripCreateScreen} from './ui/TripCreateScreen';
import {TripEditScreen} from './ui/TripEditScreen';
import {TripLogScreen} from './ui/TripLogScreen';
import {TripTrackScreen} from './ui/TripTrackScreen';

declare module '@/shared/navigation/screenParams' {
  interface ScreenParams {
    TripTrack: {tripId: string};
  }
}

export const tripLogSection: Section = {
  id: 'tripLog',
  group: 'trips',
  icon: NotebookText,
  minimumRole: 'driver',
  screens: [
    {name: 'TripLog', component: TripLogScreen},
    {name: 'TripCreate', component: TripCreateScreen},
    {name: 'TripEdit', component: TripEditScreen},
    {name: 'TripTrack', component: TripTrackScreen},
  ],
};
