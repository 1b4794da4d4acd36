import { readFileSync } from 'node:fs';
import { casePath, PASSWORD, startServer, temporaryFolder } from '../server/test/support/index.js';
import {
  button,
  DESK,
  expect,
  field,
  fill,
  heading,
  inDialog,
  inspect,
  lookUp,
  openOffice,
  row,
  signInToOffice,
  test,
  text,
} from './support.js';

const menu = (page, name) => page.getByRole('navigation').getByRole('link', { name }).click();

test('from the set-up link, through an import and an edit, to the app', async ({ open }) => {
  const server = await startServer(temporaryFolder());
  try {
    const office = await open(server, server.setupLink, DESK);
    await fill(office, {
      'Administrator ID': 'registrar',
      Password: PASSWORD,
      'The same again': PASSWORD,
    });
    await inspect(office, 'office-setup');
    await button(office, 'Create administrator').click();
    await expect(text(office, 'The register is empty')).toBeVisible();
    await inspect(office, 'office-empty');
    await office.getByRole('link', { name: 'importing your spreadsheet' }).click();

    const choose = (name) =>
      office.getByLabel('Choose a file').setInputFiles(casePath(`import/${name}.csv`));
    await choose('refused-bad-rows');
    await expect(row(office, 'hovering')).toContainText('6');
    await expect(button(office, 'Save to the register')).toBeDisabled();
    await inspect(office, 'office-import-bad');
    await choose('same-typed-by-hand');
    await expect(text(office, 'Ignored columns: Notes')).toBeVisible();
    await inspect(office, 'office-import-preview');
    await button(office, 'Save to the register').click();
    await expect(text(office, 'Saved: 4 added')).toBeVisible();
    const [download] = await Promise.all([
      office.waitForEvent('download'),
      button(office, 'Download CSV').click(),
    ]);
    expect(readFileSync(await download.path(), 'utf8')).toContain('Nordrhein-Westfalen,Köln');
    await choose('refused-ambiguous-dates');
    await button(office, /Month first/).click();
    await expect(row(office, '525')).toContainText('1981-03-17 → 1981-03-04');
    await button(office, /Day first/).click();
    await expect(row(office, '525')).toContainText('1981-03-17 → 1981-04-03');
    await inspect(office, 'office-import-changes');

    await menu(office, 'Vehicles');
    await inDialog(office, button(row(office, '525'), 'Edit'), 'Save', { Interior: 'Burgundy' });
    await menu(office, 'Places');
    await inDialog(office, button(row(office, 'Canada'), 'Rename or merge'), 'Save');
    await menu(office, 'Club');
    await fill(office, { Name: 'Stainless Register' });
    await button(office, 'Save').click();
    await expect(text(office, 'Saved.')).toBeVisible();

    const app = await open(server, '/');
    await expect(heading(app, 'Stainless Register')).toBeVisible();
    await lookUp(app, '525');
    await expect(text(app, 'Burgundy')).toBeVisible();
    await Promise.all([app.close(), office.close()]);
  } finally {
    await server.stop();
  }
});

test('a contested request needs a transfer, and a verification can be undone', async ({
  open,
  club,
}) => {
  const rival = await club.addMember({ first_name: 'Robin', status: 'pending', vins: [77, 525] });
  const page = await openOffice(open, club, 'requests');
  await expect(row(page, '525')).toContainText('Listed owner Alex Harper');
  await expect(row(page, '77')).toContainText('No record for this number');
  await button(page, 'Verify').click();
  await page.getByRole('checkbox', { name: 'Transfer No. 525 from Alex Harper' }).check();
  await page.getByLabel('They sold it').check();
  await inspect(page, 'office-verify');
  await button(page.getByRole('dialog'), 'Verify').click();
  await expect(text(page, 'Nobody is waiting')).toBeVisible();
  expect((await club.alex.read('/me')).vins).toEqual([10234]);

  await inDialog(page, button(page, 'Undo'), 'Make pending');
  await inDialog(page, button(page, 'Reject'), 'Reject');
  expect((await rival.get('/me')).status).toBe(401);
});

test('the queue: correct a car, grant one, and suspend a reported sender', async ({
  open,
  club,
}) => {
  const { body: message } = await club.sam.send(525, 'Rude words');
  await club.alex.post(`/messages/${message.id}/report`);
  await club.alex.post('/updates', {
    type: 'vin_correction',
    vin_number: 4300,
    text: 'It is gold',
  });
  await club.alex.post('/updates', { type: 'add_car', vin_number: 4410, text: 'Bought it' });
  const page = await openOffice(open, club, 'updates', /409/);
  await expect(row(page, 'UPD-0001')).toContainText('Rude words');
  await inspect(page, 'office-queue');
  await inDialog(page, button(page, 'Suspend sender'), 'Suspend');
  await inDialog(page, button(page, 'Open car'), 'Save', { Exterior: 'Gold' });
  await inDialog(page, button(row(page, 'UPD-0002'), 'Resolve'), 'Resolve');
  await expect(row(page, 'UPD-0002')).toBeHidden();

  await button(page, 'Add the car').click();
  await page.getByLabel('Transfer No. 4410').check();
  await page.getByLabel('They sold it').check();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await club.alex.read('/me')).vins).toEqual([525, 4410, 10234]);
  expect((await club.visitor.read('/vehicles/4300')).exterior).toBe('Gold');

  await page.getByRole('link', { name: 'Sam Harding' }).click();
  await inDialog(page, button(page, 'Reinstate'), 'Reinstate');
  await expect(text(page, 'They stay verified until you decide')).toBeVisible();
  await inDialog(page, button(page, 'Edit details'), 'Save', { 'Last name': 'Hardinge' });
  await expect(row(page, 'Edited a member’s details')).toContainText('Harding → Hardinge');
  await inspect(page, 'office-member');
  await button(page, 'Reset code').click();
  await button(page, 'Issue code').click();
  await expect(text(page, /^\w{4}-\w{4}-\w{4}$/)).toBeVisible();
  await button(page, 'Done').click();
  await inDialog(page, button(page, 'Delete'), 'Delete for good');
  await expect(page.getByRole('link', { name: /Har/ })).toHaveText(['Alex Harper']);
});

test('an edit points out a bad check digit, outlasts the session, and spares a newer edit', async ({
  open,
  club,
}) => {
  const page = await openOffice(open, club, 'vehicles', /400|401|409/);
  await button(row(page, '525'), 'Edit').click();
  await fill(page, { 'Full VIN': 'SCEDT26T9BD000525', 'Build date': '1981-13' });
  await button(page, 'Save').click();
  await expect(text(page, 'check digit does not fit')).toBeVisible();
  await expect(text(page, 'is not a date')).toBeVisible();
  await inspect(page, 'office-edit');

  await club.office.put('/admin/vehicles/525', { interior: 'Newer' });
  await club.db('administrator_sessions').delete();
  await fill(page, { 'Build date': '1981' });
  await button(page, 'Save').click();
  await signInToOffice(page, 'registrar', PASSWORD);
  await expect(text(page, 'Administrator ID')).toBeHidden();
  await expect(field(page, 'Build date')).toHaveValue('1981');
  await button(page, 'Save').click();
  await expect(text(page, 'Someone else changed this')).toBeVisible();
  expect((await club.visitor.read('/vehicles/525')).interior).toBe('Newer');
});

test('adding and deleting a car, and adding and removing an administrator', async ({
  open,
  club,
}) => {
  const page = await openOffice(open, club, 'vehicles');
  await inDialog(page, button(page, 'Add a car'), 'Save', {
    Number: '#00077',
    Country: 'deutschland',
  });
  await inDialog(page, button(row(page, 'Germany'), 'Delete'), 'Delete');
  await expect(row(page, 'Germany')).toBeHidden();
  await menu(page, 'Administrators');
  const deputy = { 'Administrator ID': 'deputy', Password: PASSWORD, 'The same again': PASSWORD };
  await inDialog(page, button(page, 'Add an administrator'), 'Add', deputy);
  await inDialog(page, button(row(page, 'deputy'), 'Remove'), 'Remove');
  await expect(button(page, 'Remove')).toHaveCount(0);
  await button(page, 'Sign out').click();
  await expect(field(page, 'Administrator ID')).toBeVisible();
});
