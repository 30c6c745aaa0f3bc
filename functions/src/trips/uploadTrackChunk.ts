import {mayKeepTrack} from '@domain/model/trip';
import type {Handler} from '../callable/handler';
import {runTransaction} from '../database/database';
import {readHasConsent} from './location/consent';
import {saveTrackChunk} from './location/trackChunks';
import {readOwnTrip} from './tripAccess';

/** Points that may not be kept are acknowledged and discarded, so that they leave the phone's queue. */
export const uploadTrackChunk: Handler<'uploadTrackChunk'> = (
  request,
  {member},
) =>
  runTransaction(async transaction => {
    const [trip, hasConsent] = await Promise.all([
      readOwnTrip(request.tripId, member, transaction),
      readHasConsent(transaction, member),
    ]);
    if (hasConsent && (!trip || mayKeepTrack(trip))) {
      saveTrackChunk(
        transaction,
        {id: request.tripId, companyId: member.companyId, driverId: member.id},
        request,
      );
    }
  });
