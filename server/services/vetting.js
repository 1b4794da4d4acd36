// The administrator's decisions about members. Each is one transaction with its history entry and
// the messages it releases.
import * as history from '../models/history.js';
import * as members from '../models/members.js';
import * as messages from '../models/messages.js';
import * as sessions from '../models/sessions.js';
import { orNotFound, Refusal } from '../refusal.js';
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

/** A call that decides about one member, who must have one of `statuses` (any, when null). */
const decision =
  (statuses, decide) =>
  (context, { params, body, administrator }) =>
    context.write(async (trx, notify) => {
      const member = orNotFound(await members.find(trx, params.id));
      if (statuses && !statuses.includes(member.status)) throw new Refusal('wrong_status');
      return decide({ trx, notify, actor: administrator.login_id }, member, body);
    });

export const verify = decision(['pending'], async (scope, member, { transfer, note }) => {
  await takeOver(scope, member, member.vins, transfer);
  return change(scope, member, { status: 'verified' }, { action: 'verify', note });
});

// Allowed while suspended too: reinstating an impostor first would hand them the held messages.
export const unverify = decision(['verified', 'suspended'], async (scope, member, { note }) => {
  const pending = await change(scope, member, { status: 'pending' }, { action: 'unverify', note });
  // A car they have since parted with may have its true owner by now.
  await releaseHeld(scope.trx, scope.notify, await messages.holdAgain(scope.trx, member.id));
  return pending;
});

export const suspend = decision(['verified'], async (scope, member, { withdraw_held, note }) => {
  await sessions.endAll(scope.trx, member.id);
  if (withdraw_held) await messages.withdrawHeld(scope.trx, member.id);
  const action = withdraw_held ? 'suspend_and_withdraw' : 'suspend';
  return change(scope, member, { status: 'suspended' }, { action, note });
});

export const reinstate = decision(['suspended'], (scope, member, { note }) =>
  change(scope, member, { status: 'verified' }, { action: 'reinstate', note }),
);

export const rename = decision(null, (scope, member, names) =>
  change(scope, member, names, { action: 'rename_member' }),
);

export const assignVins = decision(null, async (scope, member, { vins, transfer }) => {
  if (member.status !== 'pending') await takeOver(scope, member, vins, transfer);
  return change(scope, member, { vins }, { action: 'assign_vins' });
});

const erase =
  (action) =>
  async ({ trx, actor }, member) => {
    await eraseMember(trx, member.id);
    await history.record(trx, actor, {
      action,
      vins: member.vins,
      before: { status: member.status },
    });
  };

export const reject = decision(['pending'], erase('reject'));
export const remove = decision(null, erase('delete_member'));
