import type {CallableRequest} from '@domain/api/callables';
import {decryptText, encryptText} from '@domain/crypto/cipher';
import type {TrackChunk, TrackPoint} from '@domain/model/track';
import type {Trip} from '@domain/model/trip';
import {MS_PER_DAY} from '@domain/time/units';
import {sortBy} from 'es-toolkit';
import type {
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import {getCollection, readDocuments} from '../../database/database';
import {deriveKey} from '../../privacy/keys';

const TRACK_TTL_MS = 90 * MS_PER_DAY;

/** Identifies a track. Its chunks can arrive before the trip's document exists. */
type TrackOwner = Pick<Trip, 'id' | 'companyId' | 'driverId'>;

function queryChunks(trip: TrackOwner): Query<TrackChunk> {
  return getCollection('trackChunks')
    .where('companyId', '==', trip.companyId)
    .where('driverId', '==', trip.driverId)
    .where('tripId', '==', trip.id);
}

/** A repeated operation overwrites its own chunk, which saves the second write of `runOperation`. */
export function saveTrackChunk(
  transaction: Transaction,
  {id: tripId, companyId, driverId}: TrackOwner,
  {operationId, points}: CallableRequest<'uploadTrackChunk'>,
): void {
  const reference = getCollection('trackChunks').doc(
    `${driverId}_${operationId}`,
  );
  const key = deriveKey('track', companyId);
  transaction.set(reference, {
    id: reference.id,
    companyId,
    driverId,
    tripId,
    startedAt: points[0].timestampMs,
    coordCipher: encryptText(JSON.stringify(points), key, tripId),
    expiresAt: Date.now() + TRACK_TTL_MS,
  });
}

export async function readTrackPoints(trip: TrackOwner): Promise<TrackPoint[]> {
  const key = deriveKey('track', trip.companyId);
  const chunks = await readDocuments(queryChunks(trip));
  const points = chunks
    // The TTL policy deletes a chunk up to a day after it expires.
    .filter(chunk => chunk.expiresAt > Date.now())
    .flatMap((chunk): TrackPoint[] =>
      JSON.parse(decryptText(chunk.coordCipher, key, trip.id)),
    );
  return sortBy(points, ['timestampMs']);
}

export async function readChunkReferences(
  transaction: Transaction,
  trip: TrackOwner,
): Promise<DocumentReference[]> {
  const snapshot = await transaction.get(queryChunks(trip).select());
  return snapshot.docs.map(document => document.ref);
}
