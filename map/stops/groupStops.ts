import type {MapStop} from '@/shared/map/scene';
import {groupBy, sortBy} from 'es-toolkit';

/** About 1 m. */
const POSITION_DECIMAL_PLACES = 5;
const STATUS_RANKS = {pending: 0, failed: 1, delivered: 2};

/** The stops of one marker. The marker shows the first. */
export type StopGroup = MapStop[];

function getPositionKey({position: {lat, lng}}: MapStop): string {
  return [lat, lng]
    .map(degrees => degrees.toFixed(POSITION_DECIMAL_PLACES))
    .join();
}

/** Groups stops by position. Groups and their stops are ranked: the selected, then the next to deliver. */
export function groupStops(stops: readonly MapStop[]): StopGroup[] {
  const rankedStops = sortBy(stops, [
    stop => (stop.isSelected ? 0 : 1),
    stop => (stop.isDimmed ? 1 : 0),
    stop => STATUS_RANKS[stop.status ?? 'pending'],
    stop => stop.number ?? Infinity,
  ]);
  return Object.values(groupBy(rankedStops, getPositionKey));
}
