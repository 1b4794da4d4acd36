import { fullName, LIMITS } from '#rules';
import { DAY } from '../clock.js';
import { countRows, insertAll, readAllowance, readPage } from './queries.js';

const HELD = { state: 'held', recipient_member_id: null, read_at: null };

const withParties = (db) =>
  db('messages')
    .join({ sender: 'members' }, 'sender.id', 'sender_member_id')
    .leftJoin({ recipient: 'members' }, 'recipient.id', 'recipient_member_id')
    .leftJoin('member_vins', (on) =>
      on.on('member_id', 'sender_member_id').andOn('vin_number', 'sender_vin'),
    )
    .select('messages.*', 'listed', {
      sender_first: 'sender.first_name',
      sender_last: 'sender.last_name',
      recipient_first: 'recipient.first_name',
      recipient_last: 'recipient.last_name',
    });

const party = (id, first_name, last_name) =>
  id && { id, name: fullName({ first_name, last_name }) };

/** A message as its sender or its recipient sees it. */
const seenBy = (memberId, row) => {
  const { id, sender_member_id, sender_vin, target_vin, body, state, created_at, read_at } = row;
  const received = row.recipient_member_id === memberId;
  return {
    id,
    sender_member_id,
    sender_vin,
    target_vin,
    body,
    state,
    created_at,
    read_at,
    received,
    can_reply: received && sender_member_id !== memberId && Boolean(row.listed),
    other_party: received
      ? party(sender_member_id, row.sender_first, row.sender_last)
      : party(row.recipient_member_id, row.recipient_first, row.recipient_last),
  };
};

const inInboxOf = (db, memberId) => (query) =>
  query
    .where('recipient_member_id', memberId)
    .whereNotIn(
      'sender_member_id',
      db('blocks').select('blocked_id').where('blocker_id', memberId),
    );

/** Nothing unless the member sent or received it. */
export const findFor = async (db, memberId, id) => {
  const row = await withParties(db).where('messages.id', id).first();
  const theirs = row && [row.sender_member_id, row.recipient_member_id].includes(memberId);
  return theirs ? seenBy(memberId, row) : undefined;
};

export const listFor = async (db, memberId, { box, cursor }) => {
  const query = withParties(db).where(
    box === 'inbox' ? inInboxOf(db, memberId) : { sender_member_id: memberId },
  );
  const { rows, next } = await readPage(query, {
    column: 'messages.seq',
    descending: true,
    cursor,
  });
  return { items: rows.map((row) => seenBy(memberId, row)), next };
};

export const countUnread = (db, memberId) =>
  countRows(db('messages').where(inInboxOf(db, memberId)).whereNull('read_at'));

export const allowance = (db, sender_member_id) =>
  readAllowance(db('messages').where({ sender_member_id }), LIMITS.messagesPerDay, DAY);

export const addAll = (db, messages) => insertAll(db, 'messages', messages);

export const markRead = (db, recipient_member_id, id, read_at) =>
  db('messages').where({ id, recipient_member_id, read_at: null }).update({ read_at });

export const hasWrittenTo = async (db, sender_member_id, recipient_member_id) =>
  Boolean(await db('messages').where({ sender_member_id, recipient_member_id }).first('id'));

export const deliverHeld = (db, numbers, recipient_member_id) =>
  db('messages')
    .where({ state: 'held' })
    .whereIn('target_vin', numbers)
    .update({ state: 'delivered', recipient_member_id });

/** Takes back all that a member received, and gives the VINs it was sent to. */
export const holdAgain = async (db, recipient_member_id) => {
  const received = () => db('messages').where({ recipient_member_id });
  const numbers = await received().distinct().pluck('target_vin');
  await received().update(HELD);
  return numbers;
};

export const withdrawHeld = (db, sender_member_id) =>
  db('messages').where({ sender_member_id, state: 'held' }).delete();

export const countHeld = (db) => countRows(db('messages').where({ state: 'held' }));

export const countHeldByVin = (db, numbers) =>
  db('messages')
    .where({ state: 'held' })
    .whereIn('target_vin', numbers)
    .groupBy('target_vin')
    .select('target_vin')
    .count({ held: '*' });
