// A withdrawn detail stays withdrawn: with slow and lost answers, and on a second device.
import { button, expect, field, inspect, NETWORK_DOWN, test, text } from './support.js';

const ALL = { released: ['email', 'phone', 'city'] };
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
