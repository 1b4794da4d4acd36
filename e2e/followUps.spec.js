// What happens after the first day: reminders, answers to updates, and the office's own records.
import { readFileSync } from 'node:fs';
import { DAY, fromNow } from '../server/clock.js';
import {
  button,
  expect,
  field,
  fill,
  inDialog,
  inspect,
  openOffice,
  row,
  test,
  text,
  tile,
} from './support.js';

const downloaded = async (page, click) => {
  const [file] = await Promise.all([page.waitForEvent('download'), click()]);
  return readFileSync(await file.path(), 'utf8');
};

test('an owner who is away is reminded, follows the link and reads the message', async ({
  open,
  club,
}) => {
  const sam = await open(club, '/compose?to=525', { member: club.sam });
  await field(sam, 'Message').fill('Coming to the meet?');
  await button(sam, 'Send').click();
  await expect(text(sam, 'when they next open the app')).toBeVisible();
  await club.sam.send(4300);
  await club.alex.send(4410);
  await club
    .db('messages')
    .where({ state: 'delivered' })
    .update({ delivered_at: fromNow(-4 * DAY) });
  await sam.goto('/settings');
  await sam.getByRole('switch', { name: 'Reminders' }).click();
  await expect.poll(async () => (await club.sam.read('/me')).reminders).toBe(false);
  await inspect(sam, 'settings-reminders');

  const office = await openOffice(open, club, '');
  await expect(office.getByRole('link', { name: '2 Members with unread' })).toBeVisible();
  await inspect(office, 'office-today');
  await office.getByRole('link', { name: '1 Held messages' }).click();
  await expect(row(office, 'Sam Harding')).toContainText('Reminders are off');
  await expect(button(row(office, '4300'), 'Invite an owner')).toBeVisible();
  await inspect(office, 'office-waiting');
  const mail = new URL(await office.getByRole('link', { name: 'Remind' }).getAttribute('href'));
  const [link] = mail.searchParams.get('body').match(/http\S+/);
  await button(office, 'Remind 1 member').click();
  const file = await downloaded(office, () => button(office, 'Download the file').click());
  expect(file.trim().split('\r\n').slice(1)).toEqual([
    `Alex,Harper,${club.alex.email},1 unread message,${link}`,
  ]);
  await inspect(office, 'office-remind-all');
  await button(office, 'Done').click();
  await expect(row(office, 'Alex Harper')).not.toContainText('Never');

  const alex = await open(club, link, { member: club.alex });
  await expect(alex).toHaveTitle('(1) Messages · Owners Directory');
  await button(alex, /Coming to the meet/).click();
  await expect(alex).toHaveTitle('Message · Owners Directory');
  await office.reload();
  await expect(row(office, 'Sam Harding')).toBeVisible();
  await expect(row(office, 'Alex Harper')).toBeHidden();
});

test('a member sends a correction, and reads the answer', async ({ open, club }) => {
  const page = await open(club, '/', { member: club.alex });
  await tile(page, 'Send Update').click();
  await field(page, 'Vehicle number (optional)').fill('525');
  await field(page, 'What should the club know?').fill('It is red now.');
  await inspect(page, 'update-form');
  await button(page, 'Send').click();
  await button(page, 'Done').click();
  const office = await openOffice(open, club, 'updates');
  await button(office, 'Resolve').click();
  await field(office, 'Reply (optional)').fill('Corrected, thank you.');
  await inspect(office, 'office-reply');
  await button(office.getByRole('dialog'), 'Resolve').click();
  await tile(page, 'Send Update', '1 unread').click();
  await expect(text(page, 'Corrected, thank you.')).toBeVisible();
  await inspect(page, 'update-answer');
  await button(page, 'Back').click();
  await expect(tile(page, 'Send Update')).not.toHaveAccessibleName(/unread/);
});

test('a requested car shows in Settings, and a sale reaches the office', async ({ open, club }) => {
  await club.alex.post('/updates', { type: 'add_car', vin_number: 77, text: 'Bought in May' });
  const page = await open(club, '/settings', { member: club.alex });
  await expect(text(page, 'No. 77')).toBeVisible();
  await button(page, 'I sold this car: 525').click();
  await field(page, 'Where did it go? (optional)').fill('Lyon, France');
  await inspect(page, 'sold-where');
  await button(page.getByRole('dialog'), 'I sold this car').click();
  const office = await openOffice(open, club, 'updates');
  await expect(row(office, 'Sold, No. 525')).toContainText('It went to: Lyon, France');
  await inDialog(office, button(row(office, 'UPD-0001'), 'Resolve'), 'Resolve');
  await expect(text(page, 'No. 77')).toBeHidden();
});

test('the office keeps a member’s address and notes, exports the list, and ends a membership', async ({
  open,
  club,
}) => {
  await club.alex.patch('/me', { email: 'elsewhere@example.org' });
  const page = await openOffice(open, club, `members/${club.alex.id}`);
  await button(page, 'Reset code').click();
  await expect(text(page, `Before that it was ${club.alex.email}`)).toBeVisible();
  await inspect(page, 'office-recent-change');
  await button(page, 'Cancel').click();
  await inDialog(page, button(page, 'Edit details'), 'Save', {
    Phone: '555 0100',
    'Private notes': 'Prefers letters',
  });
  await expect(page.getByRole('definition').filter({ hasText: /^E-mail$/ })).toBeVisible();
  await inDialog(page, button(page, 'End membership'), 'End membership');
  await expect(text(page, /^left$/)).toBeVisible();
  await inspect(page, 'office-member-left');
  await page.goto('/office/members?search=harp');
  const file = await downloaded(page, () => button(page, 'Download this list').click());
  expect(file).toMatch(/^[^\n]+\nAlex,Harper,\w+,left,,elsewhere@example.org,555 0100,[^\n]+\n$/);

  await page.goto('/office/vehicles/525');
  await inDialog(page, button(page, 'Edit'), 'Save', { 'Private notes': 'In a barn' });
  await expect(page.getByRole('paragraph').filter({ hasText: 'In a barn' })).toBeVisible();
});

test('an administrator hands over: a reset code, the club’s contact, and stepping down', async ({
  open,
  club,
}) => {
  await club.office.post('/admin/administrators', {
    login_id: 'deputy',
    password: 'a password nobody remembers',
  });
  const page = await openOffice(open, club, 'administrators', /409/);
  const leave = button(page.getByRole('dialog'), 'Remove');
  await button(row(page, '(you)'), 'Remove').click();
  await expect(text(page, 'sent to “The club’s registrar”')).toBeVisible();
  await leave.click();
  await expect(text(page, 'No other administrator has signed in yet')).toBeVisible();
  await inspect(page, 'office-stepping-down');
  await button(page, 'Cancel').click();
  await button(page, 'Reset code').click();
  await button(page, 'Issue code').click();

  const deputy = await open(club, '/office');
  await deputy.getByRole('link', { name: 'Forgot password' }).click();
  const password = 'a password of my own';
  await fill(deputy, {
    'Administrator ID': 'deputy',
    'Reset code': await page.locator('.code').innerText(),
    'New password': password,
    'The same again': password,
  });
  await inspect(deputy, 'office-forgot');
  await button(deputy, 'Set new password').click();
  await expect(text(deputy, 'No copy has left the server’s disk yet')).toBeVisible();
  await inspect(deputy, 'office-no-copy');
  await button(page, 'Done').click();
  await button(row(page, '(you)'), 'Remove').click();
  await leave.click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('the office says which address its links will have', async ({ open, club }) => {
  const page = await openOffice(open, club, 'invitations');
  await expect(text(page, `will start with ${club.address}`)).toBeVisible();
  await inspect(page, 'office-link-address');
  club.context.settings.PUBLIC_URL = 'https://owners.example.org';
  await page.reload();
  await button(page, 'Invite an owner').click();
  await fill(page, { 'First name': 'Jo', 'Last name': 'Quist', 'Numbers or VINs': '77' });
  await button(page, 'Invite').click();
  await expect(text(page, 'https://owners.example.org/join#')).toBeVisible();
  await expect(text(page, 'will start with')).toBeHidden();
});
