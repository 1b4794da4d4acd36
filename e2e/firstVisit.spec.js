// The server's pages: looking a car up before the app has arrived, and the app taking over.
import { button, DESK, expect, field, heading, inspect, lookUp, test, text } from './support.js';

const NUMBER = 'Vehicle number or VIN';

/** Each text in `area`, with where and how it is drawn. */
const layoutOf = (area) =>
  area.evaluate((element) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const texts = [];
    for (const range = new Range(); walker.nextNode();) {
      const node = walker.currentNode;
      range.selectNode(node);
      const { x, y, width } = range.getBoundingClientRect();
      const { color } = getComputedStyle(node.parentElement);
      if (width > 0) texts.push([node.data, ...[x, y, width].map(Math.round), color].join());
    }
    return texts;
  });

/** Opens `path` with the app's script held back until `takeOver`. Roboto and the API never answer. */
const openEarly = async (open, club, path, options) => {
  club.fail(/^GET \/(vehicles|register|club)/, { how: 'silence' });
  const page = await open(club, '/health', {
    ...options,
    serviceWorkers: 'block',
    expected: /ERR_FAILED/,
  });
  await page.route('**/*.woff2', (route) => route.abort());
  const script = new Promise((resolve) => page.route('**/index-*.js', resolve));
  await page.goto(path, { waitUntil: 'commit' });
  await expect(page.locator('#served input')).toBeVisible();
  const takeOver = async () => {
    await (await script).continue();
    await expect(page.locator('#served')).toHaveCount(0);
  };
  return { page, takeOver };
};

test('with no script, cars are looked up from Home and from a car’s page', async ({
  open,
  club,
}) => {
  await club.office.put('/admin/club', { name: 'Stainless' });
  const page = await open(club, '/', { javaScriptEnabled: false });
  await expect(heading(page, 'Stainless')).toBeVisible();
  for (const [typed, problem] of [
    ['"><b>', 'Not a valid number'],
    ['#9', 'No record for this number'],
  ]) {
    await lookUp(page, typed);
    await expect(page.getByRole('alert')).toHaveText(problem);
    await expect(field(page, NUMBER)).toHaveValue(typed);
  }
  await lookUp(page, '#00525');
  await expect(page).toHaveURL(/\/car\/525$/);
  await lookUp(page, 'SCEDT26T0BD004300');
  await expect(heading(page, '4300')).toBeVisible();
  await expect(text(page, 'Only the last five digits')).toBeVisible();

  const french = await open(club, '/places', { javaScriptEnabled: false, locale: 'fr' });
  await french.getByRole('link').click();
  await french.getByRole('textbox').press('Enter');
  await expect(french.getByRole('alert')).toHaveText(/^Numéro/);
});

for (const [name, options] of [
  ['a phone', {}],
  ['a small phone in German', { locale: 'de-AT', viewport: { width: 320, height: 640 } }],
  ['a desk in French', { locale: 'fr', ...DESK }],
]) {
  test(`the app takes over with nothing moving, on ${name}`, async ({ open, club }) => {
    await club.office.put('/admin/club', { name: 'Stainless' });
    await club.addCars([
      {
        vin_number: 10234,
        full_vin: 'SCEDT26T6CD010234',
        build_date: '1982-03',
        last_seen: '2020-01-01',
        transmission: 'manual',
        options: ['Luggage rack', 'Side stripes', 'Floor mats', 'Car cover', 'Ski rack'],
        country: 'Canada',
      },
    ]);
    for (const [screen, path] of [
      ['home', '/?number=9'],
      ['car', '/car/10234?vin=SCEDT26T0BD010234'],
    ]) {
      const { page, takeOver } = await openEarly(open, club, path, options);
      const served = await layoutOf(page.locator('#served'));
      const title = await page.title();
      expect(served.length).toBeGreaterThan(4);
      await takeOver();
      const drawn = await layoutOf(page.locator('#root'));
      expect(served.filter((one) => !drawn.includes(one))).toEqual([]);
      await expect(page).toHaveTitle(title);
      await inspect(page, `taken-over-${screen}-${name}`);
    }
  });
}

for (const path of ['/', '/car/4410']) {
  test(`the app keeps what was being typed at ${path}`, async ({ open, club }) => {
    const { page, takeOver } = await openEarly(open, club, path);
    await field(page, NUMBER).pressSequentially('52');
    await inspect(page, `served-${path.length}`);
    await takeOver();
    club.recover();
    await page.keyboard.type('5\n');
    await expect(heading(page, '525')).toBeVisible();
    await expect(page).toHaveTitle('No. 525 · Owners Directory');
  });
}

test('Safari on an iPhone is offered the Home Screen once, under the club’s name', async ({
  open,
  club,
}) => {
  await club.office.put('/admin/club', { name: 'Stainless' });
  const page = await open(club, '/health');
  await page.addInitScript(() => {
    navigator.standalone = false;
    navigator.storage.persist = async () => (localStorage.askedToPersist = true);
  });
  await page.goto('/');
  await text(page, 'Add to Home Screen').scrollIntoViewIfNeeded();
  await inspect(page, 'home-screen-offer');
  await button(page, 'Dismiss').click();
  await page.reload();
  await expect(text(page, '3 cars on this device')).toBeVisible();
  await expect(text(page, 'Add to Home Screen')).toBeHidden();
  expect(await page.evaluate(() => localStorage.askedToPersist)).toBe('true');
  expect((await (await page.request.get('/manifest.json')).json()).name).toBe('Stainless');
});

test('a toast stays above a keyboard that covers the page', async ({ open, club }) => {
  const page = await open(club, '/car/525', { permissions: ['clipboard-write'] });
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 500 });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  await button(page, 'Share').click();
  await expect
    .poll(async () => (await text(page, 'Link copied').boundingBox()).y)
    .toBeLessThan(480);
});
