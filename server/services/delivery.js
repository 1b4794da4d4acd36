// The promise: only a verified member writes, and a message reaches the car's verified owner
// exactly once, now or whenever they join.
import { now } from '../clock.js';
import * as blocks from '../models/blocks.js';
import * as members from '../models/members.js';
import * as messages from '../models/messages.js';
import { Refusal, refuseFields } from '../refusal.js';
import { randomId } from '../tokens.js';
import { runIdempotently } from './idempotency.js';
import { requireWithinLimit } from './membership.js';

const store = async (trx, notify, sender, { target_vin, body, sender_vin }) => {
  if (sender.vins.includes(target_vin)) throw new Refusal('own_vin');
  if (sender_vin && !sender.vins.includes(sender_vin)) {
    throw refuseFields({ sender_vin: 'not_your_vin' });
  }
  const [owner] = await members.verifiedOwnersOf(trx, [target_vin]);
  if (owner && (await blocks.exists(trx, owner.id, sender.id))) throw new Refusal('blocked');
  requireWithinLimit(await messages.allowance(trx, sender.id), 'daily_limit');

  const id = randomId();
  await messages.addAll(trx, [
    {
      id,
      sender_member_id: sender.id,
      sender_vin: sender_vin ?? sender.vins[0] ?? null,
      recipient_member_id: owner?.id ?? null,
      state: owner ? 'delivered' : 'held',
      target_vin,
      body,
      created_at: now(),
    },
  ]);
  if (owner) {
    notify(owner.id, {
      type: 'message.new',
      message: await messages.findFor(trx, owner.id, id),
      unread: await messages.countUnread(trx, owner.id),
    });
  }
  return { id, member_id: sender.id };
};

/** Gives the message's id. `sender` must be vetted in this transaction. */
export const sendMessage = async (trx, notify, sender, content, key) => {
  const retry = { scope: `message ${sender.id}`, key, content };
  return (await runIdempotently(trx, retry, () => store(trx, notify, sender, content))).id;
};

/** Delivers what is held for those of `numbers` that now have a verified owner. */
export const releaseHeld = async (trx, notify, numbers) => {
  const owned = await members.verifiedOwnersOf(trx, numbers);
  for (const ownerId of new Set(owned.map(({ id }) => id))) {
    const theirs = owned.filter(({ id }) => id === ownerId).map(({ vin_number }) => vin_number);
    const before = await messages.countUnread(trx, ownerId);
    await messages.deliverHeld(trx, theirs, ownerId);
    // Counted by the badge, so that messages from a blocked sender pass unannounced.
    const unread = await messages.countUnread(trx, ownerId);
    if (unread > before)
      notify(ownerId, { type: 'message.released', count: unread - before, unread });
  }
};
