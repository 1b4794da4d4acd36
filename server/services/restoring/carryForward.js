// The rule for a restore: it never lets anyone see, receive or sign in to more than they could just
// before it. Each step compares the `backup` with what the replaced database knows of the time
// `since`, and changes the restored one in `trx`.
import * as administrators from '../../models/administrators.js';
import * as blocks from '../../models/blocks.js';
import * as declinedRequests from '../../models/declinedRequests.js';
import * as deletions from '../../models/deletions.js';
import * as invitations from '../../models/invitations.js';
import { keepDeletions, readAccess } from '../../models/restoring.js';
import { carryMembers } from './members.js';
import { carryMessages } from './messages.js';

/** What is known of the time since the backup when the database is lost. */
const NOTHING = {
  members: new Map(),
  holdings: new Map(),
  messages: new Map(),
  blocks: [],
  invitations: new Map(),
  declined: new Map(),
  administrators: new Map(),
  deletions: [],
};

const missingFrom = (other, records) => [...records.values()].filter(({ id }) => !other.has(id));

/** Releases before 1.2.0 recorded no deletion, so there a record that is missing was deleted. */
const inferDeletions = (backup, since) =>
  ['members', 'messages', 'administrators']
    .flatMap((kind) => missingFrom(since[kind], backup[kind]))
    .map(({ id }) => id);

const carryBlocks = async ({ trx, backup, since, restored, tally }) => {
  const key = ({ blocker_id, blocked_id }) => `${blocker_id} ${blocked_id}`;
  const known = new Set(backup.blocks.map(key));
  for (const block of since.blocks.filter((one) => !known.has(key(one)))) {
    if (!restored.has(block.blocker_id) || !restored.has(block.blocked_id)) continue;
    await blocks.add(trx, block.blocker_id, block.blocked_id);
    tally('blocks');
  }
};

const carryAdministrators = async ({ trx, backup, since, tally }) => {
  for (const { id, password_hash } of backup.administrators.values()) {
    const later = since.administrators.get(id);
    if (since.deletionOf(id)) {
      await administrators.remove(trx, id);
      tally('removed_administrators');
    } else if (later && later.password_hash !== password_hash) {
      await administrators.setPassword(trx, id, later.password_hash);
      tally('passwords');
    }
  }
};

/** Every code ends with a restore. This keeps those that had ended before from being reissued. */
const carryInvitations = async ({ trx, backup, since, wentOn, tally }) => {
  for (const { id, status, vouches_for } of backup.invitations.values()) {
    const later = since.invitations.get(id);
    if (status === 'used') continue;
    if (!later && wentOn) await invitations.remove(trx, id);
    if (!later) continue;
    const lost = vouches_for.filter((number) => !later.vouches_for.includes(number));
    await invitations.stopVouching(trx, lost);
    if (status !== 'revoked' && ['revoked', 'used'].includes(later.status)) {
      await invitations.revoke(trx, id);
      tally('ended_invitations');
    }
  }
  for (const { id } of wentOn ? missingFrom(since.declined, backup.declined) : []) {
    await declinedRequests.remove(trx, id);
  }
};

const countLost = (backup, since, restored) => {
  const isLostPurchase = ({ member_id, vin_number, end_reason }) =>
    !end_reason && !restored.get(member_id)?.vins.includes(vin_number);
  const hadHolder = new Set([...backup.holdings.values()].map(({ vin_number }) => vin_number));
  return {
    members: missingFrom(backup.members, since.members).length,
    sales: [...since.holdings.values()].filter(
      (one) => isLostPurchase(one) && hadHolder.has(one.vin_number),
    ).length,
    messages: missingFrom(backup.messages, since.messages).length,
    administrators: missingFrom(backup.administrators, since.administrators).length,
  };
};

/**
 * `replaced` is the access in the database that the backup replaces, if that can be read, and
 * `wentOn` says that it went on from this very backup. Gives `{carried, unconfirmed, lost}`: counts
 * of what was carried forward, of the members of whom nothing is known, and of what is lost.
 */
export const carryForward = async (
  trx,
  actor,
  { replaced = NOTHING, wentOn, recordsDeletions },
) => {
  const backup = await readAccess(trx);
  if (wentOn && !recordsDeletions) await deletions.record(trx, inferDeletions(backup, replaced));
  await keepDeletions(trx, replaced.deletions);
  const since = { ...replaced, deletionOf: await deletions.loadAll(trx) };
  const counts = {};
  const tally = (kind, count = 1) => count > 0 && (counts[kind] = (counts[kind] ?? 0) + count);
  const step = { trx, actor, backup, since, wentOn, tally };

  await carryInvitations(step);
  const restored = await carryMembers(step);
  for (const carry of [carryMessages, carryBlocks, carryAdministrators]) {
    await carry({ ...step, restored });
  }
  const { unconfirmed = 0, ...carried } = counts;
  const isSameClub = wentOn || [...since.members.keys()].some((id) => backup.members.has(id));
  return { carried, unconfirmed, lost: isSameClub ? countLost(backup, since, restored) : null };
};
