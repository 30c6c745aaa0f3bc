import type {Position} from '@domain/geo/position';
import type {Member} from '@domain/model/member';
import type {Trip} from '@domain/model/trip';
import type {EditableTripField} from '@domain/model/tripRevision';
import {maxBy} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocuments} from '../../database/database';
import {hashNearbyCells} from './cellHashes';

const ENDPOINT_FIELDS = [
  {labelField: 'originLabel', cellField: 'originCell'},
  {labelField: 'destLabel', cellField: 'destCell'},
] as const;

/** Returns the label that `driver` last entered near `position`, unless they have cleared it since. */
export async function findCellLabel(
  position: Position,
  driver: Member,
): Promise<string | null> {
  const cellLabels = await readDocuments(
    getCollection('cellLabels')
      .where('driverId', '==', driver.id)
      .where('cell', 'in', hashNearbyCells(position, driver)),
  );
  return maxBy(cellLabels, cellLabel => cellLabel.updatedAt)?.label || null;
}

/** Stores the labels among `changedFields` for the driver's later trips. */
export function saveCellLabels(
  transaction: Transaction,
  trip: Trip,
  changedFields: readonly EditableTripField[],
): void {
  for (const {labelField, cellField} of ENDPOINT_FIELDS) {
    const cell = trip[cellField];
    if (cell !== null && changedFields.includes(labelField)) {
      transaction.set(getCollection('cellLabels').doc(cell), {
        id: cell,
        companyId: trip.companyId,
        driverId: trip.driverId,
        cell,
        label: trip[labelField],
        updatedAt: Date.now(),
      });
    }
  }
}
