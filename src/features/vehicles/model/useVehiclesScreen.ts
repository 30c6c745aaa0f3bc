import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import type {QueryResult} from '@/shared/query/queryResult';
import {hasRole} from '@domain/model/member';
import type {Vehicle} from '@domain/model/vehicle';

interface VehiclesScreenModel {
  vehiclesQuery: QueryResult<Vehicle[]>;
  canEdit: boolean;
  openCreateForm(): void;
}

export function useVehiclesScreen(): VehiclesScreenModel {
  const {member} = useMembership();
  const openScreen = useOpenScreen();
  return {
    vehiclesQuery: useVehicles(),
    canEdit: hasRole(member, 'admin'),
    openCreateForm: () => openScreen('VehicleCreate'),
  };
}
