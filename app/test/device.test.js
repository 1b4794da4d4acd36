// The splash screen, the keyboard, the screen reader and the keychain.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { device as keychain } from 'expo-secure-store';
import * as splash from 'expo-splash-screen';
import { AccessibilityInfo, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { App } from '../App';
import { client } from '../src/api/client';
import { SCREENS } from '../src/navigation/screenMap';
import { setOnline } from '../src/stores/connection';
import { goOffline, goOnline, press, quit, see, signIn, start } from './support/app';

const signInAsHarper = async () => {
  await start('sign-in');
  await signIn('harper');
  await see('Alex Harper');
};

const expectSignedOut = async () => {
  await start();
  await screen.findByRole('button', { name: 'Sign in' });
};

test('the splash screen stays until the stores have loaded', async () => {
  render(<App />);
  expect(splash.preventAutoHideAsync).toHaveBeenCalled();
  expect(splash.hide).not.toHaveBeenCalled();
  await see('Where the cars are');
  expect(splash.hide).toHaveBeenCalled();
});

const KEYBOARD = { screenX: 0, screenY: 500, width: 400, height: 300 };
const showKeyboard = () =>
  act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: KEYBOARD }));

const ROOM_IS_MADE = {
  async android() {
    const frame = screen.getByTestId('screen');
    await act(async () =>
      fireEvent(frame, 'layout', {
        persist() {},
        nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 800 } },
      }),
    );
    await showKeyboard();
    await waitFor(() => expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(300));
    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
  },
  ios() {
    const scrollers = screen.getByTestId('screen').findAllByType('RCTScrollView');
    expect(scrollers.some(({ props }) => props.automaticallyAdjustKeyboardInsets)).toBe(true);
  },
};

test('every screen makes room for the keyboard, and so do toasts', async () => {
  await signInAsHarper();
  // The directory's field is pinned at the top, and has no list under it until there is a query.
  const { DirectorySearch, SignIn, ...others } = SCREENS;
  for (const { path } of Object.values(others)) {
    await quit();
    await start(path.replace(/:\w+/, '525'));
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    await ROOM_IS_MADE[Platform.OS]();
  }
});

const spoken = async (action) => {
  const speak = AccessibilityInfo.announceForAccessibilityWithOptions;
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  speak.mockClear();
  await action();
  await waitFor(() => expect(speak).toHaveBeenCalled());
  return speak.mock.calls;
};

test('lines that appear together are spoken together, each once', async () => {
  await start('join');
  await see('Send request');
  expect(await spoken(() => press('Send request'))).toEqual([
    [
      expect.stringMatching(
        /^Fill this in\nUse at least 12 characters\nTick the box to join\nCheck what/,
      ),
      { queue: true },
    ],
  ]);
});

test('a covered screen says nothing', async () => {
  await signInAsHarper();
  await press(/Send Update/);
  await see('VIN correction');
  goOffline();
  // Home, underneath, has its own line for this.
  expect(await spoken(() => act(() => setOnline(false)))).toEqual([
    ['No connection, so sending is off. Your draft is kept.', { queue: true }],
  ]);
});

test('a member signed in under release 1.0.0 stays so, on this device only', async () => {
  const session = await client.post('/auth/login', {
    login_id: 'harper',
    password: 'gullwing-doors',
  });
  const value = JSON.stringify({ version: 1, state: { session, loginId: 'harper' } });
  keychain.entries.set('session', { value, keychainAccessible: 'any device' });
  await AsyncStorage.setItem(
    'public-cache',
    JSON.stringify({ version: 1, state: { entries: [] } }),
  );
  for (let launch = 0; launch < 2; launch++) {
    await start();
    await see('Alex Harper');
    await quit();
  }
  expect([...keychain.entries.values()]).toEqual([
    { keychainAccessible: 'this device', value: expect.stringContaining(session.access_token) },
  ]);
});

test('a reinstall starts signed out, and clears what the keychain kept', async () => {
  await signInAsHarper();
  await quit();
  await AsyncStorage.clear();
  await expectSignedOut();
  expect([...keychain.entries]).toEqual([]);
});

test('with a keychain that throws, the app starts signed out and can sign in', async () => {
  await signInAsHarper();
  await quit();
  keychain.broken = true;
  await expectSignedOut();
  await press('Sign in');
  await signIn('harper');
  await see('Alex Harper');
});

test('a sign-out that the keychain failed to take is not undone by the next launch', async () => {
  await signInAsHarper();
  await press('Settings');
  keychain.broken = true;
  goOffline();
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await quit();
  keychain.broken = false;
  await expectSignedOut();
});

test('the stores of release 1.1.0 open whole', async () => {
  const session = await client.post('/auth/login', {
    login_id: 'harper',
    password: 'gullwing-doors',
  });
  const stored = (version, state) => JSON.stringify({ version, state });
  keychain.entries.set('session.device', { value: stored(1, { session, loginId: 'harper' }) });
  const draft = { to: '4410', body: 'Left unsent', key: 'a', savedAt: 1 };
  const club = { data: { name: 'Stored Club', contact: 'Pat', rules: 'Be kind' }, at: 1 };
  await AsyncStorage.multiSet([
    ['session-in-keychain', 'true'],
    ['drafts', stored(1, { byMember: { [session.member_id]: { 'message a': draft } } })],
    ['language', stored(1, { chosen: 'en' })],
    ['public-cache', stored(2, { club, checked: null, viewed: {} })],
  ]);
  goOffline();
  await start('compose');
  await screen.findByDisplayValue('Left unsent');
  await press('Back');
  await see('Stored Club');
  goOnline();
  await see('Alex Harper');
  await press('Settings');
  // Once beside its switch, and once in what members see.
  expect(await screen.findAllByText('Austin')).toHaveLength(2);
});
