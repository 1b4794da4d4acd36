// The database as a file: looking at one without changing it, copying it, and claiming it.
import Database from 'better-sqlite3';

const MINUTE_MS = 60_000;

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
    const minutes = database.pragma('user_version', { simple: true });
    const ours = tables.includes('knex_migrations');
    const migrations = ours ? values('select name from knex_migrations') : [];
    return {
      migrations,
      foreign: !ours && tables.length > 0,
      copiedAt: minutes ? new Date(minutes * MINUTE_MS).toISOString() : null,
      demo: ours && tables.includes('club') && values('select demo from club')[0] === 1,
    };
  });

/** SQLite's ways of saying that the file is at fault, and not the disk or a lock. */
export const isDamage = ({ code }) => /^SQLITE_(CORRUPT|NOTADB)/.test(code);

const passes = (file, check) =>
  reading(file, (database) => {
    // Up to 100 MB: a check goes back and forth between indexes and tables.
    database.pragma('cache_size = -100000');
    return database.pragma(`${check}(1)`, { simple: true }) === 'ok';
  });

/** Reads every page, and compares every index with its table. */
export const isIntact = (file) => passes(file, 'integrity_check');

/** A consistent copy in one file, whoever else is writing. Fails if either is damaged. */
export const copyDatabase = ({ from, to }) => {
  try {
    // A bad page can drop rows from a copy that is then sound. A bad index is copied as it is.
    if (passes(from, 'quick_check')) {
      reading(from, (database) => database.prepare('vacuum into ?').run(to));
      if (isIntact(to)) return;
    }
  } catch (error) {
    if (!isDamage(error)) throw error;
  }
  throw Object.assign(new Error(`${from} is damaged.`), { code: 'SQLITE_CORRUPT' });
};

/** Notes the time in a copy's header, since a file's name and date do not survive every journey. */
export const stampCopy = (file, time = Date.now()) => {
  const database = new Database(file, { fileMustExist: true });
  database.pragma(`user_version = ${Math.floor(time / MINUTE_MS)}`);
  database.close();
};

export const makeBackup = ({ from, to }) => {
  copyDatabase({ from, to });
  stampCopy(to);
};

/** The number in the last UPD reference that was issued. */
export const lastReference = (file) =>
  reading(file, (database) => {
    const counter = database.prepare("select seq from sqlite_sequence where name = 'updates'");
    return Number(counter.pluck().get()) || 0;
  });

/** Moves all that the write-ahead log holds into the file, which nobody else may have open. */
export const foldLog = (file) => {
  const database = new Database(file, { fileMustExist: true });
  try {
    database.pragma('locking_mode = EXCLUSIVE');
    database.pragma('synchronous = FULL');
    database.pragma('wal_checkpoint(TRUNCATE)');
  } catch (error) {
    if (!error.code?.startsWith('SQLITE_BUSY')) throw error;
    throw new Error(`Another program has ${file} open: try again when it ends.`);
  } finally {
    database.close();
  }
};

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
