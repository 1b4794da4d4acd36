import { insertAll } from './queries.js';

export const record = (db, member_id, fields, version) =>
  insertAll(
    db,
    'withdrawals',
    fields.map((field) => ({ member_id, field, version })),
    ['member_id', 'field'],
  );

/** The fields that were withdrawn after `version`. */
export const since = (db, member_id, version) =>
  db('withdrawals').where({ member_id }).where('version', '>', version).pluck('field');
