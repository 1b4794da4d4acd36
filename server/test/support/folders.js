// Data folders in the states that a club can find them in.
import assert from 'node:assert/strict';
import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { databaseIn, openDatabase } from '../../storage/dataFolder.js';
import { casePath, clientFor, PASSWORD, startServer, temporaryFolder } from './index.js';

export const FIXTURE = casePath('release-1.0.0.sqlite');
export const ADMINISTRATOR = { login_id: 'registrar', password: PASSWORD };

export const fixtureFolder = (sql = '', fixture = FIXTURE) => {
  const folder = temporaryFolder();
  copyFileSync(fixture, databaseIn(folder));
  new Database(databaseIn(folder)).exec(sql).close();
  return folder;
};

/** A club that needs no migration, and a file where its backup folder should be. */
export const folderThatFailsBackups = async () => {
  const folder = fixtureFolder();
  await (await openDatabase(databaseIn(folder))).destroy();
  rmSync(join(folder, 'backups'), { recursive: true, force: true });
  writeFileSync(join(folder, 'backups'), '');
  return folder;
};

export const openOffice = async (t, folder, options) => {
  const server = await startServer(folder, options);
  t.after(() => server.stop());
  const { body } = await clientFor(server.address).post('/admin/login', ADMINISTRATOR);
  return { ...server, office: clientFor(server.address, body.access_token) };
};

export const assertRefused = async (command, reason) => {
  const { code, output } = await command;
  assert.equal(code, 1, output);
  assert.match(output, reason);
  assert.doesNotMatch(output, /\n +at /);
  return output;
};

export const valueIn = (file, sql) => {
  const database = new Database(file, { readonly: true });
  try {
    return database.prepare(sql).pluck().get();
  } finally {
    database.close();
  }
};

const changePage = (file, name, change) => {
  const page = valueIn(file, `select rootpage from sqlite_master where name = '${name}'`);
  const size = valueIn(file, 'pragma page_size');
  const bytes = readFileSync(file);
  change(bytes.subarray((page - 1) * size, page * size));
  writeFileSync(file, bytes);
};

/** One bit in an index: the database still opens and answers. */
export const damageIndex = (file) =>
  changePage(file, 'members_email_key_index', (page) => (page[page.lastIndexOf('@') + 1] ^= 1));

/** A page that counts one row too few, in a table that has no index to miss it. */
export const damageTable = (file) => changePage(file, 'vehicles', (page) => page[4]--);

export const backupsIn = (folder) => readdirSync(join(folder, 'backups')).sort();

export const dailyOf = (day) => `${day}T000000000Z-daily.sqlite`;

/** Puts copies of the fixture in the backup folder, and gives their paths. */
export const addBackups = (folder, names) => {
  mkdirSync(join(folder, 'backups'), { recursive: true });
  const paths = names.map((name) => join(folder, 'backups', name));
  for (const path of paths) copyFileSync(FIXTURE, path);
  return paths;
};

/** Runs a command that the system refuses any write past `blocks` of 512 bytes into a file. */
export const withFileLimit = (blocks, redirect = '') => ({
  through: ['sh', '-c', `ulimit -f ${blocks}; exec "$0" "$@" ${redirect}`],
});
