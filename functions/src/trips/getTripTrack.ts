import {isLoggedTrip} from '@domain/model/trip';
import type {Handler} from '../callable/handler';
import {logLocationAccess} from '../privacy/logLocationAccess';
import {readTrackPoints} from './location/trackChunks';
import {readAccessibleTrip} from './tripAccess';

/** A trip that is still recording has no readable track, because it may turn out to be personal. */
export const getTripTrack: Handler<'getTripTrack'> = async (
  {tripId},
  {member},
) => {
  const trip = await readAccessibleTrip(tripId, member);
  const points = isLoggedTrip(trip) ? await readTrackPoints(trip) : [];
  if (points.length > 0) {
    await logLocationAccess(member, [trip.driverId], {type: 'track', tripId});
  }
  return {path: points.map(({lat, lng}) => ({lat, lng}))};
};
