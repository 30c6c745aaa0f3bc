import type {Member} from '@domain/model/member';
import type {Trip} from '@domain/model/trip';
import {
  AUDITED_TRIP_FIELDS,
  type EditableTripField,
  type TripRevision,
} from '@domain/model/tripRevision';
import {pick} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../database/database';

interface RevisionInput {
  action: TripRevision['action'];
  /** The trip before an edit or deletion. */
  trip: Trip;
  editor: Member;
  changedFields?: EditableTripField[];
}

export function saveRevision(
  transaction: Transaction,
  {action, trip, editor, changedFields = []}: RevisionInput,
): void {
  const reference = getCollection('tripRevisions').doc();
  transaction.create(reference, {
    id: reference.id,
    companyId: trip.companyId,
    tripId: trip.id,
    driverId: trip.driverId,
    action,
    editorId: editor.id,
    editorName: editor.name,
    editedAt: Date.now(),
    changedFields,
    previous: action === 'add' ? null : pick(trip, AUDITED_TRIP_FIELDS),
  });
}
