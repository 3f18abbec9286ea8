import type { DeviceState } from '../standIns/device';
import { createState, type State } from '../standIns/state';

/** The contents of localStorage: one JSON value per key. */
interface PersistedState extends DeviceState {
  clockOffsetMs: number;
}

export function createPersistedState<Key extends keyof PersistedState>(
  key: Key,
  initialValue: PersistedState[Key],
): State<PersistedState[Key]> {
  const json = localStorage.getItem(key);
  const state = createState(
    json === null ? initialValue : (JSON.parse(json) as typeof initialValue),
  );
  state.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
  return state;
}
