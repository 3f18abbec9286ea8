import type { Unsubscribe } from '../platform/services';

export interface Observable<T> {
  getValue(): T;
  /** Calls the listeners only if `value` is not the current value. */
  setValue(value: T): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservable<T>(initialValue: T): Observable<T> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
