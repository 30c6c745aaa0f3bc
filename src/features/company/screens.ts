import type {ScreenDefinition} from '@/shared/navigation/section';
import {CompanyDetailsScreen} from './ui/CompanyDetailsScreen';
import {DepotScreen} from './ui/DepotScreen';
import {FuelRatesScreen} from './ui/FuelRatesScreen';
import {MonthFuelRateScreen} from './ui/MonthFuelRateScreen';

declare module '@/shared/navigation/screenParams' {
  interface ScreenParams {
    CompanyDetails: undefined;
    Depot: undefined;
  }
}

/** These open on the stack of Settings. */
export const companyScreens: readonly ScreenDefinition[] = [
  {
    name: 'CompanyDetails',
    component: CompanyDetailsScreen,
    minimumRole: 'admin',
  },
  {name: 'FuelRates', component: FuelRatesScreen, minimumRole: 'admin'},
  {name: 'Depot', component: DepotScreen, minimumRole: 'admin'},
];

/** This opens on the stack of Fuel settlement, so that saving returns to the new amounts. */
export const monthFuelRateScreen: ScreenDefinition = {
  name: 'MonthFuelRate',
  component: MonthFuelRateScreen,
  minimumRole: 'admin',
};
