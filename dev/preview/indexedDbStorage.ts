import { delMany, getMany, keys as listKeys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/platform/services';

/** IndexedDB, because ten years of records exceed the quota of localStorage. */
export const indexedDbStorage: KeyValueStorage = {
  async getMany(keys) {
    const values = await getMany<string | undefined>(keys);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: (entries) => setMany(Object.entries(entries)),
  removeMany: (keys) => delMany(keys),
  getAllKeys: () => listKeys<string>(),
};
