import {pick} from 'es-toolkit';
import type {Handler} from '../../callable/handler';
import {getCollection, runTransaction} from '../../database/database';
import {readUserEmail, setMemberClaims} from '../authUsers';
import {addMember} from '../members/addMember';
import {readInviteByToken} from './inviteTokens';

/** The caller joins with their own account, whichever address the invite was sent to. */
export const acceptInvite: Handler<'acceptInvite'> = async (
  {token, language},
  {uid},
) => {
  const email = await readUserEmail(uid);
  const newMember = await runTransaction(async transaction => {
    const invite = await readInviteByToken(token, transaction);
    const member = await addMember(transaction, {
      ...pick(invite, [
        'companyId',
        'name',
        'role',
        'defaultVehicleId',
        'department',
      ]),
      id: uid,
      email,
      language,
    });
    transaction.delete(getCollection('invites').doc(invite.id));
    return member;
  });
  await setMemberClaims(newMember);
};
