import { RELEASABLE_FIELDS } from '#rules';
import { sortKey } from '../search/fold.js';
import { noteChange } from './changes.js';
import * as holdings from './holdings.js';
import { containing, countRows, insertAll, readPage } from './queries.js';

const OWN_COLUMNS = [
  'id',
  'login_id',
  'first_name',
  'last_name',
  'status',
  'released',
  'released_version',
  'to_confirm',
  ...RELEASABLE_FIELDS,
  'reminders',
  'proof',
  'left_at',
  'created_at',
];

const toRow = ({ vins, ...member }) => ({
  ...member,
  released: JSON.stringify(member.released),
  to_confirm: JSON.stringify(member.to_confirm),
  preferences: JSON.stringify(member.preferences),
  email_key: member.email?.toLowerCase() ?? null,
  sort_key: sortKey(member),
  search_text: `${member.login_id} ${member.email ?? ''}`.toLowerCase(),
});

const withVins = (rows, vinRows) => {
  const members = new Map();
  for (const row of rows) {
    row.released = JSON.parse(row.released);
    row.to_confirm = JSON.parse(row.to_confirm);
    row.preferences = JSON.parse(row.preferences);
    row.reminders = Boolean(row.reminders);
    row.vins = [];
    members.set(row.id, row);
  }
  for (const { member_id, vin_number } of vinRows) members.get(member_id)?.vins.push(vin_number);
  return members;
};

const vinsInOrder = (db) =>
  db('member_vins').select('member_id', 'vin_number').orderBy('vin_number');

/** Member records in the order of `ids`. They never include the password hash. */
export const findAll = async (db, ids) => {
  const members = withVins(
    await db('members').select(OWN_COLUMNS).whereIn('id', ids),
    await vinsInOrder(db).whereIn('member_id', ids),
  );
  return ids.map((id) => members.get(id)).filter(Boolean);
};

export const find = async (db, id) => (await findAll(db, [id]))[0];

/** Every member, whatever their status, with just enough to recognise them. */
export const roll = async (db) => {
  const rows = await db('members').select('id', 'first_name', 'last_name', 'email', 'status');
  const members = new Map(rows.map((row) => [row.id, { ...row, vins: [] }]));
  for (const { member_id, vin_number } of await vinsInOrder(db))
    members.get(member_id).vins.push(vin_number);
  return [...members.values()];
};

/**
 * The pending members with this address, or a claim to one of these cars. The latest come first.
 */
export const pendingLike = async (db, { email, vins }) => {
  const claimants = db('member_vins').select('member_id').whereIn('vin_number', vins);
  const ids = await db('members')
    .where({ status: 'pending' })
    .where((either) =>
      either.where({ email_key: email?.toLowerCase() ?? '' }).orWhereIn('id', claimants),
    )
    .orderBy('seq', 'desc')
    .pluck('id');
  return findAll(db, ids);
};

export const verifiedIds = (db) => db('members').where({ status: 'verified' }).pluck('id');

/** A pending member's cars are mere claims. */
export const ownedCars = ({ status, vins }) => (status === 'pending' ? [] : vins);

export const addAll = async (db, members) => {
  await insertAll(db, 'members', members.map(toRow));
  const vinRows = members.flatMap(({ id, vins, status }) =>
    vins.map((vin_number) => ({ member_id: id, vin_number, listed: status !== 'pending' })),
  );
  await insertAll(db, 'member_vins', vinRows);
  await holdings.startAll(
    db,
    members.flatMap((member) =>
      ownedCars(member).map((vin_number) => ({
        member_id: member.id,
        vin_number,
        started_at: member.created_at,
      })),
    ),
  );
  await insertAll(
    db,
    'changes',
    members.map(({ id }) => ({ kind: 'member', key: id })),
  );
};

const saveCars = async (db, before, after) => {
  const { id: member_id, status, vins } = after;
  const listed = status !== 'pending';
  await db('member_vins').where({ member_id }).delete();
  await insertAll(
    db,
    'member_vins',
    vins.map((vin_number) => ({ member_id, vin_number, listed })),
  );
  await holdings.endAllBut(db, member_id, ownedCars(after), listed ? 'sold' : 'mistake');
  const gained = ownedCars(after).filter((number) => !ownedCars(before).includes(number));
  await holdings.startAll(
    db,
    gained.map((vin_number) => ({ member_id, vin_number })),
  );
};

/** Saves `changes` over `member`, as read in this transaction, and gives the new record. */
export const update = async (db, member, changes) => {
  const changed = { ...member, ...changes };
  const { id, ...row } = toRow(changed);
  await db('members').where({ id }).update(row);
  if (changes.vins || changes.status) await saveCars(db, member, changed);
  await noteChange(db, 'member', id);
  return changed;
};

/** The back office's private notes. They are kept out of the record, which its member can read. */
export const notesOn = async (db, id) => (await db('members').where({ id }).first('notes')).notes;

export const remove = async (db, id) => {
  await holdings.endAllBut(db, id, [], 'deleted');
  await db('members').where({ id }).delete();
  await noteChange(db, 'member', id);
};

/** Everyone who holds or claims one of `numbers`. Only a pending member's is a mere claim. */
export const withNumbers = (db, numbers) =>
  db('member_vins')
    .join('members', 'members.id', 'member_id')
    .whereIn('vin_number', numbers)
    .select('vin_number', 'id', 'first_name', 'last_name', 'status');

// The status is checked here, since SQLite would otherwise walk every member who has it.
export const holdersOf = async (db, numbers) =>
  (await withNumbers(db, numbers)).filter(({ status }) => status !== 'pending');

export const verifiedOwnersOf = async (db, numbers) =>
  (await withNumbers(db, numbers)).filter(({ status }) => status === 'verified');

export const count = (db, status) => countRows(db('members').where({ status }));

/** A `search` keeps those with its `text` in their member ID or e-mail address, and the `named`. */
const matching = (db, { status, search, vin_number, without_car }, named = search?.idsNamed()) => {
  const query = db('members').select('id');
  if (without_car) query.whereNotIn('id', db('member_vins').select('member_id'));
  if (vin_number) query.whereIn('id', db('member_vins').select('member_id').where({ vin_number }));
  if (search)
    query.where((either) =>
      either.where(containing(search.text.toLowerCase())).orWhereIn('id', named),
    );
  // As an expression, the status cannot draw SQLite away from the index that gives the order.
  if (status) query.whereRaw(status === 'pending' ? 'status = ?' : "status || '' = ?", [status]);
  return query;
};

export const idsMatching = (db, filter) =>
  matching(db, filter).clearSelect().orderBy('sort_key').pluck('id');

/**
 * A page of a search, in name order. One letter fits thousands of names, so the matching addresses
 * are read first, and only the names that sort before the last of those are added.
 */
const searchPage = async (db, { search, ...filter }, paging) => {
  const byAddress = await readPage(matching(db, { search, ...filter }, []), paging);
  const [from, to] = [paging.cursor ?? '', byAddress.next];
  const named = search.idsNamed((key) => key > from && (!to || key <= to));
  const ids = [...byAddress.rows.map(({ id }) => id), ...named];
  const { rows, next } = await readPage(matching(db, filter).whereIn('id', ids), paging);
  return { rows, next: next ?? to };
};

/** The back office's list: waiting requests oldest first, anyone else by name. */
export const list = async (db, { cursor, ...filter }) => {
  const paging = { column: filter.status === 'pending' ? 'seq' : 'sort_key', cursor };
  const { rows, next } =
    filter.search && paging.column === 'sort_key'
      ? await searchPage(db, filter, paging)
      : await readPage(matching(db, filter), paging);
  return {
    items: await findAll(
      db,
      rows.map(({ id }) => id),
    ),
    next,
  };
};
