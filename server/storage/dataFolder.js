import { existsSync, mkdirSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { MIGRATIONS } from '../migrations/index.js';
import { connect, migrate } from '../models/database.js';
import { inspectFile, lockFile } from '../models/files.js';
import { backUpBeforeMigration } from './backups.js';

export const databaseIn = (folder) => join(folder, 'club.sqlite');

export const hasBytes = (file) => statSync(file, { throwIfNoEntry: false })?.size > 0;

const inspect = (file) => {
  try {
    return inspectFile(file);
  } catch ({ code, message }) {
    throw Object.assign(new Error(`${file} cannot be read as a database: ${message}.`), { code });
  }
};

/** Missing, empty, or never migrated. An empty file is not opened: SQLite would delete its log. */
export const isBlank = (file) => {
  if (!hasBytes(file)) return true;
  const { foreign, migrations } = inspect(file);
  return !foreign && migrations.length === 0;
};

/** Looks at a database without changing it, and refuses one that this release must not open. */
export const examine = (file, { demo = false, migrations = MIGRATIONS } = {}) => {
  const state = inspect(file);
  const known = migrations.map(({ name }) => name);
  if (state.foreign) throw new Error(`${file} is not a database of this program.`);
  if (state.migrations.some((name) => !known.includes(name))) {
    throw new Error(`${file} is from a newer release: upgrade this program to open it.`);
  }
  if (state.demo && !demo) throw new Error(`${file} holds demo data, which a club cannot use.`);
  if (demo && !state.demo) throw new Error(`${file} is not a demo database.`);
  return { empty: state.migrations.length === 0, outdated: state.migrations.length < known.length };
};

/** Opens the database, creating it or bringing it up to date first. */
export const openDatabase = async (file, options = {}) => {
  mkdirSync(dirname(file), { recursive: true });
  if (existsSync(file)) {
    const { empty, outdated } = examine(file, options);
    if (outdated && !empty) await backUpBeforeMigration(file);
  }
  const db = connect(file);
  try {
    await migrate(db, options.migrations);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
};

/** One server, or one restore, at a time. Gives the function that lets go. */
export const claimFolder = (folder) => {
  mkdirSync(folder, { recursive: true });
  const release = lockFile(join(folder, 'server.lock'));
  if (!release) throw new Error(`A server is running on ${folder}: stop it first.`);
  return release;
};
