import {ApiError} from '@domain/api/errors';
import {INVITE_VALIDITY_DAYS} from '@domain/model/invite';
import {MS_PER_DAY} from '@domain/time/units';
import {hash} from 'node:crypto';
import type {Handler} from '../../callable/handler';
import {getCollection, readDocuments} from '../../database/database';
import {assertAssignableVehicle} from '../../vehicles/assertAssignableVehicle';
import {runAdminTransaction} from '../runAdminTransaction';
import {generateInviteToken, hashInviteToken} from './inviteTokens';

/** Creates no user yet: the admin may not own the address, and a user would stop its owner from signing up. */
export const issueInvite: Handler<'issueInvite'> = (fields, {member: issuer}) =>
  runAdminTransaction(issuer, async transaction => {
    const {companyId} = issuer;
    const [existingMember] = await readDocuments(
      getCollection('members')
        .where('companyId', '==', companyId)
        .where('email', '==', fields.email),
      transaction,
    );
    if (existingMember) {
      throw new ApiError(
        'emailInCompany',
        `email belongs to members/${existingMember.id}`,
        {
          name: existingMember.name,
        },
      );
    }
    await assertAssignableVehicle(
      fields.defaultVehicleId,
      companyId,
      transaction,
    );

    const token = generateInviteToken();
    // One document per company and address, so a new link replaces the previous one.
    const inviteId = hash('sha256', `${companyId}/${fields.email}`);
    transaction.set(getCollection('invites').doc(inviteId), {
      ...fields,
      id: inviteId,
      companyId,
      issuerId: issuer.id,
      tokenHash: hashInviteToken(token),
      expiresAt: Date.now() + INVITE_VALIDITY_DAYS * MS_PER_DAY,
    });
    return {token};
  });
