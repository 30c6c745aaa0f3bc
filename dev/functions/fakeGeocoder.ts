import {
  computeDistanceKm,
  offsetPosition,
  type Position,
} from '@domain/geo/position';
import {getAddressKey} from '@domain/orders/address/getAddressKey';
import {parseAddress} from '@domain/orders/address/parseAddress';
import type {Geocoder} from '@functions/geocoding/geocoder';
import {minBy} from 'es-toolkit';
import {createHash} from 'node:crypto';
import {
  PUBLIC_BUILDINGS,
  type PublicBuilding,
} from '../fixtures/publicBuildings';
import {SEOUL_DISTRICT_CENTERS} from '../fixtures/seoulDistricts';
import {findSeoulDistrict} from './findSeoulDistrict';

const MAX_DISTRICT_OFFSET_M = 900;
const MAX_NEIGHBORHOOD_DISTANCE_KM = 3;
const MAX_INT16 = 0x7fff;

/** Returns the same point near `districtCenter` for every spelling of `address`. */
function derivePosition(address: string, districtCenter: Position): Position {
  const hash = createHash('sha256').update(getAddressKey(address)).digest();
  const northM = (hash.readInt16BE(0) / MAX_INT16) * MAX_DISTRICT_OFFSET_M;
  const eastM = (hash.readInt16BE(2) / MAX_INT16) * MAX_DISTRICT_OFFSET_M;
  return offsetPosition(districtCenter, northM, eastM);
}

/** Knows the seed's buildings, and resolves any other Seoul address with a number to a point in its district. */
export const fakeGeocoder: Geocoder = {
  async geocodeAddress(address) {
    const parts = parseAddress(address);
    const district = findSeoulDistrict(parts);
    const districtCenter = district && SEOUL_DISTRICT_CENTERS[district];
    if (!districtCenter) {
      return {status: 'notFound'};
    }
    if (!/\p{Number}/u.test(address)) {
      return {status: 'approximate', position: districtCenter};
    }
    const building = PUBLIC_BUILDINGS.find(candidate =>
      candidate.address.endsWith(`${district} ${parts.street} ${parts.number}`),
    );
    return {
      status: 'exact',
      position: building?.position ?? derivePosition(address, districtCenter),
    };
  },

  async findNeighborhoodName(position) {
    const getDistanceKm = (building: PublicBuilding): number =>
      computeDistanceKm(building.position, position);
    const nearbyBuildings = PUBLIC_BUILDINGS.filter(
      building => getDistanceKm(building) <= MAX_NEIGHBORHOOD_DISTANCE_KM,
    );
    return minBy(nearbyBuildings, getDistanceKm)?.neighborhood ?? null;
  },
};
