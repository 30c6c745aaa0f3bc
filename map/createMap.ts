import {MapLibreMap, type LngLatBoundsLike} from 'maplibre-gl';
import {addBasemapIcons} from './basemap/icons';
import {connectBundledTiles} from './basemap/tiles';
import {createElement} from './createElement';

const SEOUL_CITY_HALL = {lat: 37.5665, lng: 126.978};
const DEFAULT_ZOOM = 10.5;
const MAX_ZOOM = 18;
/** Both tile archives cover this area. */
const CAMERA_BOUNDS: LngLatBoundsLike = [115, 28, 140, 44];

/** Returns a north-up map with an empty style, or null if WebGL is unavailable. */
export function createMap(): MapLibreMap | null {
  let map: MapLibreMap;
  try {
    map = new MapLibreMap({
      container: document.body.appendChild(createElement('div', 'map')),
      style: {version: 8, sources: {}, layers: []},
      center: SEOUL_CITY_HALL,
      zoom: DEFAULT_ZOOM,
      maxZoom: MAX_ZOOM,
      maxBounds: CAMERA_BOUNDS,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      boxZoom: false,
    });
  } catch (error) {
    console.warn(error);
    return null;
  }
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  connectBundledTiles(map);
  map.once('style.load', () => addBasemapIcons(map));
  return map;
}
