// What a lookup says about the connection, and where things are on a phone.
import {
  button,
  expect,
  heading,
  inspect,
  lookUp,
  NETWORK_DOWN,
  readyForOffline,
  test,
  text,
  tile,
} from './support.js';

const IPHONE = { viewport: { width: 375, height: 560 } };

for (const status of [502, 503, 504]) {
  test(`a proxy’s ${status} counts as no connection, and the app recovers by itself`, async ({
    open,
    club,
  }) => {
    const page = await open(club, '/', { expected: /50\d/, serviceWorkers: 'block' });
    await page.waitForFunction(() => localStorage.register);
    await page.route(/\/(vehicles|health)/, (route) =>
      route.fulfill({ status, body: 'Bad gateway' }),
    );
    await lookUp(page, '4410');
    await expect(text(page, 'No connection')).toBeVisible();
    await expect(text(page, 'Canada')).toBeVisible();
    await club.addCars([{ vin_number: 4410, country: 'Peru' }]);
    await page.unrouteAll();
    await expect(text(page, 'Peru')).toBeVisible();
    await expect(text(page, 'No connection')).toBeHidden();
  });
}

test('Home promises offline lookups only once the app would start offline', async ({
  open,
  club,
}) => {
  const page = await open(club, '/', { serviceWorkers: 'block' });
  await page.waitForFunction(() => localStorage.register);
  await expect(text(page, 'on this device')).toBeHidden();
});

test('"No record" waits for the server’s word', async ({ open, club }) => {
  const page = await open(club, '/', { serviceWorkers: 'block' });
  await page.waitForFunction(() => localStorage.register);
  await club.addCars([{ vin_number: 9 }]);
  const asked = new Promise((resolve) => page.route('**/vehicles/9', resolve));
  await lookUp(page, '9');
  const route = await asked;
  await expect(button(page, 'Search')).toHaveAttribute('aria-busy', 'true');
  await expect(text(page, 'No record')).toBeHidden();
  await route.continue();
  await expect(heading(page, '9')).toBeVisible();
});

test('a member sees the owner and Message without scrolling, and no Message on their own car offline', async ({
  open,
  club,
}) => {
  const page = await open(club, '/car/4410', {
    ...IPHONE,
    member: club.alex,
    expected: NETWORK_DOWN,
  });
  await expect(button(page, /Sam Harding/)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Message this VIN')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'car-for-member');
  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.goto('/car/525');
  await expect(button(page, 'Send a correction')).toBeVisible();
  await expect(button(page, 'Message this VIN')).toBeHidden();
});

test('a double tap does not reach the next screen', async ({ open, club }) => {
  const page = await open(club, '/places');
  await expect(button(page, /^Canada/)).toBeVisible();
  // Home has Sign in where this screen has Back.
  await button(page, 'Back').dblclick({ position: { x: 30, y: 30 } });
  await tile(page, 'Locations').click();
  await expect(button(page, /^Canada/)).toBeVisible();
});

test('the longest city stays on the screen', async ({ open, club }) => {
  const place = { country: 'Canada', region: 'Ontario', city: 'Llanfair'.repeat(12) };
  await club.addCars([{ vin_number: 4410, ...place }]);
  await club.sam.patch('/me', { city: place.city });
  await club.sam.patch('/me/released', { release: ['city'] });
  const query = new URLSearchParams(place);
  const page = await open(club, '/health', {
    member: club.alex,
    viewport: { width: 320, height: 900 },
  });
  const paths = [
    '/car/4410',
    '/places?country=Canada&region=Ontario',
    `/places?${query}`,
    `/owners?${query}`,
    `/owners/${club.sam.id}`,
  ];
  for (const [at, path] of paths.entries()) {
    await page.goto(path);
    await expect(text(page.locator('#root'), /Llanfair/).first()).toBeVisible();
    await inspect(page, `long-city-${at}`);
  }
});
