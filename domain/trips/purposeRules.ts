import {maxBy} from 'es-toolkit';
import {computeDistanceM, type Position} from '../geo/position';
import type {PurposeRule} from '../model/purposeRule';
import type {Trip} from '../model/trip';
import type {EpochMs} from '../time/units';

// Two grid cells: the first fix can come after the vehicle has left its parking space.
const MAX_ROUND_TRIP_OFFSET_M = 300;

export function isRoundTrip(origin: Position, destination: Position): boolean {
  return computeDistanceM(origin, destination) <= MAX_ROUND_TRIP_OFFSET_M;
}

/** A round trip makes no rule: one personal errand from the depot would end fuel pay for delivery rounds. */
export function canMakePurposeRule(
  trip: Trip,
): trip is Trip & Pick<PurposeRule, 'originCell' | 'destCell'> {
  return (
    trip.originCell !== null && trip.destCell !== null && !trip.isRoundTrip
  );
}

interface RuleCriteria {
  /** The cells near each endpoint. */
  originCells: readonly string[];
  destCells: readonly string[];
  /** A rule that is newer than this does not apply, even if the trip syncs after it. */
  finishedAt: EpochMs;
}

function matchesCells(
  rule: PurposeRule,
  {originCells, destCells}: RuleCriteria,
): boolean {
  const matchesForward =
    originCells.includes(rule.originCell) && destCells.includes(rule.destCell);
  const matchesReverse =
    originCells.includes(rule.destCell) && destCells.includes(rule.originCell);
  return matchesForward || (matchesReverse && rule.purpose === 'commute');
}

/** Returns the newest matching rule. */
export function selectPurposeRule(
  rules: readonly PurposeRule[],
  criteria: RuleCriteria,
): PurposeRule | undefined {
  const matchingRules = rules.filter(
    rule =>
      rule.updatedAt <= criteria.finishedAt && matchesCells(rule, criteria),
  );
  return maxBy(matchingRules, rule => rule.updatedAt);
}
