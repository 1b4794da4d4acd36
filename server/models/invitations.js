import { KNOWN_FIELDS, LIMITS } from '#rules';
import { DAY, fromNow, now } from '../clock.js';
import { fold, spellingsOfText } from '../search/fold.js';
import { bulkInsert } from './bulkInsert.js';
import { containing, countRows, inBatches, readPage } from './queries.js';
import { eraseRows } from './scrubbing.js';

/** All that an invitation says of its person, besides their cars. */
export const DETAILS = ['first_name', 'last_name', 'email', 'second_email', ...KNOWN_FIELDS];

const SHOWN = ['id', ...DETAILS, 'member_id', 'created_at', 'expires_at'];

/** Invitations from their rows, each with the cars that it still `vouches_for`. */
const withVouching = async (db, rows) => {
  const found = new Map();
  for (const row of rows) {
    found.set(row.id, {
      ...Object.fromEntries(SHOWN.map((column) => [column, row[column]])),
      vins: JSON.parse(row.vins),
      status: row.state === 'open' && row.expires_at <= now() ? 'expired' : row.state,
      vouches_for: [],
    });
  }
  await inBatches([...found.keys()], async (ids) => {
    const cars = await db('invited_cars').whereIn('invitation_id', ids).orderBy('vin_number');
    for (const car of cars) found.get(car.invitation_id).vouches_for.push(car.vin_number);
  });
  return [...found.values()];
};

const carWord = (number) => ` #${number} `;

const toRow = ({ vins, ...invitation }) => ({
  ...invitation,
  vins: JSON.stringify(vins),
  state: 'open',
  search_text: [
    invitation.first_name,
    invitation.last_name,
    invitation.email,
    invitation.second_email,
  ]
    .filter(Boolean)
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

const matching = (db, { status, this_week, words = [], vin_number }) => {
  const query = withStatus(db, status);
  // Using or revoking an invitation sets its expiry to that moment.
  if (this_week) query.whereBetween('expires_at', [fromNow(-7 * DAY), fromNow(7 * DAY)]);
  for (const word of vin_number ? [carWord(vin_number)] : words) query.where(containing(word));
  return query;
};

const read = async (db, query) => withVouching(db, await query);

export const count = (db, filter) => countRows(matching(db, filter));

export const find = async (db, id) => (await read(db, db('invitations').where({ id })))[0];

export const findOpen = async (db, code_hash) =>
  (await read(db, withStatus(db, 'open').where({ code_hash })))[0];

export const all = (db) => read(db, db('invitations').orderBy('seq'));

export const usedBy = (db, memberIds) =>
  read(db, withStatus(db, 'used').whereIn('member_id', memberIds));

/** Those that vouch for any of `numbers`, or would if they were reissued. */
export const forCars = (db, numbers) => {
  const ids = db('invited_cars').select('invitation_id').whereIn('vin_number', numbers);
  return read(db, db('invitations').whereIn('id', ids));
};

/** The unused ones that may have this last name or address. The caller compares them exactly. */
export const unusedLike = (db, { last_name, email }) =>
  read(
    db,
    db('invitations')
      .whereNot({ state: 'used' })
      .where((either) => {
        for (const word of [last_name, email].filter(Boolean).map(fold)) {
          either.orWhere(containing(word));
        }
      }),
  );

const reissuable = (db, filter) =>
  matching(db, filter).whereIn('id', db('invited_cars').select('invitation_id'));

export const allReissuable = (db, filter) => read(db, reissuable(db, filter).orderBy('seq'));

export const list = async (db, { cursor, ...filter }) => {
  const query = matching(db, filter).select('*');
  const { rows, next } = await readPage(query, { column: 'seq', descending: true, cursor });
  const items = await withVouching(db, rows);
  return { items, next, reissuable: await countRows(reissuable(db, filter)) };
};

/** Adds open invitations, or opens them again. Each becomes the one that vouches for its cars. */
export const saveAll = async (db, invitations) => {
  await bulkInsert(db, 'invitations', invitations.map(toRow), 'id');
  const cars = invitations.flatMap(({ id, vins }) =>
    vins.map((vin_number) => ({ vin_number, invitation_id: id })),
  );
  await bulkInsert(db, 'invited_cars', cars, 'vin_number');
};

export const stopVouching = (db, numbers) =>
  db('invited_cars').whereIn('vin_number', numbers).delete();

/** Ends one for good. It stays with the member whom it turned out to be for, and goes with them. */
export const end = async (db, id, state, member_id) => {
  const unknown = Object.fromEntries(KNOWN_FIELDS.map((field) => [field, null]));
  await db('invited_cars').where({ invitation_id: id }).delete();
  await db('invitations')
    .where({ id })
    .update({ ...unknown, state, member_id, expires_at: now() });
};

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

export const remove = (db, id) => eraseRows(db, db('invitations').where({ id }));
