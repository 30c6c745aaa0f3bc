import {useVehiclesIncludingDeleted} from '@/entities/vehicle/model/useVehicles';

/** Returns a function that gives a vehicle's plate, or empty text while the vehicles load. */
export function usePlateLookup(): (vehicleId: string) => string {
  const vehicles = useVehiclesIncludingDeleted().data;
  return vehicleId => vehicles?.find(({id}) => id === vehicleId)?.plate ?? '';
}
