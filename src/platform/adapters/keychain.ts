import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Keychain, KeyValueStorage } from '../services';

const SERVICE = 'jp.ayumi.health.session';
const USERNAME = 'session';
const MARKER_KEY = 'hasWrittenSecret';

/**
 * iOS keeps keychain items when the app is removed, so a new installation would be signed in as
 * the previous user. A secret is valid only with a marker in `markerStorage`, which is removed
 * with the app.
 */
export function createKeychain(markerStorage: KeyValueStorage): Keychain {
  async function deleteSecret(): Promise<void> {
    await resetGenericPassword({ service: SERVICE });
  }

  return {
    async readSecret() {
      const markers = await markerStorage.getMany([MARKER_KEY]);
      if (!markers[MARKER_KEY]) {
        await deleteSecret();
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
      const result = await setGenericPassword(USERNAME, secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) throw new Error(`The keychain refused to store the item of ${SERVICE}`);
      await markerStorage.setMany({ [MARKER_KEY]: 'true' });
    },
    deleteSecret,
  };
}
