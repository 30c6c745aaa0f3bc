import {ApiError} from '@domain/api/errors';
import {isLoggedTrip} from '@domain/model/trip';
import {groupBy, uniq} from 'es-toolkit';
import type {Handler} from '../callable/handler';
import {readReportContext} from './readReportContext';
import {readReportTrips, ROW_FIELDS} from './readReportTrips';
import {buildTaxFormSheet} from './sheets/taxFormSheet';
import {writeWorkbook} from './workbook/writeWorkbook';

export const exportTripLog: Handler<'exportTripLog'> = async (
  selection,
  {member},
) => {
  const {firstMonth, lastMonth, vehicleId} = selection;
  const [context, trips] = await Promise.all([
    readReportContext(member),
    readReportTrips(member, selection, ROW_FIELDS),
  ]);
  const tripsByVehicleId = groupBy(
    trips.filter(isLoggedTrip),
    trip => trip.vehicleId,
  );
  const vehicles = context.vehicles.filter(vehicle =>
    vehicleId
      ? vehicle.id === vehicleId
      : !vehicle.deleted || vehicle.id in tripsByVehicleId,
  );
  if (vehicles.length === 0) {
    throw new ApiError(
      'noVehicleToExport',
      `company ${member.companyId} has no vehicle`,
    );
  }

  const sheets = vehicles.map(vehicle =>
    buildTaxFormSheet(
      context,
      selection,
      vehicle,
      tripsByVehicleId[vehicle.id] ?? [],
    ),
  );
  return writeWorkbook(
    [
      '운행기록부',
      vehicleId ? sheets[0].name : '전체 차량',
      uniq([firstMonth, lastMonth]).join('~'),
      context.partialDriverName,
    ],
    sheets,
  );
};
