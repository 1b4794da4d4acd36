import {
  button,
  expect,
  field,
  fill,
  inDialog,
  inspect,
  openOffice,
  row,
  test,
  text,
} from './support.js';

test('Escape asks before it throws a filled form away', async ({ open, club }) => {
  const page = await openOffice(open, club, 'vehicles');
  const escape = async (answer) => {
    const asked = page.waitForEvent('dialog').then((question) => question[answer]());
    await Promise.all([asked, page.keyboard.press('Escape')]);
  };
  await button(row(page, '525'), 'Edit').click();
  await field(page, 'Interior').press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(row(page, '525'), 'Edit').click();
  await field(page, 'Interior').fill('Burgundy');
  await escape('dismiss');
  await expect(field(page, 'Interior')).toHaveValue('Burgundy');
  await escape('accept');
  await expect(field(page, 'Interior')).toHaveCount(0);
});

test('a refusal stays on screen when another administrator has decided first', async ({
  open,
  club,
}) => {
  const applicant = await club.addMember({ status: 'pending', vins: [4300] });
  const page = await openOffice(open, club, 'requests', /409/);
  await button(page, 'Reject').click();
  await club.office.post(`/admin/members/${applicant.id}/verify`);
  await button(page.getByRole('dialog'), 'Reject').click();
  await expect(text(page, 'Nobody is waiting')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('status has changed');
  await inspect(page, 'office-refusal');
});

const CARS = 'Numbers or VINs, one on each line';
const save = async (page) => {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
};
const inbox = async (member) => (await member.read('/messages')).items.map(({ body }) => body);

test('removing a car asks why, and only a mistake takes its messages back', async ({
  open,
  club,
}) => {
  await club.sam.send(525, 'For the true owner');
  await club.sam.send(10234, 'For the seller');
  const page = await openOffice(open, club, `members/${club.alex.id}`);
  await button(page, 'Edit cars').click();
  await field(page, CARS).fill('12,345');
  await expect(text(page, 'could be one car or two')).toBeVisible();
  await field(page, CARS).fill('12, 345');
  await page.getByRole('group', { name: 'No. 525' }).getByLabel('by mistake').check();
  await page.getByRole('group', { name: 'No. 10234' }).getByLabel('sold').check();
  await inspect(page, 'office-why-removed');
  await save(page);
  expect((await club.alex.read('/me')).vins).toEqual([12, 345]);
  expect(await inbox(club.alex)).toEqual(['For the seller']);

  await button(page, 'Verified in error').click();
  await expect(page.getByLabel('No. 12, listed since')).toBeChecked();
  await expect(page.getByLabel(/No. 10234, listed from .* take back 1 message/)).not.toBeChecked();
  await inspect(page, 'office-unverify');
});

test('two administrators with Edit cars open keep both changes', async ({ open, club }) => {
  const page = await openOffice(open, club, `members/${club.sam.id}`, /409/);
  await button(page, 'Edit cars').click();
  await field(page, CARS).fill('4410\n77');
  await club.office.put(`/admin/members/${club.sam.id}/vins`, { vins: [88, 4410] });
  await button(page, 'Save').click();
  await expect(text(page, 'are now: 88, 4410')).toBeVisible();
  await inspect(page, 'office-cars-conflict');
  await button(page, 'Add my changes to those').click();
  await save(page);
  expect((await club.sam.read('/me')).vins).toEqual([77, 88, 4410]);
});

test('a deleted member’s messages are offered for the next owner, unticked', async ({
  open,
  club,
}) => {
  await club.alex.send(4410, 'Stranded');
  await club.office.delete(`/admin/members/${club.sam.id}`);
  const owner = await club.addMember({ status: 'pending', vins: [4410] });
  const page = await openOffice(open, club, 'requests');
  await expect(row(page, '4410')).toContainText('1 left by a deleted member');
  await inDialog(page, button(page, 'Verify'), 'Verify');
  expect(await inbox(owner)).toEqual([]);

  await page.goto(`/office/members/${owner.id}`);
  await button(page, 'Edit cars').click();
  await page.getByLabel('Hand on 1 message').check();
  await inspect(page, 'office-hand-on');
  await save(page);
  expect(await inbox(owner)).toEqual(['Stranded']);
});

test('a double click acts once, and not on what has come under the pointer', async ({
  open,
  club,
}) => {
  const page = await openOffice(open, club, 'invitations');
  await button(page, 'Invite an owner').click();
  await fill(page, { 'First name': 'Pat', 'Last name': 'Novak', 'Numbers or VINs': '77' });
  await button(page, 'Invite').dblclick();
  await button(page, 'Done').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await expect.soft(text(page, 'is not shown again')).toBeVisible();
  expect((await club.office.read('/admin/invitations')).items).toHaveLength(1);
});

test('the register’s forms keep what is typed, name a limit, and take a whole VIN', async ({
  open,
  club,
}) => {
  await club.addCars([{ vin_number: 9, region: 'Ontario', city: 'Ottawa' }]);
  const page = await openOffice(open, club, 'club', /400/);
  await field(page, 'Name').fill('Stainless');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved.')).toBeVisible();
  await field(page, 'Name').fill('x'.repeat(101));
  await expect(text(page, 'Saved.')).toBeHidden();
  await button(page, 'Save').click();
  await expect(text(page, 'the limit is 100 characters')).toBeVisible();
  for (const answer of ['dismiss', 'accept']) {
    await expect(field(page, 'Name')).toHaveValue('x'.repeat(101));
    const asked = page.waitForEvent('dialog').then((question) => question[answer]());
    await Promise.all([asked, page.getByRole('link', { name: 'Vehicles' }).click()]);
  }
  await inDialog(page, button(page, 'Add a car'), 'Save', { Number: 'SCEDT26T6CD010235' });
  await expect(row(page, '10235')).toContainText('SCEDT26T6CD010235');

  await page.goto('/office/places?country=Unknown');
  await inspect(page, 'office-no-country');
  await inDialog(page, button(page, 'Move to a country'), 'Move', { Country: 'Canada' });
  await expect(text(page, '1 car now in Ontario')).toBeVisible();
});
