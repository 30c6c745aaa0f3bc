import type {ScreenName} from '@/shared/navigation/screenParams';
import type {Section} from '@/shared/navigation/section';

export type ScreenPaths = Partial<Record<ScreenName, string>>;

/**
 * The URL pattern of each screen, with a section's first screen first. They are apart from the
 * sections so that the web's sign-in can read a URL without loading the screens.
 */
export const SCREEN_PATHS: Record<Section['id'], ScreenPaths> = {
  today: {Today: 'today'},
  dispatch: {Dispatch: 'dispatch'},
  orders: {
    Orders: 'orders',
    OrderCreate: 'orders/new',
    OrderImport: 'orders/import',
    OrderLocations: 'orders/locations',
    OrderDetail: 'orders/:orderId',
    OrderEdit: 'orders/:orderId/edit',
    OrderPin: 'orders/:orderId/pin',
  },
  liveMap: {LiveMap: 'live'},
  tripLog: {
    TripLog: 'trips',
    TripCreate: 'trips/new',
    TripEdit: 'trips/:tripId',
    TripTrack: 'trips/:tripId/track',
    TripExport: 'trips/export',
  },
  fuelSettlement: {
    FuelSettlement: 'fuel-settlement',
    MonthFuelRate: 'fuel-settlement/rate',
  },
  vehicles: {
    Vehicles: 'vehicles',
    VehicleCreate: 'vehicles/new',
    VehicleEdit: 'vehicles/:vehicleId',
  },
  members: {
    Members: 'drivers',
    MemberInvite: 'drivers/new',
    MemberEdit: 'drivers/:memberId',
    StartPosition: 'drivers/:memberId/start-position',
  },
  settings: {
    Settings: 'settings',
    Profile: 'settings/profile',
    LocationPrivacy: 'settings/location',
    LocationAccessLog: 'settings/location/views',
    Licenses: 'settings/licenses',
    CompanyDetails: 'settings/company',
    FuelRates: 'settings/fuel-rate',
    Depot: 'settings/depot',
  },
};
