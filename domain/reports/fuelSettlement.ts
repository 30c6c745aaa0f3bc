import {groupBy, sortBy, sumBy} from 'es-toolkit';
import {sumKm, toKm, toTenths} from '../geo/tenths';
import type {Trip} from '../model/trip';
import {summarizeTrips} from '../trips/summarizeTrips';

type SettlementTrip = Pick<
  Trip,
  | 'driverId'
  | 'driverName'
  | 'status'
  | 'purpose'
  | 'distanceKm'
  | 'odometerGapKm'
>;

export interface DriverSettlement {
  driverId: string;
  driverName: string;
  businessKm: number;
  commuteKm: number;
  amountKrw: number;
  /** These two count only business trips, which are the ones that are paid. */
  editedTripCount: number;
  overlappingTripCount: number;
}

export interface FuelSettlement {
  rateKrwPerKm: number;
  businessKm: number;
  /** The sum of the drivers' rounded amounts. */
  amountKrw: number;
  drivers: DriverSettlement[];
}

function settleDriver(
  trips: SettlementTrip[],
  rateKrwPerKm: number,
): DriverSettlement {
  const {driverId, driverName} = trips[trips.length - 1];
  const {businessKm, commuteKm} = summarizeTrips(trips);
  const businessTrips = trips.filter(trip => trip.purpose === 'business');
  return {
    driverId,
    driverName,
    businessKm,
    commuteKm,
    // Multiplying integers first keeps an amount that ends in exactly half a won from rounding down.
    amountKrw: Math.round(toKm(toTenths(businessKm) * rateKrwPerKm)),
    editedTripCount: businessTrips.filter(trip => trip.status === 'edited')
      .length,
    overlappingTripCount: summarizeTrips(businessTrips).overlapCount,
  };
}

/** Settles one month's logged trips, given oldest first. Only business km are paid. */
export function computeFuelSettlement(
  trips: readonly SettlementTrip[],
  rateKrwPerKm: number,
): FuelSettlement {
  const drivers = Object.values(groupBy(trips, trip => trip.driverId)).map(
    driverTrips => settleDriver(driverTrips, rateKrwPerKm),
  );
  return {
    rateKrwPerKm,
    businessKm: sumKm(drivers.map(driver => driver.businessKm)),
    amountKrw: sumBy(drivers, driver => driver.amountKrw),
    drivers: sortBy(drivers, ['driverName']),
  };
}
