// Messages that wait for a car's owner, and the ways in and out of waiting. A reply is to a person,
// so it never waits.
import { now } from '../clock.js';
import { lastArrival } from './messages.js';
import { countRows } from './queries.js';

const HELD = {
  state: 'held',
  recipient_member_id: null,
  delivered_at: null,
  arrival: null,
  read_at: null,
};

const held = (db) => db('messages').where({ state: 'held' });

/** What a member got as a car's owner. With null for the member, what erased ones got. */
const receivedBy = (db, recipient_member_id) =>
  db('messages').where({ recipient_member_id, state: 'delivered', reply_to: null });

const countByVin = async (query) => {
  const rows = await query.groupBy('target_vin').select('target_vin').count({ count: '*' });
  return new Map(rows.map(({ target_vin, count }) => [target_vin, Number(count)]));
};

/** They go to the top of the inbox, in the order they were written. */
export const deliver = async (db, numbers, recipient_member_id) =>
  held(db)
    .whereIn('target_vin', numbers)
    .update({
      state: 'delivered',
      recipient_member_id,
      delivered_at: now(),
      arrival: db.raw('? + seq', [await lastArrival(db, recipient_member_id)]),
    });

/** Holds again, unread, what `recipientId` received for `numbers`. Gives how many. */
export const holdAgain = (db, recipientId, numbers) =>
  receivedBy(db, recipientId).whereIn('target_vin', numbers).update(HELD);

/** Deletes the held messages that fit `match`. Gives how many. */
export const withdraw = (db, match) => held(db).where(match).delete();

export const count = (db) => countRows(held(db));

export const countHeldByVin = (db, numbers) => countByVin(held(db).whereIn('target_vin', numbers));

export const countStrandedByVin = (db, numbers) =>
  countByVin(receivedBy(db, null).whereIn('target_vin', numbers));

export const countReceivedByVin = (db, memberId) => countByVin(receivedBy(db, memberId));
