// The administrator's decisions about members. Each is one transaction with its history entry and
// the messages it releases. `scope` is `{trx, notify, actor}`.
import { LIMITS } from '#rules';
import { DAY, fromNow, now } from '../clock.js';
import * as credentials from '../models/credentials.js';
import * as declinedRequests from '../models/declinedRequests.js';
import * as heldMessages from '../models/heldMessages.js';
import * as history from '../models/history.js';
import * as holdings from '../models/holdings.js';
import * as members from '../models/members.js';
import * as sessions from '../models/sessions.js';
import { Refusal, refuseFields } from '../refusal.js';
import { releaseHeld } from './delivery.js';
import { eraseMember } from './erasure.js';
import { handOn, requireSeen, takeBack } from './holdings.js';
import { endInvitationsOf, supersedeInvitations } from './invitations.js';

const change = async ({ trx, notify, actor }, member, changes, { action, note }) => {
  const changed = await members.update(trx, member, changes);
  await history.recordChange(trx, actor, member, changes, {
    action,
    note,
    member_id: member.id,
    vins: [...member.vins, ...changed.vins],
  });
  if (changes.status) notify(member.id, { type: 'member.status', status: changed.status });
  if (changes.vins) notify(member.id, { type: 'member.vins', vins: changed.vins });
  await releaseHeld(trx, notify, changed.vins);
  return changed;
};

const requireStatus = (member, ...statuses) => {
  if (!statuses.includes(member.status)) throw new Refusal('wrong_status');
};

const requireSameCars = (member, expected = member.vins) => {
  if (String(expected) !== String(member.vins)) throw new Refusal('edit_conflict');
};

const requireAmong = (field, numbers, allowed) => {
  if (numbers.some((number) => !allowed.includes(number)))
    throw refuseFields({ [field]: 'invalid' });
};

/** Takes `numbers` from their other holders, which needs a `transfer`. Gives the ended holdings. */
const takeOver = async (scope, member, numbers, request) => {
  const { transfer, transfer_reason, expected_holdings } = request;
  const present = await holdings.present(scope.trx, numbers);
  const taken = present.filter(({ member_id }) => member_id !== member.id);
  if (taken.length > 0 && !transfer) {
    const cars = taken.map(({ vin_number }) => vin_number).join(', ');
    throw new Refusal('vin_taken', { message: `Another member holds No. ${cars}.` });
  }
  for (const holding of taken) requireSeen(holding, expected_holdings);
  const holderIds = [...new Set(taken.map(({ member_id }) => member_id))];
  for (const holder of await members.findAll(scope.trx, holderIds)) {
    const lost = holder.vins.filter((number) => numbers.includes(number));
    const vins = holder.vins.filter((number) => !lost.includes(number));
    await change(scope, holder, { vins }, { action: 'transfer' });
    if (transfer_reason === 'mistake') await takeBack(scope, holder, lost);
  }
  return taken;
};

/** A `change` that may give the member cars, with the transfers and handing on that it asks for. */
const giveCars = async (scope, member, changes, request, entry) => {
  const { hand_on = [], expected_holdings } = request;
  const owned = members.ownedCars({ ...member, ...changes });
  requireAmong('hand_on', hand_on, owned);
  const taken = await takeOver(scope, member, owned, request);
  await handOn(scope, member, hand_on, expected_holdings);
  const changed = await change(scope, member, changes, entry);
  const gained = owned.filter((number) => !members.ownedCars(member).includes(number));
  await supersedeInvitations(scope.trx, changed, gained);
  for (const { vin_number, member_id } of taken) {
    await holdings.noteTransfer(scope.trx, vin_number, member_id);
  }
  return changed;
};

/** Returns a car to the member from whom it was wrongly transferred. */
const giveBack = async (scope, holding) => {
  const owner = holding?.taken_from && (await members.find(scope.trx, holding.taken_from));
  if (!owner || owner.status === 'pending') throw new Refusal('edit_conflict');
  const vins = [...new Set([...owner.vins, holding.vin_number])].sort((a, b) => a - b);
  await giveCars(scope, owner, { vins }, {}, { action: 'give_back' });
};

/** Takes back the messages for cars that were never the member's, and passes them to the owners. */
const undoMistakes = async (
  scope,
  member,
  { take_back = [], give_back = [], expected_holdings },
) => {
  requireAmong('give_back', give_back, take_back);
  const undone = await takeBack(scope, member, take_back, expected_holdings);
  for (const number of give_back) {
    await giveBack(
      scope,
      undone.find(({ vin_number }) => vin_number === number),
    );
  }
  // A car that they parted with earlier may have its true owner by now.
  await releaseHeld(scope.trx, scope.notify, take_back);
};

export const verify = (scope, member, { note, expected_vins, ...request }) => {
  requireStatus(member, 'pending');
  requireSameCars(member, expected_vins);
  return giveCars(scope, member, { status: 'verified' }, request, { action: 'verify', note });
};

export const unverify = async (scope, member, { note, expected_vins, ...request }) => {
  // Allowed while suspended too: reinstating an impostor first would hand them the held messages.
  requireStatus(member, 'verified', 'suspended');
  requireSameCars(member, expected_vins);
  await endInvitationsOf(scope.trx, member);
  // They were never vetted to send these.
  await heldMessages.withdraw(scope.trx, { sender_member_id: member.id });
  const pending = await change(scope, member, { status: 'pending' }, { action: 'unverify', note });
  await undoMistakes(scope, member, { take_back: member.vins, ...request });
  return pending;
};

export const suspend = async (scope, member, { withdraw_held, note }) => {
  requireStatus(member, 'verified');
  await sessions.endAll(scope.trx, member.id);
  await endInvitationsOf(scope.trx, member);
  if (withdraw_held) await heldMessages.withdraw(scope.trx, { sender_member_id: member.id });
  const action = withdraw_held ? 'suspend_and_withdraw' : 'suspend';
  return change(scope, member, { status: 'suspended', left_at: null }, { action, note });
};

/** For an owner who has died or left the club. Their cars are free, and their record is kept. */
export const endMembership = async (scope, member, { note, expected_vins }) => {
  requireStatus(member, 'verified', 'suspended');
  requireSameCars(member, expected_vins);
  await sessions.endAll(scope.trx, member.id);
  await endInvitationsOf(scope.trx, member);
  const changes = { status: 'suspended', vins: [], left_at: now() };
  return change(scope, member, changes, { action: 'end_membership', note });
};

export const reinstate = (scope, member, { note }) => {
  requireStatus(member, 'suspended');
  return change(scope, member, { status: 'verified' }, { action: 'reinstate', note });
};

export const assignVins = async (scope, member, { vins, expected_vins, ...request }) => {
  requireSameCars(member, expected_vins);
  const owned = members.ownedCars({ ...member, vins });
  if (request.take_back?.some((number) => owned.includes(number))) {
    throw refuseFields({ take_back: 'invalid' });
  }
  const changed = await giveCars(scope, member, { vins }, request, { action: 'assign_vins' });
  await undoMistakes(scope, member, request);
  return changed;
};

const erase = async ({ trx, notify, actor }, member, action) => {
  await eraseMember(trx, notify, member);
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
  const { password_hash } = await credentials.find(scope.trx, member.id);
  await supersedeInvitations(scope.trx, member, member.vins);
  await erase(scope, member, 'reject');
  if (!reason) return;
  await declinedRequests.add(scope.trx, { ...member, password_hash, reason, expires_at });
};

export const remove = (scope, member) => erase(scope, member, 'delete_member');
