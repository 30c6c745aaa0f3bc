import {generateId} from '@domain/model/generateId';
import {toKstMonth} from '@domain/time/kst';
import type {Handler} from '../../callable/handler';
import {getCollection, runTransaction} from '../../database/database';
import {readUserEmail, setMemberClaims} from '../authUsers';
import {addMember} from '../members/addMember';

export const createCompany: Handler<'createCompany'> = async (
  {adminName, language, rateKrwPerKm, ...details},
  {uid},
) => {
  const email = await readUserEmail(uid);
  const companyId = generateId();
  const createdAt = Date.now();

  const admin = await runTransaction(async transaction => {
    const member = await addMember(transaction, {
      id: uid,
      companyId,
      email,
      name: adminName,
      role: 'admin',
      language,
      defaultVehicleId: null,
      department: null,
    });
    transaction.create(getCollection('companies').doc(companyId), {
      ...details,
      id: companyId,
      fuelRates: [{effectiveMonth: toKstMonth(createdAt), rateKrwPerKm}],
      depot: null,
      createdAt,
    });
    return member;
  });
  await setMemberClaims(admin);
  return {companyId};
};
