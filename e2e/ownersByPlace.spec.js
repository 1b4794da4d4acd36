import { button, expect, field, inspect, NETWORK_DOWN, onDevice, test, text } from './support.js';

const AUSTIN = { country: 'United States', region: 'Texas', city: 'Austin' };
const IN_AUSTIN = `/places?${new URLSearchParams(AUSTIN)}`;
const choose = (page, name, label) => page.getByRole('combobox', { name }).selectOption({ label });

const addSwappers = async (club) => {
  const swaps = { preferences: ['parts_swap'], released: ['city', 'preferences', 'phone'] };
  await club.addCars([
    { vin_number: 7, ...AUSTIN },
    { vin_number: 8, ...AUSTIN, city: 'Dallas' },
  ]);
  const [dana] = await club.addMembers([
    {
      first_name: 'Dana',
      last_name: 'Okafor',
      vins: [7],
      city: 'Austin',
      phone: '+1 512 555 0199 #12',
      ...swaps,
    },
    {
      first_name: 'Eli',
      last_name: 'Brandt',
      vins: [8],
      city: 'Dallas',
      phone: '555 0100 / 555 0101',
      ...swaps,
    },
  ]);
  return dana;
};

test('a member finds who in a city swaps parts, and reaches their phone', async ({
  open,
  club,
}) => {
  await addSwappers(club);
  const page = await open(club, '/owners', { member: club.sam });
  await inspect(page, 'directory-start');
  await button(page, 'Filters').click();
  await choose(page, 'Preference', 'Parts swap');
  await expect(text(page, '2 members')).toBeVisible();
  await field(page, 'Lives in').pressSequentially('aus', { delay: 120 });
  await expect(text(page, '1 member')).toBeVisible();
  await inspect(page, 'directory-filters');
  await button(page, 'Filters (2)').click();
  await inspect(page, 'directory-filtered');
  await button(page, /Dana Okafor/).click();
  await page.evaluate(() =>
    window.navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      window.dialled = event.destination.url;
      event.preventDefault();
    }),
  );
  await page.getByRole('link', { name: '+1 512 555 0199 #12' }).click();
  expect(await page.evaluate(() => window.dialled)).toBe('tel:+15125550199');

  await button(page, 'Back').click();
  await field(page, 'Last name or vehicle number').fill('Brandt');
  await expect(text(page, 'Nobody fits this search')).toBeVisible();
  await inspect(page, 'directory-nobody-fits');
  await button(page, 'Clear filters').click();
  await button(page, /Eli Brandt/).click();
  await expect(text(page, '555 0100 / 555 0101')).toBeVisible();
  await expect(page.getByRole('link', { name: /555 0100/ })).toHaveCount(0);
  expect(await onDevice(page)).not.toMatch(/Okafor|Brandt|parts_swap|555/);
});

test('Locations names the owners, and leads to those of a region', async ({ open, club }) => {
  await addSwappers(club);
  const page = await open(club, IN_AUSTIN, { member: club.sam });
  await expect(button(page, 'No. 525 Alex Harper')).toBeVisible();
  await expect(button(page, 'No. 4300')).toBeVisible();
  await inspect(page, 'locations-owners');
  await button(page, 'Texas').click();
  await button(page, 'Owners of these cars').click();
  await expect(text(page, '3 members')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Texas, United States')).toBeVisible();
  await inspect(page, 'directory-of-a-region');
  await button(page, 'Filters (1)').click();
  await choose(page, 'Car’s city', 'Dallas');
  await expect(text(page, '1 member')).toBeVisible();
  await inspect(page, 'directory-place-filters');
  await choose(page, 'Car’s country', 'Canada');
  await expect(button(page, /Sam Harding/)).toBeVisible();
  await expect(page).toHaveURL('/owners?country=Canada');
  await field(page, 'Last name or vehicle number').fill('525');
  await expect(button(page, /Alex Harper/)).toBeVisible();
  expect(await onDevice(page)).not.toMatch(/Okafor|Brandt|Harper/);
});

test('a city that comes back into view no longer names a seller', async ({ open, club }) => {
  const page = await open(club, IN_AUSTIN, { member: club.sam });
  await button(page, 'No. 525 Alex Harper').click();
  await expect(text(page, 'Last known place')).toBeVisible();
  await club.alex.delete('/me/vins/525');
  await button(page, 'Back').click();
  await expect(button(page, 'No. 525')).toBeVisible();
});

test('every owner of a large city is named, without asking again on a quick way back', async ({
  open,
  club,
}) => {
  const numbers = Array.from({ length: 80 }, (_, at) => at + 1);
  await club.addCars(numbers.map((vin_number) => ({ vin_number, ...AUSTIN })));
  await club.addMembers(
    numbers.map((number) => ({ last_name: `Z${200 - number}`, vins: [number] })),
  );
  const opened = Date.now();
  const page = await open(club, IN_AUSTIN, { member: club.sam });
  const comeBackAt = async (time) => {
    await button(page, 'No. 1 Test Z199').click();
    await page.clock.setFixedTime(time);
    await button(page, 'Back').click();
    await expect(button(page, 'No. 1 Test Z199')).toBeVisible();
  };
  const searches = () => club.answered(/GET \/directory\?country/);
  await comeBackAt(opened);
  await comeBackAt(opened);
  expect(searches()).toBe(4);
  await comeBackAt(Date.now() + 60_000);
  await expect.poll(searches).toBe(8);
});

test('a visitor and a pending member see bare numbers, and ask for nothing more', async ({
  open,
  club,
}) => {
  for (const member of [undefined, await club.addMember({ status: 'pending' })]) {
    const page = await open(club, IN_AUSTIN, { member });
    await expect(button(page, 'No. 525')).toBeVisible();
    await expect(button(page, 'Owners of these cars')).toHaveCount(0);
    await button(page, 'No. 4300').click();
    await expect(text(page, 'Last known place')).toBeVisible();
    await expect(text(page, /listed owner/i)).toHaveCount(0);
  }
  expect(club.answered(/GET \/directory/)).toBe(0);
});

test('the numbers stay when the owners cannot be had', async ({ open, club }) => {
  club.fail(/GET \/directory/, { times: 1 });
  const expected = new RegExp(`500|${NETWORK_DOWN.source}`);
  const page = await open(club, IN_AUSTIN, { member: club.sam, expected });
  await expect(button(page, 'No. 525')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(button(page, 'No. 525 Alex Harper')).toBeVisible();

  await button(page, 'Texas').click();
  await expect(button(page, /^Austin/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /^Austin/).click();
  await expect(button(page, 'No. 525')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'No. 525 Alex Harper')).toBeVisible();
});

test('a car has no listed owner only once the server has said so', async ({ open, club }) => {
  const page = await open(club, '/car/4300', {
    member: club.sam,
    expected: /404|net::ERR_|WebSocket/,
  });
  await expect(text(page, 'No listed owner')).toBeVisible();
  await expect(text(page, 'The message waits until the owner joins')).toBeVisible();
  await inspect(page, 'car-without-owner');
  await page.context().setOffline(true);
  await expect(text(page, 'No listed owner')).toHaveCount(0);
  await page.context().setOffline(false);

  // This number has an owner, but no record.
  await page.goto('/car/10234');
  await expect(button(page, /Alex Harper/)).toBeVisible();
  await expect(text(page, 'No listed owner')).toHaveCount(0);
});
