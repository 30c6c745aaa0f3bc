import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {getCollection, updateDocument} from '../database/database';
import {readChunkReferences} from './location/trackChunks';
import {readOwnTrip} from './tripAccess';

/** A trip that has finished meanwhile is left as it is. */
export const discardTrip: Handler<'discardTrip'> = (request, {member}) =>
  runOperation(request, member, async transaction => {
    const trip = await readOwnTrip(request.tripId, member, transaction);
    if (trip && trip.status !== 'recording') {
      return;
    }
    const chunkReferences = await readChunkReferences(transaction, {
      id: request.tripId,
      companyId: member.companyId,
      driverId: member.id,
    });
    chunkReferences.forEach(reference => transaction.delete(reference));
    if (trip) {
      // The document stays, so that a chunk that arrives later is discarded too.
      updateDocument(transaction, getCollection('trips').doc(trip.id), {
        deleted: true,
      });
    }
  });
