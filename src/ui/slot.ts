import { useSyncExternalStore } from 'react';

/** A value held outside React, so that setting it renders only what reads it. */
export interface Slot<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (onChange: () => void) => () => void;
}

export function createSlot<Value>(value: Value): Slot<Value> {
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

export const useSlot = <Value>(slot: Slot<Value>) => useSyncExternalStore(slot.subscribe, slot.get);
