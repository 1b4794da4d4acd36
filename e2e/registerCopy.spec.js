// The device's copy of the register: how it comes, how it is kept current, and what it answers.
import {
  button,
  expect,
  field,
  heading,
  inspect,
  lookUp,
  NETWORK_DOWN,
  readyForOffline,
  test,
  text,
  tile,
} from './support.js';

const REGISTER = /^GET \/register/;
const VEHICLES = /^GET \/vehicles/;
const expected = new RegExp(`404|500|${NETWORK_DOWN.source}`);

const holding = (page, count) => expect(text(page, `${count} cars on this device`)).toBeVisible();
/** Loads the app anew, and gives its first call for the register once that has ended. */
const restart = async (page) => {
  const asked = page.waitForRequest('**/register');
  await page.goto('/');
  const response = await (await asked).response();
  await page.waitForFunction(() => performance.getEntriesByName(`${origin}/register`).length);
  return response;
};
const toForeground = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }
  });

test('the copy is checked on start, in the foreground and on reconnecting', async ({
  open,
  club,
}) => {
  const page = await open(club, '/', { expected, member: club.alex });
  await holding(page, 3);
  await expect(button(page, 'Alex Harper')).toBeVisible();
  await inspect(page, 'copy-home');
  expect((await restart(page)).status()).toBe(304);

  await club.addCars([{ vin_number: 1 }]);
  await toForeground(page);
  await holding(page, 4);
  await page.context().setOffline(true);
  await expect(text(page, 'No connection')).toBeVisible();
  await club.addCars([{ vin_number: 2 }]);
  await page.context().setOffline(false);
  await holding(page, 5);
});

test('an interrupted or wrong download leaves the copy as it was', async ({ open, club }) => {
  const page = await open(club, '/', { expected });
  await holding(page, 3);
  const stored = () => page.evaluate(() => localStorage.register);
  const before = await stored();
  await club.addCars([{ vin_number: 1 }]);
  const whole = await club.visitor.read('/register');
  const answering = (answer) => () =>
    page.route('**/register', (route) => route.fulfill(answer), { times: 1 });

  for (const spoil of [
    () => club.fail(REGISTER, { how: 'lost answer', times: 1 }),
    answering({ contentType: 'text/html', body: '<h1>Welcome to the hotspot</h1>' }),
    answering({ json: { ...whole, gaps: [1] } }),
  ]) {
    await spoil();
    await restart(page);
    await holding(page, 3);
    expect(await stored()).toBe(before);
    await expect(text(page, 'No connection')).toBeHidden();
  }
  await toForeground(page);
  await holding(page, 4);
});

test('with storage full or refused, the app works from memory and promises nothing', async ({
  open,
  club,
}) => {
  for (const refuse of [
    () => (Storage.prototype.setItem = () => structuredClone(() => {})),
    () => Object.defineProperty(window, 'localStorage', { get: () => structuredClone(() => {}) }),
  ]) {
    const page = await open(club, '/health', { expected });
    await page.addInitScript(refuse);
    await restart(page);
    await page.context().setOffline(true);
    await expect(text(page, 'on this device')).toBeHidden();
    await lookUp(page, '4410');
    await expect(text(page, 'Canada')).toBeVisible();
  }
});

test('a deleted car shows its stamp until the server has the last word', async ({ open, club }) => {
  const page = await open(club, '/', { expected });
  await holding(page, 3);
  await club.office.delete('/admin/vehicles/4300');
  const asked = new Promise((resolve) => page.route('**/vehicles/4300', resolve));
  await lookUp(page, '4300');
  await expect(heading(page, '4300')).toBeVisible();
  await expect(text(page, /^Last updated .*\s+Checking for changes/)).toBeVisible();
  await inspect(page, 'copy-checking');
  await (await asked).continue();
  await expect(text(page, 'No record for this number')).toBeVisible();
  await expect(text(page, 'Last updated')).toBeHidden();
  await button(page, 'Back').click();
  await holding(page, 2);
});

test('the server has the last word on a changed or new car, and the copy follows', async ({
  open,
  club,
}) => {
  const page = await open(club, '/', { expected });
  await readyForOffline(page);
  await club.addCars([{ vin_number: 9, country: 'Japan' }]);
  await lookUp(page, '9');
  await expect(text(page, 'Japan')).toBeVisible();
  await button(page, 'Back').click();
  await holding(page, 4);

  await club.addCars([{ vin_number: 4410, country: 'Peru' }]);
  await lookUp(page, '4410');
  await expect(text(page, 'Peru')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.register)).toContain('Peru');
});

test('the levels of Locations add up after a car is added', async ({ open, club }) => {
  const page = await open(club, '/places');
  await readyForOffline(page);
  await button(page, 'United States, 2 cars').click();
  await expect(button(page, 'Texas, 2 cars')).toBeVisible();
  await club.addCars([{ vin_number: 9, country: 'United States', region: 'Ohio' }]);
  await toForeground(page);
  await expect(button(page, 'Ohio, 1 car')).toBeVisible();
  club.fail(/^GET \/(register|locations)/, { how: 'silence' });
  await button(page, 'Back').click();
  await expect(button(page, 'United States, 3 cars')).toBeVisible();
});

test('before the first download, a late answer opens nothing', async ({ open, club }) => {
  club.fail(REGISTER);
  club.fail(VEHICLES, { how: 'slow answer' });
  const page = await open(club, '/', { expected });
  const stillHomeAfter = async (number, act) => {
    const answered = page.waitForResponse(`**/vehicles/${number}`);
    await lookUp(page, number);
    await act();
    await answered;
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 200)));
    await expect(page).toHaveURL('/');
  };
  await stillHomeAfter('525', () => lookUp(page, '526'));
  await expect(text(page, 'No record for this number')).toBeVisible();
  await stillHomeAfter('4300', () => field(page, 'Vehicle number or VIN').fill('43'));
  await stillHomeAfter('4410', async () => {
    await tile(page, 'Locations').click();
    await button(page, 'Back').click();
  });
});

test('a failed search stops saying "No connection" once it is back', async ({ open, club }) => {
  club.fail(REGISTER);
  const page = await open(club, '/', { expected });
  await restart(page);
  await page.context().setOffline(true);
  await lookUp(page, '525');
  await expect(text(page, 'No connection to the club’s server')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, 'No connection')).toHaveCount(0);
  await button(page, 'Search').click();
  await expect(heading(page, '525')).toBeVisible();
});
