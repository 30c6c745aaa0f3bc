import type {SymbolLayerSpecification} from 'maplibre-gl';
import type {MapColors} from '../colors';
import {BOLD_FONT, MEDIUM_FONT} from '../fonts';
import {
  selectSourceLayer,
  UNLIMITED_ZOOM,
  type BasemapOptions,
} from './basemapLayer';
import {interpolateByZoom, matchClass} from './expressions';

interface Label extends Pick<
  SymbolLayerSpecification,
  'id' | 'minzoom' | 'maxzoom' | 'filter' | 'layout'
> {
  sourceLayer: string;
  colorName: Extract<keyof MapColors, `${string}Label`>;
  /** Without streets, a landmark stays at every zoom. */
  isLandmark?: boolean;
}

const MAJOR_POI_MAX_RANK = 8;
const POI_LAYOUT: Label['layout'] = {
  'icon-image': 'poi',
  'text-anchor': 'top',
  'text-offset': [0, 0.55],
  'text-size': 11,
  'symbol-sort-key': ['get', 'rank'],
};

/** Where labels collide, the later one is kept. */
const LABELS: Label[] = [
  {
    id: 'waterway-label',
    sourceLayer: 'waterway',
    colorName: 'waterLabel',
    minzoom: 11,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 500,
      'text-size': 12,
      'text-letter-spacing': 0.2,
    },
  },
  {
    id: 'minor-poi-label',
    sourceLayer: 'poi',
    colorName: 'minorLabel',
    minzoom: 15.5,
    filter: ['>', ['get', 'rank'], MAJOR_POI_MAX_RANK],
    layout: {...POI_LAYOUT, 'text-padding': 10},
  },
  {
    id: 'minor-road-label',
    sourceLayer: 'transportation_name',
    colorName: 'minorLabel',
    minzoom: 15,
    filter: matchClass('tertiary', 'minor', 'service'),
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 380,
      'text-size': 10.5,
    },
  },
  {
    id: 'major-poi-label',
    sourceLayer: 'poi',
    colorName: 'minorLabel',
    minzoom: 14,
    filter: [
      'all',
      ['<=', ['get', 'rank'], MAJOR_POI_MAX_RANK],
      ['!', matchClass('railway')],
    ],
    layout: {...POI_LAYOUT, 'text-padding': 16},
  },
  {
    id: 'major-road-label',
    sourceLayer: 'transportation_name',
    colorName: 'roadLabel',
    minzoom: 11,
    filter: matchClass('motorway', 'trunk', 'primary', 'secondary'),
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 420,
      'text-padding': 8,
      'text-size': interpolateByZoom(1, [11, 10], [16, 13]),
    },
  },
  {
    id: 'neighborhood-label',
    sourceLayer: 'place',
    colorName: 'minorLabel',
    minzoom: 10,
    maxzoom: 16,
    filter: matchClass('quarter', 'town'),
    layout: {
      'text-size': interpolateByZoom(1, [11, 11], [15, 14]),
      'text-padding': 8,
    },
  },
  {
    id: 'station-label',
    sourceLayer: 'poi',
    colorName: 'stationLabel',
    minzoom: 12.5,
    filter: matchClass('railway'),
    layout: {
      ...POI_LAYOUT,
      'icon-image': 'station',
      'text-font': [BOLD_FONT],
      'text-size': interpolateByZoom(1, [12, 10.5], [16, 13]),
    },
  },
  {
    id: 'district-label',
    sourceLayer: 'place',
    colorName: 'districtLabel',
    minzoom: 9.5,
    maxzoom: 13.5,
    filter: matchClass('borough', 'suburb'),
    layout: {
      'text-font': [BOLD_FONT],
      'text-size': interpolateByZoom(1, [10, 12], [13, 16]),
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'text-radial-offset': 1.2,
    },
    isLandmark: true,
  },
  {
    id: 'province-label',
    sourceLayer: 'place',
    colorName: 'minorLabel',
    minzoom: 6,
    maxzoom: 9,
    filter: matchClass('state'),
    layout: {'text-size': 12, 'text-max-width': 12},
  },
  {
    id: 'city-label',
    sourceLayer: 'place',
    colorName: 'cityLabel',
    maxzoom: 13,
    filter: matchClass('city', 'island'),
    layout: {
      'text-font': [BOLD_FONT],
      'symbol-sort-key': ['get', 'rank'],
      'text-padding': 5,
      'text-offset': [
        'case',
        matchClass('island'),
        ['literal', [0, 1.3]],
        ['literal', [0, 0]],
      ],
      'text-size': interpolateByZoom(
        1,
        [6, ['step', ['get', 'rank'], 16, 2, 13, 3, 10.5]],
        [11, ['step', ['get', 'rank'], 20, 3, 15]],
      ),
    },
    isLandmark: true,
  },
];

export function createLabelLayers({
  colors,
  language,
  hasStreets,
}: BasemapOptions): SymbolLayerSpecification[] {
  return LABELS.map(
    ({sourceLayer, colorName, isLandmark, layout, ...layer}) => ({
      ...layer,
      ...(isLandmark && !hasStreets && {maxzoom: UNLIMITED_ZOOM}),
      ...selectSourceLayer(sourceLayer),
      type: 'symbol',
      layout: {
        'text-field': [
          'coalesce',
          ['get', `name:${language}`],
          ['get', 'name'],
        ],
        'text-font': [MEDIUM_FONT],
        'text-max-width': 8,
        ...layout,
      },
      paint: {
        'text-color': colors[colorName],
        'text-halo-color': colors.halo,
        'text-halo-width': 1.4,
      },
    }),
  );
}
