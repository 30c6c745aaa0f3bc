import {ApiError} from '@domain/api/errors';
import {hasDraft} from '@domain/dispatch/board/boardState';
import type {Handler} from '../callable/handler';
import {runTransaction} from '../database/database';
import {notifyDrivers} from '../routes/notifyDrivers';
import {assertVersion, readDay, writeDay} from './dispatchDay';
import {mergeDraft} from './mergeDraft';
import {readDayRoutes} from './readBoard';

export const publishDraft: Handler<'publishDraft'> = async (
  {serviceDate, expectedVersion},
  {member, pushSender},
) => {
  const version = expectedVersion + 1;
  const result = await runTransaction(async transaction => {
    const day = await readDay(member.companyId, serviceDate, transaction);
    const isRepeat =
      day.lastPublication?.draftVersion === expectedVersion &&
      day.lastPublication.managerId === member.id;
    if (isRepeat) {
      return null;
    }
    assertVersion(day, expectedVersion);

    // The lock on the day's document covers the draft, so its documents need none.
    const draftRoutes = await readDayRoutes(day, {isDraft: true});
    if (!hasDraft({day, draftRoutes})) {
      throw new ApiError('noDraft', `dispatchDays/${day.id} has no draft`);
    }
    const mergeResult = await mergeDraft(transaction, day, draftRoutes);
    writeDay(transaction, {
      ...day,
      version,
      unassignedOrderIds: [],
      undoSteps: [],
      lastPublication: {
        draftVersion: expectedVersion,
        managerId: member.id,
        managerName: member.name,
      },
    });
    return mergeResult;
  });

  if (result) {
    await notifyDrivers(pushSender, result.storedRoutes, result.writtenRoutes);
  }
  return {version};
};
