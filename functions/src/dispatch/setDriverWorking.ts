import type {Handler} from '../callable/handler';
import {getCollection, runTransaction} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {readDay, writeDriverWorking} from './dispatchDay';

export const setDriverWorking: Handler<'setDriverWorking'> = async (
  {serviceDate, driverId, isWorking},
  {member: {companyId}},
) => {
  await readCompanyDocument(getCollection('members').doc(driverId), companyId);
  await runTransaction(async transaction => {
    const day = await readDay(companyId, serviceDate, transaction);
    writeDriverWorking(transaction, day, {driverId, isWorking});
  });
};
