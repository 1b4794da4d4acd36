import { setImmediate as letOthersRun } from 'node:timers/promises';
import { LIMITS } from '#rules';
import { fromNow, now } from '../clock.js';

const BATCH = 500;

/** Between batches, lookups are answered and a signal to stop is heard. */
export const inBatches = async (rows, save) => {
  for (let at = 0; at < rows.length; at += BATCH) {
    if (at > 0) await letOthersRun();
    await save(rows.slice(at, at + BATCH));
  }
};

/** Inserts `rows` inside a transaction; with `key`, over any that exist. */
export const insertAll = (trx, table, rows, key) =>
  inBatches(rows, (batch) => {
    const insert = trx(table).insert(batch);
    return key ? insert.onConflict(key).merge() : insert;
  });

export const countRows = async (query) => Number((await query.count({ rows: '*' }))[0].rows);

/** A condition: `search_text` has `text` in it, where % and _ stand for themselves. */
export const containing = (text) => (query) =>
  query.whereRaw("search_text like ? escape '!'", [`%${text.replace(/[!%_]/g, '!$&')}%`]);

/** One page in the order of a unique column. Rows added or removed meanwhile shift nothing. */
export const readPage = async (query, { column, descending = false, cursor }) => {
  if (cursor !== undefined) query.where(column, descending ? '<' : '>', cursor);
  const rows = await query
    .select({ position: column })
    .orderBy(column, descending ? 'desc' : 'asc')
    .limit(LIMITS.page + 1);
  return {
    rows: rows.slice(0, LIMITS.page),
    next: rows.length > LIMITS.page ? rows[LIMITS.page - 1].position : null,
  };
};

/** How many more rows fit under `most` in the last `window` ms and, if none, when one will. */
export const readAllowance = async (query, most, window) => {
  const times = await query
    .where('created_at', '>', fromNow(-window))
    // A row from the future was stamped before the clock was put back.
    .where('created_at', '<=', now())
    .orderBy('created_at', 'desc')
    .limit(most)
    .pluck('created_at');
  const left = most - times.length;
  const liftsAt = left > 0 ? null : new Date(Date.parse(times.at(-1)) + window).toISOString();
  return { left, liftsAt };
};
