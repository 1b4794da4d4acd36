// A withdrawn detail stays withdrawn: with slow and lost answers, and on a second device.
import { PASSWORD } from '../server/test/support/index.js';
import {
  button,
  expect,
  field,
  inspect,
  NETWORK_DOWN,
  openOffice,
  signIn,
  test,
  text,
} from './support.js';

const ALL = { release: ['email', 'phone', 'city'] };
const toggle = (page, name) => page.getByRole('switch', { name: `Show my ${name}` });
const released = async (member) => (await member.read('/me')).released;

test('every tap on a switch takes effect, in order, however slow the answers', async ({
  open,
  club,
}) => {
  await club.alex.patch('/me/released', ALL);
  const page = await open(club, '/contact-details', { member: club.alex });
  club.fail(/PATCH/, { how: 'slow answer' });
  for (const name of ['phone', 'city', 'club', 'club', 'club']) await toggle(page, name).click();
  await expect(toggle(page, 'city')).not.toBeChecked();
  await button(page, 'Back').click();
  await expect(text(page, 'Where the cars are')).toBeVisible();
  await expect.poll(() => club.answered(/PATCH/)).toBe(6);
  expect(await released(club.alex)).toEqual(['email', 'club']);
});

test('a device that heard nothing releases nothing again, and one that listens follows', async ({
  open,
  club,
}) => {
  const [phone, tablet] = [
    await open(club, '/settings', { member: club.alex }),
    await open(club, '/settings', { member: club.alex }),
  ];
  const deaf = await open(club, '/settings', { member: club.alex, deaf: true });
  for (const page of [tablet, deaf]) await expect(toggle(page, 'phone')).toBeChecked();
  await toggle(phone, 'phone').click();
  await expect(toggle(tablet, 'phone')).not.toBeChecked();
  await toggle(deaf, 'city').click();
  await expect.poll(() => released(club.alex)).toEqual(['email', 'city']);
  await expect(toggle(deaf, 'phone')).not.toBeChecked();
});

test('a switch that fails after the member has left is reported wherever they are', async ({
  open,
  club,
}) => {
  const page = await open(club, '/settings', { member: club.alex, expected: /500/ });
  club.fail(/PATCH/, { how: 'slow error', times: 1 });
  await toggle(page, 'phone').click();
  await button(page, 'Back').click();
  await expect(text(page, 'did not confirm this: switching off “Show my phone”')).toBeVisible();
  await inspect(page, 'failed-change-home');
  await button(page, /^Locations/).click();
  await inspect(page, 'failed-change-elsewhere');
  await button(page, 'Retry').click();
  await expect.poll(() => released(club.alex)).toEqual(['email']);
  await expect(text(page, 'did not confirm')).toBeHidden();
});

test('after a lost answer, the switch ends up showing what the server holds', async ({
  open,
  club,
}) => {
  const page = await open(club, '/settings', { member: club.alex, expected: NETWORK_DOWN });
  club.fail(/PATCH/, { how: 'lost answer', times: 1 });
  await toggle(page, 'phone').click();
  await expect(text(page, 'did not confirm')).toBeVisible();
  await expect(toggle(page, 'phone')).not.toBeChecked();
  await button(page, 'Dismiss').click();
  await expect(text(page, 'did not confirm')).toBeHidden();
});

test('a form that fails after the member has left is reported too', async ({ open, club }) => {
  const page = await open(club, '/contact-details', { member: club.alex, expected: /500/ });
  club.fail(/PATCH/, { how: 'slow error' });
  await field(page, 'Phone').fill('');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(text(page, 'did not confirm this: Contact details')).toBeVisible();
});

test('a failed change names nobody after sign-out, and is not the next member’s', async ({
  open,
  club,
}) => {
  await club.alex.put(`/me/blocks/${club.sam.id}`);
  const page = await open(club, '/settings', { member: club.alex, expected: /500/ });
  club.fail(/DELETE \/me\/blocks/);
  await button(page, 'Blocked members').click();
  await button(page, 'Unblock: Sam Harding').click();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(text(page, 'did not confirm')).toBeVisible();
  await expect(page.getByText('Harding')).toHaveCount(0);
  await button(page, 'Sign in').click();
  await signIn(page, club.sam.login_id, PASSWORD);
  await expect(text(page, 'Sam Harding')).toBeVisible();
  await expect(text(page, 'did not confirm')).toBeHidden();
});

test('a form left open stores only what was edited in it', async ({ open, club }) => {
  await club.alex.patch('/me', { preferences: { open_to_visits: true } });
  const [deaf, listening] = [
    await open(club, '/contact-details', { member: club.alex, deaf: true }),
    await open(club, '/contact-details', { member: club.alex }),
  ];
  await field(deaf, 'City').fill('Dallas');
  await field(listening, 'Club').fill('Half typed');
  await club.alex.patch('/me', { phone: null, preferences: { open_to_visits: false } });
  await expect(field(listening, 'Phone')).toHaveValue('');
  await expect(field(listening, 'Club')).toHaveValue('Half typed');

  await deaf.getByRole('checkbox', { name: 'Events' }).click();
  await button(deaf, 'Save').click();
  await expect(text(deaf, 'Saved')).toBeVisible();
  expect(await club.alex.read('/me')).toMatchObject({
    phone: null,
    city: 'Dallas',
    preferences: ['events'],
  });
  await expect(field(deaf, 'Phone')).toHaveValue('');
});

test('the office’s forms keep what another administrator changed meanwhile', async ({
  open,
  club,
}) => {
  const page = await openOffice(open, club, `members/${club.sam.id}`);
  await button(page, 'Edit name').click();
  await field(page, 'Last name').fill('Hardinge');
  await club.office.patch(`/admin/members/${club.sam.id}`, { first_name: 'Samuel' });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Samuel Hardinge' })).toBeVisible();

  await page.getByRole('link', { name: 'Club' }).click();
  await field(page, 'Name').fill('Stainless Register');
  await club.office.put('/admin/club', { contact: 'new@example.org' });
  await button(page, 'Save').click();
  await expect(field(page, 'Contact')).toHaveValue('new@example.org');
  await club.office.put('/admin/club', { name: 'Renamed again' });
  await field(page, 'Rules').fill('Be kind.');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveValue('Renamed again');
});

test('a screen that comes back into view shows what is released now', async ({ open, club }) => {
  const page = await open(club, `/owners/${club.alex.id}`, { member: club.sam });
  await expect(text(page, '555-0142')).toBeVisible();
  await button(page, 'Message VIN 525').click();
  await expect(field(page, 'Message')).toBeVisible();
  await club.alex.patch('/me/released', { withdraw: ['phone'] });
  await button(page, 'Back').click();
  await expect(text(page, club.alex.email)).toBeVisible();
  await expect(page.getByText('555-0142')).toHaveCount(0);
});
