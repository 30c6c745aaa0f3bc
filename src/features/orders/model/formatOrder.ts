import type {Order} from '@domain/model/order';
import type {TFunction} from 'i18next';

export function formatGeocodeFailure(
  t: TFunction,
  {geocodeFailure}: Order,
): string {
  return t(`orders.location.failures.${geocodeFailure?.status ?? 'notFound'}`);
}
