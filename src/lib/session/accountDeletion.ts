import { isAccountDeleted } from '../../api/auth';
import { createClient } from '../../api/client';
import type { Unsubscribe } from '../../platform/services';
import type { SessionServices } from './session';

/** False unless the server confirms the deletion, so that a failed request erases nothing. */
export function isDeletionConfirmed(
  { apiBaseUrl, httpAdapter }: SessionServices,
  accountId: string,
): Promise<boolean> {
  return isAccountDeleted(createClient({ apiBaseUrl, httpAdapter }), accountId).catch(() => false);
}

/** For a device without a session: asks now if connected, on reconnect and on foreground. */
export function watchAccountDeletion(
  services: SessionServices,
  accountId: string,
  onDeleted: () => void,
): Unsubscribe {
  async function checkAccount(): Promise<void> {
    if (await isDeletionConfirmed(services, accountId)) onDeleted();
  }

  const unsubscribers = [
    services.network.subscribe((isConnected) => {
      if (isConnected) void checkAccount();
    }),
    services.lifecycle.subscribeToForeground(() => void checkAccount()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
