import {memoizeUntilRejected} from '@/shared/lib/memoizeUntilRejected';
import type {Services} from '@/shared/services/createServices';
import {LIVE_POSITION_TTL_MS} from '@domain/deliveries/positionAge';
import {encryptPosition} from '@domain/deliveries/positionCipher';
import type {LivePosition} from '@domain/model/livePosition';
import type {Member} from '@domain/model/member';
import {base64} from '@scure/base';
import {
  deleteDoc,
  doc,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';

/** The member's own `live/{uid}`. */
export interface LivePositionDocument {
  /** Calls `getPosition` just before sending, and writes nothing if it returns `null`. */
  writePosition(getPosition: () => LivePosition | null): Promise<void>;
  /** Offline, Firestore sends it after reconnecting. */
  deletePosition(): Promise<void>;
}

export function createLivePositionDocument(
  {firebase: {firestore}, callApi}: Pick<Services, 'firebase' | 'callApi'>,
  {id: driverId, companyId}: Member,
): LivePositionDocument {
  const reference = doc(firestore, 'live', driverId);
  const getKey = memoizeUntilRejected(async () => {
    const {keysByDriverId} = await callApi('getLivePositionKeys', {
      driverIds: [driverId],
    });
    return base64.decode(keysByDriverId[driverId]);
  });

  return {
    async writePosition(getPosition) {
      const key = await getKey();
      const position = getPosition();
      if (!position) {
        return;
      }
      const fields = {
        companyId,
        coordCipher: encryptPosition(position, key, driverId),
        routeId: position.routeId,
        currentSeq: position.currentSeq,
        updatedAt: serverTimestamp(),
        expiresAt: new Date(Date.now() + LIVE_POSITION_TTL_MS),
      };
      // A transaction fails offline, where setDoc would be queued and arrive later as a current position.
      await runTransaction(
        firestore,
        async transaction => transaction.set(reference, fields),
        {maxAttempts: 1},
      );
    },

    deletePosition: () => deleteDoc(reference),
  };
}
