import {useMembership} from '@/shared/auth/useSession';
import type {QueryResult} from '@/shared/query/queryResult';
import {useDerivedQuery, useLiveQuery} from '@/shared/query/useLiveQuery';
import type {Vehicle} from '@domain/model/vehicle';
import {sortBy} from 'es-toolkit';
import {describeVehiclesQuery} from './vehiclesQuery';

function sortByPlate(vehicles: Vehicle[]): Vehicle[] {
  return sortBy(vehicles, ['plate']);
}

function omitDeleted(vehicles: Vehicle[]): Vehicle[] {
  return vehicles.filter(vehicle => !vehicle.deleted);
}

export function useVehiclesIncludingDeleted(): QueryResult<Vehicle[]> {
  const {company} = useMembership();
  return useDerivedQuery(
    useLiveQuery(describeVehiclesQuery(company.id)),
    sortByPlate,
  );
}

export function useVehicles(): QueryResult<Vehicle[]> {
  return useDerivedQuery(useVehiclesIncludingDeleted(), omitDeleted);
}
