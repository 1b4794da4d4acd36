// The administrator's decisions about members. Each is one transaction with its history entry and
// the messages it releases. `scope` is `{trx, notify, actor}`.
import { LIMITS } from '#rules';
import { DAY, fromNow } from '../clock.js';
import * as declinedRequests from '../models/declinedRequests.js';
import * as heldMessages from '../models/heldMessages.js';
import * as history from '../models/history.js';
import * as members from '../models/members.js';
import * as sessions from '../models/sessions.js';
import { Refusal, refuseFields } from '../refusal.js';
import { announceChange, releaseHeld } from './delivery.js';
import { eraseMember } from './erasure.js';

const change = async ({ trx, notify, actor }, member, changes, { action, note }) => {
  const changed = await members.update(trx, member, changes);
  await history.record(trx, actor, {
    action,
    note,
    member_id: member.id,
    vins: [...member.vins, ...changed.vins],
    ...history.difference(member, changes),
  });
  if (changes.status) notify(member.id, { type: 'member.status', status: changed.status });
  if (changes.vins) notify(member.id, { type: 'member.vins', vins: changed.vins });
  await releaseHeld(trx, notify, changed.vins);
  return changed;
};

/** Frees `numbers` for `member`. Taking one from its holder needs an explicit transfer. */
const takeOver = async (scope, member, numbers, transfer) => {
  const held = (await members.holdersOf(scope.trx, numbers)).filter(({ id }) => id !== member.id);
  if (held.length > 0 && !transfer) {
    const taken = held.map(({ vin_number }) => vin_number).join(', ');
    throw new Refusal('vin_taken', { message: `Another member holds No. ${taken}.` });
  }
  for (const holder of await members.findAll(scope.trx, [...new Set(held.map(({ id }) => id))])) {
    const vins = holder.vins.filter((number) => !numbers.includes(number));
    await change(scope, holder, { vins }, { action: 'transfer' });
  }
};

const requireStatus = (member, ...statuses) => {
  if (!statuses.includes(member.status)) throw new Refusal('wrong_status');
};

const requireSameCars = (member, expected = member.vins) => {
  if (String(expected) !== String(member.vins)) throw new Refusal('edit_conflict');
};

/** Holds again what `recipientId` got for `numbers`, and records it against `member`. */
const holdAgain = async ({ trx, actor }, member, recipientId, numbers, action) => {
  const count = await heldMessages.holdAgain(trx, recipientId, numbers);
  const note = count === 1 ? '1 message' : `${count} messages`;
  if (count > 0)
    await history.record(trx, actor, { action, note, member_id: member.id, vins: numbers });
  return count;
};

/** For cars that were never theirs. Their true owners get the messages once those are released. */
const takeBack = async (scope, member, numbers) => {
  if (await holdAgain(scope, member, member.id, numbers, 'take_back')) {
    await announceChange(scope.trx, scope.notify, member.id);
  }
};

/** Messages to an erased member wait again, for the member who is about to hold `vins`. */
const handOn = (scope, member, vins, numbers = []) => {
  if (numbers.some((number) => !vins.includes(number))) throw refuseFields({ hand_on: 'invalid' });
  return holdAgain(scope, member, null, numbers, 'hand_on');
};

export const verify = async (scope, member, { transfer, note, hand_on, expected_vins }) => {
  requireStatus(member, 'pending');
  requireSameCars(member, expected_vins);
  await takeOver(scope, member, member.vins, transfer);
  await handOn(scope, member, member.vins, hand_on);
  return change(scope, member, { status: 'verified' }, { action: 'verify', note });
};

export const unverify = async (scope, member, { note, take_back = member.vins }) => {
  // Allowed while suspended too: reinstating an impostor first would hand them the held messages.
  requireStatus(member, 'verified', 'suspended');
  await takeBack(scope, member, take_back);
  // They were never vetted to send these.
  await heldMessages.withdraw(scope.trx, { sender_member_id: member.id });
  const pending = await change(scope, member, { status: 'pending' }, { action: 'unverify', note });
  // A car they have since parted with may have its true owner by now.
  await releaseHeld(scope.trx, scope.notify, take_back);
  return pending;
};

export const suspend = async (scope, member, { withdraw_held, note }) => {
  requireStatus(member, 'verified');
  await sessions.endAll(scope.trx, member.id);
  if (withdraw_held) await heldMessages.withdraw(scope.trx, { sender_member_id: member.id });
  const action = withdraw_held ? 'suspend_and_withdraw' : 'suspend';
  return change(scope, member, { status: 'suspended' }, { action, note });
};

export const reinstate = (scope, member, { note }) => {
  requireStatus(member, 'suspended');
  return change(scope, member, { status: 'verified' }, { action: 'reinstate', note });
};

export const rename = (scope, member, names) =>
  change(scope, member, names, { action: 'rename_member' });

export const assignVins = async (scope, member, request) => {
  const { vins, transfer, take_back = [], hand_on, expected_vins } = request;
  requireSameCars(member, expected_vins);
  // A pending member's cars are mere claims.
  const held = member.status === 'pending' ? [] : vins;
  if (take_back.some((number) => held.includes(number)))
    throw refuseFields({ take_back: 'invalid' });
  await takeOver(scope, member, held, transfer);
  await takeBack(scope, member, take_back);
  await handOn(scope, member, held, hand_on);
  const changed = await change(scope, member, { vins }, { action: 'assign_vins' });
  await releaseHeld(scope.trx, scope.notify, take_back);
  return changed;
};

const erase = async ({ trx, actor }, member, action) => {
  await eraseMember(trx, member.id);
  await history.record(trx, actor, {
    action,
    vins: member.vins,
    before: { status: member.status },
  });
};

/** With a reason, enough is kept for a while to tell the applicant when they next sign in. */
export const reject = async (scope, member, { reason }) => {
  requireStatus(member, 'pending');
  const expires_at = fromNow(LIMITS.declinedDays * DAY);
  if (reason) await declinedRequests.add(scope.trx, member.id, { reason, expires_at });
  await erase(scope, member, 'reject');
};

export const remove = (scope, member) => erase(scope, member, 'delete_member');
