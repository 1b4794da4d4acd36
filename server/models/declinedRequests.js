import { now } from '../clock.js';
import { eraseRows } from './scrubbing.js';

/** Copies what a member signs in with, so call it before they are erased. */
export const add = async (db, id, { reason, expires_at }) => {
  const kept = await db('members')
    .where({ id })
    .first('id', 'login_id', 'email_key', 'password_hash');
  await db('declined_requests').insert({ ...kept, reason, expires_at });
};

/** The latest first, as `{id, password_hash, reason}`. */
export const matching = (db, match, most) =>
  db('declined_requests')
    .select('id', 'password_hash', 'reason')
    .where(match)
    .where('expires_at', '>', now())
    .orderBy('expires_at', 'desc')
    .limit(most);

export const remove = (db, id) => eraseRows(db, db('declined_requests').where({ id }));

export const clearExpired = (db) =>
  eraseRows(db, db('declined_requests').where('expires_at', '<=', now()));
