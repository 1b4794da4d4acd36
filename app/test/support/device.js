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
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
// As in its Swift source, writing over an entry changes the value and not who may read it.
jest.mock('expo-secure-store', () => {
  const device = { entries: new Map(), broken: false };
  const working =
    (act) =>
    async (...input) => {
      if (device.broken) throw new Error('The keychain failed');
      return act(...input);
    };
  return {
    device,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device',
    getItemAsync: working((key) => device.entries.get(key)?.value ?? null),
    setItemAsync: working((key, value, { keychainAccessible = 'any device' } = {}) => {
      device.entries.set(key, { keychainAccessible, ...device.entries.get(key), value });
    }),
    deleteItemAsync: working((key) => void device.entries.delete(key)),
  };
});
