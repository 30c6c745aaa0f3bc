import type {MapPolyline, MapScene, MapStop} from '@/shared/map/scene';
import {
  getCompletedPath,
  getRemainingPath,
} from '@domain/deliveries/routePaths';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {uniqBy} from 'es-toolkit';

export interface StyledRoute {
  route: RouteWithStops;
  color: string;
  emphasis?: MapPolyline['emphasis'];
}

function buildPolylines({route, color, emphasis}: StyledRoute): MapPolyline[] {
  const polylines: MapPolyline[] = [
    {
      id: `${route.id}/completed`,
      positions: getCompletedPath(route),
      color,
      emphasis: 'dimmed',
    },
    {
      id: `${route.id}/remaining`,
      positions: getRemainingPath(route),
      color,
      emphasis,
    },
  ];
  return polylines.filter(({positions}) => positions.length > 1);
}

function buildStops(
  {route, color, emphasis}: StyledRoute,
  selectedStopId: string | undefined,
): MapStop[] {
  return route.stops.map(({id, lat, lng, label, seq, status}) => ({
    id,
    position: {lat, lng},
    label,
    number: seq,
    color,
    status,
    isDimmed: emphasis === 'dimmed',
    isSelected: id === selectedStopId,
  }));
}

/** Returns the MapView props that draw `routes`: their lines, stops and start positions. */
export function buildRouteScene(
  routes: readonly StyledRoute[],
  selectedStopId?: string,
): Omit<MapScene, 'drivers'> {
  const startMarkers = routes.map(({route: {startPosition}}) => ({
    id: `${startPosition.lat},${startPosition.lng}`,
    kind: 'depot' as const,
    position: startPosition,
  }));
  return {
    polylines: routes.flatMap(buildPolylines),
    stops: routes.flatMap(route => buildStops(route, selectedStopId)),
    markers: uniqBy(startMarkers, marker => marker.id),
  };
}
