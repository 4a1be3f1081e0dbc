import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getUserStorageKey } from './userStorageKeys';

export type UserStore<Value> = {
  useValue: () => Value;
  getValue: () => Value;
  /** Applies the change at once and resolves when it is on disk. */
  updateValue: (update: (value: Value) => Value) => Promise<void>;
  /** Applies the change only once it is on disk, so a failed write changes nothing. */
  replaceValue: (value: Value) => Promise<void>;
  loadUser: (userId: string) => Promise<void>;
  /** Forgets the value in memory. The stored copy stays for the user's next sign-in. */
  unloadUser: () => void;
};

type StoredValue<Value> = { version: number; value: Value };

/** Written with every value, for a later release to migrate from. */
const FORMAT_VERSION = 1;

/** Throws for a value that screens could not even iterate, which would fail every launch. */
function parseValue<Value>(text: string, emptyValue: Value): Value {
  const { value } = JSON.parse(text) as Partial<StoredValue<Value>>;
  if (value === undefined || Array.isArray(value) !== Array.isArray(emptyValue)) {
    throw new TypeError('The stored value is missing, or is not of the type of emptyValue.');
  }
  return value;
}

/** Device-only data of the signed-in user. List each store in `shell/userStores.ts`. */
export function createUserStore<Value>(name: string, emptyValue: Value): UserStore<Value> {
  const useStore = create<{ storageKey: string | null; value: Value }>(() => ({
    storageKey: null,
    value: emptyValue,
  }));

  async function readValue(storageKey: string): Promise<Value> {
    const text = await AsyncStorage.getItem(storageKey);
    if (text === null) return emptyValue;
    try {
      return parseValue(text, emptyValue);
    } catch (error) {
      console.warn(`Copied the unreadable value of ${name} to a backup key.`, error);
      await AsyncStorage.setItem(`${storageKey}.backup`, text);
      return emptyValue;
    }
  }

  function getStorageKey(): string {
    const { storageKey } = useStore.getState();
    if (storageKey === null) throw new Error(`The store ${name} has no user loaded.`);
    return storageKey;
  }

  function writeValue(storageKey: string, value: Value): Promise<void> {
    const stored: StoredValue<Value> = { version: FORMAT_VERSION, value };
    return AsyncStorage.setItem(storageKey, JSON.stringify(stored));
  }

  return {
    useValue: () => useStore((state) => state.value),
    getValue: () => useStore.getState().value,
    updateValue: async (update) => {
      const storageKey = getStorageKey();
      const value = update(useStore.getState().value);
      useStore.setState({ value });
      await writeValue(storageKey, value);
    },
    replaceValue: async (value) => {
      const storageKey = getStorageKey();
      await writeValue(storageKey, value);
      // The user may have signed out during the write.
      if (useStore.getState().storageKey === storageKey) useStore.setState({ value });
    },
    loadUser: async (userId) => {
      const storageKey = getUserStorageKey(userId, name);
      useStore.setState({ storageKey, value: await readValue(storageKey) });
    },
    unloadUser: () => useStore.setState({ storageKey: null, value: emptyValue }),
  };
}
