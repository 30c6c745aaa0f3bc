import type {MapPolyline} from '@/shared/map/scene';
import type {
  GeoJSONSourceSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import {getDimmedColor, getLineColor, type MapColors} from './colors';

/** In drawing order. */
const WIDTHS_PX = {dimmed: 3, normal: 3.5, highlighted: 5};
const CASING_WIDTH_PX = 1.25;

export function createPolylineSource(
  polylines: readonly MapPolyline[],
  colors: MapColors,
): GeoJSONSourceSpecification {
  return {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: polylines
        .filter(polyline => polyline.positions.length > 1)
        .map(({positions, color, emphasis = 'normal'}) => ({
          type: 'Feature',
          geometry: {
            type: 'LineString',
            coordinates: positions.map(({lat, lng}) => [lng, lat]),
          },
          properties: {
            emphasis,
            color:
              emphasis === 'dimmed'
                ? getDimmedColor(color, colors)
                : getLineColor(color, colors),
          },
        })),
    },
  };
}

export function createPolylineLayers(
  colors: MapColors,
): LineLayerSpecification[] {
  return Object.entries(WIDTHS_PX).flatMap(([emphasis, widthPx]) => {
    const lineLayer: LineLayerSpecification = {
      id: `polyline-${emphasis}`,
      type: 'line',
      source: 'polylines',
      filter: ['==', ['get', 'emphasis'], emphasis],
      layout: {'line-cap': 'round', 'line-join': 'round'},
      paint: {'line-color': ['get', 'color'], 'line-width': widthPx},
    };
    const casingLayer: LineLayerSpecification = {
      ...lineLayer,
      id: `${lineLayer.id}-casing`,
      paint: {
        'line-color': colors.halo,
        'line-width': widthPx + 2 * CASING_WIDTH_PX,
      },
    };
    return [casingLayer, lineLayer];
  });
}
