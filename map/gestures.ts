import type {MapMode} from '@/shared/map/protocol';
import {compact, minBy, throttle} from 'es-toolkit';
import type {MapLibreMap, MapMouseEvent, Point} from 'maplibre-gl';
import {sendEvent} from './bridge';
import {createStopCallouts} from './markers/stopCallouts';
import type {StopGroup} from './stops/groupStops';

/** Gives even a dot a target of 44 px. */
const HIT_RADIUS_PX = 22;
const CENTER_REPORT_INTERVAL_MS = 100;

interface Gestures {
  setMode(mode: MapMode): void;
}

function findStopGroup(
  map: MapLibreMap,
  groups: StopGroup[],
  point: Point,
): StopGroup | null {
  const getDistancePx = ([stop]: StopGroup): number =>
    map.project(stop.position).dist(point);
  const nearestGroup = minBy(groups, getDistancePx);
  return nearestGroup && getDistancePx(nearestGroup) <= HIT_RADIUS_PX
    ? nearestGroup
    : null;
}

/** Reports presses and, in `pick` mode, the centre that the user chooses. */
export function createGestures(
  map: MapLibreMap,
  getStopGroups: () => StopGroup[],
): Gestures {
  let mode: MapMode = 'browse';
  const renderHoverCallouts = createStopCallouts(map);

  function reportCenter({originalEvent}: {originalEvent?: Event}): void {
    if (mode === 'pick' && originalEvent) {
      sendEvent({type: 'centerChange', center: map.getCenter()});
    }
  }

  function handleClick({point, lngLat, originalEvent}: MapMouseEvent): void {
    if (mode === 'pick') {
      map.easeTo({center: lngLat}, {originalEvent});
      return;
    }
    const group = findStopGroup(map, getStopGroups(), point);
    sendEvent(
      group
        ? {type: 'stopPress', stopIds: group.map(stop => stop.id)}
        : {type: 'backgroundPress'},
    );
  }

  function handleHover({point}: MapMouseEvent): void {
    const group = findStopGroup(map, getStopGroups(), point);
    map.getCanvas().style.cursor = group ? 'pointer' : '';
    renderHoverCallouts(compact([group]).filter(([stop]) => !stop.isSelected));
  }

  map.on('move', throttle(reportCenter, CENTER_REPORT_INTERVAL_MS));
  map.on('click', handleClick);
  map.on('mousemove', handleHover);
  // A tap also fires mousemove, and no mouseout follows it.
  map.on('click', () => renderHoverCallouts([]));
  map.on('mouseout', () => renderHoverCallouts([]));

  return {
    setMode(newMode) {
      if (newMode === mode) {
        return;
      }
      mode = newMode;
      // Zooming must not move the pin. A handler reads its options only when it is enabled.
      for (const handler of [map.scrollZoom, map.touchZoomRotate]) {
        handler.disable();
        handler.enable(mode === 'pick' ? {around: 'center'} : undefined);
      }
    },
  };
}
