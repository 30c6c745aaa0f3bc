import type {Unsubscribe} from '@/shared/platform/adapters';
import type {QueryState} from '@/shared/query/liveQuery';
import type {QueryRegistry} from '@/shared/query/queryRegistry';
import type {Member} from '@domain/model/member';
import type {Auth} from 'firebase/auth';
import {refreshClaims} from './refreshClaims';
import type {Session, SessionUser} from './session';

/** Reports the session of a signed-in user whenever their member or company document changes. */
export function watchMembership(
  auth: Auth,
  user: SessionUser,
  queries: QueryRegistry,
  onSession: (session: Session) => void,
): Unsubscribe {
  const memberQuery = queries.getQuery({collection: 'members', id: user.uid});
  let stopWatchingCompany: Unsubscribe | null = null;

  function watchCompany(member: Member): Unsubscribe {
    const companyQuery = queries.getQuery({
      collection: 'companies',
      id: member.companyId,
    });
    if (companyQuery.getState().error) {
      companyQuery.retry();
    }
    return companyQuery.subscribe(({data, error}) => {
      if (data?.[0]) {
        onSession({status: 'active', user, member, company: data[0]});
      } else if (error) {
        onSession({status: 'unreachable', user});
      }
    });
  }

  function applyMember(member: Member | undefined): void {
    // Subscribing before unsubscribing keeps the company's listener and data.
    const stopPreviousWatch = stopWatchingCompany;
    stopWatchingCompany = member?.active ? watchCompany(member) : null;
    stopPreviousWatch?.();

    if (!member) {
      onSession({status: 'withoutCompany', user});
    } else if (!member.active) {
      onSession({status: 'deactivated', user, member});
    }
  }

  async function handleMemberState(state: QueryState<Member[]>): Promise<void> {
    if (state.error) {
      throw state.error;
    }
    const member = state.data?.at(0);
    if (member?.active && !state.isFromCache && auth.currentUser) {
      // The rules need the claims, so the screens of a new role must wait for them.
      await refreshClaims(auth.currentUser, member).catch(console.warn);
    }
    if (state.data && state === memberQuery.getState()) {
      applyMember(member);
    }
  }

  const stopWatchingMember = memberQuery.subscribe(state => {
    handleMemberState(state).catch(() =>
      onSession({status: 'unreachable', user}),
    );
  });
  return () => {
    stopWatchingMember();
    stopWatchingCompany?.();
  };
}
