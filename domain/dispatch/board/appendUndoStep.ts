import {pick, uniq} from 'es-toolkit';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import type {UndoStep} from '../../model/dispatchDay';
import {listOrderIds, type BoardState} from './boardState';

const MAX_STEP_COUNT = 20;
/** Half of Firestore's document limit. Steps hold only ASCII, so a character is a byte. */
const MAX_STEPS_SIZE_BYTES = 500_000;

function dropOldestSteps(steps: UndoStep[]): UndoStep[] {
  const isWithinLimits =
    steps.length <= MAX_STEP_COUNT &&
    JSON.stringify(steps).length <= MAX_STEPS_SIZE_BYTES;
  return isWithinLimits ? steps : dropOldestSteps(steps.slice(1));
}

/** Returns the day's undo steps after `newDraftRoutes` replace `draftRoutes`. */
export function appendUndoStep(
  {day, draftRoutes}: Pick<BoardState, 'day' | 'draftRoutes'>,
  newDraftRoutes: readonly RouteWithStops[],
): UndoStep[] {
  const step: UndoStep = {
    driverIds: uniq(
      [...draftRoutes, ...newDraftRoutes].map(route => route.driverId),
    ),
    routes: draftRoutes.map(route => ({
      ...pick(route, ['driverId', 'startPosition', 'startedAt']),
      orderIds: listOrderIds([route]),
    })),
    unassignedOrderIds: day.unassignedOrderIds,
  };
  return dropOldestSteps([...day.undoSteps, step]);
}
