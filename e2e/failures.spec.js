import { PASSWORD } from '../server/test/support/standIn.js';
import {
  button,
  expect,
  field,
  heading,
  NETWORK_DOWN,
  openOffice,
  readyForOffline,
  signIn,
  test,
  text,
} from './support.js';

const API = /^GET \/(club|vehicles|register|locations|me|members|messages|directory)\b/;

test('a 5xx shows the retry banner on every screen that loads, and Retry recovers', async ({
  open,
  club,
}) => {
  const { body: message } = await club.alex.send(4410, 'Hello there');
  const page = await open(club, '/search', { member: club.sam, expected: /500/ });
  for (const [path, recovered] of [
    ['/car/525', 'Production date'],
    ['/places', 'Canada'],
    [`/owners/${club.alex.id}`, '555-0142'],
    ['/inbox', 'Hello there'],
    [`/inbox/${message.id}`, 'Hello there'],
    ['/compose', 'more messages today'],
    ['/settings', 'Member ID'],
    ['/contact-details', 'Released to members'],
    ['/blocked', 'Nobody is blocked'],
    ['/rules', 'for club matters only'],
    ['/', 'Where the cars are'],
  ]) {
    club.fail(API);
    await page.goto(path, { waitUntil: 'networkidle' });
    await expect(text(page, 'server had a problem'), path).toBeVisible();
    club.recover();
    await button(page, 'Retry').click();
    await expect(text(page, recovered), path).toBeVisible();
    await expect(text(page, 'server had a problem'), path).toBeHidden();
  }
});

test('a 5xx loses nothing typed', async ({ open, club }) => {
  // With the register on the device, a lookup would not need the server.
  club.fail(/GET \/register/);
  const page = await open(club, '/', { member: club.sam, expected: /500/ });
  for (const [path, name, typed, submit, calls, outcome] of [
    ['/search', 'Vehicle number or VIN', '525', 'Search', /GET \/vehicles/, 'Production date'],
    ['/owners', 'Last name or vehicle number', 'harp', null, /GET \/directory/, '1 member'],
    ['/compose?to=525', 'Message', 'Kept', 'Send', /POST/, 'delivered to member'],
    ['/send-update?number=525', 'What should the club know?', 'Kept', 'Send', /POST/, 'UPD-0001'],
    ['/contact-details', 'Club', 'Kept', 'Save', /PATCH/, 'Saved'],
  ]) {
    await page.goto(path);
    club.fail(calls, { times: 1 });
    await field(page, name).fill(typed);
    if (submit) await button(page, submit).click();
    await expect(text(page, 'server had a problem')).toBeVisible();
    await expect(field(page, name)).toHaveValue(typed);
    await button(page, 'Retry').click();
    await expect(text(page, outcome)).toBeVisible();
  }
});

test('a session that expires mid-draft goes to Sign In and back, draft intact', async ({
  open,
  club,
}) => {
  const page = await open(club, '/compose?to=525', { member: club.sam, expected: /401/ });
  await field(page, 'Message').fill('Half written');
  await club.expireTokens(club.sam);
  await expect(text(page, 'Your session has ended')).toBeVisible();
  await expect(field(page, 'Member ID or e-mail')).toHaveValue(club.sam.login_id);
  await signIn(page, club.sam.login_id, PASSWORD);
  await expect(field(page, 'Message')).toHaveValue('Half written');

  await club.expireTokens(club.sam);
  await signIn(page, club.alex.login_id, PASSWORD);
  await expect(field(page, 'Message')).toHaveValue('');
});

test('an expired session on a public screen: sign in and return, or carry on as a visitor', async ({
  open,
  club,
}) => {
  await club.expireTokens(club.sam);
  const page = await open(club, '/car/525', { member: club.sam, expected: /401|WebSocket/ });
  await signIn(page, club.sam.login_id, PASSWORD);
  // With a member screen lower in the stack, this time.
  await button(page, /Alex Harper/).click();
  await button(page, 'See the record of No. 525').click();
  await expect(text(page, 'Listed owner')).toBeVisible();
  await club.expireTokens(club.sam);
  await expect(text(page, 'Your session has ended')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Production date')).toBeVisible();
  await expect(button(page, 'Ask to join')).toBeVisible();
  await expect(page.getByText('Harper')).toHaveCount(0);
});

test('a silent server counts as no connection, and the app recovers by itself', async ({
  open,
  club,
}) => {
  const page = await open(club, '/places', { expected: NETWORK_DOWN });
  await expect(text(page, '3 cars')).toBeVisible();
  await readyForOffline(page);
  club.fail(/^GET \/(register|locations|health)/, { how: 'silence' });
  await club.addCars([{ vin_number: 9, country: 'Japan' }]);
  await page.reload();
  await expect(text(page, '3 cars')).toBeVisible();
  await expect(text(page, 'No connection')).toBeVisible({ timeout: 30_000 });
  await expect(text(page, /^Last updated/)).toBeVisible();
  club.recover();
  await expect(text(page, '4 cars')).toBeVisible();
  await expect(text(page, /No connection|Last updated/)).toHaveCount(0);
});

test('Send Update is off while offline, and keeps its draft', async ({ open, club }) => {
  const page = await open(club, '/car/525', { member: club.sam, expected: NETWORK_DOWN });
  await button(page, 'Send a correction').click();
  await expect(field(page, 'Vehicle number (optional)')).toHaveValue('525');
  await page.context().setOffline(true);
  await field(page, 'What should the club know?').fill('Written offline');
  await expect(text(page, 'Your draft is kept')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'Send')).toBeEnabled();
  await page.reload();
  await expect(field(page, 'What should the club know?')).toHaveValue('Written offline');
});

test('a crash in a screen shows a way back', async ({ open, club }) => {
  const page = await open(club, '/', { expected: /TypeError/ });
  await page.route('**/vehicles/525', (route) =>
    route.fulfill({ json: { vin_number: 525, options: 7 } }),
  );
  await page.goto('/car/525');
  await button(page, 'Go to Home').click();
  await expect(heading(page, 'Owners Directory')).toBeVisible();
});

test('pages come compressed, cacheable and under a strict content policy', async ({
  request,
  club,
}) => {
  for (const path of ['/car/525', '/office/members']) {
    const page = await request.get(club.address + path);
    const policy = page.headers()['content-security-policy'];
    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/unsafe|upgrade-insecure|\*/);
    expect(page.headers()['cache-control']).toBe('no-cache');
    const script = await request.get(
      club.address + (await page.text()).match(/src="([^"]+\.js)"/)[1],
    );
    expect(script.headers()).toMatchObject({
      'content-encoding': 'br',
      'cache-control': 'max-age=31536000, immutable',
    });
  }
  expect((await request.get(`${club.address}/_expo/missing.js`)).status()).toBe(404);
});

test('the office stays usable when its chart cannot be loaded', async ({ open, club }) => {
  const page = await openOffice(open, club, 'members', NETWORK_DOWN);
  await page.route(/CountryChart/, (route) => route.abort());
  await page.getByRole('link', { name: 'Overview' }).click();
  await expect(text(page, 'The chart could not be loaded')).toBeVisible();
  await expect(page.getByRole('link', { name: '3 Cars' })).toBeVisible();
});
