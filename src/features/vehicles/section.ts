import type {Section} from '@/shared/navigation/section';
import Car from 'lucide-react-native/icons/car';
import {VehicleCreateScreen} from './ui/VehicleCreateScreen';
import {VehiclesScreen} from './ui/VehiclesScreen';

export const vehiclesSection: Section = {
  id: 'vehicles',
  group: 'company',
  icon: Car,
  minimumRole: 'manager',
  screens: [
    {name: 'Vehicles', path: 'vehicles', component: VehiclesScreen},
    {
      name: 'VehicleCreate',
      path: 'vehicles/new',
      component: VehicleCreateScreen,
      minimumRole: 'admin',
    },
  ],
};
