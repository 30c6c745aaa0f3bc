import type {ApiClient} from '@/shared/api/apiClient';
import {decryptPosition} from '@domain/deliveries/positionCipher';
import type {Position} from '@domain/geo/position';
import type {EncryptedLivePosition} from '@domain/model/livePosition';
import type {EpochMs} from '@domain/time/units';
import {base64} from '@scure/base';
import {attempt} from 'es-toolkit';

/** The drivers' keys and the server's time. Both are kept only in memory. */
export interface PositionKeyring {
  /** The server logs each call as the user's access to the location of `driverIds`. */
  loadKeys(driverIds: string[]): Promise<void>;
  /** Returns `null` without the driver's key, or if the document holds no valid position. */
  decryptDocument(document: EncryptedLivePosition): Position | null;
  /** Returns `null` until keys have been loaded. */
  getServerTime(): EpochMs | null;
}

export function createPositionKeyring(callApi: ApiClient): PositionKeyring {
  const keysByDriverId: Record<string, string | undefined> = {};
  const positionsByDocument = new WeakMap<object, Position | null>();
  let clockOffsetMs: number | null = null;

  return {
    async loadKeys(driverIds) {
      const response = await callApi('getLivePositionKeys', {driverIds});
      Object.assign(keysByDriverId, response.keysByDriverId);
      clockOffsetMs = response.issuedAt - Date.now();
    },

    decryptDocument(document) {
      const {id, coordCipher} = document;
      const key = keysByDriverId[id];
      if (key && !positionsByDocument.has(document)) {
        const [, position] = attempt(() =>
          decryptPosition(coordCipher, base64.decode(key), id),
        );
        positionsByDocument.set(document, position);
      }
      return positionsByDocument.get(document) ?? null;
    },

    getServerTime: () =>
      clockOffsetMs === null ? null : Date.now() + clockOffsetMs,
  };
}
