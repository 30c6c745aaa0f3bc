import type {Position} from '@domain/geo/position';
import type {GeocodeResult} from '@domain/model/order';

export interface Geocoder {
  geocodeAddress(address: string): Promise<GeocodeResult>;
  /** Returns `null` if there is no name for `position` or the service is unavailable. */
  findNeighborhoodName(position: Position): Promise<string | null>;
}
