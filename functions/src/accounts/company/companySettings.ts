import {applyFuelRateChange} from '@domain/company/fuelRates';
import type {Company} from '@domain/model/company';
import type {Handler} from '../../callable/handler';
import {
  getCollection,
  runTransaction,
  updateDocument,
} from '../../database/database';
import {readCompany} from '../../database/readCompany';

function changeCompany(
  companyId: string,
  getChanges: (company: Company) => Partial<Company>,
): Promise<void> {
  return runTransaction(async transaction => {
    const company = await readCompany(companyId, transaction);
    updateDocument(
      transaction,
      getCollection('companies').doc(companyId),
      getChanges(company),
    );
  });
}

export const updateCompany: Handler<'updateCompany'> = (details, {member}) =>
  changeCompany(member.companyId, () => details);

export const setDepot: Handler<'setDepot'> = ({depot}, {member}) =>
  changeCompany(member.companyId, () => ({depot}));

export const setFuelRate: Handler<'setFuelRate'> = (change, {member}) =>
  changeCompany(member.companyId, ({fuelRates}) => ({
    fuelRates: applyFuelRateChange(fuelRates, change),
  }));
