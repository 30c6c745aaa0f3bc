import {ApiError} from '@domain/api/errors';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {readDocument} from './database';

/** Another company's document fails like a missing one, so that a caller learns nothing about it. */
export async function readCompanyDocument<
  TDocument extends {companyId: string},
>(
  reference: DocumentReference<TDocument>,
  companyId: string,
  transaction?: Transaction,
): Promise<TDocument> {
  const document = await readDocument(reference, transaction);
  if (document?.companyId !== companyId) {
    throw new ApiError(
      'notFound',
      `${reference.path} does not exist in company ${companyId}`,
    );
  }
  return document;
}
