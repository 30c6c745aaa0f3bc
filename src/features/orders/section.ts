import type {Section} from '@/shared/navigation/section';
import type {KstDate} from '@domain/time/kst';
import Package from 'lucide-react-native/icons/package';
import {OrderDetailScreen} from './ui/detail/OrderDetailScreen';
import {OrderCreateScreen} from './ui/form/OrderCreateScreen';
import {OrderEditScreen} from './ui/form/OrderEditScreen';
import {OrderImportScreen} from './ui/import/OrderImportScreen';
import {OrdersScreen} from './ui/list/OrdersScreen';
import {OrderLocationsScreen} from './ui/location/OrderLocationsScreen';
import {OrderPinScreen} from './ui/location/OrderPinScreen';
import {UnlocatedOrdersBadge} from './ui/location/UnlocatedOrdersBadge';

declare module '@/shared/navigation/screenParams' {
  interface ScreenParams {
    OrderCreate: {date?: KstDate} | undefined;
    OrderImport: {date?: KstDate} | undefined;
    /** Steps through the orders that need a location, starting with `orderId`. */
    OrderLocations: {orderId?: string} | undefined;
    OrderDetail: {orderId: string; origin?: 'create'};
    OrderEdit: {orderId: string};
    OrderPin: {orderId: string};
  }
}

export const ordersSection: Section = {
  id: 'orders',
  group: 'deliveries',
  icon: Package,
  minimumRole: 'manager',
  DrawerBadge: UnlocatedOrdersBadge,
  screens: [
    {name: 'Orders', component: OrdersScreen},
    {name: 'OrderCreate', component: OrderCreateScreen},
    {name: 'OrderImport', component: OrderImportScreen},
    {name: 'OrderLocations', component: OrderLocationsScreen},
    {name: 'OrderDetail', component: OrderDetailScreen},
    {name: 'OrderEdit', component: OrderEditScreen},
    {name: 'OrderPin', component: OrderPinScreen},
  ],
};
