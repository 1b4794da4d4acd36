// Messages as their senders and recipients read them. heldMessages.js moves them between owners.
import { fullName, LIMITS } from '#rules';
import { DAY } from '../clock.js';
import * as holdings from './holdings.js';
import { countRows, insertAll, readAllowance, readPage } from './queries.js';

const withParties = (db) =>
  db('messages')
    .join({ sender: 'members' }, 'sender.id', 'sender_member_id')
    .leftJoin({ recipient: 'members' }, 'recipient.id', 'recipient_member_id')
    .select('messages.*', {
      sender_first: 'sender.first_name',
      sender_last: 'sender.last_name',
      sender_status: 'sender.status',
      recipient_first: 'recipient.first_name',
      recipient_last: 'recipient.last_name',
      recipient_status: 'recipient.status',
    });

const party = (id, first_name, last_name) =>
  id && { id, name: fullName({ first_name, last_name }) };

const SHOWN = [
  'id',
  'sender_member_id',
  'sender_vin',
  'target_vin',
  'reply_to',
  'body',
  'state',
  'created_at',
  'delivered_at',
  'read_at',
];

/** A message as its sender or its recipient sees it. */
const seenBy = (memberId, row) => {
  const received = row.recipient_member_id === memberId;
  return {
    ...Object.fromEntries(SHOWN.map((column) => [column, row[column]])),
    received,
    // A message held for a car comes back to its sender if they go on to own it.
    can_reply:
      row.sender_member_id !== row.recipient_member_id &&
      (received ? row.sender_status : row.recipient_status) === 'verified',
    other_party: received
      ? party(row.sender_member_id, row.sender_first, row.sender_last)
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

const newestFirst = async (db, memberId, filter, { column = 'messages.seq', cursor }) => {
  const query = withParties(db).where(filter);
  const { rows, next } = await readPage(query, { column, descending: true, cursor });
  return { items: rows.map((row) => seenBy(memberId, row)), next };
};

export const listFor = (db, memberId, { box, from, cursor }) => {
  if (box === 'sent') return newestFirst(db, memberId, { sender_member_id: memberId }, { cursor });
  const fromOne = { sender_member_id: from, recipient_member_id: memberId };
  if (from) return newestFirst(db, memberId, fromOne, { cursor });
  return newestFirst(db, memberId, inInboxOf(db, memberId), { column: 'arrival', cursor });
};

const inThreadOf = (db, memberId, { id, state, target_vin, other_party }) => {
  if (state === 'held') return { sender_member_id: memberId, target_vin, state };
  // Nothing is kept of an erased recipient that would tie their messages together.
  if (!other_party) return { 'messages.id': id };
  return (query) =>
    query
      .where({ sender_member_id: memberId, recipient_member_id: other_party.id })
      .orWhere((received) =>
        inInboxOf(db, memberId)(received).where('sender_member_id', other_party.id),
      );
};

/** The exchange that `message`, as this member sees it, belongs to. */
export const listThread = async (db, memberId, message, cursor) => {
  const firstUnread = await db('messages')
    .where(inInboxOf(db, memberId))
    .where({ sender_member_id: message.other_party?.id ?? null, read_at: null })
    .orderBy('seq')
    .first('id');
  const page = await newestFirst(db, memberId, inThreadOf(db, memberId, message), { cursor });
  return { ...page, first_unread: firstUnread?.id ?? null };
};

export const countUnread = (db, memberId) =>
  countRows(db('messages').where(inInboxOf(db, memberId)).whereNull('read_at'));

export const allowance = (db, sender_member_id) =>
  readAllowance(db('messages').where({ sender_member_id }), LIMITS.messagesPerDay, DAY);

export const lastArrival = async (db, recipient_member_id) =>
  (await db('messages').where({ recipient_member_id }).max({ last: 'arrival' }))[0].last ?? 0;

/** Each is delivered if it has a `recipient_member_id`, and held otherwise. */
export const addAll = async (db, messages) => {
  const cars = new Set(messages.flatMap(({ sender_vin, target_vin }) => [sender_vin, target_vin]));
  const present = await holdings.present(db, [...cars].filter(Boolean));
  const holdingOf = new Map(present.map(({ vin_number, id }) => [vin_number, id]));
  const arrivals = new Map();
  const rows = [];
  for (const message of messages) {
    const to = message.recipient_member_id;
    if (to) arrivals.set(to, (arrivals.get(to) ?? (await lastArrival(db, to))) + 1);
    rows.push({
      ...message,
      state: to ? 'delivered' : 'held',
      delivered_at: to && message.created_at,
      arrival: arrivals.get(to),
      // A reply is to a person, so it belongs to no holding.
      holding_id: to && !message.reply_to ? holdingOf.get(message.target_vin) : null,
      sender_holding_id: holdingOf.get(message.sender_vin),
    });
  }
  await insertAll(db, 'messages', rows);
};

/** Gives how many of them were unread. */
export const markRead = (db, recipient_member_id, ids, read_at) =>
  db('messages')
    .whereIn('id', ids)
    .where({ recipient_member_id, read_at: null })
    .update({ read_at });

export const hasWrittenTo = async (db, sender_member_id, recipient_member_id) =>
  Boolean(await db('messages').where({ sender_member_id, recipient_member_id }).first('id'));

/** What was sent during a holding no longer says that it is from that car. */
export const dropSenderCar = (db, sender_holding_id) =>
  db('messages').where({ sender_holding_id }).update({ sender_vin: null, sender_holding_id: null });

/** The ids of those who have written to a member, or been written to by them. */
export const correspondentsOf = async (db, id) => {
  const others = (own, other) => db('messages').where(own, id).distinct().pluck(other);
  const senders = await others('recipient_member_id', 'sender_member_id');
  const recipients = await others('sender_member_id', 'recipient_member_id');
  return [...new Set([...senders, ...recipients])].filter((other) => other && other !== id);
};

export const sendersDuring = (db, holding_id) =>
  db('messages').where({ holding_id }).distinct().pluck('sender_member_id');
