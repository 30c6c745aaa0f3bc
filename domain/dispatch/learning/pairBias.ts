import {groupBy, sumBy, uniq, windowed} from 'es-toolkit';
import type {RouteFeedback} from '../../model/routeFeedback';
import {toEpochMs, type KstDate} from '../../time/kst';
import {MS_PER_DAY} from '../../time/units';
import type {FeedbackSequences} from './feedbackSequences';

/** Older feedback has no effect, so a caller need not read it. */
export const MAX_FEEDBACK_AGE_DAYS = 42;
const HALF_LIFE_DAYS = 21;
/** The weight of one day is at most 1, so a deviation that is not repeated has no effect. */
const IGNORED_WEIGHT = 1;
const BIAS_KM_PER_WEIGHT = 0.25;
const MAX_BIAS_KM = 0.5;

/**
 * Drivers prefer to visit `firstKey` before `secondKey`. The leg in that direction costs `biasKm`
 * less than its distance, and the opposite leg `biasKm` more.
 */
export interface PairBias {
  firstKey: string;
  secondKey: string;
  biasKm: number;
}

type DatedFeedback = FeedbackSequences & Pick<RouteFeedback, 'serviceDate'>;

/** On `serviceDate`, a driver visited `firstKey` before `secondKey`, against the plan. */
interface Inversion {
  firstKey: string;
  secondKey: string;
  serviceDate: KstDate;
}

/** Only pairs that are adjacent in one of the sequences count, because a bias applies to a leg. */
function findInversions(feedback: DatedFeedback): Inversion[] {
  const {locationKeys, actualSeq, serviceDate} = feedback;
  const plannedSeq = feedback.plannedSeq.filter(stop =>
    actualSeq.includes(stop),
  );
  const reversedPlannedSeq = [...plannedSeq].reverse();
  return [...windowed(actualSeq, 2), ...windowed(reversedPlannedSeq, 2)]
    .filter(
      ([first, second]) =>
        actualSeq.indexOf(first) < actualSeq.indexOf(second) &&
        plannedSeq.indexOf(first) > plannedSeq.indexOf(second),
    )
    .map(([first, second]) => ({
      firstKey: locationKeys[first],
      secondKey: locationKeys[second],
      serviceDate,
    }))
    .filter(({firstKey, secondKey}) => firstKey !== secondKey);
}

/** Returns the biases that `feedbacks` give to the routes of `serviceDate`. */
export function computePairBiases(
  feedbacks: readonly DatedFeedback[],
  serviceDate: KstDate,
): PairBias[] {
  const getAgeDays = (date: KstDate): number =>
    Math.max(0, (toEpochMs(serviceDate) - toEpochMs(date)) / MS_PER_DAY);
  const inversions = feedbacks
    .filter(
      feedback => getAgeDays(feedback.serviceDate) <= MAX_FEEDBACK_AGE_DAYS,
    )
    .flatMap(findInversions);
  const inversionsByPair = groupBy(
    inversions,
    ({firstKey, secondKey}) => `${firstKey} ${secondKey}`,
  );

  return Object.values(inversionsByPair).flatMap(pairInversions => {
    const [{firstKey, secondKey}] = pairInversions;
    const dates = uniq(pairInversions.map(inversion => inversion.serviceDate));
    const weight = sumBy(
      dates,
      date => 0.5 ** (getAgeDays(date) / HALF_LIFE_DAYS),
    );
    const biasKm = Math.min(
      (weight - IGNORED_WEIGHT) * BIAS_KM_PER_WEIGHT,
      MAX_BIAS_KM,
    );
    return biasKm > 0 ? [{firstKey, secondKey, biasKm}] : [];
  });
}
