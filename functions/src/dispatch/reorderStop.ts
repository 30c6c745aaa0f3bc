import {ApiError} from '@domain/api/errors';
import {isPending} from '@domain/deliveries/progress';
import {applyDraft} from '@domain/dispatch/board/applyDraft';
import {findDriverRoute} from '@domain/dispatch/board/boardState';
import {reorderStops} from '@domain/dispatch/board/reorderStops';
import type {Handler} from '../callable/handler';
import {assertVersion, readDay} from './dispatchDay';
import {readDriversState} from './readBoard';
import {saveDraftChange} from './saveDraft';

export const reorderStop: Handler<'reorderStop'> = async (
  {serviceDate, expectedVersion, driverId, orderId, targetOrderId},
  {member},
) => {
  const day = await readDay(member.companyId, serviceDate);
  assertVersion(day, expectedVersion);
  const state = await readDriversState(day, [driverId]);
  const route = findDriverRoute(applyDraft(state, Date.now()), driverId);

  const hasPendingStop = (id: string): boolean | undefined =>
    route?.stops.some(stop => stop.orderId === id && isPending(stop));
  if (!route || ![orderId, targetOrderId].every(hasPendingStop)) {
    throw new ApiError(
      'stopNotMovable',
      `orderId (${orderId}) and targetOrderId (${targetOrderId}) must be pending stops of driverId (${driverId})`,
    );
  }
  const stops = reorderStops(route.stops, orderId, targetOrderId);
  return saveDraftChange(state, [{...route, stops}]);
};
