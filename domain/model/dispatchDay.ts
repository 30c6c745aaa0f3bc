import type {KstDate} from '../time/kst';

/** The state of a company's dispatch board for one date. */
export interface DispatchDay {
  id: string;
  companyId: string;
  serviceDate: KstDate;
  /** Increases with each change. A request's `expectedVersion` must equal it. */
  version: number;
}
