import {ApiError} from '@domain/api/errors';
import type {Member} from '@domain/model/member';
import type {Transaction} from 'firebase-admin/firestore';
import {
  getCollection,
  readDocument,
  runTransaction,
} from '../database/database';

/**
 * Checks the caller again inside a transaction that grants or ends access. Otherwise a request that
 * was authorised just before its admin was removed could commit afterwards and reverse the removal.
 */
export function runAdminTransaction<TResult>(
  admin: Member,
  update: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  const reference = getCollection('members').doc(admin.id);
  return runTransaction(async transaction => {
    const caller = await readDocument(reference, transaction);
    if (!caller?.active || caller.role !== 'admin') {
      throw new ApiError(
        'permissionDenied',
        `${reference.path} is no longer an active admin`,
      );
    }
    return update(transaction);
  });
}
