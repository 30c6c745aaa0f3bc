import type {Position} from '../geo/position';
import type {
  DeliveryDetails,
  GeocodeResult,
  Order,
  OrderStatus,
} from '../model/order';
import type {KstDate} from '../time/kst';
import type {EpochMs} from '../time/units';
import {getAddressKey} from './address/getAddressKey';

export interface OrderFields extends DeliveryDetails {
  serviceDate: KstDate;
}

type NewOrderFields = OrderFields &
  Pick<Order, 'id' | 'companyId' | 'externalOrderId'>;

export function buildNewOrder(
  fields: NewOrderFields,
  createdAt: EpochMs,
): Order {
  return {
    ...fields,
    lat: null,
    lng: null,
    status: 'new',
    driverId: null,
    publishedDriverIds: [],
    failReason: null,
    deliveredAt: null,
    events: [{type: 'created', occurredAt: createdAt}],
    createdAt,
    deleted: false,
  };
}

export const UNLOCATED_STATUSES: readonly OrderStatus[] = [
  'new',
  'needs_location',
];

export function isAwaitingLocation(order: Order): boolean {
  return UNLOCATED_STATUSES.includes(order.status);
}

export function hasResult({status}: Order): boolean {
  return status === 'delivered' || status === 'failed';
}

export function getOrderPosition({lat, lng}: Order): Position | null {
  return lat === null || lng === null ? null : {lat, lng};
}

export function applyPosition(order: Order, {lat, lng}: Position): Order {
  const status = isAwaitingLocation(order) ? 'ready' : order.status;
  return {...order, lat, lng, status, geocodeFailure: null};
}

/** An assigned order that loses its location leaves its route. A failed order stays failed. */
export function applyGeocodeResult(
  order: Order,
  result: GeocodeResult,
  now: EpochMs,
): Order {
  if (result.status === 'exact') {
    return applyPosition(order, result.position);
  }
  const unlocatedOrder = {
    ...order,
    lat: null,
    lng: null,
    geocodeFailure: result,
  };
  if (order.status === 'failed') {
    return unlocatedOrder;
  }
  return {
    ...unlocatedOrder,
    status: 'needs_location',
    driverId: null,
    events:
      order.status === 'assigned'
        ? [...order.events, {type: 'unassigned', occurredAt: now}]
        : order.events,
  };
}

/** Returns the order ready for dispatch on `serviceDate`. Only a failed order can be rescheduled to its own date. */
export function rescheduleOrder(
  order: Order,
  serviceDate: KstDate,
  now: EpochMs,
): Order {
  if (order.serviceDate === serviceDate && order.status !== 'failed') {
    return order;
  }
  const unassignedStatus = order.lat === null ? 'needs_location' : 'ready';
  return {
    ...order,
    serviceDate,
    status: order.status === 'new' ? 'new' : unassignedStatus,
    driverId: null,
    failReason: null,
    events: [
      ...order.events,
      {type: 'rescheduled', occurredAt: now, serviceDate},
    ],
  };
}

/** `result` is the lookup of `fields.address`. The pin stays if the address names the same building. */
export function editOrder(
  order: Order,
  {serviceDate, ...details}: OrderFields,
  result: GeocodeResult,
  now: EpochMs,
): Order {
  const keepsPosition =
    order.lat !== null &&
    getAddressKey(details.address) === getAddressKey(order.address);
  const editedOrder = {...order, ...details};
  const locatedOrder = keepsPosition
    ? editedOrder
    : applyGeocodeResult(editedOrder, result, now);
  return serviceDate === order.serviceDate
    ? locatedOrder
    : rescheduleOrder(locatedOrder, serviceDate, now);
}
