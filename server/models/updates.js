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

const fromRow = (row) => {
  const { id, member_id, type, vin_number, text, status, created_at, reported_text } = row;
  return {
    id,
    member_id,
    type,
    vin_number: type === REPORT ? row.sender_vin : vin_number,
    text,
    status,
    created_at,
    reported_text,
    reference: `UPD-${String(row.seq).padStart(4, '0')}`,
    member_name: member_id && fullName(row),
    reported_member: row.reported_member_id && {
      id: row.reported_member_id,
      name: fullName({ first_name: row.reported_first, last_name: row.reported_last }),
      status: row.reported_status,
    },
  };
};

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

export const setStatus = (db, id, status) => db('updates').where({ id }).update({ status });

/** Their text is the member's proof of ownership. */
export const removeCarRequests = (db, member_id) =>
  db('updates').where({ member_id, type: ADD_CAR }).delete();

export const countOpen = (db) => countRows(db('updates').where({ status: 'open' }));

export const allowance = (db, member_id) =>
  readAllowance(db('updates').where({ member_id }), LIMITS.updatesPerDay, DAY);
