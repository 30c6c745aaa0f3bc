import type {OperationFields} from '@domain/api/definition';
import type {Member} from '@domain/model/member';
import {MS_PER_DAY} from '@domain/time/units';
import type {Transaction} from 'firebase-admin/firestore';
import {
  getCollection,
  readDocument,
  runTransaction,
} from '../database/database';

const APPLIED_OPERATION_TTL_MS = 90 * MS_PER_DAY;

/**
 * Runs `apply` and records the operation in one transaction. A repeat of a recorded operation
 * applies nothing and returns `undefined`.
 */
export function runOperation<TResult>(
  {operationId}: OperationFields,
  member: Member,
  apply: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult | undefined> {
  const reference = getCollection('appliedOperations').doc(
    `${member.id}_${operationId}`,
  );
  return runTransaction(async transaction => {
    if (await readDocument(reference, transaction)) {
      return undefined;
    }
    const result = await apply(transaction);
    transaction.create(reference, {
      id: reference.id,
      companyId: member.companyId,
      expiresAt: Date.now() + APPLIED_OPERATION_TTL_MS,
    });
    return result;
  });
}
