import type {OrderStatus} from '@domain/model/order';
import type {KstDate, KstMonth} from '@domain/time/kst';

/**
 * The parameters of each screen in the drawer. They appear in URLs, so they are strings.
 * This lists the screens that several features open; a feature's `section.ts` adds its own.
 */
export interface ScreenParams {
  Today: undefined;
  Dispatch: {date?: KstDate} | undefined;
  Orders: {date?: KstDate; status?: OrderStatus} | undefined;
  LiveMap: {driverId?: string} | undefined;
  TripLog:
    {month?: KstMonth; vehicleId?: string; driverId?: string} | undefined;
  TripExport: {month?: KstMonth; vehicleId?: string} | undefined;
  TripCreate: {vehicleId?: string; driverId?: string} | undefined;
  /** `month` finds the trip in the offline cache. It defaults to the current month. */
  TripEdit: {tripId: string; month?: KstMonth};
  FuelSettlement: {month?: KstMonth} | undefined;
  Vehicles: undefined;
  VehicleCreate: undefined;
  Members: undefined;
  Settings: undefined;
  LocationPrivacy: undefined;
  FuelRates: undefined;
  MonthFuelRate: {month?: KstMonth} | undefined;
}

export type ScreenName = keyof ScreenParams;
