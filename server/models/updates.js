import { ADD_CAR, fullName, LIMITS, REPORT } from '#rules';
import { DAY } from '../clock.js';
import { countRows, readAllowance, readPage } from './queries.js';

const withPeople = (db) =>
  db('updates')
    .leftJoin({ author: 'members' }, 'author.id', 'member_id')
    .leftJoin({ reported: 'members' }, 'reported.id', 'reported_member_id')
    .leftJoin('messages', 'messages.id', 'reported_message_id')
    .select('updates.*', 'author.first_name', 'author.last_name', 'sender_vin', {
      reported_first: 'reported.first_name',
      reported_last: 'reported.last_name',
      reported_status: 'reported.status',
    });

/** An update as its own member sees it. A report says nothing of the member who was reported. */
const ownView = ({ seq, id, type, vin_number, text, status, reply, unseen, created_at }) => ({
  id,
  reference: `UPD-${String(seq).padStart(4, '0')}`,
  type,
  vin_number: type === REPORT ? null : vin_number,
  text,
  status,
  reply: type === REPORT ? null : reply,
  unseen: Boolean(unseen),
  created_at,
});

const fromRow = (row) => ({
  ...ownView(row),
  ...(row.type === REPORT && { vin_number: row.sender_vin }),
  reply: row.reply,
  member_id: row.member_id,
  member_name: row.member_id && fullName(row),
  reported_text: row.reported_text,
  reported_member: row.reported_member_id && {
    id: row.reported_member_id,
    name: fullName({ first_name: row.reported_first, last_name: row.reported_last }),
    status: row.reported_status,
  },
});

const first = async (query) => {
  const row = await query.first();
  return row && fromRow(row);
};

export const find = (db, id) => first(withPeople(db).where('updates.id', id));

/** The member's first report of a message; with a `reason`, the one that gave it. */
export const findReport = (db, member_id, reported_message_id, reason) =>
  first(
    withPeople(db)
      .where({ member_id, reported_message_id, ...(reason && { text: reason }) })
      .orderBy('updates.seq'),
  );

/** Open ones are a queue, oldest first; any other list is newest first. */
export const list = async (db, { status, cursor }) => {
  const query = withPeople(db).where(status ? { 'updates.status': status } : {});
  const descending = status !== 'open';
  const { rows, next } = await readPage(query, { column: 'updates.seq', descending, cursor });
  return { items: rows.map(fromRow), next };
};

export const add = (db, update) => db('updates').insert(update);

/** A member's own, newest first, with how many of all theirs are `unseen`. */
export const listOwn = async (db, member_id, { cursor, ...filter }) => {
  const query = db('updates')
    .select('*')
    .where({ member_id, ...filter });
  const { rows, next } = await readPage(query, { column: 'seq', descending: true, cursor });
  const unseen = await countRows(db('updates').where({ member_id, unseen: true }));
  return { items: rows.map(ownView), next, unseen };
};

export const change = (db, id, changes) => db('updates').where({ id }).update(changes);

export const markSeen = (db, member_id, ids) =>
  db('updates').where({ member_id }).whereIn('id', ids).update({ unseen: false });

/** A request for a car holds the member's proof, and the office's reply may name them. */
export const eraseMember = async (db, member_id) => {
  await db('updates').where({ member_id, type: ADD_CAR }).delete();
  await db('updates').where({ member_id }).update({ reply: null });
};

export const countOpen = (db) => countRows(db('updates').where({ status: 'open' }));

export const allowance = (db, member_id) =>
  readAllowance(db('updates').where({ member_id }), LIMITS.updatesPerDay, DAY);
