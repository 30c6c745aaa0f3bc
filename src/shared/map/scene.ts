import type {Position} from '@domain/geo/position';

// Every `color` is in the form #RRGGBB.

export interface MapPolyline {
  id: string;
  positions: readonly Position[];
  color: string;
  /** `dimmed` is for a completed part or an unselected route. */
  emphasis?: 'dimmed' | 'normal' | 'highlighted';
}

/** Stops at one position share a marker, which shows their count. */
export interface MapStop {
  id: string;
  position: Position;
  label: string;
  /** Counts from 1. A stop on no route has none. */
  number?: number;
  color: string;
  status?: 'pending' | 'delivered' | 'failed';
  /** A dimmed stop is a pale dot at every zoom. */
  isDimmed?: boolean;
  /** A selected stop is enlarged and shows its label at every zoom. */
  isSelected?: boolean;
}

export interface MapMarker {
  id: string;
  kind: 'depot' | 'pin' | 'trackStart' | 'trackEnd' | 'ownPosition';
  position: Position;
  /** Shown above the marker. */
  label?: string;
}

export interface MapDriver {
  id: string;
  position: Position;
  name: string;
  /** Shown after the name, such as `3/9`. */
  progress?: string;
  color: string;
  /** A stale driver is grey instead of `color`. */
  isStale?: boolean;
  /** A selected driver is drawn above the others. */
  isSelected?: boolean;
}

/** Everything that is drawn on the base map. */
export interface MapScene {
  polylines: readonly MapPolyline[];
  stops: readonly MapStop[];
  markers: readonly MapMarker[];
  drivers: readonly MapDriver[];
}

export const EMPTY_SCENE: MapScene = {
  polylines: [],
  stops: [],
  markers: [],
  drivers: [],
};

export function getScenePositions(scene: MapScene): Position[] {
  const points = [...scene.stops, ...scene.markers, ...scene.drivers];
  return [
    ...scene.polylines.flatMap(polyline => polyline.positions),
    ...points.map(point => point.position),
  ];
}
