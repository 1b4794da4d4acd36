// A holding is one member's time as the listed owner of one car. members.js starts and ends them.
import { fullName } from '#rules';
import { now } from '../clock.js';
import { insertAll } from './queries.js';

const open = (db) => db('holdings').whereNull('end_reason');

/** `cars` are `{member_id, vin_number}`, with a `started_at` unless they start now. */
export const startAll = (db, cars) =>
  insertAll(
    db,
    'holdings',
    cars.map((car) => ({ started_at: now(), ...car })),
  );

/** Ends the member's holdings, but for those of the cars in `kept`. */
export const endAllBut = (db, member_id, kept, end_reason) =>
  open(db)
    .where({ member_id })
    .whereNotIn('vin_number', kept)
    .update({ ended_at: now(), end_reason });

export const noteTransfer = (db, vin_number, taken_from) =>
  open(db).where({ vin_number }).update({ taken_from });

export const markMistake = (db, id) =>
  db('holdings').where({ id }).update({ end_reason: 'mistake' });

/** The present holdings of those `numbers` that have a holder. */
export const present = (db, numbers) => open(db).whereIn('vin_number', numbers);

/** The member's last holding of a car, whether or not it has ended. */
export const latest = (db, member_id, vin_number) =>
  db('holdings').where({ member_id, vin_number }).orderBy('id', 'desc').first();

/** A holding whose member was deleted. If they had sold the car, its messages stay theirs. */
export const isStranded = ({ member_id, end_reason }) => !member_id && end_reason !== 'sold';

const person = (id, first_name, last_name, status) =>
  id && { id, name: fullName({ first_name, last_name }), status };

/** Newest first, each with its people and the number of its messages. */
const describe = async (db, column, values) => {
  const rows = await db('holdings')
    .leftJoin({ holder: 'members' }, 'holder.id', 'member_id')
    .leftJoin({ earlier: 'members' }, 'earlier.id', 'taken_from')
    .select('holdings.*', 'holder.first_name', 'holder.last_name', 'holder.status', {
      earlier_first: 'earlier.first_name',
      earlier_last: 'earlier.last_name',
      earlier_status: 'earlier.status',
      messages: db('messages').count('*').where('holding_id', db.ref('holdings.id')),
    })
    .whereIn(column, values)
    .orderBy('holdings.id', 'desc');
  return rows.map((row) => ({
    id: row.id,
    vin_number: row.vin_number,
    member_id: row.member_id,
    member: person(row.member_id, row.first_name, row.last_name, row.status),
    taken_from: person(row.taken_from, row.earlier_first, row.earlier_last, row.earlier_status),
    started_at: row.started_at,
    ended_at: row.ended_at,
    end_reason: row.end_reason,
    messages: Number(row.messages),
  }));
};

export const ofCars = (db, numbers) => describe(db, 'vin_number', numbers);
export const ofMember = (db, id) => describe(db, 'member_id', [id]);

export const everHadACar = async (db, member_id) =>
  Boolean(await db('holdings').where({ member_id }).first());
