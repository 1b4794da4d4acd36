// What must not go back in time with a restored database.
import { deleteRows } from './deletions.js';
import { HELD } from './heldMessages.js';
import * as invitations from './invitations.js';
import * as members from './members.js';
import { lastArrival } from './messages.js';
import { inBatches, insertAll } from './queries.js';

/** Ends every session and code, since any of them may have been ended or used since the backup. */
export const endSessionsAndCodes = async (db) => {
  await db('sessions').delete();
  await db('administrator_sessions').delete();
  for (const table of ['members', 'administrators']) {
    await db(table)
      .whereNotNull('reset_code_hash')
      .update({ reset_code_hash: null, reset_expires_at: null });
  }
  await invitations.expireAll(db);
};

/** The next update's reference will be above `last`. */
export const continueReferencesAfter = async (db, last) => {
  const counter = () => db('sqlite_sequence').where({ name: 'updates' });
  const seq = Math.max(last, (await counter().first())?.seq ?? 0);
  await counter().delete();
  await db('sqlite_sequence').insert({ name: 'updates', seq: db.raw('cast(? as integer)', seq) });
};

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

const MESSAGE_COLUMNS = [
  'id',
  'sender_member_id',
  'recipient_member_id',
  'sender_vin',
  'target_vin',
];

/** All that decides who may see, receive or sign in to what. Most of it is in maps, by id. */
export const readAccess = async (db) => {
  const hashes = byId(await db('members').select('id', 'password_hash'));
  const people = [];
  await inBatches([...hashes.keys()], async (ids) =>
    people.push(...(await members.findAll(db, ids))),
  );
  return {
    members: byId(people.map((member) => ({ ...member, ...hashes.get(member.id) }))),
    holdings: byId(await db('holdings').orderBy('id')),
    messages: byId(
      await db('messages')
        .select(...MESSAGE_COLUMNS, 'state', 'holding_id')
        .orderBy('seq'),
    ),
    blocks: await db('blocks'),
    invitations: byId(await invitations.all(db)),
    declined: byId(await db('declined_requests').select('id')),
    administrators: byId(await db('administrators')),
    deletions: await db('deletions'),
  };
};

/** Whether the club in `later` went on from `earlier`, with no restore in between. */
export const wentOnFrom = async (later, earlier) => {
  const last = await earlier('history').orderBy('seq', 'desc').first('seq', 'created_at');
  if (!last || !(await later('history').where(last).first())) return false;
  return !(await later('history').where({ action: 'restore' }).where('seq', '>', last.seq).first());
};

export const keepDeletions = (db, rows) => insertAll(db, 'deletions', rows, 'id');

export const deleteMessages = (db, ids) =>
  inBatches(ids, (batch) => deleteRows(db, db('messages').whereIn('id', batch)));

export const holdMessage = (db, id) => db('messages').where({ id }).update(HELD);

/** With no recipient, nobody can read it. */
export const moveMessage = async (db, id, recipient_member_id, holding_id = null) =>
  db('messages')
    .where({ id })
    .update({
      ...HELD,
      state: 'delivered',
      recipient_member_id,
      holding_id,
      delivered_at: db.raw('coalesce(delivered_at, created_at)'),
      arrival: recipient_member_id && (await lastArrival(db, recipient_member_id)) + 1,
    });
