import type {Position} from '../geo/position';
import type {KstDate} from '../time/kst';
import type {EpochMs} from '../time/units';
import type {DeliveryDetails} from './order';

type RouteStatus = 'draft' | 'published' | 'done';
export type StopStatus = 'pending' | 'delivered' | 'failed';

export interface Route {
  id: string;
  companyId: string;
  driverId: string;
  serviceDate: KstDate;
  status: RouteStatus;
  /** Equals `status === 'draft'`. Rules and queries filter routes and stops by this one field. */
  isDraft: boolean;
  startPosition: Position;
  departureAt: EpochMs;
  stopCount: number;
  totalKm: number;
  /** The start position and the stops as an encoded polyline. */
  polyline: string;
  publishedAt: EpochMs | null;
  /** The time of the driver's first action on the route. */
  startedAt: EpochMs | null;
  finishedAt: EpochMs | null;
}

/** A published stop has its order's id, so an order cannot be on two published routes. */
export interface RouteStop extends DeliveryDetails, Position {
  id: string;
  companyId: string;
  routeId: string;
  orderId: string;
  driverId: string;
  serviceDate: KstDate;
  isDraft: boolean;
  /** The 1-based index within the route. */
  seq: number;
  /** As planned at the last change of the sequence or departure. */
  eta: EpochMs;
  /** The driver returns to the route's start position before this stop. */
  requiresPickup: boolean;
  status: StopStatus;
  failReason: string | null;
  completedAt: EpochMs | null;
}

/** A driver has at most one published route per date. */
export function getPublishedRouteId(
  driverId: string,
  serviceDate: KstDate,
): string {
  return `${serviceDate}_${driverId}`;
}
