import type {MapColors} from '../colors';

export interface BasemapOptions {
  colors: MapColors;
  language: string;
  hasStreets: boolean;
}

/** The highest `maxzoom` that a style may declare. */
export const UNLIMITED_ZOOM = 24;

/** Returns the fields of a style layer that draws `sourceLayer` of the OpenMapTiles schema. */
export function selectSourceLayer(sourceLayer: string): {
  source: string;
  'source-layer': string;
} {
  return {source: 'basemap', 'source-layer': sourceLayer};
}
