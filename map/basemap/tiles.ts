import {
  addProtocol,
  type MapLibreMap,
  type VectorSourceSpecification,
} from 'maplibre-gl';
import type {TileMetadata} from './tileMetadata';

const PROTOCOL = 'bundled';
/** A `file://` response has status 0. */
const SUCCESS_STATUSES = [0, 200];

/** Uses XMLHttpRequest, because a WebView refuses `fetch` on `file://`. */
function readBundledFile(path: string): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const rejectAsMissing = (): void =>
      reject(new Error(`Cannot read path (${path}): status ${request.status}`));
    request.open('GET', path);
    request.responseType = 'arraybuffer';
    request.onerror = rejectAsMissing;
    request.onload = () => {
      // The server of a single-page app answers an unknown path with its index.html.
      const isHtml = request
        .getResponseHeader('Content-Type')
        ?.startsWith('text/html');
      if (SUCCESS_STATUSES.includes(request.status) && !isHtml) {
        resolve(request.response);
      } else {
        rejectAsMissing();
      }
    };
    request.send();
  });
}

export async function loadTileMetadata(): Promise<TileMetadata> {
  return JSON.parse(
    new TextDecoder().decode(await readBundledFile('tiles/metadata.json')),
  );
}

export function createBasemapSource({
  minZoom,
  maxZoom,
}: TileMetadata): VectorSourceSpecification {
  return {
    type: 'vector',
    tiles: [`${PROTOCOL}://tiles/{z}/{x}/{y}.pbf`],
    minzoom: minZoom,
    maxzoom: maxZoom,
  };
}

/** Serves the tiles beside the page. Where an archive lacks a tile, MapLibre scales its parent. */
export function connectBundledTiles(map: MapLibreMap): void {
  addProtocol(PROTOCOL, async ({url}) => ({
    data: await readBundledFile(url.replace(`${PROTOCOL}://`, '')),
  }));
  map.on('error', event => {
    if ('tile' in event) {
      // MapLibre requests the parent only on a source update, which this setter forces.
      map.setRenderWorldCopies(false);
    } else {
      console.error(event.error);
    }
  });
}
