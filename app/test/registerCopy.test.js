// The register in a phone's storage, at full size and within Android's limits.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { checkDigit, HIGHEST_NUMBER, packRegister } from '@owners/rules';
import { client } from '../src/api/client';
import { useRefused } from '../src/stores/registerCopy';
import { goOffline, lookUp, onDevice, press, quit, see, start } from './support/app';

const ONE_VALUE = 2 * 1024 * 1024;
const ALL_VALUES = 6 * 1024 * 1024;

/** Far more varied than the demo's: thousands of places and dates, and every mix of options. */
const variedCar = (number) => {
  const vinWith = (digit) => `SCEDT26T${digit}BD${String(number).padStart(6, '0')}`;
  const day = (days) => new Date(Date.UTC(1981, 0, days)).toISOString().slice(0, 10);
  return {
    vin_number: number,
    full_vin: vinWith(checkDigit(vinWith(0))),
    build_date: day(number % 700),
    exterior: `Repainted in shade ${number % 900}`,
    interior: `Retrimmed in shade ${number % 300}`,
    transmission: 'manual',
    options: [...Array(14).keys()]
      .filter((bit) => (number >> bit) & 1)
      .map((bit) => `Option ${bit}`),
    original_market: `Market ${number % 20}`,
    country: `Country ${number % 5}`,
    region: `Région ${number % 700}`,
    city: `Saint-Étienne-du-Rouvray ${number % 7000}`,
    last_seen: day(number % 15000),
  };
};

const serveRegister = (change = (car) => car) => {
  const cars = Array.from({ length: HIGHEST_NUMBER }, (_, at) => change(variedCar(at + 1)));
  const data = JSON.stringify(packRegister(cars));
  const answers = { '/register': data, '/club': '{"name":"Full club"}' };
  client.defaults.adapter = async (config) => ({
    status: 200,
    headers: { etag: `"${data.length}"` },
    data: answers[config.url] ?? '{}',
    config,
  });
};

const storedSizes = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) =>
    Buffer.byteLength(value),
  );

const restartOffline = async (path) => {
  await quit();
  goOffline();
  await start(path);
  await see('No connection');
};

test('all 20,105 cars fit, and answer after a restart with no connection', async () => {
  serveRegister();
  await start();
  await see(/^20,105 cars on this device/);
  const sizes = await storedSizes();
  expect(Math.max(...sizes)).toBeLessThan(ONE_VALUE);
  expect(sizes.reduce((a, b) => a + b)).toBeLessThan(ALL_VALUES / 2);

  await restartOffline();
  await lookUp('20105');
  await see(variedCar(20105).full_vin);
  await see('Saint-Étienne-du-Rouvray 6105, Région 505, Country 0');
  await see(/^Last updated/);
  await press('Back');
  await press(/Locations/);
  await press('Country 1, 4,021 cars');
  await see('4,021 cars');
});

test.each([
  [
    'is too large to read back',
    () => serveRegister((car) => ({ ...car, city: `${'ü'.repeat(60)}${car.vin_number}` })),
  ],
  [
    'finds the storage full',
    () => {
      serveRegister();
      AsyncStorage.setItem.mockImplementation(() => Promise.reject(new Error('Disk is full')));
    },
  ],
])('a register that %s is used from memory, and the stored one stays', async (_, prepare) => {
  await start();
  await see(/^9,\d+ cars on this device/);
  await quit();
  const write = AsyncStorage.setItem.getMockImplementation();
  prepare();
  await start();
  await waitFor(() => expect(useRefused.getState()).toBe(true));
  await waitFor(() => expect(screen.queryByText(/on this device/)).toBeNull());
  goOffline();
  await lookUp('525');
  await see('Repainted in shade 525');

  AsyncStorage.setItem.mockImplementation(write);
  await restartOffline('car/525');
  await see('Stainless');
});

test('a damaged copy is downloaded anew', async () => {
  await start();
  await see(/cars on this device/);
  await quit();
  const stored = JSON.parse(await AsyncStorage.getItem('register'));
  stored.state.download.packed.gaps.pop();
  await AsyncStorage.setItem('register', JSON.stringify(stored));
  await start();
  await see(/cars on this device/);
});

test('of what release 1.0.0 had cached, the club’s details are kept and the rest goes', async () => {
  const entry = (key, data) => ({ key, data, fetchedAt: Date.UTC(2026, 5, 15, 12), size: 1 });
  const entries = [
    entry('vehicle\n525', { ...variedCar(525), exterior: 'Gold plated' }),
    entry('locations', { items: [{ level: 'country', country: 'Atlantis', count: 7 }] }),
    entry('club', { name: 'The old club', contact: '', rules: '', demo: false }),
  ];
  await AsyncStorage.setItem('public-cache', JSON.stringify({ version: 1, state: { entries } }));
  await restartOffline();
  // Once more, from the store as it was migrated.
  await restartOffline();
  await see('The old club');
  await waitFor(async () => expect(await onDevice()).not.toMatch(/Gold plated|Atlantis/));
});
