import {useMembers} from '@/entities/member/model/useMembers';
import {useMonthTrips} from '@/entities/trip/model/useMonthTrips';
import {toVehicleOption} from '@/entities/vehicle/model/toVehicleOption';
import {useVehiclesIncludingDeleted} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {useMonthParam} from '@/shared/navigation/useMonthParam';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import type {Option} from '@/shared/ui/option';
import {hasRole} from '@domain/model/member';
import type {KstMonth} from '@domain/time/kst';
import {unionBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

/** A `value` of `null` selects all. */
interface IdFilter {
  options: Option<string | null>[];
  value: string | null;
  onChange(id: string | null): void;
}

export interface TripLogFilters {
  month: {value: KstMonth; max: KstMonth; onChange(month: KstMonth): void};
  vehicle: IdFilter;
  /** `null` for a driver, who sees only their own trips. */
  driver: IdFilter | null;
  clear(): void;
}

function selectKnownId(
  documents: readonly {id: string}[],
  param: string | undefined,
): string | null {
  return documents.find(({id}) => id === param)?.id ?? null;
}

/** Returns the members, and the drivers of `month` who have deleted their account since. */
function useDrivers(month: KstMonth): {id: string; name: string}[] {
  const members = useMembers().data ?? [];
  const trips = useMonthTrips(month).data ?? [];
  const tripDrivers = trips.map(trip => ({
    id: trip.driverId,
    name: trip.driverName,
  }));
  return unionBy(members, tripDrivers, driver => driver.id);
}

/** The filters are the screen's URL parameters. */
export function useTripLogFilters(): TripLogFilters {
  const {t} = useTranslation();
  const {member} = useMembership();
  const [params, setParams] = useScreenParams('TripLog');
  const {month, currentMonth} = useMonthParam(params?.month);
  const vehicles = useVehiclesIncludingDeleted().data ?? [];
  const drivers = useDrivers(month);

  const driverFilter: IdFilter = {
    options: [
      {value: null, label: t('tripLog.allDrivers')},
      ...drivers.map(({id, name}) => ({value: id, label: name})),
    ],
    value: selectKnownId(drivers, params?.driverId),
    onChange: id => setParams({driverId: id ?? undefined}),
  };

  return {
    month: {
      value: month,
      max: currentMonth,
      onChange: value => setParams({month: value}),
    },
    vehicle: {
      options: [
        {value: null, label: t('tripLog.allVehicles')},
        ...vehicles.map(vehicle => toVehicleOption(t, vehicle)),
      ],
      value: selectKnownId(vehicles, params?.vehicleId),
      onChange: id => setParams({vehicleId: id ?? undefined}),
    },
    driver: hasRole(member, 'manager') ? driverFilter : null,
    clear: () => setParams({vehicleId: undefined, driverId: undefined}),
  };
}
