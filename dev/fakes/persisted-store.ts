import { type Store, createStore } from '../../src/actions/store';

/** The part of `localStorage` that the fakes use to keep their state across restarts. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
}

export function createPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): Store<State> {
  const store = createStore<State>({
    ...initialState,
    ...JSON.parse(storage.getItem(key) ?? '{}'),
  });
  store.subscribe(() => storage.setItem(key, JSON.stringify(store.get())));
  return store;
}
