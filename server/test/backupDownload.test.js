import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import test from 'node:test';
import { backupsIn } from './support/folders.js';
import { clubFor, eventually, PASSWORD, runCommand, temporaryFolder } from './support/index.js';

const downloadsIn = async (office) =>
  (await office.read('/admin/history')).items
    .filter(({ action }) => action === 'download_backup')
    .map(({ actor }) => actor);

test('a download takes the administrator’s password, is recorded, and restores', async (t) => {
  const { context, office } = await clubFor(t, { onDisk: true });
  assert.equal((await office.get('/admin/backup')).status, 404);
  assert.equal((await office.post('/admin/backup', {})).code, 'invalid_input');
  assert.equal((await office.post('/admin/backup', { password: 'guess' })).code, 'wrong_password');
  assert.deepEqual(await downloadsIn(office), []);

  const download = join(temporaryFolder(), 'download.sqlite');
  writeFileSync(download, (await office.post('/admin/backup', { password: PASSWORD })).body);
  assert.deepEqual(await downloadsIn(office), ['registrar']);
  assert.equal((await runCommand(temporaryFolder(), ['restore', download])).code, 0);
  await eventually(() => backupsIn(dirname(context.file)).length === 0);
});

test('guesses at the download’s password are limited', async (t) => {
  const { office } = await clubFor(t, { onDisk: true });
  for (let guess = 0; guess < 10; guess++) await office.post('/admin/backup', { password: 'no' });
  assert.equal((await office.post('/admin/backup', { password: PASSWORD })).status, 429);
});

test('a download that History cannot record is not sent', async (t) => {
  const { context, db, office } = await clubFor(t, { onDisk: true });
  await db.raw("create trigger stop before insert on history begin select raise(abort, 'no'); end");
  assert.equal((await office.post('/admin/backup', { password: PASSWORD })).status, 500);
  assert.deepEqual(backupsIn(dirname(context.file)), []);
});
