import {
  button,
  expect,
  field,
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
