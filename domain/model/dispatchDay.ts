import type {PairBias} from '../dispatch/learning/pairBias';
import type {KstDate, KstTime} from '../time/kst';
import type {Route} from './route';

const DEFAULT_DEPARTURE_TIME = '09:00';

export interface DraftRouteSnapshot extends Pick<
  Route,
  'driverId' | 'startPosition' | 'startedAt'
> {
  orderIds: string[];
}

/** The part of the draft that one change replaced. */
export interface UndoStep {
  /** The drivers that the change affected. One that is not in `routes` had no draft route. */
  driverIds: string[];
  routes: DraftRouteSnapshot[];
  unassignedOrderIds: string[];
}

interface Publication {
  /** The `expectedVersion` of the request that published. */
  draftVersion: number;
  managerId: string;
  managerName: string;
}

/** The state of a company's dispatch board for one date. */
export interface DispatchDay {
  id: string;
  companyId: string;
  serviceDate: KstDate;
  /** Increases with each change of the draft. A request's `expectedVersion` must equal it. */
  version: number;
  departureTime: KstTime;
  /** The "working today" switches that a manager has set. */
  isWorkingByMemberId: Partial<Record<string, boolean>>;
  /** The published orders that the draft takes off their routes. */
  unassignedOrderIds: string[];
  /** Oldest first. */
  undoSteps: UndoStep[];
  /** The biases of the last auto dispatch, kept so that a move reads no RouteFeedback. */
  pairBiases: PairBias[];
  lastPublication: Publication | null;
}

/** Returns the state of a date whose document does not exist yet. */
export function buildDispatchDay(
  companyId: string,
  serviceDate: KstDate,
): DispatchDay {
  return {
    id: `${companyId}_${serviceDate}`,
    companyId,
    serviceDate,
    version: 0,
    departureTime: DEFAULT_DEPARTURE_TIME,
    isWorkingByMemberId: {},
    unassignedOrderIds: [],
    undoSteps: [],
    pairBiases: [],
    lastPublication: null,
  };
}
