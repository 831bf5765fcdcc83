import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/native/KeyValueStore';

/** Observable JSON state that is saved on each change. Components read it with `useStore`. */
export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Applies `update` at once, and resolves when the new state is saved. */
  updateState(update: (state: State) => State): Promise<void>;
}

export async function loadPersistedStore<State>(
  storage: Pick<KeyValueStore, 'getItem' | 'setItem'>,
  key: string,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const savedJson = await storage.getItem(key);
  const store = createStore<State>(() => (savedJson ? JSON.parse(savedJson) : defaultState));
  return {
    ...store,
    updateState(update) {
      store.setState(update, true);
      return storage.setItem(key, JSON.stringify(store.getState()));
    },
  };
}
