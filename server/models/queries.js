import { LIMITS } from '#rules';

// SQLite takes at most 500 rows in one of Knex's inserts.
const BATCH = 500;

export const inBatches = async (rows, save) => {
  for (let at = 0; at < rows.length; at += BATCH) await save(rows.slice(at, at + BATCH));
};

export const insertAll = (db, table, rows) => inBatches(rows, (batch) => db(table).insert(batch));

export const countRows = async (query) => Number((await query.count({ rows: '*' }))[0].rows);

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
    .where('created_at', '>', new Date(Date.now() - window).toISOString())
    .orderBy('created_at', 'desc')
    .limit(most)
    .pluck('created_at');
  const left = most - times.length;
  const liftsAt = left > 0 ? null : new Date(Date.parse(times.at(-1)) + window).toISOString();
  return { left, liftsAt };
};
