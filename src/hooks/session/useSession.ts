import { createContext, useContext } from 'react';

import type { Session } from '../../lib/session/session';
import type { SessionManager, SessionState } from '../../lib/session/sessionManager';

interface SessionContextValue {
  manager: SessionManager;
  state: SessionState;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

function useSessionContext(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error('Session hooks need a SessionProvider above them');
  return value;
}

export function useSessionManager(): SessionManager {
  return useSessionContext().manager;
}

export function useSessionState(): SessionState {
  return useSessionContext().state;
}

export function useSession(): Session {
  const state = useSessionState();
  if (state.status !== 'signedIn') throw new Error(`useSession was called while ${state.status}`);
  return state.session;
}
