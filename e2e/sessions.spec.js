// The account when an answer is lost, a session ends, or two people share a device.
import { PASSWORD } from '../server/test/support/index.js';
import {
  button,
  expect,
  field,
  fill,
  inspect,
  NETWORK_DOWN,
  signIn,
  test,
  text,
} from './support.js';

const ENDED = new RegExp(`${NETWORK_DOWN.source}|40[13]`);

test('with its answer lost, a password change or a deletion says what is true', async ({
  open,
  club,
}) => {
  const page = await open(club, '/password', { member: club.sam, expected: ENDED });
  const password = 'quite another password';
  await fill(page, { 'Current password': PASSWORD, 'New password': password });
  await page.route('**/me/password', (route) => route.abort(), { times: 1 });
  await button(page, 'Change password').click();
  await expect(text(page, 'nothing has changed')).toBeVisible();
  club.fail(/POST \/me\/password/, { how: 'lost answer', times: 1 });
  await button(page, 'Retry').click();
  await expect(text(page, 'Password changed')).toBeVisible();

  await page.goto('/delete-account');
  await fill(page, { Password: password });
  club.fail(/DELETE \/me/, { how: 'lost answer' });
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account is deleted')).toBeVisible();
  await expect(text(page, 'Where the cars are')).toBeVisible();
});

test('an expired session keeps the search and unsaved edits, for that member only', async ({
  open,
  club,
}) => {
  const page = await open(club, '/owners', { member: club.alex, expected: ENDED });
  const expireAndSignIn = async (member) => {
    await club.expireTokens(club.alex);
    await expect(text(page, 'Your session has ended')).toBeVisible();
    await signIn(page, member.login_id, PASSWORD);
  };
  await field(page, 'Last name or vehicle number').fill('hardi');
  await expireAndSignIn(club.alex);
  await expect(button(page, /Sam Harding/)).toBeVisible();

  await page.goto('/contact-details');
  await field(page, 'Club').fill('Half typed');
  await expireAndSignIn(club.alex);
  await expect(field(page, 'Club')).toHaveValue('Half typed');
  await expireAndSignIn(club.sam);
  await expect(field(page, 'E-mail')).toHaveValue(club.sam.email);
  await expect(field(page, 'Club')).toHaveValue('');
});

test('"Request sent" does not lead into the account that is signed in', async ({ open, club }) => {
  const page = await open(club, '/join', { member: club.alex });
  await fill(page, {
    'First name': 'Robin',
    'Last name': 'Novak',
    'Vehicle number or VIN': '4300',
    'E-mail': 'robin@example.org',
    Password: PASSWORD,
  });
  await page.getByRole('checkbox').click();
  await button(page, 'Send request').click();
  await expect(text(page, 'Another member is signed in')).toBeVisible();
  await inspect(page, 'joined-beside-another');
  await button(page, 'Switch to the new account').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(field(page, 'E-mail')).toHaveValue('robin@example.org');
});
