import type {EpochMs} from '../time/units';
import type {Member} from './member';

export const INVITE_VALIDITY_DAYS = 7;

/** A pending invite. Acceptance deletes it, so its link works once. */
export interface Invite extends Pick<
  Member,
  'companyId' | 'email' | 'name' | 'role' | 'defaultVehicleId' | 'department'
> {
  id: string;
  /** The admin who was given the current link. */
  issuerId: string;
  tokenHash: string;
  expiresAt: EpochMs;
}

/** What the holder of a link sees before accepting. */
export interface InvitePreview extends Pick<Invite, 'email' | 'name' | 'role'> {
  companyName: string;
  /** `email` already has a password, which the link cannot replace. */
  hasAccount: boolean;
}

export function isInviteExpired(
  invite: Pick<Invite, 'expiresAt'>,
  now: EpochMs,
): boolean {
  return invite.expiresAt <= now;
}
