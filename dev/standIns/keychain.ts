import type { Keychain } from '../../src/platform/services';
import { createState, type State } from './state';

export interface KeychainStandIn extends Keychain {
  /** While true, `readSecret` rejects, as it does before a phone's first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createKeychainStandIn(secret: State<string | null>): KeychainStandIn {
  const isLocked = createState(false);
  return {
    async readSecret() {
      if (isLocked.getValue()) throw new Error('The keychain is locked');
      return secret.getValue();
    },
    writeSecret: async (value) => secret.setValue(value),
    deleteSecret: async () => secret.setValue(null),
    setLocked: isLocked.setValue,
  };
}
