import type {ExpressionSpecification} from 'maplibre-gl';

export type ZoomStop<TValue = number | ExpressionSpecification> = [
  zoom: number,
  value: TValue,
];

export function interpolateByZoom(
  base: number,
  ...stops: ZoomStop[]
): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', base],
    ['zoom'],
    ...stops.flatMap(([zoom, value]) => [zoom, value]),
  ];
}

export function matchClass(...classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}
