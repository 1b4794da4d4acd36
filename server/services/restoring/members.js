// Who each member of a backup is after the restore: see carryForward.js.
import { RELEASABLE_FIELDS } from '#rules';
import * as credentials from '../../models/credentials.js';
import * as deletions from '../../models/deletions.js';
import * as history from '../../models/history.js';
import * as holdings from '../../models/holdings.js';
import * as members from '../../models/members.js';
import { dropSenderCar } from '../../models/messages.js';
import { eraseMember } from '../erasure.js';

const groupBy = (records, key) => {
  const groups = new Map();
  for (const one of records.values())
    groups.get(one[key])?.push(one) ?? groups.set(one[key], [one]);
  return (wanted) => groups.get(wanted) ?? [];
};

const among = (fields, others) => fields.filter((field) => others.includes(field));

/** Nobody knows what they withdrew since, so all of it stays hidden until they confirm it. */
const unconfirmed = ({ released, to_confirm }) => ({
  released: [],
  to_confirm: among(RELEASABLE_FIELDS, [...released, ...to_confirm]),
});

/** The details that they have by now, since those in the backup may be ones that they removed. */
const presentDetails = (member, later) => ({
  ...Object.fromEntries(RELEASABLE_FIELDS.map((field) => [field, later[field]])),
  released: among(member.released, later.released),
  to_confirm: later.to_confirm,
  reminders: later.reminders,
});

/** The status and cars of a member who is in both. `laterHoldings` are theirs by now. */
const presentStanding = (member, later, laterHoldings) => {
  const unverified = later.status === 'pending' && laterHoldings.length > 0;
  if (unverified) return { status: 'pending', vins: among(member.vins, later.vins) };
  const hasLost = (number) =>
    !later.vins.includes(number) && laterHoldings.some(({ vin_number }) => vin_number === number);
  const status = later.status === 'suspended' ? 'suspended' : member.status;
  // The claims of a pending member must not turn into holdings with their suspension.
  const cars = status === 'pending' ? member.vins : members.ownedCars(member);
  return { status, left_at: later.left_at, vins: cars.filter((number) => !hasLost(number)) };
};

const save = async ({ trx, actor, tally }, member, changes) => {
  const { status = member.status, vins = member.vins, released = member.released } = changes;
  const entry = { action: 'carry_forward', member_id: member.id, vins: [...member.vins, ...vins] };
  await history.recordChange(trx, actor, member, { status, vins }, entry);
  if (!changes.to_confirm?.length) tally('withdrawals', member.released.length - released.length);
  const { after } = history.difference(member, changes);
  return Object.keys(after).length > 0 ? members.update(trx, member, after) : member;
};

const carryMember = async (step, { password_hash, ...member }, { ofMember, ofCar }) => {
  const { trx, since, tally } = step;
  const later = since.members.get(member.id);
  const deletion = since.deletionOf(member.id);
  if (later) {
    const standing = presentStanding(member, later, ofMember(member.id));
    if (standing.status !== member.status) tally(standing.status);
    tally('cars', member.vins.length - standing.vins.length);
    if (later.password_hash !== password_hash) {
      await credentials.setPassword(trx, member.id, later.password_hash);
      tally('passwords');
    }
    return save(step, member, { ...presentDetails(member, later), ...standing });
  }
  if (!deletion) {
    tally('unconfirmed');
    return save(step, member, unconfirmed(member));
  }
  if (deletion.by_member || member.status === 'pending') {
    await eraseMember(trx, () => {}, member, deletion);
    tally('deleted');
    return null;
  }
  // The office may have deleted them by mistake, so they return, with the cars nobody has had
  // since.
  await deletions.forget(trx, member.id);
  tally('returned');
  const vins = [];
  for (const holding of await holdings.present(trx, member.vins)) {
    const { started_at, end_reason } = ofCar(holding.vin_number).at(-1) ?? {};
    if (started_at === holding.started_at && end_reason === 'deleted')
      vins.push(holding.vin_number);
  }
  return save(step, member, {
    ...unconfirmed(member),
    status: 'suspended',
    vins: among(member.vins, vins),
  });
};

const carryMistakes = async ({ trx, backup }, { ofCar }) => {
  for (const { id, vin_number, started_at, end_reason } of backup.holdings.values()) {
    const later = ofCar(vin_number).find((one) => one.started_at === started_at);
    const isOpen = async () => (await holdings.present(trx, [vin_number]))[0]?.id === id;
    if (later?.end_reason !== 'mistake' || end_reason === 'mistake' || (await isOpen())) continue;
    await holdings.markMistake(trx, id);
    await dropSenderCar(trx, id);
  }
};

/** A car that the office transferred goes to its new holder, if they were a member by then. */
const carryTransfers = async (step, restored) => {
  const { trx, since } = step;
  for (const { member_id, vin_number, taken_from, end_reason } of since.holdings.values()) {
    const buyer = taken_from && !end_reason && restored.get(member_id);
    if (!buyer || buyer.status === 'pending') continue;
    if ((await holdings.present(trx, [vin_number])).length > 0) continue;
    const vins = [...buyer.vins, vin_number].sort((a, b) => a - b);
    restored.set(member_id, await save(step, buyer, { vins }));
    if (restored.has(taken_from)) await holdings.noteTransfer(trx, vin_number, taken_from);
  }
};

/** Gives the members of the restored database, by id. */
export const carryMembers = async (step) => {
  const later = {
    ofMember: groupBy(step.since.holdings, 'member_id'),
    ofCar: groupBy(step.since.holdings, 'vin_number'),
  };
  const restored = new Map();
  for (const member of step.backup.members.values()) {
    const carried = await carryMember(step, member, later);
    if (carried) restored.set(member.id, carried);
  }
  await carryMistakes(step, later);
  await carryTransfers(step, restored);
  return restored;
};
