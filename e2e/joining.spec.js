import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { casePath, clubFor, joinRequest, PASSWORD } from '../server/test/support/index.js';
import {
  button,
  expect,
  field,
  fill,
  inDialog,
  inspect,
  NETWORK_DOWN,
  openOffice,
  row,
  signIn,
  test,
  text,
} from './support.js';

const { password: _, ...ROBIN } = joinRequest();
const invite = async (club) => (await club.office.post('/admin/invitations', ROBIN)).body;

const agreeAndJoin = async (page, submit = 'Join the directory') => {
  await field(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await button(page, submit).click();
};

test('a member list is invited, and an owner follows their link to a waiting message', async ({
  open,
}) => {
  let stop;
  const club = await clubFor({ after: (stopClub) => (stop = stopClub) }, { onDisk: true });
  const alex = await club.addMember({ first_name: 'Alex', last_name: 'Harper', vins: [525] });
  await alex.send(4300, 'Is it still gold?');
  const office = await openOffice(open, club, 'invitations');
  const choose = () =>
    office.getByLabel('Choose a file').setInputFiles(casePath('member-list.csv'));
  await choose();
  await expect(row(office, 'Kim & Jo')).toContainText('600');
  await expect(row(office, 'Pat Friend')).toContainText('Has no car');
  await inspect(office, 'office-list-preview');
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    button(office, 'Invite 6 owners').click(),
  ]);
  await expect(row(office, 'Robin Novak')).toContainText('open');
  await inspect(office, 'office-list-invited');
  const { data: letters } = Papa.parse(readFileSync(await download.path(), 'utf8').trim(), {
    header: true,
  });
  expect(letters.at(-1).last_name).toBe("'=Offline");

  const page = await open(club, letters[0].link);
  await expect(field(page, 'First name')).toHaveValue('Robin');
  await agreeAndJoin(page);
  await page.getByRole('switch', { name: 'Show my e-mail' }).click();
  await expect.poll(async () => (await alex.read('/directory?vin=4300')).total).toBe(1);
  await inspect(page, 'joined-by-invitation');
  await button(page, 'Read 1 waiting message').click();
  await button(page, /still gold/).click();
  await expect(field(page, 'Reply')).toBeVisible();

  await choose();
  await expect(text(office, '0 to invite, 8 to pass over')).toBeVisible();
  await Promise.all([page.close(), office.close()]);
  await stop();
});

test('one owner is invited by mail, and the code reaches no address or referrer', async ({
  open,
  club,
}) => {
  const office = await openOffice(open, club, 'invitations');
  await button(office, 'Invite an owner').click();
  await fill(office, {
    'First name': 'Robin',
    'Last name': 'Novak',
    'E-mail (optional)': 'robin@example.org',
    'Numbers or VINs': '4300, 77',
  });
  await button(office, 'Invite').click();
  const mail = new URL(
    await office.getByRole('link', { name: 'Write the e-mail' }).getAttribute('href'),
  );
  await inspect(office, 'office-invited');
  const [link, code] = mail.searchParams.get('body').match(/http\S+#(\S+)/);
  await button(office, 'Done').click();

  const page = await open(club, '/rules', { expected: NETWORK_DOWN });
  const sent = [];
  page.on('request', (request) =>
    sent.push(request.url().split('#')[0], request.headers().referer),
  );
  await page.goto(link);
  await expect(field(page, 'Last name')).toHaveValue('Novak');
  await expect(field(page, 'Car 2: number or VIN')).toHaveValue('4300');
  await inspect(page, 'join-invited');
  club.fail(/join-requests/, { how: 'lost answer', times: 1 });
  await agreeAndJoin(page);
  await button(page, 'Retry').click();
  await expect(text(page, 'You are in the directory')).toBeVisible();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(5);
  expect([...sent, page.url()].join()).not.toContain(code);
  await office.reload();
  await expect(row(office, 'Robin Novak')).toContainText('used');
});

test('a code can be typed, and one revoked meanwhile leaves the form to be sent without it', async ({
  open,
  club,
}) => {
  const { id, code } = await invite(club);
  const page = await open(club, '/join', { expected: /400/ });
  await button(page, 'I have an invitation code').click();
  await field(page, 'Invitation code').fill('WRONG');
  await button(page, 'Use this code').click();
  await expect(text(page, 'That code is wrong')).toBeVisible();
  await inspect(page, 'join-wrong-code');
  await field(page, 'Invitation code').fill(code.toLowerCase());
  await field(page, 'Password').click();
  await expect(text(page, 'Owners Directory invites you')).toBeVisible();

  await club.office.post(`/admin/invitations/${id}/revoke`);
  await agreeAndJoin(page);
  await button(page, 'Go on without the code').click();
  await button(page, 'Send request').click();
  await expect(text(page, 'Request sent')).toBeVisible();
});

test('a link works however a mail program altered it, and a used one offers Sign In', async ({
  open,
  club,
}) => {
  const { code } = await invite(club);
  const other = { first_name: 'Billie', last_name: 'Quist', vins: [77], city: 'Cork' };
  const { code: second } = (await club.office.post('/admin/invitations', other)).body;
  const page = await open(club, '/', {
    expected: /400/,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, /Join the directory/).click();
  await button(page, 'I have an invitation code').click();
  await field(page, 'Invitation code').fill(`${club.address}/join#${code}`);
  await expect(field(page, 'Last name')).toHaveValue('Novak');
  for (const link of [`/join#${code}%3E`, `/join#${code}?mc_cid=1`, `/join%23${code}`]) {
    await page.goto('/rules');
    await page.goto(link);
    await expect(field(page, 'Last name')).toHaveValue('Novak');
  }
  await page.goto(`/join#${second}%20`);
  await expect(field(page, 'City')).toHaveValue('Cork');
  await inspect(page, 'join-no-email');
  await agreeAndJoin(page);
  await button(page, 'Copy the ID').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^quist\d+$/);
  await inspect(page, 'joined-no-email');
  await page.goto(`/join#${code}`);
  await expect(field(page, 'Last name')).toHaveValue('Novak');

  const later = await open(club, `/join#${second}`, { expected: /400/ });
  await inspect(later, 'join-used-link');
  await button(later, 'Sign in').click();
  await expect(field(later, 'Member ID or e-mail')).toBeVisible();
});

test('a typed code is used by submitting, even before it could be looked up', async ({
  open,
  club,
}) => {
  const { code } = await invite(club);
  club.fail(/invitations\/lookup/, { how: 'silence' });
  const page = await open(club, '/join?number=4300', { expected: NETWORK_DOWN });
  await fill(page, { 'First name': 'Robin', 'Last name': 'Novak' });
  await button(page, 'I have an invitation code').click();
  await field(page, 'Invitation code').fill(code);
  await agreeAndJoin(page);
  await expect(text(page, 'You are in the directory')).toBeVisible();
});

test('a declined applicant reads why, and applies again with proof', async ({ open, club }) => {
  await club.visitor.post('/members/join-requests', joinRequest());
  const office = await openOffice(open, club, 'requests');
  await expect(office.getByRole('link', { name: ROBIN.email })).toHaveAttribute(
    'href',
    `mailto:${ROBIN.email}`,
  );
  await inDialog(office, button(office, 'Reject'), 'Reject', {
    'Reason (optional)': 'Please tell us how we can check the sale.',
  });

  const page = await open(club, '/sign-in', { expected: /403/ });
  await signIn(page, ROBIN.email, PASSWORD);
  await expect(text(page, /check the sale\.\s+Club contact/)).toBeVisible();
  await inspect(page, 'sign-in-declined');
  await button(page, 'Apply again').click();
  await fill(page, {
    'First name': 'Robin',
    'Last name': 'Novak',
    'Vehicle number or VIN': '4300, 77',
    'E-mail': ROBIN.email,
    'How can the club check that it is yours? (optional)': 'I can send the bill of sale.',
  });
  await inspect(page, 'join-proof');
  await agreeAndJoin(page, 'Send request');
  await expect(text(page, 'Request sent')).toBeVisible();

  // With no reload: the list and the menu's count move by themselves.
  await expect(text(office, 'bill of sale')).toBeVisible();
  await expect(office.getByRole('link', { name: 'Join requests 1' })).toBeVisible();
  await expect(office.getByRole('row')).toHaveCount(3);
  await inspect(office, 'office-request-proof');
});

test('a car’s page carries its number into Ask to join, and into Add a car', async ({
  open,
  club,
}) => {
  for (const [member, action] of [
    [undefined, 'Ask to join'],
    [club.sam, 'This is my car'],
  ]) {
    const page = await open(club, '/car/4300', { member });
    await button(page, action).click();
    await expect(field(page, 'Vehicle number or VIN')).toHaveValue('4300');
  }
});
