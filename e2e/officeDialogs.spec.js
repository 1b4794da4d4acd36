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
