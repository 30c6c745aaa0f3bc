import {watchActiveMember} from '@/shared/auth/watchActiveMember';
import {isOnline} from '@/shared/connection/connectionService';
import type {SharingStatus} from '@domain/deliveries/sharingStatus';
import {MS_PER_SECOND} from '@domain/time/units';
import {delay} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  startMemberSharing,
  type MemberSharing,
  type SharingDependencies,
} from './memberSharing';

const FLUSH_TIMEOUT_MS = 10 * MS_PER_SECOND;

interface SharingState {
  status: SharingStatus;
  isSharing: boolean;
  isPaused: boolean;
}

export interface LocationSharing {
  store: StoreApi<SharingState>;
  /** Applies at once, also without a connection. */
  setIsPaused(isPaused: boolean): Promise<void>;
  /** After sharing has ended, waits at most FLUSH_TIMEOUT_MS for the position to be deleted. */
  flush(): Promise<void>;
  dispose(): void;
}

function buildState(status: SharingStatus): SharingState {
  return {
    status,
    isSharing: status === 'sharing',
    isPaused: status === 'paused',
  };
}

/** Keeps `live/{uid}` current while the signed-in member shares their location, and deletes it otherwise. */
export function createLocationSharing(
  dependencies: SharingDependencies,
): LocationSharing {
  const {session, connection} = dependencies.services;
  const store = createStore(() => buildState('offDuty'));
  let memberSharing: MemberSharing | null = null;

  function setStatus(status: SharingStatus): void {
    if (status !== store.getState().status) {
      store.setState(buildState(status));
    }
  }

  function stopSharing(): void {
    memberSharing?.dispose();
    setStatus('offDuty');
  }

  async function flush(): Promise<void> {
    if (isOnline(connection.store.getState())) {
      await Promise.race([
        memberSharing?.waitForDeletion(),
        delay(FLUSH_TIMEOUT_MS),
      ]);
    }
  }

  const stopWatchingMember = watchActiveMember(session.store, member => {
    memberSharing = startMemberSharing(dependencies, member, setStatus);
    const removeSignOutTask = session.addSignOutTask(() => {
      stopSharing();
      return flush();
    });
    return () => {
      removeSignOutTask();
      stopSharing();
      memberSharing = null;
    };
  });

  return {
    store,
    setIsPaused: async isPaused => memberSharing?.setIsPaused(isPaused),
    flush,
    dispose: stopWatchingMember,
  };
}
