import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../adapters/key-value-storage';
import { readStoredValue, writeStoredValue } from './stored-value';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  loadState: () => Promise<void>;
  /** Updates run one at a time. Nothing is written if `getNextState` returns its argument. */
  updateState: (getNextState: (state: State) => State) => Promise<void>;
}

/**
 * A zustand store that changes only after its value is written. zustand's `persist` middleware
 * writes afterwards, so the screen could show a lock that a failed write then loses.
 */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => initialState);
  const mutex = new Mutex();
  let isLoaded = false;

  function loadState(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (isLoaded) return;
      setState((await readStoredValue<State>(storage, key)) ?? initialState, true);
      isLoaded = true;
    });
  }

  function updateState(getNextState: (state: State) => State): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!isLoaded) throw new Error(`Stored value ${key} must be loaded before it is updated`);
      const nextState = getNextState(store.getState());
      if (nextState === store.getState()) return;
      await writeStoredValue(storage, key, nextState);
      setState(nextState, true);
    });
  }

  return { ...store, loadState, updateState };
}
