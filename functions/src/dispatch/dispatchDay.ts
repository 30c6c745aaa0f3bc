import {ApiError} from '@domain/api/errors';
import {buildDispatchDay, type DispatchDay} from '@domain/model/dispatchDay';
import type {KstDate} from '@domain/time/kst';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocument} from '../database/database';

export async function readDay(
  companyId: string,
  serviceDate: KstDate,
  transaction?: Transaction,
): Promise<DispatchDay> {
  const initialDay = buildDispatchDay(companyId, serviceDate);
  const reference = getCollection('dispatchDays').doc(initialDay.id);
  return (await readDocument(reference, transaction)) ?? initialDay;
}

export function writeDay(transaction: Transaction, day: DispatchDay): void {
  transaction.set(getCollection('dispatchDays').doc(day.id), day);
}

export function writeDriverWorking(
  transaction: Transaction,
  day: DispatchDay,
  {driverId, isWorking}: {driverId: string; isWorking: boolean},
): void {
  writeDay(transaction, {
    ...day,
    isWorkingByMemberId: {...day.isWorkingByMemberId, [driverId]: isWorking},
  });
}

export function assertVersion(
  {version, lastPublication}: DispatchDay,
  expectedVersion: number,
): void {
  if (version === expectedVersion) {
    return;
  }
  const message = `expectedVersion (${expectedVersion}) must equal version (${version})`;
  if (lastPublication && lastPublication.draftVersion >= expectedVersion) {
    throw new ApiError('draftAlreadyPublished', message, {
      name: lastPublication.managerName,
    });
  }
  throw new ApiError('draftChanged', message);
}
