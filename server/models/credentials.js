// What members sign in with. Kept apart from the member's record, which is sent to clients.
import { now } from '../clock.js';
import * as declinedRequests from './declinedRequests.js';

export const ACCOUNTS_PER_EMAIL = 3;

const COLUMNS = ['id', 'status', 'password_hash', 'reset_code_hash', 'reset_expires_at'];

export const find = (db, id) => db('members').where({ id }).first(COLUMNS);

/**
 * The accounts that a member ID or an e-mail address can mean, in the order to try them. Declined
 * requests come last, and have a `reason`.
 */
export const candidates = async (db, login) => {
  const match = { [login.includes('@') ? 'email_key' : 'login_id']: login };
  const accounts = await db('members')
    .select(COLUMNS)
    .where(match)
    .orderByRaw("case when status = 'verified' then 0 else 1 end, seq")
    .limit(ACCOUNTS_PER_EMAIL);
  const declined = await declinedRequests.matching(db, match, ACCOUNTS_PER_EMAIL);
  return [...accounts, ...declined].slice(0, ACCOUNTS_PER_EMAIL);
};

const NO_CODE = { reset_code_hash: null, reset_expires_at: null };

export const setPassword = (db, id, password_hash) =>
  db('members')
    .where({ id })
    .update({ password_hash, ...NO_CODE });

export const setResetCode = (db, id, reset_code_hash, reset_expires_at) =>
  db('members').where({ id }).update({ reset_code_hash, reset_expires_at });

export const clearExpired = (db) =>
  db('members').where('reset_expires_at', '<=', now()).update(NO_CODE);
