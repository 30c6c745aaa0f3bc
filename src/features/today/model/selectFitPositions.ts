import {isPending} from '@domain/deliveries/progress';
import type {Position} from '@domain/geo/position';
import type {RouteStop} from '@domain/model/route';
import {compact} from 'es-toolkit';

/** With more stops in view, the small map has no room for their numbers. */
const MAX_STOP_COUNT = 8;

/** Returns what the small map keeps in view, or `undefined` for the whole route. */
export function selectFitPositions(
  stops: readonly RouteStop[],
  ownPosition: Position | null,
): Position[] | undefined {
  const nextStops = stops.filter(isPending).slice(0, MAX_STOP_COUNT);
  return nextStops.length > 0
    ? compact([ownPosition, ...nextStops])
    : undefined;
}
