import type {Section} from '@/shared/navigation/section';
import Car from 'lucide-react-native/icons/car';
import {VehicleEditScreen} from './ui/VehicleEditScreen';
import {VehicleFormScreen} from './ui/VehicleFormScreen';
import {VehiclesScreen} from './ui/VehiclesScreen';

declare module '@/shared/navigation/screenParams' {
  interface ScreenParams {
    VehicleEdit: {vehicleId: string};
  }
}

export const vehiclesSection: Section = {
  id: 'vehicles',
  group: 'company',
  icon: Car,
  minimumRole: 'manager',
  screens: [
    {name: 'Vehicles', component: VehiclesScreen},
    {name: 'VehicleCreate', component: VehicleFormScreen, minimumRole: 'admin'},
    {name: 'VehicleEdit', component: VehicleEditScreen, minimumRole: 'admin'},
  ],
};
