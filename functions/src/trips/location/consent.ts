import type {Member} from '@domain/model/member';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocument} from '../../database/database';

/** Reads the consent within `transaction`, so that no location data is written after a withdrawal has erased it. */
export async function readHasConsent(
  transaction: Transaction,
  driver: Member,
): Promise<boolean> {
  const member = await readDocument(
    getCollection('members').doc(driver.id),
    transaction,
  );
  return member?.locationConsent?.isGranted ?? false;
}
