import { button, expect, heading, inspect, test, text } from './support.js';

test('countries show and sort in the member’s language, and a region keeps its name', async ({
  open,
  club,
}) => {
  await club.addCars([
    { vin_number: 1, country: 'Germany', original_market: 'Sweden' },
    { vin_number: 2, country: 'Austria' },
    { vin_number: 3, country: 'Atlantis' },
    { vin_number: 4, country: 'United States', region: 'Georgia' },
    { vin_number: 5 },
  ]);
  const page = await open(club, '/places', { locale: 'de-DE' });
  await expect(page.getByTestId('places').getByRole('button')).toHaveText([
    /^Vereinigte Staaten/,
    /^Atlantis/,
    /^Deutschland/,
    /^Kanada/,
    /^Österreich/,
    /^Unbekannt/,
  ]);
  await inspect(page, 'countries-de');
  await button(page, /^Vereinigte Staaten/).click();
  await expect(button(page, /^Georgia,/)).toBeVisible();
  await expect(page).toHaveURL(/country=United(%20|\+)States/);

  for (const javaScriptEnabled of [true, false]) {
    const car = await open(club, '/car/1', { locale: 'fr-FR', javaScriptEnabled });
    for (const country of ['Allemagne', 'Suède'])
      await expect(text(car, country).first()).toBeVisible();
  }
});

test('the club’s defaults are translated until it writes its own', async ({ open, club }) => {
  const page = await open(club, '/rules', { locale: 'de-DE' });
  await expect(text(page, 'Seien Sie höflich')).toBeVisible();
  await expect(text(page, 'Die Registerführung des Clubs')).toBeVisible();
  await club.office.put('/admin/club', { rules: 'Be kind.' });
  await page.reload();
  await expect(text(page, 'Be kind.')).toBeVisible();
  await page.goto('/');
  await expect(heading(page, 'Halterverzeichnis')).toBeVisible();
});
