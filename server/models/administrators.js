import { now } from '../clock.js';
import { deleteRows } from './deletions.js';

export const all = (db) =>
  db('administrators').select('id', 'login_id', 'created_at', 'signed_in_at').orderBy('login_id');

export const find = (db, match) => db('administrators').where(match).first();

export const add = (db, administrator) => db('administrators').insert(administrator);

export const remove = (db, id) => deleteRows(db, db('administrators').where({ id }));

/** Also ends their reset code and their sessions, but for the one in `except`. */
export const setPassword = async (db, id, password_hash, { except = '' } = {}) => {
  await db('administrators').where({ id }).update({ password_hash, reset_code_hash: null });
  await db('administrator_sessions')
    .where({ administrator_id: id })
    .whereNot('token_hash', except)
    .delete();
};

export const setResetCode = (db, id, reset_code_hash, reset_expires_at) =>
  db('administrators').where({ id }).update({ reset_code_hash, reset_expires_at });

export const findByResetCode = (db, login_id, reset_code_hash) =>
  db('administrators')
    .where({ login_id, reset_code_hash })
    .where('reset_expires_at', '>', now())
    .first();

export const addSession = async (db, session) => {
  await db('administrator_sessions').insert(session);
  await db('administrators')
    .where({ id: session.administrator_id })
    .update({ signed_in_at: now() });
};

export const findSession = (db, token_hash) =>
  db('administrator_sessions')
    .join('administrators', 'id', 'administrator_id')
    .where({ token_hash })
    .where('expires_at', '>', now())
    .first('id', 'login_id', 'token_hash');

export const endSession = (db, token_hash) =>
  db('administrator_sessions').where({ token_hash }).delete();

export const clearExpired = (db) =>
  db('administrator_sessions').where('expires_at', '<=', now()).delete();
