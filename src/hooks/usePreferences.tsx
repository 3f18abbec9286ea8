import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { readPreferences, writePreferences, type Preferences } from '../lib/preferences';
import { useServices } from './useServices';

interface PreferencesState {
  preferences: Preferences;
  /** Applies `changes` at once, and rejects if they could not be stored. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesState | null>(null);

export function usePreferences(): PreferencesState {
  const state = useContext(PreferencesContext);
  if (!state) throw new Error('usePreferences was called outside PreferencesProvider');
  return state;
}

export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { storage } = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    void readPreferences(storage).then(setPreferences);
  }, [storage]);

  const state = useMemo(
    () =>
      preferences && {
        preferences,
        updatePreferences(changes: Partial<Preferences>): Promise<void> {
          const updatedPreferences = { ...preferences, ...changes };
          setPreferences(updatedPreferences);
          return writePreferences(storage, updatedPreferences);
        },
      },
    [preferences, storage],
  );

  return (
    state && <PreferencesContext.Provider value={state}>{children}</PreferencesContext.Provider>
  );
}
