import {useToday} from '@/shared/lib/useNow';
import type {QueryResult} from '@/shared/query/queryResult';
import {useDerivedQuery} from '@/shared/query/useLiveQuery';
import {useTracking} from '@/tracking/TrackingContext';
import {
  findUpcomingRoute,
  selectCurrentRoutes,
} from '@domain/deliveries/currentRoutes';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {useCallback} from 'react';
import {useStore} from 'zustand';

interface DriverDay {
  /** More than one if a route of an earlier date was left open. */
  currentRoutes: RouteWithStops[];
  upcomingRoute: RouteWithStops | undefined;
}

export function useDriverDay(): QueryResult<DriverDay> {
  const today = useToday();
  const selectDay = useCallback(
    (routes: RouteWithStops[]): DriverDay => ({
      currentRoutes: selectCurrentRoutes(routes, today),
      upcomingRoute: findUpcomingRoute(routes, today),
    }),
    [today],
  );
  return useDerivedQuery(useStore(useTracking().driverRoutes.store), selectDay);
}
