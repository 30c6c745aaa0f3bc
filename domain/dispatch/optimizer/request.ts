import type {Position} from '../../geo/position';
import type {KstDate} from '../../time/kst';
import type {EpochMs} from '../../time/units';
import type {PairBias} from '../learning/pairBias';
import type {Visit} from '../schedule';

interface PlanDriver {
  startPosition: Position;
  /** The driver leaves `startPosition` at this time if it is later than `departureAt`. */
  availableAt?: EpochMs;
  /** The stops that the driver already has on the day. The default is 0. */
  assignedStopCount?: number;
}

export interface PlanRequest<TOrder extends Visit = Visit> {
  /** The date that the time windows refer to. */
  serviceDate: KstDate;
  departureAt: EpochMs;
  drivers: readonly PlanDriver[];
  orders: readonly TOrder[];
  pairBiases?: readonly PairBias[];
  /** A 32-bit integer. Equal requests give equal routes, also without a seed. */
  seed?: number;
}
