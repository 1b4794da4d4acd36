import { now } from '../clock.js';
import { eraseRows } from './scrubbing.js';

export const add = (db, { id, login_id, email, password_hash, reason, expires_at }) =>
  db('declined_requests').insert({
    id,
    login_id,
    email_key: email?.toLowerCase(),
    password_hash,
    reason,
    expires_at,
  });

/** The latest first, as `{id, password_hash, reason}`. */
export const matching = (db, match, most) =>
  db('declined_requests')
    .select('id', 'password_hash', 'reason')
    .where(match)
    .where('expires_at', '>', now())
    .orderBy('expires_at', 'desc')
    .limit(most);

export const removeFor = (db, email) =>
  eraseRows(db, db('declined_requests').where({ email_key: email?.toLowerCase() ?? '' }));

export const clearExpired = (db) =>
  eraseRows(db, db('declined_requests').where('expires_at', '<=', now()));

export const remove = (db, id) => eraseRows(db, db('declined_requests').where({ id }));
