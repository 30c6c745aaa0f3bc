import type {DeliveryDetails, Order} from '@domain/model/order';
import type {TFunction} from 'i18next';

export function formatTimeWindow(
  t: TFunction,
  {windowStart, windowEnd}: Pick<DeliveryDetails, 'windowStart' | 'windowEnd'>,
): string | null {
  if (windowStart === windowEnd) {
    return windowStart;
  }
  if (windowEnd === null) {
    return t('orders.window.from', {time: windowStart});
  }
  return windowStart === null
    ? t('orders.window.until', {time: windowEnd})
    : `${windowStart}–${windowEnd}`;
}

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
