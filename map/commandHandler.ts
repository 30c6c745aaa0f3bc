import type {MapCommand, MapOptions} from '@/shared/map/protocol';
import {EMPTY_SCENE, type MapScene} from '@/shared/map/scene';
import type {MapLibreMap} from 'maplibre-gl';
import {applyPageOptions} from './applyPageOptions';
import type {TileMetadata} from './basemap/tileMetadata';
import {sendEvent} from './bridge';
import {createCamera} from './camera';
import {createElement} from './createElement';
import {createGestures} from './gestures';
import {createLayerRenderer} from './layerRenderer';
import {createDriverMarkers} from './markers/driverMarkers';
import {createPointMarkers} from './markers/pointMarkers';
import {createStopCallouts} from './markers/stopCallouts';
import {groupStops, type StopGroup} from './stops/groupStops';

async function waitUntilDrawn(map: MapLibreMap): Promise<void> {
  // An unchanged style draws no frame, and `idle` follows only a frame.
  map.triggerRepaint();
  // After a missing tile, `idle` fires while the tile's parent is still loading.
  do {
    await map.once('idle');
  } while (!map.areTilesLoaded());
}

/** Returns the function that applies the app's commands to `map`. */
export function createCommandHandler(
  map: MapLibreMap,
  tileMetadata: TileMetadata,
): (command: MapCommand) => void {
  let options: MapOptions;
  let scene = EMPTY_SCENE;
  let stopGroups: StopGroup[] = [];

  const camera = createCamera(map, tileMetadata);
  const gestures = createGestures(map, () => stopGroups);
  const renderLayers = createLayerRenderer(map);
  const renderMarkers = createPointMarkers(map);
  const renderDrivers = createDriverMarkers(map);
  const renderCallouts = createStopCallouts(map);
  document.body.append(
    createElement('div', 'center-pin'),
    createElement('small', 'attribution', tileMetadata.attribution),
  );

  function redrawLayers(): void {
    renderLayers({
      tileMetadata,
      options,
      polylines: scene.polylines,
      stopGroups,
    });
  }

  async function setOptions(newOptions: MapOptions): Promise<void> {
    options = newOptions;
    applyPageOptions(map, options);
    gestures.setMode(options.mode);
    camera.setPadding(options.padding);
    redrawLayers();
    await waitUntilDrawn(map);
    sendEvent({type: 'idle', colorScheme: options.colorScheme});
  }

  function updateScene(changes: Partial<MapScene>): void {
    scene = {...scene, ...changes};
    if (changes.markers) {
      renderMarkers(changes.markers);
    }
    if (changes.drivers) {
      renderDrivers(changes.drivers);
    }
    if (changes.polylines || changes.stops) {
      stopGroups = groupStops(scene.stops);
      renderCallouts(stopGroups.filter(([stop]) => stop.isSelected));
      redrawLayers();
    }
  }

  return command => {
    switch (command.type) {
      case 'setOptions':
        return setOptions(command.options);
      case 'updateScene':
        return updateScene(command.scene);
      case 'setFitTarget':
        return camera.setFitTarget(command.target);
      case 'fit':
        return camera.fitTarget();
      case 'zoom':
        return camera.zoomBy(command.zoomDelta);
    }
  };
}
