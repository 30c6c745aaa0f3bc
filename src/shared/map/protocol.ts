import type {ColorScheme} from '@/shared/theme/palette';
import type {Position} from '@domain/geo/position';
import type {Bounds} from './bounds';
import type {MapScene} from './scene';

// MapView and the page in map/ exchange these messages as JSON. Both ship in one build.

/** The pixels at each edge of the map that other views cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** `pick` fixes a pin at the centre and reports its position. `static` ignores gestures. */
export type MapMode = 'browse' | 'pick' | 'static';

export interface MapOptions {
  colorScheme: ColorScheme;
  language: string;
  /** The accessible name. */
  title: string;
  mode: MapMode;
  padding: MapPadding;
}

export interface FitTarget {
  bounds: Bounds | null;
  /** A new key fits the camera even after the user has moved it. */
  key: string;
}

/** `setOptions` is the first command after each `ready` event. */
export type MapCommand =
  | {type: 'setOptions'; options: MapOptions}
  | {type: 'updateScene'; scene: Partial<MapScene>}
  | {type: 'setFitTarget'; target: FitTarget}
  | {type: 'fit'}
  | {type: 'zoom'; zoomDelta: number};

export type MapEvent =
  /** The page has loaded, or reloaded, and has no state. */
  | {type: 'ready'}
  /** The page has finished drawing the style of `colorScheme`. */
  | {type: 'idle'; colorScheme: ColorScheme}
  | {type: 'webGlUnavailable'}
  | {type: 'stopPress'; stopIds: string[]}
  | {type: 'driverPress'; driverId: string}
  | {type: 'backgroundPress'}
  /** The user has moved the map in `pick` mode. */
  | {type: 'centerChange'; center: Position};
