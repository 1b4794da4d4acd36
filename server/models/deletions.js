import { digest } from '../tokens.js';
import { insertAll } from './queries.js';

/** Notes that members, messages or administrators are gone, so that no restore brings them back. */
export const record = (db, ids, { by_member = false } = {}) =>
  insertAll(
    db,
    'deletions',
    ids.map((id) => ({ id: digest(id), by_member })),
    'id',
  );

/** Deletes the rows of `query`, records them, and gives how many there were. */
export const deleteRows = async (db, query) => {
  await record(db, await query.clone().pluck('id'));
  return query.delete();
};

export const forget = (db, id) =>
  db('deletions')
    .where({ id: digest(id) })
    .delete();

/** Gives a function from an id to the record of its deletion, if there is one. */
export const loadAll = async (db) => {
  const rows = new Map((await db('deletions')).map((row) => [row.id, row]));
  return (id) => rows.get(digest(id));
};
