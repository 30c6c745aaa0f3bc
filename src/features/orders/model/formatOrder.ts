import type {Order} from '@domain/model/order';
import type {TFunction} from 'i18next';

/** A card has one line for the address, which the name of the capital would half fill. */
export function shortenAddress(address: string): string {
  return address.replace(/^서울(특별시|시)? /, '');
}

export function formatGeocodeFailure(
  t: TFunction,
  {geocodeFailure}: Order,
): string {
  return t(`orders.location.failures.${geocodeFailure?.status ?? 'notFound'}`);
}
