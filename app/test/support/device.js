// Stands in for what only a phone has.
import { configure } from '@testing-library/react-native';
import WebSocket from 'ws';

configure({ asyncUtilTimeout: 15_000 });

// A console error fails the test, but for React's about act(): a real server answers when it likes.
const errors = [];
jest.spyOn(console, 'error').mockImplementation((...words) => {
  if (!String(words[0]).includes('not wrapped in act')) errors.push(words);
});
afterEach(() => expect(errors.splice(0)).toEqual([]));

global.WebSocket = class extends WebSocket {
  constructor(address) {
    super(address);
    // A phone reports a failed socket by closing it, where Node would throw.
    this.on('error', () => {});
  }
};

jest.mock('../../src/config/server', () => ({ serverAddress: process.env.DEMO_ADDRESS }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
