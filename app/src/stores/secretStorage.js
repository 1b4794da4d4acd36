// The keychain. An entry counts only while a mark in the app's own storage vouches for it: an iOS
// keychain outlives the app, and one that failed to take a sign-out still holds the session.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as keychain from 'expo-secure-store';

const THIS_DEVICE = { keychainAccessible: keychain.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// The entry has a new name, since iOS cannot change who may read one that exists.
const entryFor = (name) => `${name}.device`;
const markFor = (name) => `${name}-in-keychain`;
const mark = (name, isCurrent) => AsyncStorage.setItem(markFor(name), String(isCurrent));

const removeItem = async (name) => {
  await mark(name, false);
  await Promise.all([name, entryFor(name)].map((entry) => keychain.deleteItemAsync(entry)));
};

const setItem = async (name, value) => {
  try {
    await keychain.setItemAsync(entryFor(name), value, THIS_DEVICE);
  } catch (error) {
    await mark(name, false);
    throw error;
  }
  await mark(name, true);
};

/** Release 1.0.0 kept the entry under its bare name, and left no mark. */
const migrate = async (name) => {
  const value = await keychain.getItemAsync(name);
  if (value) await setItem(name, value);
  await keychain.deleteItemAsync(name);
  return value;
};

const read = async (name) => {
  const stored = await AsyncStorage.getAllKeys();
  // A new install has stored nothing at all.
  if (stored.length > 0 && !stored.includes(markFor(name))) return migrate(name);
  if ((await AsyncStorage.getItem(markFor(name))) === 'true')
    return keychain.getItemAsync(entryFor(name));
  await removeItem(name);
  return null;
};

export const secretStorage = {
  getItem: (name) => read(name).catch(() => null),
  setItem,
  removeItem,
};
