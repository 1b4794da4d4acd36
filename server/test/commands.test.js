import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { checkDigit } from '#rules';
import { DEMO_PASSWORD } from '../demo/accounts.js';
import { assertRefused, FIXTURE, fixtureFolder } from './support/folders.js';
import { withoutVersions } from './support/importing.js';
import {
  casePath,
  clientFor,
  eventually,
  PASSWORD,
  runCommand,
  startServer,
  temporaryFolder,
} from './support/index.js';

const CLEAN = casePath('import/clean.csv');

const serverFor = async (t, folder, options) => {
  const server = await startServer(folder, options);
  t.after(() => server.stop());
  return { ...server, visitor: clientFor(server.address) };
};

const newClub = async () => {
  const folder = temporaryFolder();
  await (await startServer(folder)).stop();
  return folder;
};

test('a command that hangs fails its test', async () => {
  await assert.rejects(runCommand(temporaryFolder(), ['serve'], { patience: 500 }), /hung/);
});

test('only serve, demo and restore create a club, and every command names its folder', async (t) => {
  const [folder, elsewhere] = [fixtureFolder(), temporaryFolder()];
  const mistyped = join(temporaryFolder(), 'dtaa');
  for (const words of [
    ['import', CLEAN],
    ['admin', 'add', 'deputy'],
    ['admin', 'reset', 'deputy'],
    ['export', join(elsewhere, 'cars.csv')],
    ['backup', join(elsewhere, 'backup.sqlite')],
  ]) {
    const run = (where) => runCommand(where, words, { input: PASSWORD });
    await assertRefused(run(mistyped), /no club in \S+dtaa/);
    assert.ok(!existsSync(mistyped));
    const { code, output } = await run(folder);
    assert.ok(code === 0 && output.includes(`Data folder: ${folder}\n`), output);
  }
  assert.match((await runCommand(mistyped, ['restore', FIXTURE])).output, /Data folder: \S+dtaa/);
  const server = await startServer(mistyped);
  t.after(() => server.stop());
  await eventually(() => server.output.includes(`Data folder: ${mistyped}\n`));
});

test('a bad setting stops the start, in one sentence', async () => {
  const bad = {
    PORT: 'eighty',
    TRUST_PROXY: 'true',
    CORS_ORIGINS: '*',
    JOIN_LIMIT: '0',
    DIRECTORY_LIMIT: '1.5',
  };
  for (const [name, value] of Object.entries(bad)) {
    const start = runCommand(temporaryFolder(), ['serve'], { environment: { [name]: value } });
    await assertRefused(start, new RegExp(`^${name} must be .*\\.\n$`));
  }
});

test('a new club has no administrator until its set-up link is used, once', async (t) => {
  const folder = temporaryFolder();
  const { visitor, setupLink, address, stop } = await serverFor(t, folder);
  const setUp = (token, login_id) =>
    visitor.post('/admin/setup', { token, login_id, password: PASSWORD });
  const token = setupLink.split('#')[1];
  assert.equal((await setUp('guess', 'first')).code, 'wrong_link');
  assert.equal((await setUp(token, 'first')).status, 201);
  assert.equal((await setUp(token, 'second')).code, 'wrong_link');

  await assertRefused(runCommand(folder, ['serve']), /A server is running/);
  const environment = { PORT: new URL(address).port };
  await assertRefused(runCommand(temporaryFolder(), ['serve'], { environment }), /EADDRINUSE/);
  await stop();
  assert.equal((await serverFor(t, folder)).setupLink, undefined);
});

test('admin add and admin reset read the password from piped input', async (t) => {
  const folder = await newClub();
  const admin = (action, input) => runCommand(folder, ['admin', action, 'Registrar'], { input });
  await assertRefused(admin('add', 'short\n'), /at least 12 characters/);
  await assertRefused(admin('reset', PASSWORD), /no administrator registrar/);
  assert.equal((await admin('add', `${PASSWORD}\r\n`)).code, 0);
  await assertRefused(admin('add', PASSWORD), /already in use/);

  const { visitor, address } = await serverFor(t, folder);
  const signIn = (password) => visitor.post('/admin/login', { login_id: 'registrar', password });
  const office = clientFor(address, (await signIn(PASSWORD)).body.access_token);
  await admin('reset', 'another long password');
  assert.equal((await office.get('/admin/overview')).status, 401);
  assert.equal((await signIn('another long password')).status, 200);
});

test('an import from the command line reaches a running server', async (t) => {
  const folder = temporaryFolder();
  const { visitor } = await serverFor(t, folder);
  const run = (...words) => runCommand(folder, ['import', ...words]);
  await assertRefused(run('missing.csv'), /no file missing.csv/);
  await assertRefused(run(casePath('import/refused-ambiguous-dates.csv')), /--date-order dmy/);
  await assertRefused(
    run(casePath('import/refused-bad-rows.csv')),
    /Line 3.*Line 6.*Nothing was saved/s,
  );
  assert.match((await run(CLEAN, '--dry-run')).output, /nothing saved: 4 added/);
  assert.match((await run(CLEAN)).output, /^4 added/m);
  await eventually(async () => (await visitor.get('/vehicles/525')).status === 200);
  assert.equal((await visitor.read('/locations')).items.length, 4);
});

test('the command has the preview’s choices', async () => {
  const folder = await newClub();
  const file = join(temporaryFolder(), 'cars.csv');
  const run = (...words) => runCommand(folder, ['import', file, ...words]);
  writeFileSync(file, 'No.,Wagen-Nr.,Colour\n1,525,Red\n2,Page 2,\n');
  await assertRefused(run(), /"No." seems only to count the rows.*--column/);
  await assertRefused(run('--sheet', 'Cars'), /no sheet "Cars"/);
  const column = ['--column', 'Wagen-Nr.=vin_number', '--column', '3=interior'];
  await assertRefused(run(...column), /Line 3.*--skip-bad/s);
  const { output } = await run(...column, '--skip-bad');
  assert.match(
    output,
    /Colour = interior\nIgnored columns: No.\nLine 3.*Left out: the row.\n1 added/,
  );

  const exported = join(temporaryFolder(), 'export.csv');
  await runCommand(folder, ['export', exported]);
  writeFileSync(file, 'vin,interior\n525,Grey');
  await run();
  writeFileSync(file, readFileSync(exported, 'utf8').replace('Red', 'Tan'));
  await assertRefused(run(), /"Grey" in the register and "Tan" in the file.*--keep/s);
  assert.match((await run('--keep', 'register')).output, /0 changed/);
  assert.match((await run('--keep', 'file')).output, /1 changed/);
});

test('backup works while serving; restore checks the file and keeps what it replaces', async (t) => {
  const [folder, elsewhere] = [temporaryFolder(), temporaryFolder()];
  const run = (...words) => runCommand(folder, words);
  const [backup, damaged, csv] = ['backup.sqlite', 'damaged.sqlite', 'cars.csv'].map((name) =>
    join(elsewhere, name),
  );
  await assertRefused(run('backup', backup), /no club in/);
  const server = await serverFor(t, folder);
  await run('import', CLEAN);
  writeFileSync(`${backup}.unfinished`, 'left by an interrupted backup');
  assert.equal((await run('backup', backup)).code, 0);
  await assertRefused(run('backup', backup), /already exists/);
  await run('import', casePath('import/refused-ambiguous-dates.csv'), '--date-order', 'dmy');
  await assertRefused(run('restore', backup), /stop it first/);
  await server.stop('SIGKILL');

  writeFileSync(damaged, readFileSync(backup).fill(7, 40_000, 60_000));
  await assertRefused(run('restore', damaged), /damaged|malformed/);
  await assertRefused(run('restore', CLEAN), /cannot be read as a database/);
  const kept = (await run('restore', backup)).output.match(/is now (.*)/)[1];
  await run('export', csv);
  assert.equal(
    withoutVersions(readFileSync(csv, 'utf8')).replace(/\ufeff|\r/g, ''),
    readFileSync(CLEAN, 'utf8'),
  );
  await run('restore', kept);
  assert.equal(
    (await (await serverFor(t, folder)).visitor.read('/vehicles/526')).build_date,
    '1981-04-05',
  );

  for (const name of readdirSync(folder, { recursive: true })) {
    assert.equal(statSync(join(folder, name)).mode & 0o077, 0, `${name} is for its owner only`);
  }
});

test('the demo is what it says, and can never become a club’s database', async (t) => {
  const folder = temporaryFolder();
  const { visitor, stop } = await serverFor(t, folder, { command: 'demo' });
  assert.equal((await visitor.read('/club')).demo, true);
  assert.equal((await visitor.get('/vehicles/1')).code, 'no_record');
  for (const number of [525, 10234, 20105]) {
    const { full_vin } = await visitor.read(`/vehicles/${number}`);
    assert.equal(full_vin[8], checkDigit(full_vin));
  }
  const { items } = await visitor.read('/locations');
  assert.deepEqual(
    [items.reduce((sum, { count }) => sum + count, 0), items.at(-1).country],
    [9000, 'Unknown'],
  );
  const signIn = async (login_id) => {
    const { body, code } = await visitor.post('/auth/login', { login_id, password: DEMO_PASSWORD });
    return code ?? body.status;
  };
  assert.deepEqual(
    await Promise.all(['harper', 'harding', 'novak', 'hardy', 'owner1'].map(signIn)),
    ['verified', 'verified', 'pending', 'suspended', 'wrong_credentials'],
  );
  await stop();

  assert.ok(!existsSync(join(folder, 'club.sqlite')));
  await assertRefused(runCommand(join(folder, 'demo'), ['serve']), /holds demo data/);
  await assertRefused(
    runCommand(folder, ['restore', join(folder, 'demo/club.sqlite')]),
    /holds demo data/,
  );
  await assertRefused(runCommand(join(folder, 'demo'), ['restore', FIXTURE]), /holds demo data/);

  // Made-up data is made again, whatever backups lie beside it.
  writeFileSync(join(folder, 'demo/club.sqlite'), '');
  const again = await startServer(folder, { command: 'demo' });
  t.after(() => again.stop());
  assert.equal((await clientFor(again.address).get('/vehicles/525')).status, 200);
  await eventually(() => again.output.includes(`Data folder: ${join(folder, 'demo')}\n`));
});
