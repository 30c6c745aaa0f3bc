import type {MapOptions} from '@/shared/map/protocol';
import type {MapPolyline} from '@/shared/map/scene';
import type {MapLibreMap} from 'maplibre-gl';
import {createAreaLayers, createBoundaryLayer} from './basemap/areaLayers';
import {createLabelLayers} from './basemap/labelLayers';
import {createRoadLayers} from './basemap/roadLayers';
import {hasStreets, type TileMetadata} from './basemap/tileMetadata';
import {createBasemapSource} from './basemap/tiles';
import {MAP_COLORS} from './colors';
import {createPolylineLayers, createPolylineSource} from './polylineLayers';
import type {StopGroup} from './stops/groupStops';
import {addStopBadgeImages} from './stops/stopBadge';
import {createStopLayers, createStopSource} from './stops/stopLayers';

interface LayerContent {
  tileMetadata: TileMetadata;
  options: MapOptions;
  polylines: readonly MapPolyline[];
  stopGroups: StopGroup[];
}

/** Declares the whole style. MapLibre applies only its difference from the current one. */
function drawLayers(
  map: MapLibreMap,
  {tileMetadata, options, polylines, stopGroups}: LayerContent,
): void {
  const colors = MAP_COLORS[options.colorScheme];
  const basemap = {
    colors,
    language: options.language,
    hasStreets: hasStreets(tileMetadata),
  };

  addStopBadgeImages(map, stopGroups, colors);
  map.setStyle({
    version: 8,
    transition: {duration: 0},
    sources: {
      basemap: createBasemapSource(tileMetadata),
      polylines: createPolylineSource(polylines, colors),
      stops: createStopSource(stopGroups, colors),
    },
    layers: [
      ...createAreaLayers(basemap),
      ...createRoadLayers(basemap),
      createBoundaryLayer(basemap),
      ...createLabelLayers(basemap),
      ...createPolylineLayers(colors),
      ...createStopLayers(stopGroups, colors),
    ],
  });
}

/** MapLibre has no style while its WebGL context is lost, so the latest content waits until it is restored. */
export function createLayerRenderer(
  map: MapLibreMap,
): (content: LayerContent) => void {
  let hasStyle = true;
  let latestContent: LayerContent | null = null;

  function drawLatestContent(): void {
    if (hasStyle && latestContent) {
      drawLayers(map, latestContent);
    }
  }

  map.on('webglcontextlost', () => {
    hasStyle = false;
  });
  map.on('webglcontextrestored', async () => {
    await map.once('style.load');
    hasStyle = true;
    drawLatestContent();
  });

  return content => {
    latestContent = content;
    drawLatestContent();
  };
}
