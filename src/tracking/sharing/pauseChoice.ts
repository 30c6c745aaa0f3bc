import {updateOwnProfile} from '@/entities/member/model/updateOwnProfile';
import {getActiveMember} from '@/shared/auth/watchActiveMember';
import type {Services} from '@/shared/services/createServices';
import {createStore, type StoreApi} from 'zustand/vanilla';

interface PauseChoiceState {
  isLoaded: boolean;
  /** Overrides `member.sharingPaused` until the server has it. */
  unsentChoice: {isPaused: boolean} | null;
}

/** Pausing applies at once and survives a restart, also without a connection. */
interface PauseChoice {
  store: StoreApi<PauseChoiceState>;
  setIsPaused(isPaused: boolean): Promise<void>;
  dispose(): void;
}

export function createPauseChoice(
  {firebase, platform: {storage}, session}: Services,
  memberId: string,
): PauseChoice {
  const storageKey = `unsentSharingPause/${memberId}`;
  const store = createStore<PauseChoiceState>(() => ({
    isLoaded: false,
    unsentChoice: null,
  }));
  let acknowledgedChoice: PauseChoiceState['unsentChoice'] = null;

  function clearConfirmedChoice(): void {
    const {unsentChoice} = store.getState();
    const member = getActiveMember(session.store.getState());
    if (
      unsentChoice &&
      unsentChoice === acknowledgedChoice &&
      unsentChoice.isPaused === member?.sharingPaused
    ) {
      store.setState({unsentChoice: null});
      storage.removeItem(storageKey).catch(console.warn);
    }
  }

  function sendChoice(isPaused: boolean): void {
    const choice = {isPaused};
    store.setState({unsentChoice: choice});
    updateOwnProfile(firebase.firestore, memberId, {
      sharingPaused: isPaused,
    }).then(() => {
      acknowledgedChoice = choice;
      clearConfirmedChoice();
    }, console.warn);
  }

  storage
    .getItem(storageKey)
    .then(storedValue => {
      if (storedValue !== null) {
        sendChoice(storedValue === 'true');
      }
      store.setState({isLoaded: true});
    })
    .catch(console.warn);

  return {
    store,
    setIsPaused(isPaused) {
      sendChoice(isPaused);
      return storage.setItem(storageKey, String(isPaused));
    },
    dispose: session.store.subscribe(clearConfirmedChoice),
  };
}
