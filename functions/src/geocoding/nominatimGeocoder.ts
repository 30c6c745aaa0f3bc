import {formatAddressParts} from '@domain/orders/address/addressParts';
import {parseAddress} from '@domain/orders/address/parseAddress';
import {array, number, object, string} from 'yup';
import type {Geocoder} from './geocoder';
import {matchPlaces} from './matchPlaces';
import {createNominatimClient, type NominatimOptions} from './nominatimClient';

const SEARCH_RESULT_LIMIT = 5;
const NEIGHBORHOOD_ZOOM = 14;

const searchReplySchema = array(
  object({
    lat: number().required(),
    lon: number().required(),
    address: object(),
  }),
).required();

/** A position without map data gets `{error}` and so an empty address. */
const reverseReplySchema = object({
  address: object({
    suburb: string(),
    quarter: string(),
    town: string(),
    village: string(),
  }),
});

export function createNominatimGeocoder(
  baseUrl: URL,
  options?: Partial<NominatimOptions>,
): Geocoder {
  const sendRequest = createNominatimClient(baseUrl, options);
  return {
    async geocodeAddress(address) {
      const parts = parseAddress(address);
      // Without either, a word that ends like a district may be a person's name.
      if (parts.province === null && parts.street === null) {
        return {status: 'notFound'};
      }
      const params = {
        q: formatAddressParts(parts),
        countrycodes: 'kr',
        limit: String(SEARCH_RESULT_LIMIT),
        'accept-language': parts.isRomanized ? 'en' : 'ko',
      };
      const reply = await sendRequest('search', params, searchReplySchema);
      if (!reply) {
        return {status: 'unavailable'};
      }
      const places = reply.map(place => ({
        position: {lat: place.lat, lng: place.lon},
        address: place.address,
      }));
      return matchPlaces(parts, places);
    },

    async findNeighborhoodName({lat, lng}) {
      const params = {
        lat: String(lat),
        lon: String(lng),
        zoom: String(NEIGHBORHOOD_ZOOM),
        'accept-language': 'ko',
      };
      const reply = await sendRequest('reverse', params, reverseReplySchema);
      const {suburb, quarter, town, village} = reply?.address ?? {};
      return suburb ?? quarter ?? town ?? village ?? null;
    },
  };
}
