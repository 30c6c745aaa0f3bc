import type {LayerSpecification} from 'maplibre-gl';
import {
  selectSourceLayer,
  UNLIMITED_ZOOM,
  type BasemapOptions,
} from './basemapLayer';
import {interpolateByZoom, matchClass} from './expressions';

const DISTRICT_ADMIN_LEVEL = 6;

export function createAreaLayers({
  colors,
}: BasemapOptions): LayerSpecification[] {
  return [
    {id: 'land', type: 'background', paint: {'background-color': colors.land}},
    {
      id: 'landuse',
      type: 'fill',
      ...selectSourceLayer('landuse'),
      minzoom: 12,
      paint: {
        'fill-antialias': false,
        'fill-color': [
          'match',
          ['get', 'class'],
          ['school', 'university', 'college'],
          colors.school,
          'hospital',
          colors.hospital,
          ['pitch', 'stadium'],
          colors.vegetation,
          ['industrial', 'railway'],
          colors.industrial,
          colors.builtUp,
        ],
      },
    },
    {
      id: 'landcover',
      type: 'fill',
      ...selectSourceLayer('landcover'),
      filter: matchClass('wood', 'grass', 'sand'),
      paint: {
        'fill-antialias': false,
        'fill-color': [
          'case',
          matchClass('sand'),
          colors.sand,
          colors.vegetation,
        ],
        'fill-opacity': interpolateByZoom(1, [7, 0.3], [11, 1]),
      },
    },
    {
      id: 'waterway',
      type: 'line',
      ...selectSourceLayer('waterway'),
      paint: {
        'line-color': colors.water,
        'line-width': interpolateByZoom(1.4, [8, 0.6], [16, 3]),
      },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectSourceLayer('water'),
      paint: {'fill-color': colors.water},
    },
    {
      id: 'runway',
      type: 'line',
      ...selectSourceLayer('aeroway'),
      filter: matchClass('runway'),
      paint: {
        'line-color': colors.runway,
        'line-width': interpolateByZoom(2, [11, 2], [16, 60]),
      },
    },
    {
      id: 'building',
      type: 'fill',
      ...selectSourceLayer('building'),
      minzoom: 14,
      paint: {
        'fill-color': colors.building,
        'fill-outline-color': colors.buildingOutline,
        'fill-opacity': interpolateByZoom(1, [14, 0.35], [15.5, 1]),
      },
    },
  ];
}

/** Without streets, boundaries are the only landmarks, so they stay at every zoom. */
export function createBoundaryLayer({
  colors,
  hasStreets,
}: BasemapOptions): LayerSpecification {
  return {
    id: 'boundary',
    type: 'line',
    ...selectSourceLayer('boundary'),
    maxzoom: hasStreets ? 14 : UNLIMITED_ZOOM,
    filter: ['<=', ['get', 'admin_level'], DISTRICT_ADMIN_LEVEL],
    layout: {'line-join': 'round'},
    paint: {
      'line-color': colors.boundary,
      'line-opacity': 0.7,
      'line-width': [
        'match',
        ['get', 'admin_level'],
        DISTRICT_ADMIN_LEVEL,
        1,
        1.4,
      ],
      ...(hasStreets && {'line-dasharray': [3, 2]}),
    },
  };
}
