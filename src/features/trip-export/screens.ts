import type {ScreenDefinition} from '@/shared/navigation/section';
import {TripExportScreen} from './ui/TripExportScreen';

export const tripExportScreens: readonly ScreenDefinition[] = [
  {name: 'TripExport', component: TripExportScreen},
];
