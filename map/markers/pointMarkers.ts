import type {MapMarker} from '@/shared/map/scene';
import type {MapLibreMap} from 'maplibre-gl';
import {createElement} from '../createElement';
import {createMarkerCollection, type RenderMarkers} from './markerCollection';

export function createPointMarkers(map: MapLibreMap): RenderMarkers<MapMarker> {
  return createMarkerCollection<MapMarker>(map, {
    getId: marker => marker.id,
    getPosition: marker => marker.position,
    isAnimated: marker => marker.kind === 'ownPosition',
    renderContent(element, {kind, label}) {
      element.dataset.kind = kind;
      element.replaceChildren(
        createElement('span', 'symbol'),
        createElement('span', 'callout', label),
      );
    },
  });
}
