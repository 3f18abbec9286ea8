import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { createSessionManager } from '../../lib/session/sessionManager';
import { createQueryClient } from '../store/queryClient';
import { useServices } from '../useServices';
import { SessionContext } from './useSession';

/** Each sign-in gets its own query client, and remounts `children`, so no state outlives it. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const manager = useMemo(() => createSessionManager(services), [services]);
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const session = state.status === 'signedIn' ? state.session : null;
  const queryClient = useMemo(() => createQueryClient(session?.store ?? null), [session]);
  const contextValue = useMemo(() => ({ manager, state }), [manager, state]);
  const [startError, setStartError] = useState<Error | null>(null);

  useEffect(() => {
    manager.start().catch(setStartError);
    return () => void manager.stop();
  }, [manager]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  // Unreadable storage is not a sign-out: the error boundary offers a restart.
  if (startError) throw startError;

  return (
    <SessionContext.Provider value={contextValue}>
      <QueryClientProvider key={session?.accountId} client={queryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext.Provider>
  );
}
