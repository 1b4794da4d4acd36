import { PASSWORD } from '../server/test/support/standIn.js';
import {
  button,
  expect,
  field,
  fill,
  heading,
  inDialog,
  inspect,
  lookUp,
  NETWORK_DOWN,
  onDevice,
  readyForOffline,
  signIn,
  test,
  text,
  tile,
} from './support.js';

const NEW_PASSWORD = 'another long password';

test('a lookup says which number it uses, when there is no record, and when the VIN differs', async ({
  open,
  club,
}) => {
  const page = await open(club, '/', { expected: /404/ });
  await lookUp(page, '1');
  await expect(text(page, 'No record for this number')).toBeVisible();
  await field(page, 'Vehicle number or VIN').fill('SCEDT26T9BD000525');
  await expect(text(page, 'Looks up No. 525')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(text(page, 'differs from the VIN recorded')).toBeVisible();
  // West of Greenwich, a date read as UTC would show as 28 February.
  await expect(text(page, 'March 1, 1981')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Owners Directory')).toBeVisible();
});

test('Sign In tells a wrong password, a suspension and no connection apart', async ({
  open,
  club,
}) => {
  const page = await open(club, '/owners', { expected: /401|403|net::ERR_/ });
  await signIn(page, club.sam.login_id, 'wrong');
  await expect(text(page, 'Wrong member ID or password')).toBeVisible();
  await club.office.post(`/admin/members/${club.sam.id}/suspend`);
  await signIn(page, club.sam.email, PASSWORD);
  await expect(text(page, 'This account is suspended')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(text(page, 'No connection to the club’s server')).toBeVisible();
});

test('joining: problems beside their fields, one account after a lost answer, then the switches', async ({
  open,
  club,
}) => {
  const page = await open(club, '/join', { expected: /400|net::ERR_/ });
  await button(page, 'Send request').click();
  await expect(text(page, 'Fill this in')).toHaveCount(4);
  await expect(text(page, 'Tick the box')).toBeVisible();
  await button(page, 'I own another').click();
  await fill(page, {
    'First name': 'Jo',
    'Last name': 'Quist',
    'E-mail': 'jo@example.org',
    Password: 'password1234',
    'Vehicle number or VIN': '4300',
    'Car 2: number or VIN': 'SCEDT26T2BD000525',
  });
  await inDialog(page, button(page, 'Back'), 'Cancel');
  await page.getByRole('checkbox').press('Space');
  await button(page, 'Send request').click();
  await expect(text(page, 'too common')).toBeVisible();

  club.fail(/join-requests/, { how: 'lost answer', times: 1 });
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Send request').click();
  await button(page, 'Retry').click();
  await button(page, 'Sign in and choose what members see').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('switch', { name: 'Show my e-mail' })).not.toBeChecked();
  const { items } = await club.office.read('/admin/members?status=pending');
  expect(items).toMatchObject([{ vins: [525, 4300] }]);

  await field(page, 'City').fill('Half typed');
  const unlocked = page.waitForResponse('**/messages?box=inbox');
  await club.office.post(`/admin/members/${items[0].id}/verify`, { transfer: true });
  await unlocked;
  await expect(field(page, 'City')).toHaveValue('Half typed');
});

test('contact details, release switches and the preview', async ({ open, club }) => {
  const page = await open(club, '/settings', { member: club.sam });
  await expect(text(page, club.sam.login_id).first()).toBeVisible();
  await button(page, 'Contact details').click();
  await fill(page, { City: ' Leeds ' });
  await button(page, 'Save').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'No contact details released')).toBeVisible();
  await page.getByRole('switch', { name: 'Show my city' }).click();
  await expect(text(page, 'Leeds')).toHaveCount(2);
  expect((await club.alex.read(`/members/${club.sam.id}`)).city).toBe('Leeds');
});

test('a double tap does not answer the question that it opens', async ({ open, club }) => {
  const page = await open(club, '/settings', { member: club.sam });
  const opener = button(page, 'I sold this car: 4410');
  await opener.waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await opener.tap();
  await button(page, 'I sold this car').tap({ force: true });
  await page.clock.resume();
  await inspect(page, 'sold-question');
  expect((await club.sam.read('/me')).vins).toEqual([4410]);
});

test('selling a car, and asking to add one', async ({ open, club }) => {
  const page = await open(club, '/settings', { member: club.sam });
  await inDialog(page, button(page, 'I sold this car: 4410'), 'I sold this car');
  await expect(text(page, 'No car is listed')).toBeVisible();
  await button(page, 'Add a car').click();
  await fill(page, {
    'Vehicle number or VIN': '4300',
    'When did you get it, and what proof do you have?': 'Today',
  });
  await button(page, 'Send').click();
  // The sale was the first update.
  await expect(text(page, 'UPD-0002')).toBeVisible();
});

test('a forgotten password, a changed one, and deleting the account by its address', async ({
  open,
  club,
}) => {
  const { body } = await club.office.post(`/admin/members/${club.sam.id}/reset-code`);
  const page = await open(club, '/password', { expected: /403/ });
  await button(page, 'Forgot password').click();
  await fill(page, {
    'Member ID or e-mail': body.login_id,
    'One-time code': body.code,
    'New password': NEW_PASSWORD,
  });
  await button(page, 'Set new password').click();
  await field(page, 'Password').fill(NEW_PASSWORD);
  await button(page, 'Sign in').click();
  await fill(page, { 'Current password': NEW_PASSWORD, 'New password': PASSWORD });
  await button(page, 'Change password').click();
  await expect(text(page, 'Password changed')).toBeVisible();

  await page.goto('/delete-account');
  await fill(page, { Password: NEW_PASSWORD });
  await button(page, 'Delete my account').click();
  await expect(text(page, 'not your current password')).toBeVisible();
  await fill(page, { Password: PASSWORD });
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account is deleted')).toBeVisible();
  await expect(tile(page, 'Directory', 'locked')).toBeVisible();
  expect(await onDevice(page)).not.toContain(body.login_id);
});

test('the language is the device’s until one is chosen, and dates follow', async ({
  open,
  club,
}) => {
  const page = await open(club, '/car/525', { locale: 'de-AT' });
  await expect(text(page, '1. März 1981')).toBeVisible();
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(heading(page, 'Réglages')).toBeVisible();
  await page.goto('/car/525');
  await expect(text(page, '1 mars 1981')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('signing out and going offline leaves no owner card, message or draft', async ({
  open,
  club,
}) => {
  await club.alex.send(4410, 'Private words');
  const page = await open(club, '/inbox', { member: club.sam, expected: NETWORK_DOWN });
  await expect(text(page, 'Private words')).toBeVisible();
  await button(page, 'Back').click();
  await lookUp(page, '525');
  await expect(button(page, /Alex Harper/)).toBeVisible();
  await button(page, 'Message this VIN').click();
  await field(page, 'Message').fill('Unsent words');
  await readyForOffline(page);
  expect(await onDevice(page)).not.toMatch(/Harper|Private words/);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await inDialog(page, button(page, 'Sign out'), 'Sign out');
  await expect.poll(async () => (await club.sam.get('/me')).status).toBe(401);

  await page.context().setOffline(true);
  await lookUp(page, '525');
  await expect(text(page, /^Last updated/)).toBeVisible();
  const left = (await page.content()) + (await onDevice(page));
  expect(left).not.toMatch(new RegExp(`Harper|Harding|(Private|Unsent) words|${club.sam.token}`));
});
