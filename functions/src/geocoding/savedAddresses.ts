import type {Position} from '@domain/geo/position';
import type {SavedAddress} from '@domain/model/savedAddress';
import {getAddressKey} from '@domain/orders/address/getAddressKey';
import {compact, uniq} from 'es-toolkit';
import {getFirestore, type Transaction} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import {getCollection, runTransaction} from '../database/database';

/** All spellings of a building's address have one id. The hash keeps the user's text out of the document path. */
export function getSavedAddressId(companyId: string, address: string): string {
  return `${companyId}_${createHash('sha256').update(getAddressKey(address)).digest('base64url')}`;
}

export function buildSavedAddress(
  companyId: string,
  address: string,
  {lat, lng}: Position,
): SavedAddress {
  return {id: getSavedAddressId(companyId, address), companyId, lat, lng};
}

/** Returns the position of each of `ids` that is saved. */
export async function readSavedPositions(
  ids: readonly string[],
  transaction?: Transaction,
): Promise<Map<string, Position>> {
  const collection = getCollection('savedAddresses');
  const references = uniq(ids).map(id => collection.doc(id));
  const snapshots = await (transaction
    ? transaction.getAll(...references)
    : getFirestore().getAll(...references));
  const savedAddresses = compact(snapshots.map(snapshot => snapshot.data()));
  return new Map(savedAddresses.map(({id, lat, lng}) => [id, {lat, lng}]));
}

export async function replaceSavedAddress(
  savedAddress: SavedAddress,
): Promise<void> {
  await getCollection('savedAddresses').doc(savedAddress.id).set(savedAddress);
}

/** A pin that a manager set during the lookup is kept. */
export async function addSavedAddresses(
  savedAddresses: readonly SavedAddress[],
): Promise<void> {
  if (savedAddresses.length === 0) {
    return;
  }
  await runTransaction(async transaction => {
    const savedPositions = await readSavedPositions(
      savedAddresses.map(({id}) => id),
      transaction,
    );
    for (const savedAddress of savedAddresses.filter(
      ({id}) => !savedPositions.has(id),
    )) {
      transaction.set(
        getCollection('savedAddresses').doc(savedAddress.id),
        savedAddress,
      );
    }
  });
}
