import {isOnline} from '@/shared/connection/connectionService';
import {waitForState} from '@/shared/lib/waitForState';
import type {ClockAdapter} from '@/shared/platform/phoneAdapters';
import type {Services} from '@/shared/services/createServices';
import {isEqual} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {createDraftStorage} from './draftStorage';
import {INITIAL_RECORDING_STATE, type RecordingState} from './recordingState';
import {createTripRecorder, type TripRecorder} from './tripRecorder';

/** The recorder of whoever is signed in. While nobody is, its methods do nothing. */
export interface RecordingService extends TripRecorder {
  store: StoreApi<RecordingState>;
  dispose(): void;
}

export function createRecordingService(
  services: Services,
  clock: ClockAdapter,
  canUploadPoints: () => boolean,
): RecordingService {
  const {currentUser, session, connection} = services;
  const store = createStore<RecordingState>(() => INITIAL_RECORDING_STATE);
  let currentRecorder: TripRecorder | null = null;

  function createUserRecorder(uid: string): TripRecorder {
    const recorder = createTripRecorder({
      storage: createDraftStorage(services, uid),
      clock,
      isOnline: () => isOnline(connection.store.getState()),
      waitForMember: () =>
        waitForState(session.store, state => 'user' in state),
      canUploadPoints,
      onChange(changes) {
        const state = {...store.getState(), ...changes};
        if (recorder === currentRecorder && !isEqual(state, store.getState())) {
          store.setState(state);
        }
      },
    });
    return recorder;
  }

  const stopWatchingUser = currentUser.store.subscribe(user => {
    currentRecorder = user ? createUserRecorder(user.uid) : null;
    store.setState({...INITIAL_RECORDING_STATE, isRestored: !user});
  });

  return {
    store,
    restoreTrip: async () => currentRecorder?.restoreTrip(),
    startTrip: async vehicle => currentRecorder?.startTrip(vehicle),
    stopTrip: async () => currentRecorder?.stopTrip(),
    addFix: async fix => currentRecorder?.addFix(fix),
    handleTick: async () => currentRecorder?.handleTick(),
    dispose() {
      stopWatchingUser();
      currentRecorder = null;
    },
  };
}
