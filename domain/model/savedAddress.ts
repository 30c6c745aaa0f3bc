import type {Position} from '../geo/position';

/** The position of an address that a company has delivered to. */
export interface SavedAddress extends Position {
  id: string;
  companyId: string;
}
