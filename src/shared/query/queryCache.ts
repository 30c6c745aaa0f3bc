import type {KeyValueStorage} from '@/shared/platform/adapters';
import pLimit from 'p-limit';

const KEY_PREFIX = 'queryCache/v1/';
const INDEX_KEY = `${KEY_PREFIX}index`;
const MAX_ENTRY_COUNT = 60;
// Android cannot read back a value above 2 MB, and a Hangul character takes 3 bytes.
const MAX_ENTRY_LENGTH = 600_000;

/** The last result of recent queries. Firestore has only a memory cache on React Native. */
export interface QueryCache {
  readResult<TDocument>(key: string): Promise<TDocument[] | null>;
  writeResult(key: string, documents: readonly unknown[]): Promise<void>;
  clear(): Promise<void>;
}

export function createQueryCache(storage: KeyValueStorage): QueryCache {
  const runExclusive = pLimit(1);
  const unwrittenResults = new Map<string, readonly unknown[]>();

  async function writeLatestResult(key: string): Promise<void> {
    const documents = unwrittenResults.get(key);
    if (!unwrittenResults.delete(key)) {
      return;
    }
    const storageKey = KEY_PREFIX + key;
    const json = JSON.stringify(documents);
    if (json.length > MAX_ENTRY_LENGTH) {
      await storage.removeItem(storageKey);
      return;
    }
    const previousKeys: string[] = JSON.parse(
      (await storage.getItem(INDEX_KEY)) ?? '[]',
    );
    const keysByRecency = [...new Set([storageKey, ...previousKeys])];
    const evictedKeys = keysByRecency.splice(MAX_ENTRY_COUNT);
    await storage.setMany({
      [storageKey]: json,
      [INDEX_KEY]: JSON.stringify(keysByRecency),
    });
    await storage.removeMany(evictedKeys);
  }

  return {
    async readResult(key) {
      return JSON.parse((await storage.getItem(KEY_PREFIX + key)) ?? 'null');
    },

    writeResult(key, documents) {
      unwrittenResults.set(key, documents);
      return runExclusive(() => writeLatestResult(key));
    },

    clear() {
      unwrittenResults.clear();
      return runExclusive(async () => {
        const keys = await storage.getAllKeys();
        await storage.removeMany(
          keys.filter(key => key.startsWith(KEY_PREFIX)),
        );
      });
    },
  };
}
