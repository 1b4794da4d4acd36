import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { dirname, join } from 'node:path';
import test from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { HOUR } from '../clock.js';
import { isIntact } from '../models/files.js';
import { startUpkeep } from '../upkeep.js';
import { databaseIn, openDatabase } from '../storage/dataFolder.js';
import {
  ADMINISTRATOR,
  backupsIn,
  fixtureFolder,
  folderThatFailsBackups,
  openOffice,
  withFileLimit,
} from './support/folders.js';
import {
  casePath,
  clientFor,
  clubFor,
  eventually,
  launch,
  PASSWORD,
  readAll,
  runCommand,
  temporaryFolder,
  times,
} from './support/index.js';

const savedCars = async (office) =>
  (await readAll(office, '/admin/vehicles?search=saved')).map(({ vin_number }) => vin_number);

test('every acknowledged write survives kill -9 under load', async (t) => {
  const folder = fixtureFolder();
  const { office, stop } = await openOffice(t, folder);
  const acknowledged = [];
  let next = 1000;
  await times(8, async () => {
    for (;;) {
      const number = next++;
      const answer = await office
        .put(`/admin/vehicles/${number}`, { exterior: 'Saved' })
        .catch(() => null);
      if (!answer) return;
      assert.equal(answer.status, 200);
      if (acknowledged.push(number) === 150) stop('SIGKILL');
    }
  });
  const restarted = (await openOffice(t, folder)).office;
  const saved = await savedCars(restarted);
  assert.deepEqual(
    acknowledged.filter((number) => !saved.includes(number)),
    [],
  );
  const recorded = (await readAll(restarted, '/admin/history?')).filter(
    ({ after }) => after?.exterior === 'Saved',
  );
  assert.equal(recorded.length, saved.length);
  assert.ok(isIntact(databaseIn(folder)));
});

test('a failing disk gives a 5xx, saves nothing partial, and lookups go on', async (t) => {
  const folder = fixtureFolder();
  const { office, address, stop } = await openOffice(t, folder, withFileLimit(2000));
  const acknowledged = [];
  let answer;
  for (let number = 1000; answer?.status !== 500 && number < 3000; number++) {
    answer = await office.put(`/admin/vehicles/${number}`, { exterior: 'Saved' });
    if (answer.status === 200) acknowledged.push(number);
  }
  assert.equal(answer.code, 'server_error');
  const rows = Array.from({ length: 15_000 }, (_, at) => `${5000 + at},Saved`);
  const file = Buffer.from(['vin,exterior', ...rows].join('\n'));
  assert.equal((await office.post('/admin/import', file)).status, 500);
  assert.equal((await clientFor(address).get('/vehicles/525')).status, 200);
  assert.deepEqual(await savedCars(office), acknowledged);
  await stop('SIGKILL');
  assert.deepEqual(await savedCars((await openOffice(t, folder)).office), acknowledged);
});

test('a full disk gives a 5xx, and the server carries on once there is room', async (t) => {
  const { db, addMember } = await clubFor(t, { onDisk: true });
  const member = await addMember();
  const submit = () =>
    member.post(
      '/updates',
      { type: 'comment', text: '🚗'.repeat(2000) },
      { 'Idempotency-Key': 'k' },
    );
  // Migrations leave free pages, which would be room enough.
  await db.raw('vacuum');
  await db.raw('pragma max_page_count = 1');
  assert.equal((await submit()).code, 'server_error');
  assert.deepEqual([await db('updates'), await db('idempotency_keys')], [[], []]);
  await db.raw('pragma max_page_count = 100000');
  assert.equal((await submit()).body.reference, 'UPD-0001');
});

test('a write waits for another process’s lock, while lookups answer', async (t) => {
  const { context, office, visitor } = await clubFor(t, { onDisk: true });
  const other = new Database(context.file).exec('begin immediate');
  const saving = office.put('/admin/vehicles/1', {});
  await sleep(100);
  assert.equal((await visitor.get('/health')).status, 200);
  other.exec('commit').close();
  assert.equal((await saving).status, 200);
});

test('SIGTERM drops an unused connection, finishes an open request, then exits cleanly', async (t) => {
  const { address, stop } = await openOffice(t, fixtureFolder());
  const unused = connect(new URL(address).port, '127.0.0.1').resume();
  await once(unused, 'connect');
  const open = request(`${address}/admin/login`, {
    method: 'POST',
    headers: { Expect: '100-continue' },
  });
  await once(open, 'continue');
  const exited = stop();
  await once(unused, 'close');
  while (await fetch(`${address}/health`).catch(() => false)) await sleep(20);
  const [response] = await once(open.end(JSON.stringify(ADMINISTRATOR)), 'response');
  assert.deepEqual([response.resume().statusCode, await exited], [200, 0]);
});

test('a database from a newer release, or from another program, is refused untouched', async () => {
  for (const [sql, reason] of [
    ["insert into knex_migrations (name) values ('999-later.js')", /newer release/],
    ['drop table knex_migrations', /not a database of this program/],
  ]) {
    const folder = fixtureFolder(sql);
    const before = readFileSync(databaseIn(folder));
    for (const words of [['serve'], ['import', casePath('import/clean.csv')]]) {
      assert.match((await runCommand(folder, words)).output, reason);
    }
    assert.ok(before.equals(readFileSync(databaseIn(folder))));
  }
});

test('a commit waits for the disk', async () => {
  // Opened twice: it is for a file already in WAL mode that the driver's own default is weaker.
  const file = databaseIn(temporaryFolder());
  await (await openDatabase(file)).destroy();
  const db = await openDatabase(file);
  const [{ synchronous }] = await db.raw('pragma synchronous').finally(() => db.destroy());
  assert.equal(synchronous, 2, 'FULL');
});

test('every hour, what has expired is cleared and a new day’s backup is made', async (t) => {
  const { context, db, addMember, expireTokens } = await clubFor(t, { onDisk: true });
  const member = await addMember();
  const lateEvening = new Date().setUTCHours(23, 30);
  t.mock.timers.enable({ apis: ['setInterval', 'Date'], now: lateEvening });
  const stopUpkeep = startUpkeep(context);
  await eventually(() => existsSync(join(dirname(context.file), 'backup-state.json')));
  await expireTokens(member);
  t.mock.timers.tick(HOUR);
  await stopUpkeep();
  t.mock.timers.reset();
  assert.deepEqual(await db('sessions'), []);
  assert.equal(backupsIn(dirname(context.file)).length, 2);
});

test('with the log on a full disk lookups go on, and the log resumes once there is room', async (t) => {
  const folder = await folderThatFailsBackups();
  const log = join(temporaryFolder(), 'log');
  writeFileSync(log, '');
  const server = launch(folder, ['serve'], withFileLimit(2000, `>>'${log}'`));
  t.after(() => server.stop('SIGKILL'));
  const logged = () => readFileSync(log, 'utf8');
  const [, address] = await eventually(() => logged().match(/App: +(\S+)\n/));
  const { body } = await clientFor(address).post('/admin/login', ADMINISTRATOR);
  const office = clientFor(address, body.access_token);
  const fail = () => office.post('/admin/backup', { password: PASSWORD });

  truncateSync(log, 4_000_000);
  for (let round = 0; round < 3; round++) {
    assert.equal((await fail()).status, 500);
    const lookup = await fetch(`${address}/vehicles/525`, { signal: AbortSignal.timeout(20_000) });
    assert.equal(lookup.status, 200);
  }
  truncateSync(log, 0);
  await fail();
  await eventually(() => logged().includes('POST /admin/backup failed'));
  truncateSync(log, 4_000_000);
  await fail();
  assert.equal(await server.stop(), 0);
});
