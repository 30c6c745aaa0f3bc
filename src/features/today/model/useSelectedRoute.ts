import {useCurrentEtas} from '@/entities/route/model/useCurrentEtas';
import {useNow} from '@/shared/lib/useNow';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {requiresSharing} from '@domain/deliveries/sharingStatus';
import {MS_PER_MINUTE} from '@domain/time/units';
import {useState} from 'react';

interface SelectedRoute {
  route: RouteWithStops;
  selectRoute(routeId: string): void;
}

/** Defaults to the route that is under way, so that the next day's route does not replace it at midnight. */
export function useSelectedRoute(
  routes: readonly RouteWithStops[],
): SelectedRoute {
  const now = useNow(MS_PER_MINUTE);
  const [selectedRouteId, setSelectedRouteId] = useState<string>();
  const route = useCurrentEtas(
    routes.find(({id}) => id === selectedRouteId) ??
      routes.find(candidate => requiresSharing(candidate, now)) ??
      routes[0],
  );
  return {route, selectRoute: setSelectedRouteId};
}
