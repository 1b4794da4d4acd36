export const exists = async (db, blocker_id, blocked_id) =>
  Boolean(await db('blocks').where({ blocker_id, blocked_id }).first());

export const add = (db, blocker_id, blocked_id) =>
  db('blocks').insert({ blocker_id, blocked_id }).onConflict().ignore();

export const remove = (db, blocker_id, blocked_id) =>
  db('blocks').where({ blocker_id, blocked_id }).delete();

export const blockedBy = (db, blocker_id) =>
  db('blocks')
    .join('members', 'id', 'blocked_id')
    .where({ blocker_id })
    .orderBy('sort_key')
    .select('id', 'first_name', 'last_name');
