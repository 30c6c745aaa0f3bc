import {getFuelRateKrwPerKm} from '@domain/model/company';
import {isLoggedTrip} from '@domain/model/trip';
import {computeFuelSettlement} from '@domain/reports/fuelSettlement';
import type {Handler} from '../callable/handler';
import {readCompany} from '../database/readCompany';
import {readReportTrips, TOTAL_FIELDS} from './readReportTrips';

export const getFuelSettlement: Handler<'getFuelSettlement'> = async (
  {month},
  {member},
) => {
  const [company, trips] = await Promise.all([
    readCompany(member.companyId),
    readReportTrips(member, {firstMonth: month}, TOTAL_FIELDS),
  ]);
  return computeFuelSettlement(
    trips.filter(isLoggedTrip),
    getFuelRateKrwPerKm(company, month),
  );
};
