import {ApiError} from '@domain/api/errors';
import type {Company} from '@domain/model/company';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocument} from './database';

export async function readCompany(
  companyId: string,
  transaction?: Transaction,
): Promise<Company> {
  const company = await readDocument(
    getCollection('companies').doc(companyId),
    transaction,
  );
  if (!company) {
    throw new ApiError('notFound', `companies/${companyId} does not exist`);
  }
  return company;
}
