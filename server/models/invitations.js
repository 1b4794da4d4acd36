import { LIMITS } from '#rules';
import { DAY, fromNow, now } from '../clock.js';
import { spellingsOfText } from '../search/fold.js';
import { insertAll, readPage } from './queries.js';
import { eraseRows } from './scrubbing.js';

const fromRow = (row) => {
  const { id, first_name, last_name, email, state, member_id, created_at, expires_at } = row;
  const status = state === 'open' && expires_at <= now() ? 'expired' : state;
  return {
    id,
    first_name,
    last_name,
    email,
    vins: JSON.parse(row.vins),
    status,
    member_id,
    created_at,
    expires_at,
  };
};

const carWord = (number) => ` #${number} `;

const toRow = ({ vins, ...invitation }) => ({
  ...invitation,
  vins: JSON.stringify(vins),
  state: 'open',
  search_text: [invitation.first_name, invitation.last_name, invitation.email ?? '']
    .flatMap(spellingsOfText)
    .concat(vins.map(carWord))
    .join(' '),
});

const withStatus = (db, status) => {
  const query = db('invitations');
  if (!status) return query;
  if (status === 'used' || status === 'revoked') return query.where({ state: status });
  return query.where({ state: 'open' }).where('expires_at', status === 'open' ? '>' : '<=', now());
};

const first = async (query) => {
  const row = await query.first();
  return row && fromRow(row);
};

export const find = (db, id) => first(db('invitations').where({ id }));

export const findOpen = (db, code_hash) => first(withStatus(db, 'open').where({ code_hash }));

export const all = async (db, status) => (await withStatus(db, status).orderBy('seq')).map(fromRow);

export const usedBy = async (db, memberIds) =>
  (await db('invitations').whereIn('member_id', memberIds)).map(fromRow);

export const list = async (db, { status, words = [], vin_number, cursor }) => {
  const query = withStatus(db, status).select('*');
  for (const word of vin_number ? [carWord(vin_number)] : words) {
    query.whereRaw("search_text like ? escape '!'", [`%${word.replace(/[!%_]/g, '!$&')}%`]);
  }
  const { rows, next } = await readPage(query, { column: 'seq', descending: true, cursor });
  return { items: rows.map(fromRow), next };
};

/** Adds open invitations, or opens them again with the same id. */
export const saveAll = (db, invitations) =>
  insertAll(db, 'invitations', invitations.map(toRow), 'id');

export const markUsed = (db, id, member_id) =>
  db('invitations').where({ id }).update({ state: 'used', member_id });

export const revoke = (db, id) =>
  db('invitations').where({ id }).update({ state: 'revoked', expires_at: now() });

export const expireAll = (db) => withStatus(db, 'open').update({ expires_at: now() });

/** A used one stays for as long as its member does. */
export const clearExpired = (db) =>
  eraseRows(
    db,
    db('invitations')
      .whereNot({ state: 'used' })
      .where('expires_at', '<=', fromNow(-LIMITS.endedInvitationDays * DAY)),
  );
