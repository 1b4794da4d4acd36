// The specification's twelve checks, against the server that the `demo` command starts.
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import {
  button,
  DESK,
  expect,
  field,
  fill,
  heading,
  inDialog,
  lookUp,
  NETWORK_DOWN,
  readyForOffline,
  signIn,
  signInToOffice,
  test,
  text,
  tile,
} from './support.js';

const signedIn = async (open, demo, id, options) => {
  const page = await open(demo, '/sign-in', options);
  await signIn(page, id);
  await expect(field(page, 'Vehicle number or VIN')).toBeVisible();
  return page;
};

const openOffice = async (open, demo, path) => {
  const page = await open(demo, `/office/${path}`, DESK);
  await signInToOffice(page, 'admin', DEMO_PASSWORD);
  return page;
};

const write = async (page, number, body) => {
  await lookUp(page, number);
  await button(page, 'Message this VIN').click();
  await field(page, 'Message').fill(body);
};

test('1. Valid number lookup', async ({ open, demo }) => {
  const page = await open(demo, '/');
  await lookUp(page, '525');
  for (const fact of [
    'March 1981',
    'Stainless',
    'Black',
    'Manual',
    'Luggage rack',
    'Austin, Texas',
  ]) {
    await expect(text(page, fact)).toBeVisible();
  }
  await expect(page).toHaveURL('/car/525');
  await expect(page.getByText(/Harper|Listed owner/)).toHaveCount(0);
});

test('2. Full VIN lookup', async ({ open, demo }) => {
  const page = await open(demo, '/');
  await lookUp(page, 'SCEDT26T6CD010234');
  await expect(heading(page, '10234')).toBeVisible();
});

test('3. Out-of-range number', async ({ open, demo }) => {
  const page = await open(demo, '/');
  await lookUp(page, '20106');
  await expect(text(page, 'Not a valid number')).toBeVisible();
});

test('4. Locked member tiles', async ({ open, demo }) => {
  const page = await open(demo, '/');
  await tile(page, 'Directory', 'locked').click();
  await expect(heading(page, 'Sign In')).toBeVisible();
  await signIn(page, 'harper');
  await expect(heading(page, 'Directory')).toBeVisible();
  await expect(field(page, 'Last name or vehicle number')).toBeVisible();
});

test('5. Pending member', async ({ open, demo }) => {
  const page = await signedIn(open, demo, 'novak');
  await expect(text(page, 'awaiting verification')).toBeVisible();
  await tile(page, 'Directory', 'locked').click();
  await expect(heading(page, 'Directory')).toBeVisible();
  await expect(text(page, 'awaiting verification')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('6. Last-name search and released fields', async ({ open, demo }) => {
  const page = await signedIn(open, demo, 'harding');
  await tile(page, 'Directory').click();
  await field(page, 'Last name or vehicle number').fill('Har');
  await expect(button(page, /Sam Harding/)).toBeVisible();
  await expect(page.getByText('Chris Hardy')).toHaveCount(0);
  await button(page, /Alex Harper/).click();
  await expect(text(page, 'harper@example.org')).toBeVisible();
  await expect(text(page, /Phone|555/)).toHaveCount(0);
});

test('7. Message counter limit', async ({ open, demo }) => {
  const page = await signedIn(open, demo, 'harper');
  await write(page, '4410', '');
  await expect(button(page, 'Send')).toBeDisabled();
  await field(page, 'Message').fill('x'.repeat(250));
  await expect(text(page, '250/250')).not.toHaveCSS('color', 'rgb(220, 38, 38)');
  await expect(button(page, 'Send')).toBeEnabled();
  await field(page, 'Message').fill('x'.repeat(251));
  await expect(text(page, '251/250')).toHaveCSS('color', 'rgb(220, 38, 38)');
  await expect(button(page, 'Send')).toBeDisabled();
});

test('8. Delivered message', async ({ open, demo }) => {
  const recipient = await signedIn(open, demo, 'harper');
  await expect(tile(recipient, 'Messages', '1 unread')).toBeVisible();
  const sender = await signedIn(open, demo, 'harding');
  await write(sender, '525', 'Is it still in Austin?');
  await button(sender, 'Send').click();
  await expect(text(sender, 'delivered to member')).toBeVisible();
  await expect(tile(recipient, 'Messages', '2 unread')).toBeVisible();
  await recipient.reload();
  await expect(tile(recipient, 'Messages', '2 unread')).toBeVisible();
});

test('9. Held message released on verification', async ({ open, demo }) => {
  const sender = await signedIn(open, demo, 'harding');
  await write(sender, '20105', 'Is this the last one built?');
  await button(sender, 'Send').click();
  await expect(text(sender, 'held until the owner joins')).toBeVisible();

  const owner = await open(demo, '/car/20105');
  const password = 'stainless and proud';
  await button(owner, 'Ask to join').click();
  await fill(owner, {
    'First name': 'Jo',
    'Last name': 'Quist',
    'Vehicle number or VIN': '20105',
    'E-mail': 'jo@example.org',
    Password: password,
  });
  await owner.getByRole('checkbox').click();
  await button(owner, 'Send request').click();
  const memberId = await owner.getByTestId('member-id').textContent();
  await owner.goto('/inbox');
  await expect(field(owner, 'Member ID or e-mail')).toHaveValue(memberId);
  await signIn(owner, memberId, password);
  await expect(text(owner, 'awaiting verification')).toBeVisible();

  const office = await openOffice(open, demo, 'requests');
  const request = office.getByRole('region', { name: 'Jo Quist' });
  await expect(request).toContainText('1 message');
  await inDialog(office, button(request, 'Verify'), 'Verify', {
    'How did you check ownership?': 'Saw the title',
  });
  await expect(text(owner, 'Is this the last one built?')).toBeVisible();
});

test('10. Location drill-down', async ({ open, demo }) => {
  const page = await open(demo, '/');
  const rows = button(page, /, [\d,]+ cars?$/);
  const countOf = async (row) =>
    Number((await row.getAttribute('aria-label')).match(/, ([\d,]+) car/)[1].replace(',', ''));
  await tile(page, 'Locations').click();
  const inCanada = await countOf(button(page, /^Canada,/));
  await button(page, /^Canada,/).click();
  await expect(button(page, /^Ontario,/)).toBeVisible();
  const inRegions = await Promise.all((await rows.all()).map(countOf));
  expect(inRegions.reduce((a, b) => a + b)).toBe(inCanada);

  await button(page, /^Ontario,/).click();
  await button(page, /^Ottawa,/).click();
  await button(page, /^No\. /)
    .first()
    .click();
  await expect(text(page, 'Ottawa, Ontario, Canada')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'World').click();
  await expect(button(page, /^Canada,/)).toBeVisible();
});

test('11. Update submission', async ({ open, demo }) => {
  const page = await signedIn(open, demo, 'harding');
  await tile(page, 'Send Update').click();
  await page.getByRole('radio', { name: 'VIN correction' }).click();
  await fill(page, {
    'Vehicle number (optional)': '10234',
    'What should the club know?': 'It is an automatic.',
  });
  await button(page, 'Send').click();
  const [reference] = (await text(page, /UPD-\d{4}/).textContent()).match(/UPD-\d{4}/);
  const office = await openOffice(open, demo, 'updates');
  await expect(office.getByRole('row', { name: reference })).toContainText(
    /open.*It is an automatic/,
  );
});

test('12. Offline behaviour', async ({ open, demo }) => {
  const page = await signedIn(open, demo, 'harper', { expected: NETWORK_DOWN });
  await lookUp(page, '4410');
  await expect(heading(page, '4410')).toBeVisible();
  await readyForOffline(page);
  // A fresh start, so that only the device's copy can have the car.
  await page.goto('/');
  await expect(tile(page, 'Messages', 'unread')).toBeVisible();
  await page.context().setOffline(true);
  await write(page, '4410', 'Written offline');
  await expect(text(page, 'Your draft is kept')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(heading(page, '4410')).toBeVisible();
  await expect(text(page, /^Last updated/)).toBeVisible();
});
