import type {Handler} from '../callable/handler';
import {getCollection, runTransaction} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {readDay, writeDay} from './dispatchDay';

export const setDriverWorking: Handler<'setDriverWorking'> = async (
  {serviceDate, driverId, isWorking},
  {member: {companyId}},
) => {
  await readCompanyDocument(getCollection('members').doc(driverId), companyId);
  await runTransaction(async transaction => {
    const day = await readDay(companyId, serviceDate, transaction);
    writeDay(transaction, {
      ...day,
      isWorkingByMemberId: {...day.isWorkingByMemberId, [driverId]: isWorking},
    });
  });
};
