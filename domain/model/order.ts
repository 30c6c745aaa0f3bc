import type {Position} from '../geo/position';
import type {KstDate, KstTime} from '../time/kst';
import type {EpochMs} from '../time/units';

/** `new` means that geocoding has not finished. */
export const ORDER_STATUSES = [
  'new',
  'needs_location',
  'ready',
  'assigned',
  'delivered',
  'failed',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The fields of an order that its driver needs. A `RouteStop` holds a copy. */
export interface DeliveryDetails {
  label: string;
  address: string;
  phoneNumber: string | null;
  instructions: string | null;
  windowStart: KstTime | null;
  windowEnd: KstTime | null;
}

export type OrderEventType =
  | 'created'
  | 'assigned'
  | 'unassigned'
  | 'delivered'
  | 'failed'
  | 'reopened'
  | 'rescheduled';

export interface OrderEvent {
  type: OrderEventType;
  occurredAt: EpochMs;
  driverName?: string;
  failReason?: string;
  /** The new date of a `rescheduled` event. */
  serviceDate?: KstDate;
}

/** An approximate position only centres the pin picker. */
type GeocodeFailure =
  | {status: 'approximate'; position: Position}
  | {status: 'notFound' | 'unavailable'};

export type GeocodeResult =
  {status: 'exact'; position: Position} | GeocodeFailure;

export interface Order extends DeliveryDetails {
  id: string;
  companyId: string;
  /** `lat` and `lng` are `null` while the order has no location. */
  lat: number | null;
  lng: number | null;
  /** Why the last lookup left the order without a location. */
  geocodeFailure?: GeocodeFailure | null;
  serviceDate: KstDate;
  status: OrderStatus;
  externalOrderId: string | null;
  /** The driver whose published route has the order. */
  driverId: string | null;
  /** Every driver that the order was published to. Each of them may report its result. */
  publishedDriverIds: string[];
  failReason: string | null;
  deliveredAt: EpochMs | null;
  /** The timeline, oldest first. */
  events: OrderEvent[];
  createdAt: EpochMs;
  deleted: boolean;
}
