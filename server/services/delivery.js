// The promise: only a verified member writes, and a message reaches the person it was meant for
// exactly once: a car's verified owner, now or whenever they join, or the member it replies to.
import { now } from '../clock.js';
import * as blocks from '../models/blocks.js';
import * as heldMessages from '../models/heldMessages.js';
import * as members from '../models/members.js';
import * as messages from '../models/messages.js';
import { orNotFound, Refusal, refuseFields } from '../refusal.js';
import { randomId } from '../tokens.js';
import { runIdempotently } from './idempotency.js';
import { requireWithinLimit } from './membership.js';

/** Has these members' devices fetch their messages again. */
export const announceChange = async (trx, notify, ...memberIds) => {
  for (const id of new Set(memberIds)) {
    notify(id, { type: 'message.changed', unread: await messages.countUnread(trx, id) });
  }
};

const addressToCar = async (trx, sender, { target_vin, expected_recipient }) => {
  if (sender.vins.includes(target_vin)) throw new Refusal('own_vin');
  const [owner] = await members.verifiedOwnersOf(trx, [target_vin]);
  if (expected_recipient && expected_recipient !== owner?.id)
    throw new Refusal('recipient_changed');
  return { recipient_member_id: owner?.id ?? null, target_vin };
};

/** A reply, or a follow-up to one's own delivered message, goes to the other member in it. */
const addressToPerson = async (trx, sender, { reply_to }) => {
  const first = await messages.findFor(trx, sender.id, reply_to);
  orNotFound(first?.state === 'delivered');
  if (!first.can_reply) throw new Refusal('unreachable');
  const cars = [first.sender_vin, first.target_vin];
  const [ownCar, theirCar] = first.received ? cars.reverse() : cars;
  return {
    recipient_member_id: first.other_party.id,
    target_vin: theirCar,
    sender_vin: sender.vins.find((number) => number === ownCar),
    reply_to,
  };
};

const store = async (trx, notify, sender, content) => {
  if (content.sender_vin && !sender.vins.includes(content.sender_vin)) {
    throw refuseFields({ sender_vin: 'not_your_vin' });
  }
  const address = await (content.reply_to ? addressToPerson : addressToCar)(trx, sender, content);
  const recipientId = address.recipient_member_id;
  if (recipientId && (await blocks.exists(trx, sender.id, recipientId)))
    throw new Refusal('unblock_first');
  if (recipientId && (await blocks.exists(trx, recipientId, sender.id)))
    throw new Refusal('blocked');
  requireWithinLimit(await messages.allowance(trx, sender.id), 'daily_limit');

  const id = randomId();
  await messages.addAll(trx, [
    {
      ...address,
      id,
      sender_member_id: sender.id,
      sender_vin: content.sender_vin ?? address.sender_vin ?? sender.vins[0] ?? null,
      body: content.body,
      created_at: now(),
    },
  ]);
  if (recipientId) {
    notify(recipientId, {
      type: 'message.new',
      message: await messages.findFor(trx, recipientId, id),
      unread: await messages.countUnread(trx, recipientId),
    });
  }
  await announceChange(trx, notify, sender.id);
  return { id, member_id: sender.id };
};

/** Gives the message's id. `sender` must be vetted in this transaction. */
export const sendMessage = async (trx, notify, sender, request, key) => {
  // The expected owner is left out of the retry's fingerprint, since the car may change hands.
  const { expected_recipient, ...content } = request;
  const retry = { scope: `message ${sender.id}`, key, content };
  return (await runIdempotently(trx, retry, () => store(trx, notify, sender, request))).id;
};

/** Delivers what is held for those of `numbers` that now have a verified owner. */
export const releaseHeld = async (trx, notify, numbers) => {
  const owned = await members.verifiedOwnersOf(trx, numbers);
  const senders = await heldMessages.sendersTo(
    trx,
    owned.map(({ vin_number }) => vin_number),
  );
  for (const ownerId of new Set(owned.map(({ id }) => id))) {
    const theirs = owned.filter(({ id }) => id === ownerId).map(({ vin_number }) => vin_number);
    const before = await messages.countUnread(trx, ownerId);
    await heldMessages.deliver(trx, theirs, ownerId);
    // The count is the change in unread messages, so a blocked sender's are not announced.
    const unread = await messages.countUnread(trx, ownerId);
    if (unread > before)
      notify(ownerId, { type: 'message.released', count: unread - before, unread });
  }
  await announceChange(trx, notify, ...senders);
};
