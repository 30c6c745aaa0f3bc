import type {Geocoder} from './geocoder';
import {createNominatimGeocoder} from './nominatimGeocoder';
import {parseGeocoderUrl} from './parseGeocoderUrl';

const UNCONFIGURED_GEOCODER: Geocoder = {
  geocodeAddress: async () => ({status: 'unavailable'}),
  findNeighborhoodName: async () => null,
};

/** There is no default host: without `geocoderUrl`, managers set each new address's pin. */
export function createProductionGeocoder(
  geocoderUrl: string | undefined,
): Geocoder {
  const baseUrl = parseGeocoderUrl(geocoderUrl);
  return baseUrl ? createNominatimGeocoder(baseUrl) : UNCONFIGURED_GEOCODER;
}
