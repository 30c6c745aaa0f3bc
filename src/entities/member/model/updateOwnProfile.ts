import type {Member} from '@domain/model/member';
import {doc, updateDoc, type Firestore} from 'firebase/firestore';

/** Writes the fields that the rules leave to the member. Offline, the promise stays pending. */
export function updateOwnProfile(
  firestore: Firestore,
  memberId: string,
  changes: Partial<Pick<Member, 'name' | 'language' | 'sharingPaused'>>,
): Promise<void> {
  return updateDoc(doc(firestore, 'members', memberId), changes);
}
