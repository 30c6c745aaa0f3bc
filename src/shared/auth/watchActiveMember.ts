import type {Unsubscribe} from '@/shared/platform/adapters';
import type {Member} from '@domain/model/member';
import type {StoreApi} from 'zustand/vanilla';
import type {Session} from './session';

export function getActiveMember(session: Session): Member | null {
  return session.status === 'active' ? session.member : null;
}

/** Calls `start` when a member's session becomes active, and its result when that session ends. */
export function watchActiveMember(
  sessionStore: StoreApi<Session>,
  start: (member: Member) => Unsubscribe,
): Unsubscribe {
  let memberId: string | undefined;
  let stop: Unsubscribe | null = null;

  function handleSession(session: Session): void {
    const member = getActiveMember(session);
    if (member?.id !== memberId) {
      memberId = member?.id;
      stop?.();
      stop = member && start(member);
    }
  }

  const unsubscribe = sessionStore.subscribe(handleSession);
  handleSession(sessionStore.getState());
  return () => {
    unsubscribe();
    stop?.();
  };
}
