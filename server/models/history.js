import { isDeepStrictEqual } from 'node:util';
import { fullName } from '#rules';
import { now } from '../clock.js';
import { insertAll, readPage } from './queries.js';

/** The actor of what members do themselves. Their name is only linked, so that it can be erased. */
export const THE_MEMBER = '(the member)';

// A list shows this many of an entry's cars: renaming a country can touch thousands.
const NUMBERS_SHOWN = 10;

export const isSame = (a, b) => a === b || (typeof a === 'object' && isDeepStrictEqual(a, b));

/** The fields of `after` that differ from `before`, as `{before, after}`. */
export const difference = (before, after, fields = Object.keys(after)) => {
  const changed = { before: {}, after: {} };
  for (const field of fields) {
    if (isSame(before[field], after[field])) continue;
    changed.before[field] = before[field];
    changed.after[field] = after[field];
  }
  return changed;
};

export const lastEntry = async (db) => (await db('history').max({ seq: 'seq' }))[0].seq ?? 0;

/** Whether one of `actions` was recorded after the entry `seq`. */
export const hasSince = async (db, seq, actions) =>
  Boolean(await db('history').where('seq', '>', seq).whereIn('action', actions).first('seq'));

/** An entry is `{action, member_id?, vins?, before?, after?, note?}`. */
export const recordAll = async (db, actor, entries, insert = insertAll) => {
  const last = await lastEntry(db);
  const created_at = now();
  const rows = entries.map(({ action, member_id = null, before, after, note }, at) => ({
    seq: last + 1 + at,
    actor,
    action,
    member_id,
    created_at,
    before: before ? JSON.stringify(before) : null,
    after: after ? JSON.stringify(after) : null,
    note: note ?? null,
  }));
  const links = entries.flatMap(({ vins = [] }, at) =>
    [...new Set(vins)].map((vin_number) => ({ vin_number, history_seq: rows[at].seq })),
  );
  await insert(db, 'history', rows);
  await insert(db, 'history_vins', links);
};

export const record = (db, actor, entry) => recordAll(db, actor, [entry]);

/**
 * Records `entry` with what `changes` alter in `before`. A save that alters nothing leaves none.
 */
export const recordChange = async (db, actor, before, changes, entry) => {
  const changed = difference(before, changes);
  if (Object.keys(changed.after).length > 0) await record(db, actor, { ...entry, ...changed });
};

/** Keeps that something was done, by whom and when, but nothing about the person. */
export const eraseMember = (db, member_id) =>
  db('history')
    .where({ member_id })
    .update({ member_id: null, before: null, after: null, note: null });

const SLICE = 5000;

/**
 * Yields lists of `{vin_number, action, before, note}`, for each of `actions`, from the newest
 * back.
 */
export async function* changesToCars(db, actions) {
  const last = await lastEntry(db);
  for (let upTo = last; upTo > 0; upTo -= SLICE) {
    const rows = await db('history')
      .join('history_vins', 'history_seq', 'seq')
      .select('vin_number', 'action', 'before', 'note')
      .whereBetween('seq', [upTo - SLICE + 1, upTo])
      .whereIn('action', actions)
      .orderBy('seq', 'desc');
    yield rows.map((row) => ({ ...row, before: JSON.parse(row.before) }));
  }
}

export const list = async (db, { member_id, vin_number, cursor }) => {
  const query = db('history')
    .leftJoin('members', 'members.id', 'member_id')
    .select('history.*', 'first_name', 'last_name');
  if (member_id) query.where({ member_id });
  if (vin_number) {
    query.whereIn('history.seq', db('history_vins').select('history_seq').where({ vin_number }));
  }
  const { rows, next } = await readPage(query, { column: 'history.seq', descending: true, cursor });
  const items = [];
  for (const row of rows) {
    const { seq, actor, action, note, created_at } = row;
    items.push({
      id: seq,
      actor,
      action,
      note,
      created_at,
      member: row.member_id && { id: row.member_id, name: fullName(row) },
      before: JSON.parse(row.before),
      after: JSON.parse(row.after),
      vins: await db('history_vins')
        .where('history_seq', seq)
        .limit(NUMBERS_SHOWN)
        .pluck('vin_number'),
    });
  }
  return { items, next };
};
