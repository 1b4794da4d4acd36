import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { databaseIn } from '../server/storage/dataFolder.js';
import { backupsIn, damageIndex, fixtureFolder } from '../server/test/support/folders.js';
import { PASSWORD, runCommand, startServer } from '../server/test/support/index.js';
import { button, DESK, expect, fill, inspect, signInToOffice, test, text } from './support.js';

/** Serves `folder` for as long as `work` takes, and gives it the back office, signed in. */
const inOffice = async (open, folder, work) => {
  const server = await startServer(folder);
  try {
    const office = await open(server, '/office', { ...DESK, expected: /status of (403|500)/ });
    await signInToOffice(office, 'registrar', PASSWORD);
    await expect(text(office, 'Verified members')).toBeVisible();
    await work(office);
    await office.close();
  } finally {
    await server.stop();
  }
};

const goTo = (office, name) => office.getByRole('link', { name, exact: true }).click();

const askForBackup = async (office, password) => {
  await fill(office, { 'Your password': password });
  await button(office, 'Download').click();
};

// The server makes its backup in the moments after it starts.
const expectGoodBackup = (office) =>
  expect(async () => {
    await office.reload();
    await expect(text(office, /^Last good backup: \d/)).toBeVisible({ timeout: 2000 });
  }).toPass();

test('a backup is downloaded with the password, and History says by whom', async ({ open }) => {
  await inOffice(open, fixtureFolder(), async (office) => {
    await goTo(office, 'Import and export');
    await button(office, 'Download backup').click();
    await askForBackup(office, 'a guess');
    await expect(office.getByRole('alert')).toHaveText(/not your current password/);
    await inspect(office, 'backup-wrong-password');

    const [download] = await Promise.all([
      office.waitForEvent('download'),
      askForBackup(office, PASSWORD),
    ]);
    expect(readFileSync(await download.path(), 'latin1')).toMatch(/^SQLite format 3/);
    await expect(office.getByRole('dialog')).toBeHidden();
    await goTo(office, 'History');
    await expect(office.getByRole('row', { name: /registrar Downloaded a backup/ })).toHaveCount(1);
    await inspect(office, 'backup-in-history');
  });
});

test('Overview shows the last good backup, and a failure until it is mended', async ({ open }) => {
  const folder = fixtureFolder();
  const expectFailure = (office) =>
    expect(office.getByRole('alert')).toHaveText(
      /Backups are failing\. Last good backup: \d.*is damaged/,
    );

  await inOffice(open, folder, async (office) => {
    await expectGoodBackup(office);
    await expect(text(office, 'Cars by country')).toBeVisible();
    await inspect(office, 'backup-good');
  });
  damageIndex(databaseIn(folder));
  await inOffice(open, folder, async (office) => {
    await goTo(office, 'Import and export');
    await button(office, 'Download backup').click();
    await askForBackup(office, PASSWORD);
    await expect(office.getByRole('alert')).toHaveText(/No backup could be made.*is damaged/);
    await inspect(office, 'backup-download-failed');
    await button(office, 'Cancel').click();
    await goTo(office, 'Overview');
    await expectFailure(office);
  });
  await inOffice(open, folder, async (office) => {
    await expectFailure(office);
    await inspect(office, 'backup-failing');
  });
  await runCommand(folder, ['restore', join(folder, 'backups', backupsIn(folder)[0])]);
  await inOffice(open, folder, async (office) => {
    await expectGoodBackup(office);
    await expect(office.getByRole('alert')).toHaveCount(0);
    await expect(text(office, 'review the owners')).toBeVisible();
    await inspect(office, 'restore-notice');
    await button(office, 'I have dealt with this').click();
    await expect(text(office, 'review the owners')).toBeHidden();
  });
});
