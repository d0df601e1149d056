import { useSyncExternalStore } from 'react';

/** A value that a stand-in reads and the control panel sets. */
export type DevState<Value> = {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
};

export function createDevState<Value>(initialValue: Value): DevState<Value> {
  let value = initialValue;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** In a browser, the value survives a reload. */
export function createStoredDevState<Value>(key: string, initialValue: Value): DevState<Value> {
  const storage = globalThis.localStorage as Storage | undefined;
  const json = storage?.getItem(key);
  const state = createDevState(json ? (JSON.parse(json) as Value) : initialValue);
  state.subscribe(() => storage?.setItem(key, JSON.stringify(state.get())));
  return state;
}

export function useDevState<Value>(state: DevState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.get);
}
