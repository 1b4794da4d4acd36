import { now } from '../clock.js';
import { noteChange } from './changes.js';

export const add = (db, session) => db('sessions').insert(session);

export const find = (db, token_hash) =>
  db('sessions')
    .join('members', 'members.id', 'member_id')
    .where({ token_hash })
    .first('token_hash', 'member_id', 'expires_at', 'status');

export const extend = async (db, { member_id, token_hash }, expires_at) => {
  await db('sessions').where({ token_hash }).where('expires_at', '>', now()).update({ expires_at });
  await noteChange(db, 'member', member_id);
};

export const end = async (db, { member_id, token_hash }) => {
  await db('sessions').where({ token_hash }).delete();
  await noteChange(db, 'member', member_id);
};

export const endAll = async (db, member_id, { except = '' } = {}) => {
  await db('sessions').where({ member_id }).whereNot('token_hash', except).delete();
  await noteChange(db, 'member', member_id);
};

export const clearExpired = (db) => db('sessions').where('expires_at', '<=', now()).delete();
