import type {KeyValueStorage} from '@/shared/platform/adapters';

export interface FakeStorage extends KeyValueStorage {
  /** While full, every write rejects. */
  setIsFull(isFull: boolean): void;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  let isFull = false;

  async function setMany(entries: Record<string, string>): Promise<void> {
    if (isFull) {
      throw new Error('database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }

  async function removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => values.delete(key));
  }

  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => setMany({[key]: value}),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
    setIsFull(value) {
      isFull = value;
    },
  };
}
