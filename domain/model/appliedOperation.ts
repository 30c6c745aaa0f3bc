import type {EpochMs} from '../time/units';

/** The record that an outbox operation was applied, so that a repeat is only acknowledged. */
export interface AppliedOperation {
  id: string;
  companyId: string;
  expiresAt: EpochMs;
}
