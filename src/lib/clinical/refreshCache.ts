import type { AxiosInstance } from 'axios';

import { formatTimestamp } from '../../../server/src/domain/dates';
import { listClinicalRecords } from '../../api/clinical';
import { hasStatus } from '../../api/errors';
import type { Clock } from '../../platform/services';
import type { Store } from '../storage/store';
import { getClinicalCacheKey, type ClinicalData } from './cache';

interface Dependencies {
  store: Store;
  client: AxiosInstance;
  clock: Clock;
  /** Gets each answer, `null` for an accepted code, before the write that a full disk can fail. */
  setRefusedCode?(code: string | null): void;
}

/** Resolves `null` if the server refuses `code`. */
async function downloadClinicalData(
  { client, clock }: Dependencies,
  code: string,
): Promise<ClinicalData | null> {
  try {
    const [tests, prescriptions, careWishes] = await Promise.all([
      listClinicalRecords(client, code, 'tests'),
      listClinicalRecords(client, code, 'prescriptions'),
      listClinicalRecords(client, code, 'care-wishes'),
    ]);
    return {
      patientName: tests.patientName,
      fetchedAt: formatTimestamp(clock.getTime()),
      tests: tests.items,
      prescriptions: prescriptions.items,
      careWishes: careWishes.items,
    };
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}

async function readLinkCode(store: Store, profileId: string): Promise<string | null> {
  const profiles = await store.listProfiles();
  return profiles.find(({ id }) => id === profileId)?.clinicalLinkCode ?? null;
}

/**
 * Replaces the cache of a profile with the server's data for its link code. The data of a removed,
 * replaced or refused code is erased. Any other failure rejects and keeps the cache.
 */
export async function refreshClinicalCache(
  dependencies: Dependencies,
  profileId: string,
): Promise<void> {
  const { store } = dependencies;
  const key = getClinicalCacheKey(profileId);
  const code = await readLinkCode(store, profileId);
  const cache = await store.readDocument(key);
  if (cache !== null && cache.code !== code) await store.deleteDocument(key);
  if (code === null) return;

  const data = await downloadClinicalData(dependencies, code);
  dependencies.setRefusedCode?.(data === null ? code : null);
  // The code may have changed during the download.
  if ((await readLinkCode(store, profileId)) !== code) return;
  await store.writeDocument(key, { code, data });
}
