import {isOpen} from '@domain/deliveries/currentRoutes';
import {getPublishedRouteId} from '@domain/model/route';
import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {readPublishedRoute} from '../routes/readPublishedRoute';
import {unassignPendingStops} from '../routes/unassignPendingStops';
import {getActionTime} from './getActionTime';

/** Also returns the stops that were added while the operation was queued, because the driver has left. */
export const finishDay: Handler<'finishDay'> = (request, {member}) =>
  runOperation(request, member, async transaction => {
    const route = await readPublishedRoute(
      transaction,
      getPublishedRouteId(member.id, request.serviceDate),
    );
    if (isOpen(route)) {
      const finishedAt = getActionTime(request);
      unassignPendingStops(transaction, [{...route, finishedAt}], member);
    }
  });
