import {ApiError} from '@domain/api/errors';
import type {Handler} from '../../callable/handler';

/** Saves nothing, because the address may be a driver's home. */
export const findAddress: Handler<'findAddress'> = async (
  {address},
  {geocoder},
) => {
  const result = await geocoder.geocodeAddress(address);
  if (!('position' in result)) {
    throw new ApiError(
      result.status === 'unavailable'
        ? 'geocoderUnavailable'
        : 'addressNotFound',
      `the lookup of address has status ${result.status}`,
    );
  }
  return {position: result.position, isExact: result.status === 'exact'};
};
