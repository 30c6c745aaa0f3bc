import {isLoggedTrip} from '@domain/model/trip';
import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {saveRevision} from './saveRevision';
import {saveTrip} from './saveTrip';
import {readAccessibleTrip} from './tripAccess';

export const deleteTrip: Handler<'deleteTrip'> = (request, {member}) =>
  runOperation(request, member, async transaction => {
    const trip = await readAccessibleTrip(request.tripId, member, transaction);
    if (isLoggedTrip(trip)) {
      await saveTrip(transaction, {...trip, deleted: true}, trip);
      saveRevision(transaction, {action: 'delete', trip, editor: member});
    }
  });
