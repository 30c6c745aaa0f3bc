import type {Handler} from '../../callable/handler';
import {readCompany} from '../../database/readCompany';
import {findUser} from '../authUsers';
import {readInviteByToken} from './inviteTokens';

export const previewInvite: Handler<'previewInvite'> = async ({token}) => {
  const {companyId, email, name, role} = await readInviteByToken(token);
  const [company, user] = await Promise.all([
    readCompany(companyId),
    findUser({email}),
  ]);
  return {
    companyName: company.name,
    email,
    name,
    role,
    hasAccount: user !== undefined,
  };
};
