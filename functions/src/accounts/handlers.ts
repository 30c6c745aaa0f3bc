import type {accountCallables} from '@domain/api/accounts';
import type {Handlers} from '../callable/handler';
import {setLocationConsent} from '../privacy/locationConsent';
import {setDepot, setFuelRate, updateCompany} from './company/companySettings';
import {createCompany} from './company/createCompany';
import {findAddress} from './company/findAddress';
import {deleteAccount} from './deleteAccount';
import {acceptInvite} from './invites/acceptInvite';
import {createInvitedUser} from './invites/createInvitedUser';
import {issueInvite} from './invites/issueInvite';
import {previewInvite} from './invites/previewInvite';
import {revokeInvite} from './invites/revokeInvite';
import {deactivateMember} from './members/deactivateMember';
import {reactivateMember} from './members/reactivateMember';
import {setStartPosition} from './members/setStartPosition';
import {updateMember} from './members/updateMember';
import {repairClaims} from './repairClaims';

export const accountHandlers: Handlers<typeof accountCallables> = {
  createCompany,
  updateCompany,
  findAddress,
  setDepot,
  setFuelRate,
  issueInvite,
  revokeInvite,
  previewInvite,
  createInvitedUser,
  acceptInvite,
  updateMember,
  setStartPosition,
  deactivateMember,
  reactivateMember,
  repairClaims,
  setLocationConsent,
  deleteAccount,
};
