import type {KstDate} from '../time/kst';

/** The planned and the driven sequence of a finished route. It has the route's id. */
export interface RouteFeedback {
  id: string;
  companyId: string;
  routeId: string;
  serviceDate: KstDate;
  /** One key per stop. `plannedSeq` and `actualSeq` hold indexes into this list. */
  locationKeys: string[];
  plannedSeq: number[];
  actualSeq: number[];
  kmPlanned: number;
  kmActual: number;
}
