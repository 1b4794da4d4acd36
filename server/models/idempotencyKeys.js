import { now } from '../clock.js';

export const find = (db, key) => db('idempotency_keys').where({ key }).first();

export const add = (db, row) => db('idempotency_keys').insert(row);

export const clearExpired = (db) =>
  db('idempotency_keys').where('expires_at', '<=', now()).delete();
