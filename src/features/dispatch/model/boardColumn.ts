import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import type {Position} from '@domain/geo/position';
import type {Member} from '@domain/model/member';
import type {DeliveryDetails} from '@domain/model/order';
import type {StopStatus} from '@domain/model/route';
import type {KstDate} from '@domain/time/kst';
import type {EpochMs} from '@domain/time/units';

/** A route's stop, or an unassigned order, whose `driverId`, `seq` and `eta` are `null`. */
export interface BoardStop extends DeliveryDetails, Position {
  orderId: string;
  serviceDate: KstDate;
  driverId: string | null;
  seq: number | null;
  eta: EpochMs | null;
  latenessMs: number;
  /** The driver arrives before `windowStart` and waits for it. */
  isEarly: boolean;
  requiresPickup: boolean;
  status: StopStatus;
}

/** `changed` is a published route that the draft changes. */
export type ColumnStatus =
  'draft' | 'changed' | 'published' | 'started' | 'done' | 'offDuty';

/** One driver's stops, or the unassigned orders, whose `driverId` is `null`. */
export interface BoardColumn {
  driverId: string | null;
  /** Also `null` for a driver who has deleted their account. */
  driver: Member | null;
  plate: string | null;
  /** `null` without stops. */
  route: RouteWithStops | null;
  status: ColumnStatus | null;
  stops: BoardStop[];
}

export function countLateStops({stops}: BoardColumn): number {
  return stops.filter(stop => stop.latenessMs > 0).length;
}
