import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * A store that survives a restart. List it in `loadStores.js`, which loads it. To change its shape,
 * raise `version` and add a `migrate`.
 */
export const persisted = (name, initial, { storage = AsyncStorage, version = 1, ...more } = {}) => {
  const options = { name, version, storage: createJSONStorage(() => storage), skipHydration: true };
  const store = create(persist(() => initial, { ...options, ...more }));
  if (Platform.OS === 'web') {
    // Follow other tabs, or this one would write its old copy over their drafts or sign-out.
    addEventListener('storage', ({ key }) => key === name && store.persist.rehydrate());
  }
  return store;
};
