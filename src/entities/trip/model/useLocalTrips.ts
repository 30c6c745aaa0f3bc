import {useMembers} from '@/entities/member/model/useMembers';
import {useVehiclesIncludingDeleted} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {usePendingOperations} from '@/shared/outbox/usePendingOperations';
import type {Trip} from '@domain/model/trip';
import {useMemo} from 'react';
import {applyPendingOperations, type LocalTrip} from './applyPendingOperations';

/** Applies the outbox to a query's trips. While `storedTrips` is undefined it returns the unsynced trips alone. */
export function useLocalTrips(storedTrips: Trip[] | undefined): LocalTrip[] {
  const {member} = useMembership();
  const operations = usePendingOperations();
  const members = useMembers().data;
  const vehicles = useVehiclesIncludingDeleted().data;
  return useMemo(
    () =>
      applyPendingOperations(storedTrips ?? [], operations, {
        members: members ?? [member],
        vehicles: vehicles ?? [],
      }),
    [storedTrips, operations, member, members, vehicles],
  );
}
