import type {Handler} from '../callable/handler';
import {runTransaction} from '../database/database';
import {readDay, writeDay} from './dispatchDay';

export const setDepartureTime: Handler<'setDepartureTime'> = (
  {serviceDate, departureTime},
  {member},
) =>
  runTransaction(async transaction => {
    const day = await readDay(member.companyId, serviceDate, transaction);
    writeDay(transaction, {...day, departureTime});
  });
