import { button, expect, field, onDevice, test, text } from './support.js';

const UPDATE_TEXT = 'What should the club know?';
const UPDATE_NUMBER = 'Vehicle number (optional)';

test('correcting the number of a resumed draft moves its text', async ({ open, club }) => {
  const page = await open(club, '/compose?to=4411', { member: club.alex });
  await field(page, 'Message').fill('For Sam');
  await page.goto('/inbox');
  await button(page, 'New message').click();
  for (const key of ['End', 'Backspace', '0']) await field(page, 'To vehicle number').press(key);
  await expect(field(page, 'Message')).toHaveValue('For Sam');
  await page.goto('/compose?to=4411');
  await expect(field(page, 'Message')).toHaveValue('');
});

for (const [opener, name] of [
  ['Message this VIN', 'Message'],
  ['Send a correction', UPDATE_TEXT],
]) {
  test(`after "${opener}", a late answer discards only what was sent`, async ({ open, club }) => {
    const page = await open(club, '/car/4410', { member: club.alex });
    await page.route(/\/(messages|updates)$/, async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      const response = await route.fetch();
      await expect(field(page, name)).toHaveValue('Something new');
      await route.fulfill({ response });
    });
    await button(page, opener).click();
    await field(page, name).fill('Sent on a slow line');
    await button(page, 'Send').click();
    await button(page, 'Back').click();
    await button(page, opener).click();
    const answered = page.waitForEvent('requestfinished', (request) => request.method() === 'POST');
    await field(page, name).fill('Something new');
    await answered;
    await button(page, 'Back').click();
    await button(page, opener).click();
    await expect(field(page, name)).toHaveValue('Something new');
    expect(await onDevice(page)).toContain('Something new');
  });
}

test('an update’s draft is found under the number it now has', async ({ open, club }) => {
  const page = await open(club, '/send-update?number=526', { member: club.alex });
  await field(page, UPDATE_NUMBER).fill('527');
  await field(page, UPDATE_TEXT).fill('About 527');
  await page.goto('/send-update?number=526');
  await expect(field(page, UPDATE_NUMBER)).toHaveValue('526');
  await expect(field(page, UPDATE_TEXT)).toHaveValue('');
  await page.goto('/send-update?number=527');
  await expect(field(page, UPDATE_TEXT)).toHaveValue('About 527');
  await button(page, 'Send').click();
  await expect(text(page, 'UPD-0001')).toBeVisible();
  expect(await onDevice(page)).not.toContain('About 527');
});
