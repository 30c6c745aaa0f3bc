import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import type {MapColors} from '../colors';
import {selectSourceLayer, type BasemapOptions} from './basemapLayer';
import {interpolateByZoom, matchClass, type ZoomStop} from './expressions';

interface Road {
  roadClass: string;
  colorName: 'street' | 'arterial' | 'primary' | 'trunk' | 'motorway';
  casingMinZoom: number;
  /** The road appears at the first zoom. */
  widthsPx: ZoomStop<number>[];
}

// prettier-ignore
const ROADS: Road[] = [
  {roadClass: 'service', colorName: 'street', casingMinZoom: 15.5, widthsPx: [[14.5, 0.6], [16, 2.5], [19, 14]]},
  {roadClass: 'minor', colorName: 'street', casingMinZoom: 14, widthsPx: [[12, 0.5], [14, 1.8], [16, 6.5], [19, 36]]},
  {roadClass: 'tertiary', colorName: 'arterial', casingMinZoom: 12.5, widthsPx: [[11, 0.7], [14, 3.2], [16, 9], [19, 46]]},
  {roadClass: 'secondary', colorName: 'arterial', casingMinZoom: 11, widthsPx: [[10, 0.7], [14, 4.5], [16, 13], [19, 70]]},
  {roadClass: 'primary', colorName: 'primary', casingMinZoom: 9, widthsPx: [[8, 0.5], [11, 1.7], [14, 5.5], [16, 17], [19, 90]]},
  {roadClass: 'trunk', colorName: 'trunk', casingMinZoom: 9, widthsPx: [[7, 0.6], [11, 2], [14, 5.5], [16, 15], [19, 80]]},
  {roadClass: 'motorway', colorName: 'motorway', casingMinZoom: 7, widthsPx: [[5, 0.7], [11, 2.4], [14, 6], [16, 16], [19, 84]]},
];

const RAMP_WIDTH_RATIO = 0.45;
const CASING_WIDTH_PX = 1.2;
const IS_TUNNEL: ExpressionSpecification = ['==', ['get', 'brunnel'], 'tunnel'];
const IS_RAMP: ExpressionSpecification = ['==', ['get', 'ramp'], 1];
const TRANSPORTATION_LINE = {
  type: 'line',
  ...selectSourceLayer('transportation'),
} as const;

function createRoadLayer(
  road: Road,
  part: 'casing' | 'fill',
  colors: MapColors,
): LineLayerSpecification {
  const extraWidthPx = part === 'casing' ? CASING_WIDTH_PX : 0;
  const [[fillMinZoom]] = road.widthsPx;
  const widthStops = road.widthsPx.map<ZoomStop>(([zoom, widthPx]) => [
    zoom,
    [
      'case',
      IS_RAMP,
      widthPx * RAMP_WIDTH_RATIO + extraWidthPx,
      widthPx + extraWidthPx,
    ],
  ]);
  return {
    id: `road-${road.roadClass}-${part}`,
    ...TRANSPORTATION_LINE,
    minzoom: part === 'casing' ? road.casingMinZoom : fillMinZoom,
    filter: ['all', matchClass(road.roadClass), ['!', IS_TUNNEL]],
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': colors[road.colorName][part],
      'line-width': interpolateByZoom(1.6, ...widthStops),
    },
  };
}

export function createRoadLayers({
  colors,
}: BasemapOptions): LineLayerSpecification[] {
  return [
    {
      id: 'path',
      ...TRANSPORTATION_LINE,
      minzoom: 15,
      filter: matchClass('path', 'track'),
      paint: {
        'line-color': colors.street.fill,
        'line-width': interpolateByZoom(1.5, [15, 0.8], [19, 4]),
      },
    },
    {
      id: 'tunnel',
      ...TRANSPORTATION_LINE,
      filter: [
        'all',
        IS_TUNNEL,
        matchClass(
          'motorway',
          'trunk',
          'primary',
          'secondary',
          'tertiary',
          'minor',
        ),
      ],
      paint: {
        'line-color': colors.tunnel,
        'line-width': interpolateByZoom(1.6, [12, 1.5], [16, 8], [19, 40]),
      },
    },
    ...ROADS.map(road => createRoadLayer(road, 'casing', colors)),
    ...ROADS.map(road => createRoadLayer(road, 'fill', colors)),
    {
      id: 'rail',
      ...TRANSPORTATION_LINE,
      filter: matchClass('rail', 'transit'),
      paint: {
        'line-color': colors.rail,
        'line-opacity': interpolateByZoom(
          1,
          [12, ['case', ['any', IS_TUNNEL, matchClass('transit')], 0, 0.4]],
          [13, 0.45],
        ),
        'line-width': interpolateByZoom(1.3, [10, 0.6], [16, 1.4]),
      },
    },
  ];
}
