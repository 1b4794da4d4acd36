import { PASSWORD, times } from '../server/test/support/index.js';
import {
  button,
  expect,
  inDialog,
  inspect,
  openOffice,
  row,
  signInToOffice,
  test,
  text,
} from './support.js';

const openUpdates = async (club) => (await club.office.read('/admin/overview')).open_updates;

test('a double click resolves one update, and Reopen undoes it', async ({ open, club }) => {
  await times(3, () => club.alex.post('/updates', { type: 'comment', text: 'A comment' }));
  const page = await openOffice(open, club, 'updates');
  const { x, y } = await button(row(page, 'UPD-0001'), 'Resolve').boundingBox();
  await page.mouse.dblclick(x + 10, y + 10);
  await button(page.getByRole('dialog'), 'Resolve').dblclick();
  await expect(text(page, 'UPD-0001 is resolved')).toBeVisible();
  expect(await openUpdates(club)).toBe(2);
  await inspect(page, 'office-resolved');
  await button(page, 'Resolved').click();
  await inDialog(page, button(row(page, 'UPD-0001'), 'Reopen'), 'Reopen');
  await expect(text(page, 'UPD-0001 is open')).toBeVisible();
  expect(await openUpdates(club)).toBe(3);
});

test('a search survives Back, and a member’s page shows all that they entered', async ({
  open,
  club,
}) => {
  await club.alex.patch('/me', { club: 'Lone Star', preferences: { parts_swap: true } });
  const page = await openOffice(open, club, 'members');
  await page.getByRole('searchbox').pressSequentially('harper');
  await button(page, 'Verified').click();
  await page.getByRole('link', { name: 'Alex Harper' }).click();
  await expect(page.getByRole('definition')).toContainText(['Lone Star', 'Parts swap', 'Phone']);
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('harper');
  await expect(button(page, 'Verified')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByRole('row')).toHaveCount(2);
});

test('a search follows the address, through the menu and Back', async ({ open, club }) => {
  const page = await openOffice(open, club, 'members');
  const search = page.getByRole('searchbox');
  await search.pressSequentially('hr');
  await search.press('ArrowLeft');
  await page.keyboard.type('arpe');
  await expect(page).toHaveURL('/office/members?search=harper');
  await page.getByRole('link', { name: 'Members' }).click();
  await expect(search).toHaveValue('');
  await expect(row(page, 'Sam Harding')).toBeVisible();
  await page.goBack();
  await expect(search).toHaveValue('harper');
  await expect(row(page, 'Sam Harding')).toBeHidden();
});

test('a search of the vehicles or the history survives Back too', async ({ open, club }) => {
  const page = await openOffice(open, club, 'vehicles');
  const search = page.getByRole('searchbox');
  await search.fill('canada');
  await row(page, '4410').getByRole('link', { name: 'History' }).click();
  await expect(search).toHaveValue('4410');
  await search.fill('525');
  await page.goBack();
  await expect(search).toHaveValue('canada');
  await page.goForward();
  await expect(search).toHaveValue('525');
});

test('on a phone, a request is found and verified, and an update resolved', async ({
  open,
  club,
}) => {
  await club.addMember({ status: 'pending', vins: [77] });
  await club.addMember({
    first_name: 'Robin',
    last_name: 'Novak',
    status: 'pending',
    vins: [4300],
    proof: 'At stand 12 all day.',
  });
  await club.alex.post('/updates', {
    type: 'vin_correction',
    vin_number: 525,
    text: 'It is gold now.',
  });
  const page = await open(club, '/office/requests');
  await signInToOffice(page, 'registrar', PASSWORD);
  await page.getByRole('searchbox').fill('novak');
  await expect(button(page, 'Verify')).toHaveCount(1);
  expect((await page.getByRole('navigation').boundingBox()).height).toBeLessThan(90);
  await inspect(page, 'office-phone-requests');
  await inDialog(page, button(page, 'Verify'), 'Verify');

  await button(page, /^Menu/).click();
  await inspect(page, 'office-phone-menu');
  await page.getByRole('link', { name: 'Updates' }).click();
  await expect(button(page, 'Resolve')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'office-phone-updates');
  await inDialog(page, button(page, 'Resolve'), 'Resolve');
  await expect.poll(() => openUpdates(club)).toBe(0);
});
