import type {DeliveryDetails} from '@domain/model/order';
import type {TFunction} from 'i18next';

/** Returns `null` if the order has no time window. */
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
