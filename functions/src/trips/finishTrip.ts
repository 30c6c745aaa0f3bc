import {MIN_TRIP_DISTANCE_KM} from '@domain/model/trip';
import {createFinishedTrip} from '@domain/trips/createTrip';
import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {discardTrip} from './discardTrip';
import {readHasConsent} from './location/consent';
import {countRuleHit} from './location/purposeRules';
import {resolveEndpoints} from './location/resolveEndpoints';
import {saveTrip} from './saveTrip';
import {readOwnTrip} from './tripAccess';

/** It also stores a trip that another phone has discarded meanwhile, since the vehicle did move. */
export const finishTrip: Handler<'finishTrip'> = async (request, context) => {
  if (request.distanceKm < MIN_TRIP_DISTANCE_KM) {
    return discardTrip(request, context);
  }
  const {member} = context;
  // The geocoder can be slow, so it runs before the transaction takes its locks.
  const {tripFields, rule} = await resolveEndpoints(request, context);

  return runOperation(request, member, async transaction => {
    const [storedTrip, hasConsent] = await Promise.all([
      readOwnTrip(request.tripId, member, transaction),
      readHasConsent(transaction, member),
    ]);
    if (storedTrip && storedTrip.status !== 'recording') {
      return;
    }
    const trip = createFinishedTrip(request, member);
    await saveTrip(transaction, hasConsent ? {...trip, ...tripFields} : trip);
    if (hasConsent && rule) {
      countRuleHit(transaction, rule);
    }
  });
};
