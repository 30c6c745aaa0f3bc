import type {OperationFields} from '@domain/api/definition';
import type {EpochMs} from '@domain/time/units';

/** Returns the time of the driver's tap. A phone whose clock is fast cannot date it in the future. */
export function getActionTime({queuedAt}: OperationFields): EpochMs {
  return Math.min(queuedAt, Date.now());
}
