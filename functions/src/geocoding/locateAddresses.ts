import type {GeocodeResult} from '@domain/model/order';
import type {SavedAddress} from '@domain/model/savedAddress';
import {memoize} from 'es-toolkit';
import type {Geocoder} from './geocoder';
import {
  addSavedAddresses,
  buildSavedAddress,
  getSavedAddressId,
  readSavedPositions,
} from './savedAddresses';

/** Returns one result per address: the company's saved position, else the geocoder's, which is then saved. */
export async function locateAddresses(
  companyId: string,
  addresses: readonly string[],
  geocoder: Geocoder,
): Promise<GeocodeResult[]> {
  const getId = (address: string): string =>
    getSavedAddressId(companyId, address);
  const savedPositions = await readSavedPositions(addresses.map(getId));
  const foundAddresses: SavedAddress[] = [];

  async function locateAddress(address: string): Promise<GeocodeResult> {
    const position = savedPositions.get(getId(address));
    if (position) {
      return {status: 'exact', position};
    }
    const result = await geocoder.geocodeAddress(address);
    if (result.status === 'exact') {
      foundAddresses.push(
        buildSavedAddress(companyId, address, result.position),
      );
    }
    return result;
  }

  const locateBuildingOnce = memoize(locateAddress, {getCacheKey: getId});
  const results = await Promise.all(
    addresses.map(address => locateBuildingOnce(address)),
  );
  await addSavedAddresses(foundAddresses);
  return results;
}
