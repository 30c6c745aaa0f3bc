import {getFuelRateKrwPerKm} from '@domain/model/company';
import {isLoggedTrip} from '@domain/model/trip';
import {computeFuelSettlement} from '@domain/reports/fuelSettlement';
import {groupBy} from 'es-toolkit';
import type {Handler} from '../callable/handler';
import {readReportContext} from './readReportContext';
import {readReportTrips, ROW_FIELDS} from './readReportTrips';
import {buildFuelClaimSheet} from './sheets/fuelClaimSheet';
import {buildSettlementSheet} from './sheets/settlementSheet';
import {writeWorkbook} from './workbook/writeWorkbook';

export const exportFuelSettlement: Handler<'exportFuelSettlement'> = async (
  {month},
  {member},
) => {
  const [context, allTrips] = await Promise.all([
    readReportContext(member),
    readReportTrips(member, {firstMonth: month}, ROW_FIELDS),
  ]);
  const trips = allTrips.filter(isLoggedTrip);
  const rateKrwPerKm = getFuelRateKrwPerKm(context.company, month);
  const settlement = computeFuelSettlement(trips, rateKrwPerKm);
  const businessTripsByDriverId = groupBy(
    trips.filter(trip => trip.purpose === 'business'),
    trip => trip.driverId,
  );

  const claimSheets = settlement.drivers.map(driver =>
    buildFuelClaimSheet(context, {
      month,
      rateKrwPerKm,
      driver,
      businessTrips: businessTripsByDriverId[driver.driverId] ?? [],
    }),
  );
  return writeWorkbook(
    ['유류비 정산', month, context.partialDriverName],
    [buildSettlementSheet(context, month, settlement), ...claimSheets],
  );
};
