import type {MapLibreMap} from 'maplibre-gl';
import {createElement} from '../createElement';
import type {StopGroup} from '../stops/groupStops';
import {createMarkerCollection, type RenderMarkers} from './markerCollection';

export function createStopCallouts(map: MapLibreMap): RenderMarkers<StopGroup> {
  return createMarkerCollection<StopGroup>(map, {
    getId: ([stop]) => stop.id,
    getPosition: ([stop]) => stop.position,
    isAnimated: () => false,
    renderContent(element, [stop, ...otherStops]) {
      const text =
        otherStops.length > 0
          ? `${stop.label} +${otherStops.length}`
          : stop.label;
      element.dataset.kind = 'stop';
      element.replaceChildren(createElement('span', 'callout', text));
    },
  });
}
