// Messages that wait for a car's owner, and the ways in and out of waiting. A reply is to a person,
// so it never waits.
import { now } from '../clock.js';
import { deleteRows } from './deletions.js';
import { lastArrival } from './messages.js';
import { countRows } from './queries.js';

export const HELD = {
  state: 'held',
  recipient_member_id: null,
  holding_id: null,
  delivered_at: null,
  arrival: null,
  read_at: null,
};

const held = (db) => db('messages').where({ state: 'held' });

/** They go to the top of the inbox, in the order they were written. */
export const deliver = async (db, numbers, recipient_member_id) =>
  held(db)
    .whereIn('target_vin', numbers)
    .update({
      state: 'delivered',
      recipient_member_id,
      holding_id: db('holdings')
        .select('id')
        .where({ vin_number: db.ref('target_vin'), end_reason: null }),
      delivered_at: now(),
      arrival: db.raw('? + seq', [await lastArrival(db, recipient_member_id)]),
    });

/**
 * Holds again, unread, the messages of a holding, and gives how many there were. Those from a
 * sender who was verified in error are withdrawn, as that sender's other held messages were.
 */
export const holdAgain = async (db, holding_id) => {
  const arrived = () => db('messages').where({ holding_id });
  const unvetted = db('members').where({ id: db.ref('sender_member_id'), status: 'pending' });
  const withdrawn = await deleteRows(db, arrived().whereExists(unvetted));
  return withdrawn + (await arrived().update(HELD));
};

export const sendersTo = (db, numbers) =>
  held(db).whereIn('target_vin', numbers).distinct().pluck('sender_member_id');

/** Deletes the held messages that fit `match`. Gives how many. */
export const withdraw = (db, match) => deleteRows(db, held(db).where(match));

export const count = (db) => countRows(held(db));

export const countByVin = async (db, numbers) => {
  const rows = await held(db)
    .whereIn('target_vin', numbers)
    .groupBy('target_vin')
    .select('target_vin')
    .count({ count: '*' });
  return new Map(rows.map(({ target_vin, count }) => [target_vin, Number(count)]));
};
