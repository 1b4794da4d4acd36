// Starts, uses and quits the whole app. Each test begins on an empty device.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { device as keychain } from 'expo-secure-store';
import { Linking } from 'react-native';
import { App } from '../../App';
import { client } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import { setOnline } from '../../src/stores/connection';
import { useCache } from '../../src/stores/publicCache';
import { useRefused, useRegisterCopy } from '../../src/stores/registerCopy';
import { useSession } from '../../src/stores/session';

export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const see = (words) => screen.findByText(words);
export const onDevice = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

export const start = async (path) => {
  Linking.getInitialURL.mockResolvedValue(path ? `ownersdirectory://${path}` : null);
  render(<App />);
  await screen.findAllByRole('heading');
};

/** Ends the app, leaving only what the device has stored. */
export const quit = async () => {
  cleanup();
  queryClient.clear();
  const secrets = new Map(keychain.entries);
  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of [useSession, useCache, useRegisterCopy, useRefused])
    await store.setState(store.getInitialState(), true);
  keychain.entries = secrets;
  await AsyncStorage.clear();
  if (kept.length > 0) await AsyncStorage.multiSet(kept);
};

export const signIn = async (id) => {
  await type('Member ID or e-mail', id);
  await type('Password', 'gullwing-doors');
  await press('Sign in');
};

export const lookUp = async (typed) => {
  await type('Vehicle number or VIN', typed);
  await press('Search');
};

export const goOffline = () =>
  (client.defaults.adapter = () => Promise.reject(new Error('Network Error')));
export const goOnline = () => (client.defaults.adapter = 'http');

afterEach(async () => {
  await quit();
  Object.assign(keychain, { entries: new Map(), broken: false });
  await AsyncStorage.clear();
  goOnline();
  setOnline(true);
});
