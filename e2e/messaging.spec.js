import { times } from '../server/test/support/index.js';
import {
  button,
  expect,
  field,
  inDialog,
  inspect,
  NETWORK_DOWN,
  test,
  text,
  tile,
} from './support.js';

const stored = (club) => club.db('messages').orderBy('seq').pluck('body');

test('reading clears the badge, and Reply writes back between the same two cars', async ({
  open,
  club,
}) => {
  await club.sam.send(10234, '<b>Plain</b> text');
  const page = await open(club, '/', { member: club.alex });
  await tile(page, 'Messages', '1 unread').click();
  await button(page, /<b>Plain<\/b> text/).click();
  await expect.poll(async () => (await club.alex.read('/messages')).unread).toBe(0);
  await field(page, 'Reply').fill('Thanks');
  await button(page, 'Send').dblclick();
  await expect(page.getByTestId('bubble')).toHaveCount(2);
  await expect(field(page, 'Reply')).toHaveValue('');
  expect((await club.sam.read('/messages')).items).toMatchObject([
    { body: 'Thanks', sender_vin: 10234 },
  ]);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(tile(page, 'Messages')).not.toHaveAccessibleName(/unread/);
});

test('each VIN has its own draft, which survives a restart', async ({ open, club }) => {
  const page = await open(club, '/compose?to=4410', { member: club.alex });
  await field(page, 'Message').fill('For Sam');
  await page.goto('/compose?to=77');
  await expect(text(page, /will wait.*no record for this number/)).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('');
  await field(page, 'Message').fill('For whoever');
  await field(page, 'To vehicle number').fill('525');
  await expect(text(page, 'You cannot message your own VIN')).toBeVisible();
  await field(page, 'To vehicle number').fill('4300');

  await page.goto('/compose');
  await expect(field(page, 'To vehicle number')).toHaveValue('4300');
  await expect(field(page, 'Message')).toHaveValue('For whoever');
  await inspect(page, 'compose-resumed');
  await button(page, 'Keep it, and start another').click();
  await field(page, 'To vehicle number').fill('#04410');
  await expect(field(page, 'Message')).toHaveValue('For Sam');
});

test('two tabs keep each other’s drafts', async ({ open, club }) => {
  const first = await open(club, '/compose?to=4410', { member: club.alex });
  const second = await first.context().newPage();
  await second.goto('/compose?to=4300');
  await field(second, 'Message').fill('From the second tab');
  await field(first, 'To vehicle number').fill('4300');
  await expect(field(first, 'Message')).toHaveValue('From the second tab');
  await field(first, 'To vehicle number').fill('4410');
  await field(first, 'Message').fill('From the first tab');
  await second.reload();
  await expect(field(second, 'Message')).toHaveValue('From the second tab');
});

test('a lost answer sends once, even across a restart', async ({ open, club }) => {
  const page = await open(club, '/compose?to=4410', { member: club.alex, expected: NETWORK_DOWN });
  club.fail(/POST \/messages/, { how: 'lost answer', times: 1 });
  await field(page, 'Message').fill('Only once');
  await button(page, 'Send').click();
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await stored(club)).toEqual(['Only once']);
  await page.reload();
  await button(page, 'Send').click();
  await expect(text(page, 'delivered to member')).toBeVisible();
  expect(await stored(club)).toEqual(['Only once']);
});

test('the daily limit says when it lifts, and keeps the draft', async ({ open, club }) => {
  await times(19, () => club.alex.send(1));
  const page = await open(club, '/compose?to=4410', {
    member: club.alex,
    deaf: true,
    expected: /429/,
  });
  await expect(text(page, 'You can send 1 more message')).toBeVisible();
  await field(page, 'Message').fill('One too many');
  await club.alex.send(1);
  await button(page, 'Send').click();
  await expect(text(page, /You can send again from \w+ \d+/)).toBeVisible();
  await expect(text(page, 'Daily limit reached')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(field(page, 'Message')).toHaveValue('One too many');
});

test('a dropped socket reconnects and catches up', async ({ open, club }) => {
  const page = await open(club, '/', { member: club.alex, expected: NETWORK_DOWN });
  await club.sam.send(525, 'One');
  await expect(tile(page, 'Messages', '1 unread')).toBeVisible();
  club.dropSockets();
  await club.sam.send(525, 'Missed');
  await expect(tile(page, 'Messages', '2 unread')).toBeVisible();
  await club.sam.send(525, 'Live again');
  await expect(tile(page, 'Messages', '3 unread')).toBeVisible();
});

test('verification unlocks the tiles with no new sign-in, and undoing it locks them', async ({
  open,
  club,
}) => {
  const member = await club.addMember({ status: 'pending', vins: [4300] });
  await club.sam.send(4300);
  const page = await open(club, '/', { member, expected: /403/ });
  await expect(text(page, 'Club contact')).toBeVisible();
  await club.office.post(`/admin/members/${member.id}/verify`);
  await tile(page, 'Messages', '1 unread').click();
  await expect(text(page, 'Hello')).toBeVisible();
  await club.office.post(`/admin/members/${member.id}/unverify`);
  await expect(text(page, 'awaiting verification')).toBeVisible();
  await expect(page.getByText('Hello')).toHaveCount(0);
});

test('report, block and unblock', async ({ open, club }) => {
  const { body: message } = await club.sam.send(525, 'Unwanted');
  const page = await open(club, `/inbox/${message.id}`, { member: club.alex });
  await button(page, 'More').click();
  await inspect(page, 'thread-menu');
  await button(page, 'Report').click();
  await field(page, 'Reason (optional)').fill('Spam');
  await button(page, 'Report').click();
  await expect(text(page, 'UPD-0001')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'More').click();
  await inDialog(page, button(page, 'Block'), 'Block');
  await expect(text(page, 'Sam Harding is blocked')).toBeVisible();
  await inspect(page, 'thread-blocked');
  await page.goto('/inbox');
  await expect(text(page, 'No messages yet')).toBeVisible();

  const sender = await open(club, '/compose?to=525', { member: club.sam, expected: /403/ });
  await field(sender, 'Message').fill('Again');
  await button(sender, 'Send').click();
  await expect(text(sender, 'This message cannot be sent to that VIN')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Blocked members').click();
  await button(page, 'Unblock: Sam Harding').click();
  await expect(text(page, 'Nobody is blocked')).toBeVisible();

  await page.goto(`/owners/${club.sam.id}`);
  await button(page, 'More').click();
  await inDialog(page, button(page, 'Block'), 'Block');
  await expect(text(page, 'Sam Harding is blocked')).toBeVisible();
});
