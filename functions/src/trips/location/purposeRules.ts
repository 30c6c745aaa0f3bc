import type {CallableRequest} from '@domain/api/callables';
import type {Member} from '@domain/model/member';
import type {PurposeRule} from '@domain/model/purposeRule';
import type {Trip} from '@domain/model/trip';
import type {EpochMs} from '@domain/time/units';
import {
  canMakePurposeRule,
  isRoundTrip,
  selectPurposeRule,
} from '@domain/trips/purposeRules';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {
  getCollection,
  readDocuments,
  updateDocument,
} from '../../database/database';
import {hashNearbyCells} from './cellHashes';

export async function findPurposeRule(
  {origin, destination, queuedAt}: CallableRequest<'finishTrip'>,
  driver: Member,
): Promise<PurposeRule | undefined> {
  if (!origin || !destination || isRoundTrip(origin, destination)) {
    return undefined;
  }
  const originCells = hashNearbyCells(origin, driver);
  const destCells = hashNearbyCells(destination, driver);
  const rules = await readDocuments(
    getCollection('purposeRules')
      .where('driverId', '==', driver.id)
      .where('originCell', 'in', [...originCells, ...destCells]),
  );
  return selectPurposeRule(rules, {
    originCells,
    destCells,
    finishedAt: queuedAt,
  });
}

export function countRuleHit(
  transaction: Transaction,
  rule: PurposeRule,
): void {
  updateDocument(transaction, getCollection('purposeRules').doc(rule.id), {
    hits: FieldValue.increment(1),
  });
}

/** Makes the purpose of `trip` the rule for its driver and endpoints. */
export function savePurposeRule(
  transaction: Transaction,
  trip: Trip,
  updatedAt: EpochMs,
): void {
  if (!canMakePurposeRule(trip)) {
    return;
  }
  const {companyId, driverId, originCell, destCell, purpose} = trip;
  const id = `${originCell}_${destCell}`;
  transaction.set(getCollection('purposeRules').doc(id), {
    id,
    companyId,
    driverId,
    originCell,
    destCell,
    purpose,
    hits: 1,
    updatedAt,
  });
}
