import {isOpen} from '@domain/deliveries/currentRoutes';
import {getPublishedRouteId} from '@domain/model/route';
import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {readDay, writeDriverWorking} from '../dispatch/dispatchDay';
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
      const day = await readDay(
        member.companyId,
        request.serviceDate,
        transaction,
      );
      // Otherwise auto dispatch would give the returned stops to this driver again.
      writeDriverWorking(transaction, day, {
        driverId: member.id,
        isWorking: false,
      });
      const finishedAt = getActionTime(request);
      unassignPendingStops(transaction, [{...route, finishedAt}], member);
    }
  });
