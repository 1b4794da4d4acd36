// Backups during the day, and their copies in a second folder.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import Database from 'better-sqlite3';
import { backUpIfDue, listBackups } from '../storage/backups.js';
import { copyBackups, copyStatus } from '../storage/copies.js';
import { databaseIn } from '../storage/dataFolder.js';
import {
  assertRefused,
  backupsIn,
  dailyOf,
  damageIndex,
  fixtureFolder,
  openOffice,
  valueIn,
} from './support/folders.js';
import { eventually, PASSWORD, runCommand, startServer, temporaryFolder } from './support/index.js';

const copyState = async (office) => (await office.read('/admin/overview')).copy;

test('a change is backed up again, and only the last six such backups stay', async () => {
  const folder = fixtureFolder();
  const file = databaseIn(folder);
  for (let round = 0; round < 8; round++) {
    new Database(file).exec(`update club set name = '${round}'`).close();
    await backUpIfDue(file);
  }
  await backUpIfDue(file);
  const kept = listBackups(file).map(({ path }) => valueIn(path, 'select name from club'));
  assert.deepEqual(kept, [...'7654320']);
  assert.match(backupsIn(folder)[0], /daily/);
});

test('an import is copied off the disk, and the club is restored from that copy alone', async (t) => {
  const [folder, BACKUP_COPY_DIR] = [fixtureFolder(), temporaryFolder()];
  const old = Array.from({ length: 15 }, (_, at) => dailyOf(`2020-01-${10 + at}`));
  for (const name of [...old, '0-download.sqlite']) writeFileSync(join(BACKUP_COPY_DIR, name), '');
  const first = await openOffice(t, folder, { environment: { BACKUP_COPY_DIR } });
  const before = await eventually(async () => (await copyState(first.office)).copied_at);
  await first.office.post('/admin/import', Buffer.from('vin,exterior\n7,Imported'));
  await eventually(async () => (await copyState(first.office)).copied_at > before);
  await first.stop();
  const copies = readdirSync(BACKUP_COPY_DIR).sort();
  assert.deepEqual(copies.slice(0, 14), ['0-download.sqlite', ...old.slice(2)]);

  // The manual's steps for a new machine, where the service has already started once.
  rmSync(folder, { recursive: true });
  await (await startServer(folder)).stop();
  assert.equal(
    (await runCommand(folder, ['restore', join(BACKUP_COPY_DIR, copies.at(-1))])).code,
    0,
  );
  const { office } = await openOffice(t, folder);
  assert.equal((await office.read('/admin/vehicles/7')).exterior, 'Imported');
});

test('a missing folder is reported and never created, and a download counts as a copy', async (t) => {
  const BACKUP_COPY_DIR = join(temporaryFolder(), 'unmounted');
  const { office } = await openOffice(t, fixtureFolder(), { environment: { BACKUP_COPY_DIR } });
  assert.match((await eventually(async () => (await copyState(office)).failure)).cause, /missing/);
  assert.ok(!existsSync(BACKUP_COPY_DIR));
  await office.post('/admin/backup', { password: PASSWORD });
  await eventually(async () => (await copyState(office)).downloaded_at);
  mkdirSync(BACKUP_COPY_DIR);
  await office.post('/admin/import', Buffer.from('vin\n7'));
  await eventually(async () => !(await copyState(office)).failure);
});

test('a copy that hangs or comes out damaged is given up, and leaves no backup’s name', async () => {
  const [file, second] = [databaseIn(fixtureFolder()), temporaryFolder()];
  await backUpIfDue(file);
  const [{ path }] = listBackups(file);
  damageIndex(path);
  await assert.rejects(copyBackups(file, second), /damaged/);
  assert.deepEqual(readdirSync(second), []);
  // Reading a pipe that nobody writes to never returns.
  rmSync(path);
  execFileSync('mkfifo', [path]);
  await assert.rejects(copyBackups(file, second, { patience: 1500 }), /does not answer/);
  assert.match((await copyStatus(file, second)).failure.cause, /does not answer/);
});

test('status exits 0 while all is well, and otherwise names each cause', async (t) => {
  const folder = fixtureFolder();
  const { office, address, stop } = await openOffice(t, folder);
  await eventually(async () => (await office.read('/admin/overview')).backup.made_at);
  const status = () =>
    runCommand(folder, ['status'], { environment: { PORT: new URL(address).port } });
  const { code, output } = await status();
  assert.equal(code, 0, output);
  assert.match(
    output,
    /^Version: \d.*Server: answers.*Cars: 4.*Free disk: \d.*minutes? ago.*Data folder/s,
  );
  await stop();
  for (const { path } of listBackups(databaseIn(folder))) rmSync(path);
  await assertRefused(status(), /The server is down.\nA backup is overdue/);
  await assertRefused(
    runCommand(folder, ['status'], { environment: { BACKUP_COPY_DIR: join(folder, 'backups') } }),
    /outside the data folder/,
  );
});
