import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores = new Set<StoreApi<unknown>>();

function createTrackedStore(createState: StateCreator<unknown>) {
  const store = zustand.create(createState);
  stores.add(store);
  return store;
}

/** Replaces zustand's `create`, in its direct and its curried form; see jest.setup.ts. */
export function create(createState?: StateCreator<unknown>) {
  return createState ? createTrackedStore(createState) : createTrackedStore;
}

/** Stores are module-level, so their state would otherwise carry over to the next test. */
export function resetStores(): void {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
