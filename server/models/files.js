// The database as a file: looking at one without changing it, copying it, and claiming it.
import Database from 'better-sqlite3';

const reading = (file, look) => {
  const database = new Database(file, { readonly: true, fileMustExist: true });
  try {
    // Each page is read once, so a large cache would only cost memory.
    database.pragma('cache_size = -1000');
    return look(database);
  } finally {
    database.close();
  }
};

export const inspectFile = (file) =>
  reading(file, (database) => {
    const values = (sql) => database.prepare(sql).pluck().all();
    const tables = values("select name from sqlite_master where type = 'table'");
    const ours = tables.includes('knex_migrations');
    const migrations = ours ? values('select name from knex_migrations') : [];
    return {
      migrations,
      foreign: !ours && tables.length > 0,
      demo: ours && tables.includes('club') && values('select demo from club')[0] === 1,
    };
  });

export const isIntact = (file) =>
  reading(file, (database) => database.pragma('integrity_check(1)', { simple: true }) === 'ok');

/** A consistent copy in one file, whoever else is writing. */
export const copyDatabase = ({ from, to }) =>
  reading(from, (database) => void database.prepare('vacuum into ?').run(to));

/**
 * Takes an exclusive lock on `file`, which the system frees even after `kill -9`.
 * Gives the function that frees it, or null when another process has it.
 */
export const lockFile = (file) => {
  const database = new Database(file, { timeout: 0 });
  try {
    database.pragma('journal_mode = MEMORY');
    database.exec('begin exclusive');
    return () => database.close();
  } catch (error) {
    database.close();
    if (error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
};
