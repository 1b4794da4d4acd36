// The office's side of a car changing hands, and of invitations that meet other decisions.
import { casePath } from '../server/test/support/index.js';
import {
  button,
  expect,
  field,
  fill,
  inDialog,
  inspect,
  NETWORK_DOWN,
  openOffice,
  row,
  test,
  text,
} from './support.js';

const inbox = async (member) => (await member.read('/messages')).items.map(({ body }) => body);

test('a transfer asks why, and a wrong one is undone in one step', async ({ open, club }) => {
  await club.sam.send(525, 'For Alex');
  await club.addMember({ last_name: 'Impostor', status: 'pending', vins: [525] });
  const page = await openOffice(open, club, 'requests');
  const dialog = page.getByRole('dialog');
  await button(page, 'Verify').click();
  await page.getByLabel('Transfer No. 525 from Alex Harper').check();
  await page.getByLabel('They never owned it. Move the 1 message').check();
  await inspect(page, 'office-transfer-why');
  await button(dialog, 'Verify').click();

  await button(page, 'Undo').click();
  await page.getByLabel('Give No. 525 back to Alex Harper').check();
  expect(await inbox(club.alex)).toEqual([]);
  await inspect(page, 'office-give-back');
  await button(dialog, 'Make pending').click();
  await expect(dialog).toBeHidden();
  expect(await inbox(club.alex)).toEqual(['For Alex']);

  await page.getByRole('link', { name: '525' }).click();
  await expect(page.getByRole('region', { name: 'Holders' }).getByRole('row')).toContainText([
    /Member/,
    /Alex Harper.*Current/,
    /Impostor.*A mistake/,
    /Alex Harper/,
  ]);
  await inspect(page, 'office-car');
});

test('"Verified in error" that was left open shows a car added meanwhile', async ({
  open,
  club,
}) => {
  const page = await openOffice(open, club, `members/${club.sam.id}`, /409/);
  await button(page, 'Verified in error').click();
  await expect(page.getByLabel('No. 4410, listed since')).toBeChecked();
  await club.office.put(`/admin/members/${club.sam.id}/vins`, { vins: [88, 4410] });
  await button(page, 'Make pending').click();
  await expect(page.getByLabel('No. 88, listed since')).toBeChecked();
  expect((await club.sam.read('/me')).status).toBe('verified');
});

test('the seller, claims and invitations show before a car is given', async ({ open, club }) => {
  await club.alex.delete('/me/vins/525');
  await club.sam.send(525);
  await club.addMember({ last_name: 'Buyer', status: 'pending', vins: [525] });
  const page = await openOffice(open, club, 'requests', NETWORK_DOWN);
  await expect(row(page, '525')).toContainText(/Alex Harper gave it up on \d+ \w+ \d{4}/);
  await inspect(page, 'office-seller');

  await page.goto('/office/invitations');
  await button(page, 'Invite an owner').click();
  await fill(page, { 'First name': 'Pat', 'Last name': 'Novak', 'Numbers or VINs': '525; 4410' });
  await expect(row(page, '4410')).toContainText('Listed owner Sam Harding');
  await inspect(page, 'office-invite');
  club.fail(/POST \/admin\/invitations$/, { how: 'lost answer', times: 1 });
  await button(page, 'Invite').click();
  await expect(text(page, 'No connection')).toBeVisible();
  await button(page, 'Invite').press('Enter');
  await expect(text(page, 'is not shown again')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(text(page, 'is not shown again')).toBeVisible();
  expect((await club.office.read('/admin/invitations')).items).toHaveLength(1);

  await page.goto(`/office/members/${club.sam.id}`);
  await button(page, 'Edit cars').click();
  const cars = field(page, 'Numbers or VINs, one on each line');
  await cars.fill('1981 DMC-12');
  await expect(text(page, 'An entry is not a number')).toBeVisible();
  await cars.fill('4410\n525');
  await expect(row(page.getByRole('dialog'), '525')).toContainText(
    /Claimed by Test Buyer.*Invited Pat Novak.*1 message/,
  );
  await inspect(page, 'office-edit-cars');
});

test('Resolve confirms in view, however far down the list it was', async ({ open, club }) => {
  for (let at = 0; at < 20; at++) await club.alex.post('/updates', { type: 'comment', text: 'Hi' });
  const page = await openOffice(open, club, 'updates');
  await inDialog(page, button(row(page, 'UPD-0020'), 'Resolve'), 'Resolve');
  await expect(text(page, 'UPD-0020 is resolved')).toBeInViewport();
  await inspect(page, 'office-resolved-in-view');
});

test.describe(() => {
  test.use({ onDisk: true });

  test('a list whose answer was lost says so, and gives the links anew', async ({ open, club }) => {
    const page = await openOffice(open, club, 'invitations', NETWORK_DOWN);
    await page.getByLabel('Choose a file').setInputFiles(casePath('member-list.csv'));
    club.fail(/POST \/admin\/invitations\/import.*plan=/, { how: 'lost answer', times: 1 });
    await button(page, 'Invite 6 owners').click();
    await expect(text(page, 'answer was lost')).toBeVisible();
    await inspect(page, 'office-list-lost');
    await button(page, 'Retry').click();
    await page.getByLabel('Make new links for the 6 owners').check();
    await inspect(page, 'office-list-again');
    await Promise.all([page.waitForEvent('download'), button(page, 'Invite 6 owners').click()]);
    expect((await club.office.read('/admin/invitations')).items).toHaveLength(6);

    await page.goto('/office/invitations?status=open&search=berg');
    await button(page, 'Reissue all open').click();
    await expect(text(page, 'Reissue 2 open invitations')).toBeVisible();
  });
});
