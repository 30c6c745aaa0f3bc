import {useVehiclesIncludingDeleted} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import type {QueryResult} from '@/shared/query/queryResult';
import {hasRole} from '@domain/model/member';
import type {Vehicle} from '@domain/model/vehicle';
import {useState} from 'react';

interface VehiclesScreenModel {
  vehiclesQuery: QueryResult<Vehicle[]>;
  canEdit: boolean;
  hasDeletedVehicles: boolean;
  isShowingDeleted: boolean;
  vehicleToRestore: Vehicle | null;
  setIsShowingDeleted(isShowingDeleted: boolean): void;
  openCreateForm(): void;
  openVehicle(vehicle: Vehicle): void;
  closeRestoreSheet(): void;
}

export function useVehiclesScreen(): VehiclesScreenModel {
  const {member} = useMembership();
  const openScreen = useOpenScreen();
  const query = useVehiclesIncludingDeleted();
  const [isShowingDeleted, setIsShowingDeleted] = useState(false);
  const [vehicleToRestore, setVehicleToRestore] = useState<Vehicle | null>(
    null,
  );
  const hasDeletedVehicles =
    query.data?.some(vehicle => vehicle.deleted) ?? false;
  if (isShowingDeleted && !hasDeletedVehicles) {
    setIsShowingDeleted(false);
  }

  return {
    vehiclesQuery: {
      ...query,
      data: query.data?.filter(vehicle => vehicle.deleted === isShowingDeleted),
    },
    canEdit: hasRole(member, 'admin'),
    hasDeletedVehicles,
    isShowingDeleted,
    vehicleToRestore,
    setIsShowingDeleted,
    openCreateForm() {
      setIsShowingDeleted(false);
      openScreen('VehicleCreate');
    },
    openVehicle: vehicle =>
      vehicle.deleted
        ? setVehicleToRestore(vehicle)
        : openScreen('VehicleEdit', {vehicleId: vehicle.id}),
    closeRestoreSheet: () => setVehicleToRestore(null),
  };
}
