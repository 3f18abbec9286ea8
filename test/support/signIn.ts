import type { SessionServices } from '../../src/lib/session/session';
import { createSessionManager } from '../../src/lib/session/sessionManager';
import { SIGN_IN_CODE, TEST_EMAIL } from '../api/inMemoryApi';

/** Signs in to the in-memory API, pulls the account, and ends the process of the app. */
export async function signIn(services: SessionServices, email = TEST_EMAIL): Promise<void> {
  const manager = createSessionManager(services);
  await manager.start();
  await manager.verifyCode({ email, code: SIGN_IN_CODE, consentVersion: null });
  const state = manager.getState();
  if (state.status === 'signedIn') await state.session.sync.syncNow();
  await manager.stop();
}
