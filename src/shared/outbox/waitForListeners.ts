import {
  isOnline,
  type ConnectionState,
} from '@/shared/connection/connectionService';
import {waitForState} from '@/shared/lib/waitForState';
import {delay} from 'es-toolkit';
import type {StoreApi} from 'zustand/vanilla';

const MAX_LISTENER_DELAY_MS = 5000;

/**
 * Resolves once Firestore's listeners have had time to receive a committed write. After an outage,
 * a callable can succeed a minute before they reconnect.
 */
export async function waitForListeners(
  connectionStore: StoreApi<ConnectionState>,
): Promise<void> {
  do {
    await waitForState(connectionStore, isOnline);
    await delay(MAX_LISTENER_DELAY_MS);
  } while (!isOnline(connectionStore.getState()));
}
