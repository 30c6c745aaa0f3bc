import type {Handler} from '../callable/handler';
import {getCollection, readDocument} from '../database/database';
import {setMemberClaims} from './authUsers';

export const repairClaims: Handler<'repairClaims'> = async (
  _request,
  {uid},
) => {
  const member = await readDocument(getCollection('members').doc(uid));
  if (member) {
    await setMemberClaims(member);
  }
};
