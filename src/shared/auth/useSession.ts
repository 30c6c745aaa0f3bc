import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {useServices} from '@/shared/services/ServicesContext';
import {useStore} from 'zustand';
import type {Membership, Session} from './session';

export function useSession(): Session {
  return useStore(useServices().session.store);
}

/** `useMembership` is available on the screens and sheets of an active member. */
export const [MembershipContext, useMembership] =
  createRequiredContext<Membership>('MembershipContext');
