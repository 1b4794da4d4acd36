// Takes an erased person's details out of the database's files.
import { runInChildProcess } from '../childProcess.js';
import { today } from '../clock.js';
import { transact } from '../models/database.js';
import { claimRewrite, countErasures, emptyLog, withoutCheckpoints } from '../models/scrubbing.js';

const SCRUBBING = new URL('../models/scrubbing.js', import.meta.url);

/**
 * Gives a function to call now and then. It empties the log if anyone was erased since it last did.
 */
export const logEmptier = (db) => {
  let emptiedAt = 0;
  return async () => {
    const erasures = await countErasures(db);
    if (erasures !== emptiedAt && (await emptyLog(db))) emptiedAt = erasures;
  };
};

/** Writes the file anew if anyone was erased, but only once a day, since writes wait for that. */
export const rewriteDaily = async (db, file) => {
  if (!(await transact(db, (trx) => claimRewrite(trx, today())))) return;
  await withoutCheckpoints(db, () => runInChildProcess(SCRUBBING, 'rewriteFile', file));
};
