import { button, expect, field, heading, inspect, test, text } from './support.js';

const box = (page) => field(page, 'Last name or vehicle number');

test('results follow the typing, highlight the match, and never flash empty', async ({
  open,
  club,
}) => {
  await club.addMembers([
    { first_name: 'Kim', last_name: 'Härtel' },
    { first_name: 'Lee', last_name: 'Smith-Hart' },
  ]);
  const page = await open(club, '/owners', { member: club.sam });
  await box(page).fill('h');
  await expect(text(page, 'Type two or more letters')).toBeVisible();
  await box(page).fill('ha');
  await expect(text(page, '4 members')).toHaveAttribute('aria-live', 'polite');
  await page.evaluate(() => {
    const count = () => document.querySelectorAll('[data-testid="matched"]').length;
    window.fewest = count();
    new MutationObserver(() => (window.fewest = Math.min(window.fewest, count()))).observe(
      document.body,
      { childList: true, subtree: true },
    );
  });
  await box(page).pressSequentially('rt', { delay: 200 });
  await expect(page.getByTestId('matched')).toHaveText(['Härt', 'Hart']);
  expect(await page.evaluate(() => window.fewest)).toBe(2);
  await expect(box(page)).toHaveAttribute('autocorrect', 'off');
});

test('a slow answer never replaces a newer one', async ({ open, club }) => {
  const page = await open(club, '/owners', { member: club.sam });
  const slow = new Promise((resolve) => page.route('**/directory?last_name=hard', resolve));
  await box(page).fill('hard');
  const held = await slow;
  await box(page).fill('harp');
  await expect(button(page, /Alex Harper/)).toBeVisible();
  await held.fulfill({ json: await club.sam.read('/directory?last_name=hard') });
  await page.evaluate(() => fetch('/health'));
  await expect(page.getByTestId('matched')).toHaveText(['Harp']);
});

test('a slip brings suggestions, and a number brings its owner or a way to write', async ({
  open,
  club,
}) => {
  const page = await open(club, '/owners', { member: club.sam });
  await box(page).fill('Harpre');
  await expect(text(page, 'Did you mean')).toBeVisible();
  await button(page, 'Harper').click();
  await expect(box(page)).toHaveValue('Harper');
  await expect(text(page, '1 member')).toBeVisible();
  await box(page).fill('20106');
  await expect(text(page, 'Not a valid number')).toBeVisible();
  await box(page).fill('4300');
  await expect(button(page, 'Message this VIN')).toBeVisible();
  await box(page).fill('SCEDT26T6CD010234');
  await expect(button(page, /Alex Harper/)).not.toContainText('Austin');
});

test('no verdict is shown for a query that has not been answered', async ({ open, club }) => {
  const page = await open(club, '/owners', { member: club.sam });
  for (const [before, shown, typed, asked, found] of [
    ['9', 'No. 9 has no listed owner', '525', 'vin=525', 'Alex Harper'],
    ['525', 'Alex Harper', '9', 'vin=9', 'No. 9 has no listed owner'],
    ['Harpre', 'Nobody by that name', 'Harper', 'last_name=Harper', 'Alex Harper'],
  ]) {
    await box(page).fill(before);
    await expect(text(page, shown)).toBeVisible();
    const slow = new Promise((resolve) =>
      page.route(`**/directory?${asked}`, resolve, { times: 1 }),
    );
    await box(page).fill(typed);
    const held = await slow;
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expect(text(page, /no listed owner|Nobody|Alex Harper|\d member/)).toHaveCount(0);
    await held.continue();
    await expect(text(page, found)).toBeVisible();
  }
});

test('whole names, other spellings and labelled numbers share the one field', async ({
  open,
  club,
}) => {
  await club.addMembers([
    { first_name: 'Kim', last_name: 'Müller', vins: [3] },
    { first_name: 'Lee', last_name: 'Mueller' },
    { first_name: 'Олег', last_name: 'Иванов' },
  ]);
  const page = await open(club, '/owners', { member: club.sam });
  await box(page).fill('harp, a');
  await expect(page.getByTestId('matched')).toHaveText(['A', 'Harp']);
  await box(page).fill('Harp3r');
  await expect(button(page, 'Harper')).toBeVisible();
  await box(page).fill('No. 3');
  await expect(button(page, /Kim Müller/)).toBeVisible();
  await box(page).fill('Ivanov');
  await button(page, 'Иванов').click();
  await expect(button(page, /Олег Иванов/)).toBeVisible();
  await box(page).fill('muller');
  await expect(text(page, 'Also spelled')).toBeVisible();
  await inspect(page, 'directory-other-spellings');
  await button(page, 'Mueller').click();
  await expect(text(page, '2 members')).toBeVisible();
});

test('more load on scroll, and coming back keeps the query and the position', async ({
  open,
  club,
}) => {
  await club.addMembers(
    Array.from({ length: 70 }, (_, at) => ({ first_name: `Pat ${100 + at}`, last_name: 'Smith' })),
  );
  const page = await open(club, '/owners', { member: club.sam });
  await box(page).fill('smi');
  await expect(text(page, '70 members')).toBeVisible();
  const list = page.getByTestId('results');
  const last = button(page, /Pat 169/);
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop += 700));
    await expect(last).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [50] });

  for (const goBack of [() => button(page, 'Back').click(), () => page.goBack()]) {
    const position = await list.evaluate(({ scrollTop }) => scrollTop);
    await last.click();
    await expect(text(page, 'No contact details released')).toBeVisible();
    // Long enough for the hidden list to be measured again.
    await page.waitForTimeout(500);
    await goBack();
    await expect(box(page)).toHaveValue('smi');
    await expect(last).toBeInViewport();
    expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBe(position);
  }
});

test('a long list of numbers keeps its position too', async ({ open, club }) => {
  await club.addCars(Array.from({ length: 3000 }, (_, at) => ({ vin_number: at + 1 })));
  const page = await open(club, '/places?country=Unknown&region=Unknown&city=Unknown');
  const wanted = button(page, 'No. 300');
  await expect(button(page, 'No. 1')).toBeVisible();
  await expect(async () => {
    // Rows are 49 px high, and the list grows only as it is scrolled.
    await page.getByTestId('places').evaluate((list) => (list.scrollTop = 295 * 49));
    await expect(wanted).toBeInViewport({ ratio: 1, timeout: 150 });
  }).toPass({ intervals: [0] });
  for (let visit = 0; visit < 3; visit++) {
    await wanted.click();
    await expect(heading(page, '300')).toBeVisible();
    await page.waitForTimeout(500);
    await page.goBack();
    await page.waitForTimeout(300);
    await expect(wanted).toBeInViewport();
  }
});

test('a link to a profile survives a reload, and its Back leads home', async ({ open, club }) => {
  const page = await open(club, '/car/525', { member: club.sam });
  await button(page, /Alex Harper/).click();
  await expect(page).toHaveURL(`/owners/${club.alex.id}`);
  await page.reload();
  await expect(page.getByRole('link', { name: /555-0142/ })).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Owners Directory')).toBeVisible();
});
