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
    {name: 'TripLog', path: 'trips', component: TripLogScreen},
    {name: 'TripCreate', path: 'trips/new', component: TripCreateScreen},
    {name: 'TripEdit', path: 'trips/:tripId', component: TripEditScreen},
    {
      name: 'TripTrack',
      path: 'trips/:tripId/track',
      component: TripTrackScreen,
    },
  ],
};
