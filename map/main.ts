import 'maplibre-gl/dist/maplibre-gl.css';
import './page.css';
import {loadTileMetadata} from './basemap/tiles';
import {listenForCommands, sendEvent} from './bridge';
import {createMap} from './createMap';
import {createCommandHandler} from './commandHandler';
import {loadFonts} from './fonts';

async function startPage(): Promise<void> {
  const [tileMetadata] = await Promise.all([loadTileMetadata(), loadFonts()]);
  const map = createMap();
  if (!map) {
    sendEvent({type: 'webGlUnavailable'});
    return;
  }
  await map.once('style.load');
  listenForCommands(createCommandHandler(map, tileMetadata));
  sendEvent({type: 'ready'});
}

startPage();
