// A car's link: the server's page, and Share.
import { button, expect, heading, test, text } from './support.js';

const AWKWARD = `</title><script>alert(1)</script> "$&" <b a='`;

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

test('a stray percent sign in a car’s link is passed over', async ({ open, club }) => {
  const plain = await open(club, '/car/525%', { javaScriptEnabled: false });
  await expect(heading(plain, '525')).toBeVisible();
  const app = await open(club, '/car/525%');
  await expect(button(app, 'Share')).toBeVisible();
  await expect(heading(app, '525')).toBeVisible();
});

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
