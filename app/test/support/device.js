// Stands in for what only a phone has.
import { configure } from '@testing-library/react-native';
import WebSocket from 'ws';

configure({ asyncUtilTimeout: 15_000 });

// A real server answers when it likes, not inside act().
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(() => jest.spyOn(console, 'error').mockClear());
afterEach(() => expect(console.error).not.toHaveBeenCalled());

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
