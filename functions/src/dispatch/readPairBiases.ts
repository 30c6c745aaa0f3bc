import {getLocationKey} from '@domain/dispatch/learning/locationKey';
import {
  computePairBiases,
  MAX_FEEDBACK_AGE_DAYS,
  type PairBias,
} from '@domain/dispatch/learning/pairBias';
import type {Position} from '@domain/geo/position';
import type {DispatchDay} from '@domain/model/dispatchDay';
import {addDays} from '@domain/time/kst';
import {getCollection, readDocuments} from '../database/database';

/** Returns the learned biases between `positions`. */
export async function readPairBiases(
  {companyId, serviceDate}: DispatchDay,
  positions: readonly Position[],
): Promise<PairBias[]> {
  const feedbacks = await readDocuments(
    getCollection('routeFeedback')
      .where('companyId', '==', companyId)
      .where('serviceDate', '>=', addDays(serviceDate, -MAX_FEEDBACK_AGE_DAYS)),
  );
  const keys = new Set(positions.map(getLocationKey));
  return computePairBiases(feedbacks, serviceDate).filter(
    ({firstKey, secondKey}) => keys.has(firstKey) && keys.has(secondKey),
  );
}
