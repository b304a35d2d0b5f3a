import { useSyncExternalStore } from 'react';

/** A value held outside React, so that setting it renders only what reads it. */
export interface ExternalState<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (onChange: () => void) => () => void;
}

export function createExternalState<Value>(value: Value): ExternalState<Value> {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

export const useExternalState = <Value>(state: ExternalState<Value>) =>
  useSyncExternalStore(state.subscribe, state.get);
