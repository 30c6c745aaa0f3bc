import type {Unsubscribe} from '@/shared/platform/adapters';
import type {Services} from '@/shared/services/createServices';
import {
  computePositionAge,
  type PositionAge,
} from '@domain/deliveries/positionAge';
import type {Position} from '@domain/geo/position';
import type {EncryptedLivePosition} from '@domain/model/livePosition';
import {MS_PER_SECOND} from '@domain/time/units';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {createPositionKeyring, type PositionKeyring} from './positionKeyring';

const REFRESH_INTERVAL_MS = 5 * MS_PER_SECOND;

interface DriverPosition extends PositionAge {
  position: Position;
}

/** By driver id. */
export type DriverPositions = ReadonlyMap<string, DriverPosition>;

interface LivePositionsState {
  /** `undefined` until the positions and their keys have loaded. */
  positions: DriverPositions | undefined;
  hasError: boolean;
}

/** Positions change several times a second, so they are kept outside React and each component selects what it shows. */
export interface LivePositions {
  store: StoreApi<LivePositionsState>;
  /** Each watch requests the keys again, so that the server logs the access. */
  watchPositions(): Unsubscribe;
  retry(): void;
}

function decryptDocuments(
  documents: readonly EncryptedLivePosition[],
  keyring: PositionKeyring,
): DriverPositions | undefined {
  const positions = new Map<string, DriverPosition>();
  const serverNow = keyring.getServerTime();
  if (serverNow === null) {
    return documents.length === 0 ? positions : undefined;
  }
  for (const document of documents) {
    const position = keyring.decryptDocument(document);
    const age = computePositionAge(document.updatedAt, serverNow);
    if (position && !age.isExpired) {
      positions.set(document.id, {...age, position});
    }
  }
  return positions;
}

export function createLivePositions(
  {queries, callApi}: Services,
  companyId: string,
): LivePositions {
  const query = queries.getQuery({
    collection: 'live',
    filters: [['companyId', '==', companyId]],
  });
  const store = createStore<LivePositionsState>(() => ({
    positions: undefined,
    hasError: false,
  }));
  const keyring = createPositionKeyring(callApi);
  const requestedDriverIds = new Set<string>();
  let hasKeyError = false;

  function updateStore(): void {
    const {data, error} = query.getState();
    store.setState({
      positions: data && decryptDocuments(data, keyring),
      hasError: hasKeyError || error !== null,
    });
  }

  async function requestMissingKeys(): Promise<void> {
    const driverIds = (query.getState().data ?? [])
      .map(document => document.id)
      .filter(id => !requestedDriverIds.has(id));
    driverIds.forEach(id => requestedDriverIds.add(id));
    try {
      if (driverIds.length > 0) {
        await keyring.loadKeys(driverIds);
      }
      hasKeyError = false;
    } catch {
      driverIds.forEach(id => requestedDriverIds.delete(id));
      hasKeyError = true;
    }
    updateStore();
  }

  return {
    store,

    watchPositions() {
      requestedDriverIds.clear();
      // After a failure only the timer requests keys, which limits the rate of retries.
      const unsubscribe = query.subscribe(() =>
        hasKeyError ? updateStore() : requestMissingKeys(),
      );
      const timer = setInterval(requestMissingKeys, REFRESH_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },

    retry() {
      hasKeyError = false;
      query.retry();
    },
  };
}
