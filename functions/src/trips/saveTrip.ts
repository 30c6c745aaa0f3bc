import {mayKeepTrack, type Trip} from '@domain/model/trip';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../database/database';
import {readChunkReferences} from './location/trackChunks';
import {readChainTail, rewriteChainTail, type ChainTail} from './odometerChain';

const CHAIN_INPUT_FIELDS = [
  'startedAt',
  'manualOdometerStartKm',
  'manualOdometerEndKm',
  'deleted',
] as const;

async function readAffectedTails(
  transaction: Transaction,
  trip: Trip,
  storedTrip: Trip | undefined,
): Promise<ChainTail[]> {
  if (!storedTrip) {
    return [await readChainTail(transaction, trip, trip.startedAt)];
  }
  if (storedTrip.vehicleId !== trip.vehicleId) {
    return Promise.all([
      readChainTail(transaction, storedTrip, storedTrip.startedAt),
      readChainTail(transaction, trip, trip.startedAt),
    ]);
  }
  if (CHAIN_INPUT_FIELDS.some(field => trip[field] !== storedTrip[field])) {
    const startAt = Math.min(storedTrip.startedAt, trip.startedAt);
    return [await readChainTail(transaction, trip, startAt)];
  }
  return [];
}

/**
 * Stores `trip`, recomputes the odometer from it onward, and deletes a track that it may not keep.
 * `storedTrip` is its version in the log, if it has one. Returns the trip with its readings.
 * It reads and then writes, so it runs after the transaction's other reads and before its other writes.
 */
export async function saveTrip(
  transaction: Transaction,
  trip: Trip,
  storedTrip?: Trip,
): Promise<Trip> {
  const [tails, obsoleteChunks] = await Promise.all([
    readAffectedTails(transaction, trip, storedTrip),
    mayKeepTrack(trip) ? [] : readChunkReferences(transaction, trip),
  ]);

  let savedTrip = trip;
  for (const tail of tails) {
    savedTrip = rewriteChainTail(transaction, tail, savedTrip);
  }
  transaction.set(getCollection('trips').doc(trip.id), savedTrip);
  obsoleteChunks.forEach(reference => transaction.delete(reference));
  return savedTrip;
}
