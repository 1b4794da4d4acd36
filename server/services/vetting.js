// The administrator's decisions about members. Each is one transaction with its history entry and
// the messages it releases. `scope` is `{trx, notify, actor}`.
import * as history from '../models/history.js';
import * as members from '../models/members.js';
import * as messages from '../models/messages.js';
import * as sessions from '../models/sessions.js';
import { Refusal } from '../refusal.js';
import { releaseHeld } from './delivery.js';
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

export const verify = async (scope, member, { transfer, note }) => {
  requireStatus(member, 'pending');
  await takeOver(scope, member, member.vins, transfer);
  return change(scope, member, { status: 'verified' }, { action: 'verify', note });
};

export const unverify = async (scope, member, { note }) => {
  // Allowed while suspended too: reinstating an impostor first would hand them the held messages.
  requireStatus(member, 'verified', 'suspended');
  const pending = await change(scope, member, { status: 'pending' }, { action: 'unverify', note });
  // A car they have since parted with may have its true owner by now.
  await releaseHeld(scope.trx, scope.notify, await messages.holdAgain(scope.trx, member.id));
  return pending;
};

export const suspend = async (scope, member, { withdraw_held, note }) => {
  requireStatus(member, 'verified');
  await sessions.endAll(scope.trx, member.id);
  if (withdraw_held) await messages.withdrawHeld(scope.trx, member.id);
  const action = withdraw_held ? 'suspend_and_withdraw' : 'suspend';
  return change(scope, member, { status: 'suspended' }, { action, note });
};

export const reinstate = (scope, member, { note }) => {
  requireStatus(member, 'suspended');
  return change(scope, member, { status: 'verified' }, { action: 'reinstate', note });
};

export const rename = (scope, member, names) =>
  change(scope, member, names, { action: 'rename_member' });

export const assignVins = async (scope, member, { vins, transfer }) => {
  if (member.status !== 'pending') await takeOver(scope, member, vins, transfer);
  return change(scope, member, { vins }, { action: 'assign_vins' });
};

const erase = async ({ trx, actor }, member, action) => {
  await eraseMember(trx, member.id);
  await history.record(trx, actor, {
    action,
    vins: member.vins,
    before: { status: member.status },
  });
};

export const reject = (scope, member) => {
  requireStatus(member, 'pending');
  return erase(scope, member, 'reject');
};

export const remove = (scope, member) => erase(scope, member, 'delete_member');
