import { insertAll } from './queries.js';

/** Notes that members, messages or administrators are gone, so that no restore brings them back. */
export const record = (db, ids, { by_member = false } = {}) =>
  insertAll(
    db,
    'deletions',
    ids.map((id) => ({ id, by_member })),
    'id',
  );

/** Deletes the rows of `query`, records them, and gives how many there were. */
export const deleteRows = async (db, query) => {
  await record(db, await query.clone().pluck('id'));
  return query.delete();
};
