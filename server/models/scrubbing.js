// Deleting a row leaves traces of it: in the log and, even with secure_delete, in the unused part
// of a page that was once rearranged. Only writing the file anew removes them all.
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';

const LOG_WAIT_MS = 20_000;

/** Call in the transaction that erases a person's details. */
export const requestScrub = (db) => db('club').increment('unscrubbed');

/** Deletes the rows of `query`, which hold people's details. */
export const eraseRows = async (db, query) => {
  if (await query.delete()) await requestScrub(db);
};

export const scrubIsDue = async (db) => (await db('club').first('unscrubbed')).unscrubbed > 0;

/**
 * A scrub puts the whole file in the log. A write on `db` during `work` must not be the one to copy
 * that back, since lookups would wait for it.
 */
export const withoutCheckpoints = async (db, work) => {
  const [{ wal_autocheckpoint: pages }] = await db.raw('pragma wal_autocheckpoint');
  await db.raw('pragma wal_autocheckpoint = 0');
  await work().finally(() => db.raw(`pragma wal_autocheckpoint = ${pages}`));
};

/** SQLite waits for readers and writers, but gives up at once while the server has a checkpoint. */
const emptyLog = async (database) => {
  const deadline = Date.now() + LOG_WAIT_MS;
  while (database.pragma('wal_checkpoint(TRUNCATE)')[0].busy) {
    if (Date.now() > deadline) throw new Error('The log is in use.');
    await sleep(10);
  }
};

/** Slow on a large database, so it belongs in a process of its own. */
export const scrubFile = async (file) => {
  const database = new Database(file, { fileMustExist: true });
  try {
    database.pragma('synchronous = FULL');
    const erasures = database.prepare('select unscrubbed from club').pluck().get();
    // First as well, since that takes no time and is nearly always enough.
    await emptyLog(database);
    // Written anew, a damaged file could lose rows and still pass every later check.
    if (database.pragma('quick_check(1)', { simple: true }) !== 'ok') {
      throw new Error('The database is damaged.');
    }
    database.exec('vacuum');
    await emptyLog(database);
    database.prepare('update club set unscrubbed = unscrubbed - ?').run(erasures);
  } finally {
    database.close();
  }
};
