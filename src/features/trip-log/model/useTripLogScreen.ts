import type {LocalTrip} from '@/entities/trip/model/applyPendingOperations';
import {useMonthTrips} from '@/entities/trip/model/useMonthTrips';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import type {QueryResult} from '@/shared/query/queryResult';
import type {Trip} from '@domain/model/trip';
import {summarizeTrips, type TripSummary} from '@domain/trips/summarizeTrips';
import {partition} from 'es-toolkit';
import {useMemo} from 'react';
import {groupTripsByDay, type DaySection} from './groupTripsByDay';
import {useTripLogFilters, type TripLogFilters} from './useTripLogFilters';

interface TripLogScreenModel {
  filters: TripLogFilters;
  isFiltered: boolean;
  tripsQuery: QueryResult<LocalTrip[]>;
  days: DaySection[];
  summary: TripSummary;
  /** While open, `days` has only the trips that follow a gap or an overlap. */
  issueReview: Disclosure;
  deletedTrips: LocalTrip[];
  openTrip(trip: Trip): void;
  openCreateForm(): void;
  openExport(): void;
}

export function useTripLogScreen(): TripLogScreenModel {
  const openScreen = useOpenScreen();
  const filters = useTripLogFilters();
  const issueReview = useDisclosure();
  const month = filters.month.value;
  const vehicleId = filters.vehicle.value ?? undefined;
  const driverId = filters.driver?.value ?? undefined;
  const tripsQuery = useMonthTrips(month);

  const [deletedTrips, trips] = useMemo(() => {
    const matchingTrips = (tripsQuery.data ?? []).filter(
      trip =>
        (!vehicleId || trip.vehicleId === vehicleId) &&
        (!driverId || trip.driverId === driverId),
    );
    return partition(matchingTrips, trip => trip.deleted);
  }, [tripsQuery.data, vehicleId, driverId]);

  const summary = useMemo(() => summarizeTrips(trips), [trips]);
  const isReviewing =
    issueReview.isOpen && summary.gapCount + summary.overlapCount > 0;
  const days = useMemo(
    () =>
      groupTripsByDay(
        isReviewing ? trips.filter(trip => trip.odometerGapKm !== 0) : trips,
      ),
    [trips, isReviewing],
  );

  return {
    filters,
    isFiltered: vehicleId !== undefined || driverId !== undefined,
    tripsQuery,
    days,
    summary,
    issueReview,
    deletedTrips,
    openTrip: trip => openScreen('TripEdit', {tripId: trip.id, month}),
    openCreateForm: () => openScreen('TripCreate', {vehicleId, driverId}),
    openExport: () => openScreen('TripExport', {month, vehicleId}),
  };
}
