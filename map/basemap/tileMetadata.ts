/** OpenMapTiles has minor roads from this zoom. */
const STREET_MIN_ZOOM = 12;

/** The content of `tiles/metadata.json`, which the build derives from the tile archive. */
export interface TileMetadata {
  minZoom: number;
  maxZoom: number;
  /** Plain text. */
  attribution: string;
  archiveSha256: string;
}

export function hasStreets({maxZoom}: TileMetadata): boolean {
  return maxZoom >= STREET_MIN_ZOOM;
}
