import type { Unsubscribe } from '../../src/platform/services';

/** The observable value behind a stand-in. The preview stores it as JSON to survive a reload. */
export interface State<T> {
  getValue(): T;
  setValue(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

interface Emitter<T> {
  emit(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createState<T>(initialValue: T): State<T> {
  const changes = createEmitter<T>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      currentValue = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}

export function updateState<T extends object>(state: State<T>, changes: Partial<T>): void {
  state.setValue({ ...state.getValue(), ...changes });
}
