import type {MapStop} from '@/shared/map/scene';
import type {GeoJSONSourceSpecification, LayerSpecification} from 'maplibre-gl';
import {interpolateByZoom} from '../basemap/expressions';
import {getDimmedColor, type MapColors} from '../colors';
import {BOLD_FONT} from '../fonts';
import {computeBadgeMinZoom} from './computeBadgeMinZoom';
import type {StopGroup} from './groupStops';
import {getBadgeImageId, getStopColors, type StopColors} from './stopBadge';

const LABEL_MIN_ZOOM = 14;

function getDotColors(stop: MapStop, colors: MapColors): StopColors {
  return stop.isDimmed
    ? {fillColor: getDimmedColor(stop.color, colors), ringColor: colors.halo}
    : getStopColors(stop, colors);
}

export function createStopSource(
  groups: StopGroup[],
  colors: MapColors,
): GeoJSONSourceSpecification {
  return {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: groups.map((group, rank) => {
        const [stop] = group;
        return {
          type: 'Feature',
          geometry: {
            type: 'Point',
            coordinates: [stop.position.lng, stop.position.lat],
          },
          properties: {
            ...getDotColors(stop, colors),
            rank,
            label: stop.label,
            isDimmed: stop.isDimmed ?? false,
            imageId: getBadgeImageId(group, colors),
          },
        };
      }),
    },
  };
}

/** Every stop is a dot. A badge covers the dot where the zoom and the higher-ranked badges leave room. */
export function createStopLayers(
  groups: StopGroup[],
  colors: MapColors,
): LayerSpecification[] {
  const badgeMinZoom = computeBadgeMinZoom(
    groups.filter(([stop]) => !stop.isDimmed).map(([stop]) => stop.position),
  );
  return [
    {
      id: 'stop-dot',
      type: 'circle',
      source: 'stops',
      layout: {'circle-sort-key': ['-', ['get', 'rank']]},
      paint: {
        'circle-color': ['get', 'fillColor'],
        'circle-stroke-color': ['get', 'ringColor'],
        'circle-radius': interpolateByZoom(
          1,
          [badgeMinZoom - 3, 2.5],
          [badgeMinZoom - 1, 4.5],
        ),
        'circle-stroke-width': interpolateByZoom(
          1,
          [badgeMinZoom - 3, 0.75],
          [badgeMinZoom - 1, 1.5],
        ),
      },
    },
    {
      id: 'stop-badge',
      type: 'symbol',
      source: 'stops',
      minzoom: badgeMinZoom,
      filter: ['!', ['get', 'isDimmed']],
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'icon-image': ['get', 'imageId'],
        // The images are square and the badges round, so their corners may overlap.
        'icon-padding': -4,
        'text-field': ['step', ['zoom'], '', LABEL_MIN_ZOOM, ['get', 'label']],
        'text-optional': true,
        'text-font': [BOLD_FONT],
        'text-size': 12,
        'text-anchor': 'top',
        'text-offset': [0, 1.45],
      },
      paint: {
        'text-color': colors.stopLabel,
        'text-halo-color': colors.halo,
        'text-halo-width': 1.6,
      },
    },
  ];
}
