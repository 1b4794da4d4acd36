// A withdrawn detail stays withdrawn: with slow and lost answers, and on a second device.
import { PASSWORD } from '../server/test/support/index.js';
import {
  button,
  expect,
  field,
  inDialog,
  inspect,
  NETWORK_DOWN,
  openOffice,
  readyForOffline,
  signIn,
  test,
  text,
} from './support.js';

const ALL = { release: ['email', 'phone', 'city'] };
const toggle = (page, name) => page.getByRole('switch', { name: `Show my ${name}` });
const released = async (member) => (await member.read('/me')).released;

const seenBy = async (viewer, { id }) =>
  ['email', 'phone', 'city'].filter(Object.hasOwn.bind(null, await viewer.read(`/members/${id}`)));
const isSaved = (page) => expect(text(page, /Not (hidden|saved) yet/)).toHaveCount(0);

/** Keeps the page's changes from the server. Each of the list can then be let through, late. */
const holdRequests = async (page, member) => {
  const held = [];
  await page.route('**/me/released', (route) => {
    const body = route.request().postDataJSON();
    held.push({
      body,
      pass: () => route.continue(),
      land: () => member.patch('/me/released', body),
    });
  });
  return held;
};

test('withdrawals go side by side, look unsaved, and outlast the closing of the page', async ({
  open,
  club,
}) => {
  await club.alex.patch('/me/released', ALL);
  const page = await open(club, '/settings', { member: club.alex });
  const held = await holdRequests(page, club.alex);
  for (const name of ['phone', 'e-mail', 'city']) await toggle(page, name).click();
  await expect(text(page, 'Not hidden yet')).toHaveCount(3);
  await expect.poll(() => held.length).toBe(3);
  await inspect(page, 'withdrawals-waiting');
  const next = await page.context().newPage();
  await page.close();
  await next.goto('/');
  await expect.poll(() => seenBy(club.sam, club.alex)).toEqual([]);
});

test('in whatever order the requests land, a field that shows as hidden is hidden', async ({
  open,
  club,
}) => {
  const page = await open(club, '/settings', { member: club.alex, expected: /409/ });
  const held = await holdRequests(page, club.alex);
  for (const order of [
    [1, 0],
    [0, 1],
  ]) {
    await toggle(page, 'city').click();
    await expect.poll(() => held.length).toBe(1);
    await toggle(page, 'city').click();
    await expect.poll(() => held.length).toBe(2);
    const requests = held.splice(0);
    for (const at of order)
      await Promise.all([page.waitForResponse('**/me/released'), requests[at].pass()]);
    await isSaved(page);
    await requests[0].land();
    await expect(toggle(page, 'city')).not.toBeChecked();
    expect(await seenBy(club.sam, club.alex)).toEqual(['email', 'phone']);
  }
  await page.unroute('**/me/released');
  club.fail(/PATCH/, { how: 'slow answer' });
  for (let tap = 0; tap < 4; tap++) await toggle(page, 'phone').click();
  await isSaved(page);
  expect(await seenBy(club.sam, club.alex)).toEqual(['email', 'phone']);
});

test('a member withdraws with no connection, even after a restart, and is told at sign-out', async ({
  open,
  club,
}) => {
  const page = await open(club, '/settings', { member: club.alex, expected: NETWORK_DOWN });
  await expect(toggle(page, 'phone')).toBeChecked();
  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await toggle(page, 'phone').click();
  await expect(text(page, 'Not hidden yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Members may still see this: Phone')).toBeVisible();
  await inspect(page, 'withdrawal-offline');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(text(page, 'until you next sign in on this device')).toBeVisible();
  await inspect(page, 'withdrawal-sign-out');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await page.context().setOffline(false);
  await button(page, 'Sign in').click();
  await signIn(page, club.alex.login_id, PASSWORD);
  await expect.poll(() => seenBy(club.sam, club.alex)).toEqual(['email']);
});

test('a switch asks for an empty value, and saves an edited one before it shows it', async ({
  open,
  club,
}) => {
  await club.alex.showOnly([]);
  const page = await open(club, '/contact-details', { member: club.alex });
  await inDialog(page, toggle(page, 'club'), 'Save and show', { Club: 'Lone Star' });
  await field(page, 'Phone').fill('+1 512 555 0199');
  await toggle(page, 'phone').click();
  await inspect(page, 'release-value-first');
  await button(page, 'Save and show').click();
  await expect
    .poll(() => club.sam.read(`/members/${club.alex.id}`))
    .toMatchObject({ club: 'Lone Star', phone: '+1 512 555 0199' });
  await field(page, 'E-mail').fill('');
  await expect(text(page, 'no longer work for signing in')).toBeVisible();
});

test('after a restore that knew nothing, one tap confirms the earlier choices', async ({
  open,
  club,
}) => {
  const hidden = { released: [], to_confirm: ['phone', 'city'], phone: '555 0100', city: 'Cork' };
  const member = await club.addMember(hidden);
  const page = await open(club, '/', { member });
  await expect(text(page, /Phone · 555 0100/)).toBeVisible();
  await inspect(page, 'confirm-after-restore');
  await button(page, 'Show them again').click();
  await expect(text(page, 'restore a backup')).toBeHidden();
  expect(await seenBy(club.sam, member)).toEqual(['phone', 'city']);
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
  await toggle(page, 'city').click();
  await button(page, 'Back').click();
  await expect(text(page, 'did not confirm this: switching on “Show my city”')).toBeVisible();
  await inspect(page, 'failed-change-home');
  await button(page, /^Locations/).click();
  await inspect(page, 'failed-change-elsewhere');
  await button(page, 'Retry').click();
  await expect.poll(() => released(club.alex)).toEqual(['email', 'phone', 'city']);
  await expect(text(page, 'did not confirm')).toBeHidden();
});

test('after a lost answer, the switch ends up showing what the server holds', async ({
  open,
  club,
}) => {
  const page = await open(club, '/settings', { member: club.alex, expected: NETWORK_DOWN });
  club.fail(/PATCH/, { how: 'lost answer', times: 1 });
  await toggle(page, 'city').click();
  await expect(text(page, 'did not confirm')).toBeVisible();
  await isSaved(page);
  await expect(toggle(page, 'city')).not.toBeChecked();
  expect(await released(club.alex)).not.toContain('city');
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
  await button(page, 'Edit details').click();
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
