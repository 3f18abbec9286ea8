import type { KeyValueStorage } from '../../src/platform/services';

/** Android's cursor window: a larger value is written, but every read of it fails. */
export const MAX_READABLE_BYTES = 2 * 1024 * 1024;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export interface StorageStandIn extends KeyValueStorage {
  /** While true, `setMany` rejects and writes nothing. */
  setDiskFull(isFull: boolean): void;
}

function isReadable(value: string): boolean {
  return (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_READABLE_BYTES ||
    new TextEncoder().encode(value).length <= MAX_READABLE_BYTES
  );
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Adds the failures of a phone's storage to `backend`. */
export function createStorageStandIn(
  backend: KeyValueStorage = createMemoryStorage(),
): StorageStandIn {
  let isDiskFull = false;
  return {
    ...backend,
    async getMany(keys) {
      const values = await backend.getMany(keys);
      const unreadableKey = keys.find((key) => !isReadable(values[key] ?? ''));
      if (unreadableKey !== undefined) {
        throw new Error(`Row too big to fit into CursorWindow (key ${unreadableKey})`);
      }
      return values;
    },
    async setMany(entries) {
      if (isDiskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      await backend.setMany(entries);
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
