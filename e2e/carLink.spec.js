// A car's link: the server's page, the app taking over from it, and Share.
import { button, DESK, expect, heading, inspect, test, text } from './support.js';

const AWKWARD = `</title><script>alert(1)</script> "$&" <b a='`;

/** Each text in `area` with the place where it is drawn. */
const layoutOf = (area) =>
  area.evaluate((element) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const texts = [];
    for (const range = new Range(); walker.nextNode();) {
      range.selectNode(walker.currentNode);
      const { x, y, width } = range.getBoundingClientRect();
      if (width > 0) texts.push([walker.currentNode.data, ...[x, y, width].map(Math.round)].join());
    }
    return texts;
  });

test('the page shows the record with no script, as text, and nothing of its owner', async ({
  open,
  club,
}) => {
  await club.addCars([{ vin_number: 525, exterior: AWKWARD, options: [AWKWARD], city: AWKWARD }]);
  await club.office.put('/admin/club', { name: AWKWARD });
  const page = await open(club, '/car/00525', { javaScriptEnabled: false });
  await expect(heading(page, '525')).toBeVisible();
  await expect(page.getByText(AWKWARD, { exact: true })).toHaveCount(3);
  await expect(page).toHaveTitle(`No. 525 · ${AWKWARD}`);
  expect(await page.locator('[property="og:description"]').getAttribute('content')).toBe(
    `Exterior: ${AWKWARD} · Factory options: ${AWKWARD} · Last known place: ${AWKWARD}`,
  );
  await expect(page.locator('script, b')).toHaveCount(1);
  expect(String((await club.sam.get('/car/525')).body)).not.toMatch(/Harper|Austin/);
  await page.goto('/car/1');
  await expect(heading(page, 'No record for this number')).toBeVisible();

  const app = await open(club, '/car/525');
  await expect(button(app, 'Share')).toBeVisible();
  await expect(app.getByText(AWKWARD, { exact: true }).filter({ visible: true })).toHaveCount(3);
});

for (const [name, options] of [
  ['a phone', {}],
  ['a small phone in German', { locale: 'de-AT', viewport: { width: 320, height: 640 } }],
  ['a desk in French', { locale: 'fr', ...DESK }],
]) {
  test(`the app takes over with nothing moving, on ${name}`, async ({ open, club }) => {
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
    // So the app has only the page to go by.
    club.fail(/^GET \/(vehicles|register)/, { how: 'silence' });
    const page = await open(club, '/health', { ...options, serviceWorkers: 'block' });
    const script = new Promise((resolve) => page.route('**/index-*.js', resolve));
    await page.goto('/car/10234', { waitUntil: 'commit' });
    await expect(heading(page, '10234')).toBeVisible();
    await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
    const served = await layoutOf(page.locator('#served'));
    expect(served.length).toBeGreaterThan(15);

    await page.evaluate(() => {
      window.records = new Set();
      const count = () => window.records.add(document.querySelectorAll('h2').length);
      new MutationObserver(count).observe(document.body, { childList: true, subtree: true });
    });
    await (await script).continue();
    await expect(page.locator('#served')).toHaveCount(0);
    // Never both at once, and never neither.
    expect(await page.evaluate(() => [...window.records])).toEqual([1]);
    const drawn = await layoutOf(page.locator('#root'));
    expect(served.filter((one) => !drawn.includes(one))).toEqual([]);
    await inspect(page, `link-${name}`);
  });
}

test('Share offers the car’s address, or copies it, or shows it', async ({ open, club }) => {
  const url = `${club.address}/car/525`;
  const page = await open(club, '/car/525?vin=SCEDT26T9BD000525', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.evaluate(() => (navigator.share = async (offered) => (window.offered = offered)));
  await button(page, 'Share').click();
  expect(await page.evaluate(() => window.offered)).toEqual({ title: 'No. 525', url });

  await page.evaluate(() => (navigator.share = undefined));
  await button(page, 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  // As over plain HTTP.
  await page.evaluate(() => delete Navigator.prototype.clipboard);
  await button(page, 'Share').click();
  await expect(text(page, url)).toBeVisible();
});
