import type {MapLibreMap} from 'maplibre-gl';
import {addCanvasImage, fillCircle} from '../canvasImage';

/** Mid-tones, which suit both colour schemes. */
const DOT_ICONS = {
  poi: {radiusPx: 2.5, color: '#8F98A5'},
  station: {radiusPx: 3.5, color: '#6485B8'},
};

export function addBasemapIcons(map: MapLibreMap): void {
  for (const [imageId, {radiusPx, color}] of Object.entries(DOT_ICONS)) {
    addCanvasImage(map, imageId, 2 * radiusPx, context =>
      fillCircle(context, radiusPx, color),
    );
  }
}
