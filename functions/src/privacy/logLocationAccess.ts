import type {LocationAccessLog} from '@domain/model/locationAccessLog';
import type {Member} from '@domain/model/member';
import {MS_PER_DAY} from '@domain/time/units';
import {getFirestore} from 'firebase-admin/firestore';
import {getCollection} from '../database/database';

// The Location Information Act requires at least 6 months.
const ACCESS_LOG_TTL_MS = 365 * MS_PER_DAY;

/** Records that `viewer` saw the location of each of `driverIds`. Viewing one's own is not recorded. */
export async function logLocationAccess(
  viewer: Member,
  driverIds: readonly string[],
  access: Pick<LocationAccessLog, 'type' | 'tripId'>,
): Promise<void> {
  const accessedAt = Date.now();
  const batch = getFirestore().batch();
  for (const driverId of driverIds.filter(id => id !== viewer.id)) {
    const reference = getCollection('locationAccessLogs').doc();
    batch.create(reference, {
      ...access,
      id: reference.id,
      companyId: viewer.companyId,
      driverId,
      viewerId: viewer.id,
      viewerName: viewer.name,
      accessedAt,
      expiresAt: accessedAt + ACCESS_LOG_TTL_MS,
    });
  }
  await batch.commit();
}
