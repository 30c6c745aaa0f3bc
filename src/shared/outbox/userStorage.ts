import type {KeyValueStorage} from '@/shared/platform/adapters';
import {mapKeys, mapValues} from 'es-toolkit';
import pLimit from 'p-limit';
import type {RecordCodec} from './recordCodec';
import {StorageError} from './storageError';

const KEY_PREFIX = 'user/v1';

/** JSON values by name. */
export type UserRecords = Record<string, unknown>;

/** One user's records on this device. They survive sign-out. Each method rejects with a StorageError. */
export interface UserStorage {
  readRecords<TRecord>(namePrefix: string): Promise<TRecord[]>;
  /** Stores all records or none. */
  writeRecords(records: UserRecords): Promise<void>;
  removeRecords(names: string[]): Promise<void>;
  clear(): Promise<void>;
}

export function createUserStorage(
  storage: KeyValueStorage,
  loadCodec: () => Promise<RecordCodec>,
  ownerUid: string,
): UserStorage {
  const runExclusive = pLimit(1);
  const toKey = (name: string): string => `${KEY_PREFIX}/${ownerUid}/${name}`;

  function runStorageTask<TResult>(
    task: () => Promise<TResult>,
  ): Promise<TResult> {
    return runExclusive(task).catch(error => {
      throw new StorageError(error);
    });
  }

  async function listKeys(namePrefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key =>
      key.startsWith(toKey(namePrefix)),
    );
  }

  return {
    readRecords: namePrefix =>
      runStorageTask(async () => {
        const codec = await loadCodec();
        const keys = await listKeys(namePrefix);
        const values = await storage.getMany(keys);
        return keys.flatMap(key => {
          try {
            return [JSON.parse(codec.decode(values[key] ?? '', ownerUid))];
          } catch (error) {
            // A backup restored to another phone has the records but not the device key.
            console.warn(`record ${key} cannot be decoded`, error);
            return [];
          }
        });
      }),

    writeRecords: records =>
      runStorageTask(async () => {
        const codec = await loadCodec();
        const values = mapValues(records, record =>
          codec.encode(JSON.stringify(record), ownerUid),
        );
        await storage.setMany(mapKeys(values, (_value, name) => toKey(name)));
      }),

    removeRecords: names =>
      runStorageTask(() => storage.removeMany(names.map(toKey))),

    clear: () =>
      runStorageTask(async () => storage.removeMany(await listKeys(''))),
  };
}
