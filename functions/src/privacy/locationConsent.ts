import type {Member} from '@domain/model/member';
import {getFirestore} from 'firebase-admin/firestore';
import type {Handler} from '../callable/handler';
import {getCollection, updateDocument} from '../database/database';
import {eraseTripLocationData} from '../trips/eraseTripLocationData';

async function saveConsent(member: Member, isGranted: boolean): Promise<void> {
  const batch = getFirestore().batch();
  updateDocument(batch, getCollection('members').doc(member.id), {
    locationConsent: {isGranted, decidedAt: Date.now()},
  });
  await batch.commit();
}

/** Stores the withdrawal first, so that no new location data is accepted during the erasure. */
export async function withdrawLocationConsent(member: Member): Promise<void> {
  await saveConsent(member, false);
  await Promise.all([
    getCollection('live').doc(member.id).delete(),
    eraseTripLocationData(member),
  ]);
}

export const setLocationConsent: Handler<'setLocationConsent'> = (
  {isGranted},
  {member},
) => (isGranted ? saveConsent(member, true) : withdrawLocationConsent(member));
