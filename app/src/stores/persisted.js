import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Android writes a value of over 2 MB, and then cannot read it back.
const MOST_BYTES = 2_000_000;

const reportingRefusals = (storage) => ({
  getItem: (name) => storage.getItem(name),
  removeItem: (name) => storage.removeItem(name),
  setItem: async (name, text) => {
    if (new TextEncoder().encode(text).length > MOST_BYTES) return false;
    return storage.setItem(name, text).then(
      () => true,
      () => false,
    );
  },
});

/**
 * A store that survives a restart. List it in `loadStores.js`, which loads it. To change its shape,
 * raise `version` and add a `migrate`. Where storage is full or refused it works from memory, and
 * `setState` resolves to false.
 */
export const persisted = (name, initial, { storage = AsyncStorage, version = 1, ...more } = {}) => {
  const asJson = createJSONStorage(() => reportingRefusals(storage));
  const options = { name, version, storage: asJson, skipHydration: true };
  const store = create(persist(() => initial, { ...options, ...more }));
  if (Platform.OS === 'web') {
    // Follow other tabs, or this one would write its old copy over their drafts or sign-out.
    addEventListener('storage', ({ key }) => key === name && store.persist.rehydrate());
  }
  return store;
};
