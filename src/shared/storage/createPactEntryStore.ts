import { createUserStore, type UserStore } from './createUserStore';

/** A device-only value of one pact. `updatedAt` tells which of two copies is the newer. */
export type PactEntry<Value> = Value & { pactId: string; updatedAt: string };

export type PactEntryStore<Value> = Pick<UserStore<unknown>, 'loadUser' | 'unloadUser'> & {
  useEntry: (pactId: string) => PactEntry<Value> | undefined;
  saveEntry: (pactId: string, value: Value) => Promise<void>;
  listEntries: () => PactEntry<Value>[];
  replaceEntries: (entries: PactEntry<Value>[]) => Promise<void>;
};

/** `updatedAt` is storage metadata like a file's modification time, so it uses the system clock. */
export function createPactEntry<Value>(pactId: string, value: Value): PactEntry<Value> {
  return { ...value, pactId, updatedAt: new Date().toISOString() };
}

/** A user store with one entry per pact. List each store in `shell/userStores.ts`. */
export function createPactEntryStore<Value extends object>(name: string): PactEntryStore<Value> {
  const store = createUserStore<Record<string, PactEntry<Value>>>(name, {});
  return {
    loadUser: store.loadUser,
    unloadUser: store.unloadUser,
    useEntry: (pactId) => store.useValue()[pactId],
    saveEntry: (pactId, value) =>
      store.updateValue((entries) => ({
        ...entries,
        [pactId]: createPactEntry(pactId, value),
      })),
    listEntries: () => Object.values(store.getValue()),
    replaceEntries: (entries) =>
      store.replaceValue(Object.fromEntries(entries.map((entry) => [entry.pactId, entry]))),
  };
}
