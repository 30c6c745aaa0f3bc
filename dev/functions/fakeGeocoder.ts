import {
  computeDistanceKm,
  offsetPosition,
  type Position,
} from '@domain/geo/position';
import {normalizeText} from '@domain/text/normalizeText';
import type {Geocoder} from '@functions/geocoding/geocoder';
import {minBy} from 'es-toolkit';
import {createHash} from 'node:crypto';
import {
  PUBLIC_BUILDINGS,
  type PublicBuilding,
} from '../fixtures/publicBuildings';
import {SEOUL_DISTRICT_CENTERS} from '../fixtures/seoulDistricts';

const MAX_DISTRICT_OFFSET_M = 900;
const MAX_NEIGHBORHOOD_DISTANCE_KM = 3;
const MAX_INT16 = 0x7fff;

function removeSpaces(text: string): string {
  return normalizeText(text).replaceAll(' ', '');
}

function isAddressOf(building: PublicBuilding, address: string): boolean {
  const characters = [
    ...removeSpaces(building.address.replace('서울특별시', '')),
  ];
  return new RegExp(`${characters.join(' ?')}(?![\\d-])`).test(
    normalizeText(address),
  );
}

/** Returns the same point near `districtCenter` for the same `address`. */
function derivePosition(address: string, districtCenter: Position): Position {
  const hash = createHash('sha256').update(removeSpaces(address)).digest();
  const northM = (hash.readInt16BE(0) / MAX_INT16) * MAX_DISTRICT_OFFSET_M;
  const eastM = (hash.readInt16BE(2) / MAX_INT16) * MAX_DISTRICT_OFFSET_M;
  return offsetPosition(districtCenter, northM, eastM);
}

/** Knows the seed's buildings, and resolves any other address with a Seoul district and a number. */
export const fakeGeocoder: Geocoder = {
  async geocodeAddress(address) {
    const building = PUBLIC_BUILDINGS.find(candidate =>
      isAddressOf(candidate, address),
    );
    if (building) {
      return {status: 'exact', position: building.position};
    }
    const districtName = normalizeText(address).match(
      /^[^가-힣]*(?:서울(?:특별시|시)? ?)?([가-힣]{1,3}?구).*\d/,
    )?.[1];
    const districtCenter = districtName && SEOUL_DISTRICT_CENTERS[districtName];
    return districtCenter
      ? {status: 'exact', position: derivePosition(address, districtCenter)}
      : {status: 'notFound'};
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
