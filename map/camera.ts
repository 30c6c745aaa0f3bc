import type {Bounds} from '@/shared/map/bounds';
import type {FitTarget, MapPadding} from '@/shared/map/protocol';
import type {MapLibreMap} from 'maplibre-gl';
import {hasStreets, type TileMetadata} from './basemap/tileMetadata';

const MAX_STREET_FIT_ZOOM = 15.5;
/** Closer than this, an archive without streets shows no landmark. */
const MAX_OVERVIEW_FIT_ZOOM = 12.5;
/** A lone pin needs a wider view, so that a district's name is beside it. */
const OVERVIEW_POINT_ZOOM = 11;
/** Leaves room for labels and the floating controls. A small map uses the ratio instead. */
const MAX_MARGIN_PX = 72;
const MAX_MARGIN_RATIO = 0.18;

interface Camera {
  setPadding(padding: MapPadding): void;
  setFitTarget(target: FitTarget): void;
  fitTarget(): void;
  zoomBy(zoomDelta: number): void;
}

/** Returns `padding` plus the margin, or null if `padding` covers the whole map. */
function addMargin(map: MapLibreMap, padding: MapPadding): MapPadding | null {
  const {clientWidth, clientHeight} = map.getContainer();
  const [horizontalPx, verticalPx] = [
    clientWidth - padding.left - padding.right,
    clientHeight - padding.top - padding.bottom,
  ].map(visibleSizePx =>
    Math.min(MAX_MARGIN_PX, visibleSizePx * MAX_MARGIN_RATIO),
  );
  if (horizontalPx <= 0 || verticalPx <= 0) {
    return null;
  }
  return {
    top: padding.top + verticalPx,
    right: padding.right + horizontalPx,
    bottom: padding.bottom + verticalPx,
    left: padding.left + horizontalPx,
  };
}

function isInView(
  map: MapLibreMap,
  bounds: Bounds,
  padding: MapPadding,
): boolean {
  const {clientWidth, clientHeight} = map.getContainer();
  const topLeft = map.project([bounds.west, bounds.north]);
  const bottomRight = map.project([bounds.east, bounds.south]);
  return (
    topLeft.x >= padding.left &&
    topLeft.y >= padding.top &&
    bottomRight.x <= clientWidth - padding.right &&
    bottomRight.y <= clientHeight - padding.bottom
  );
}

function getMaxFitZoom(bounds: Bounds, tileMetadata: TileMetadata): number {
  if (hasStreets(tileMetadata)) {
    return MAX_STREET_FIT_ZOOM;
  }
  const isPoint = bounds.west === bounds.east && bounds.south === bounds.north;
  return isPoint ? OVERVIEW_POINT_ZOOM : MAX_OVERVIEW_FIT_ZOOM;
}

/** Keeps the fit target in view until the user moves the map. */
export function createCamera(
  map: MapLibreMap,
  tileMetadata: TileMetadata,
): Camera {
  let target: FitTarget = {bounds: null, key: ''};
  let padding: MapPadding = {top: 0, right: 0, bottom: 0, left: 0};
  let isFollowing = true;

  function followTarget({animate}: {animate: boolean}): void {
    const fitPadding = addMargin(map, padding);
    if (isFollowing && target.bounds && fitPadding) {
      const {west, south, east, north} = target.bounds;
      map.fitBounds([west, south, east, north], {
        padding: fitPadding,
        maxZoom: getMaxFitZoom(target.bounds, tileMetadata),
        animate,
        linear: true,
      });
    }
  }

  map.on('move', event => {
    if (event.originalEvent) {
      isFollowing = false;
    }
  });
  map.on('resize', () => followTarget({animate: false}));

  return {
    setPadding(newPadding) {
      padding = newPadding;
      followTarget({animate: true});
    },
    setFitTarget(newTarget) {
      const isFirstContent = target.bounds === null;
      const isNewKey = newTarget.key !== target.key;
      target = newTarget;
      isFollowing ||= isNewKey;
      const staysInView =
        target.bounds !== null &&
        !map.isMoving() &&
        isInView(map, target.bounds, padding);
      if (isFirstContent || isNewKey || !staysInView) {
        followTarget({animate: !isFirstContent});
      }
    },
    fitTarget() {
      isFollowing = true;
      followTarget({animate: true});
    },
    zoomBy(zoomDelta) {
      isFollowing = false;
      map.zoomTo(map.getZoom() + zoomDelta);
    },
  };
}
