// The whole app under a phone's preset, against the demo server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as keychain from 'expo-secure-store';
import { AccessibilityInfo, Linking, Platform, Share } from 'react-native';
import { SCREENS } from '../src/navigation/screenMap';
import { useSession } from '../src/stores/session';
import {
  goOffline,
  goOnline,
  lookUp,
  onDevice,
  press,
  quit,
  see,
  signIn,
  start,
  type,
} from './support/app';

test('a visitor looks a car up, and sees no owner', async () => {
  await start();
  await see(/This is a demo/);
  await lookUp('20106');
  await see('Not a valid number');
  await lookUp('#00525');
  await see('March 1981');
  expect(screen.queryByText(/Harper/)).toBeNull();
});

test('Share offers a car’s address on the web', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await start('car/525');
  await press('Share');
  const url = `${process.env.DEMO_ADDRESS}/car/525`;
  expect(share.mock.calls[0][0]).toMatchObject(Platform.OS === 'ios' ? { url } : { message: url });
});

test('Sign In leads on to the directory, and a profile can be called', async () => {
  await start();
  await press(/Directory/);
  await signIn('harper');
  await type('Last name or vehicle number', 'harding');
  await see('1 member');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('1 member', {
      queue: true,
    }),
  );
  await press(/Sam Harding/);
  Linking.openURL.mockResolvedValue(true);
  fireEvent.press(await screen.findByRole('link', { name: /Phone/ }));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+441134960123');
  expect(screen.queryByText('E-mail')).toBeNull();

  const { access_token } = useSession.getState().session;
  expect(await keychain.getItemAsync('session.device')).toContain(access_token);
  expect(await onDevice()).not.toMatch(new RegExp(`${access_token}|Harding`));
});

test('a pending member is told so, and the directory stays locked', async () => {
  await start('owners');
  await signIn('novak');
  await see(/awaiting verification/);
  expect(screen.queryByLabelText('Last name or vehicle number')).toBeNull();
});

test('a message is counted, sent and listed', async () => {
  const words = `Sent from ${Platform.OS}`;
  await start('inbox?box=sent');
  await signIn('harper');
  await press('New message');
  await type('To vehicle number', '4410');
  await type('Message', 'x'.repeat(251));
  expect(await see('251/250')).toHaveStyle({ color: '#DC2626' });
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await type('Message', words);
  await press('Send');
  await see(/delivered to member/);
  await press('Done');
  await press(new RegExp(words));
  await screen.findByRole('button', { name: 'See profile' });
});

test('starting offline keeps the member signed in, with the register and drafts', async () => {
  await start('sign-in');
  await signIn('harper');
  await see(/cars on this device/);
  await lookUp('4410');
  await see(/Listed owner/);
  await press('Message this VIN');
  await type('Message', 'Kept for later');
  await quit();

  goOffline();
  await start();
  await see('No connection');
  await see('Signed in');
  expect(screen.queryByLabelText('locked')).toBeNull();
  await lookUp('4410');
  await see(/^Last updated/);
  expect(screen.queryByText(/Harding/)).toBeNull();
  await press('Message this VIN');
  await screen.findByDisplayValue('Kept for later');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  goOnline();
  await screen.findByRole('button', { name: 'Send', disabled: false });
});

test('drafts stored by release 1.0.0 open whole', async () => {
  await start('sign-in');
  await signIn('harper');
  await see('Alex Harper');
  const { member_id } = useSession.getState().session;
  await quit();
  const drafts = {
    'message a1': { to: '4410', from: 10234, body: 'An old draft', key: 'k1', savedAt: 1 },
    'update ': { type: 'comment', number: '525', text: 'An old update', key: 'k2', savedAt: 2 },
  };
  await AsyncStorage.setItem(
    'drafts',
    JSON.stringify({ version: 1, state: { byMember: { [member_id]: drafts } } }),
  );
  await start('compose');
  await screen.findByDisplayValue('An old draft');
  await press('Back');
  await press(/Send Update/);
  await screen.findByDisplayValue('An old update');
});

test('every screen opens from its link', async () => {
  const expected = {
    Home: 'Where the cars are',
    VinSearch: /numbered 1 to 20105/,
    VehicleDetail: 'Stainless',
    Locations: 'Canada',
    Settings: 'harper',
    Rules: /club matters only/,
    SignIn: 'Alex Harper',
    JoinRequest: 'Send request',
    ForgotPassword: /one-time code/,
    ContactDetails: 'Save',
    ChangePassword: /other devices/,
    DeleteAccount: /cannot be undone/,
    DirectorySearch: /two or more letters/,
    MemberProfile: 'Not in the directory',
    Messages: 'Sam Harding',
    OpenedMessage: 'Message not found',
    Compose: /more messages today/,
    SendUpdate: 'VIN correction',
    AddCar: /once it has checked/,
    BlockedMembers: 'Nobody is blocked',
  };
  expect(Object.keys(expected)).toEqual(Object.keys(SCREENS));
  await start('sign-in');
  await signIn('harper');
  await see('Alex Harper');
  for (const [name, { path }] of Object.entries(SCREENS)) {
    await quit();
    await start(path.replace(/:\w+/, '525'));
    await see(expected[name]);
  }
});
