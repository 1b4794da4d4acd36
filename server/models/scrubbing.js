// secure_delete overwrites a deleted row, but copies of it can stay in two places: in the log,
// until that is emptied, and in the unused part of a page that was once rearranged, until a
// rewrite.
import Database from 'better-sqlite3';

/** Call in the transaction that erases a person's details. */
export const requestScrub = (db) => db('club').increment('erasures');

/** Deletes the rows of `query`, which hold people's details. */
export const eraseRows = async (db, query) => {
  if (await query.delete()) await requestScrub(db);
};

export const countErasures = async (db) => (await db('club').first('erasures')).erasures;

/** False if another program is using the log. The server's connection does not wait for that. */
export const emptyLog = async (db) => !(await db.raw('pragma wal_checkpoint(TRUNCATE)'))[0].busy;

/** True if there is something to scrub and `day` has had no rewrite. That day then has one. */
export const claimRewrite = async (db, day) =>
  (await db('club')
    .where('erasures', '>', db.ref('erasures_rewritten'))
    .whereRaw("coalesce(rewritten_on, '') <> ?", day)
    .update({ rewritten_on: day })) > 0;

/**
 * A rewrite puts the whole file in the log. A write on `db` during `work` must not be the one to
 * copy that back, since lookups would wait for it.
 */
export const withoutCheckpoints = async (db, work) => {
  const [{ wal_autocheckpoint: pages }] = await db.raw('pragma wal_autocheckpoint');
  await db.raw('pragma wal_autocheckpoint = 0');
  await work().finally(() => db.raw(`pragma wal_autocheckpoint = ${pages}`));
};

/** Slow on a large database, so it belongs in a process of its own. */
export const rewriteFile = (file) => {
  const database = new Database(file, { fileMustExist: true });
  try {
    database.pragma('synchronous = FULL');
    const erasures = database.prepare('select erasures from club').pluck().get();
    // The file is checked first, since rewriting a damaged one could lose rows without a trace.
    if (database.pragma('quick_check(1)', { simple: true }) !== 'ok') {
      throw new Error('The database is damaged.');
    }
    database.exec('vacuum');
    database.prepare('update club set erasures_rewritten = ?').run(erasures);
    database.pragma('wal_checkpoint(PASSIVE)');
  } finally {
    database.close();
  }
};
