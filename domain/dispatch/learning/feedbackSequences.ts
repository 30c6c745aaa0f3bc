import {range, sortBy} from 'es-toolkit';
import type {RouteStop} from '../../model/route';
import type {RouteFeedback} from '../../model/routeFeedback';
import {getLocationKey} from './locationKey';

export type FeedbackSequences = Pick<
  RouteFeedback,
  'locationKeys' | 'plannedSeq' | 'actualSeq'
>;

/** `stops` are those of one finished route, in any order. `actualSeq` omits a stop without `completedAt`. */
export function buildFeedbackSequences(
  stops: readonly Pick<RouteStop, 'lat' | 'lng' | 'seq' | 'completedAt'>[],
): FeedbackSequences {
  const plannedStops = sortBy(stops, ['seq']);
  const completions = plannedStops.flatMap(({completedAt}, index) =>
    completedAt === null ? [] : [{completedAt, index}],
  );
  return {
    locationKeys: plannedStops.map(getLocationKey),
    plannedSeq: range(plannedStops.length),
    actualSeq: sortBy(completions, ['completedAt']).map(({index}) => index),
  };
}
