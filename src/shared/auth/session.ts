import type {Company} from '@domain/model/company';
import type {Member} from '@domain/model/member';

export interface SessionUser {
  uid: string;
  email: string;
}

export interface Membership {
  member: Member;
  company: Company;
}

export type Session =
  | {status: 'loading'}
  | {status: 'signedOut'}
  /** Signed in, but the membership is neither reachable nor cached. */
  | {status: 'unreachable'; user: SessionUser}
  | {status: 'withoutCompany'; user: SessionUser}
  | {status: 'deactivated'; user: SessionUser; member: Member}
  | ({status: 'active'; user: SessionUser} & Membership);

export type SignedInSession = Extract<Session, {user: SessionUser}>;
