import { Readable } from 'node:stream';
import { fullName, numberSearchedFor } from '#rules';
import { today } from '../clock.js';
import { toCsv } from '../import/csv.js';
import * as heldMessages from '../models/heldMessages.js';
import * as history from '../models/history.js';
import * as holdings from '../models/holdings.js';
import * as invitations from '../models/invitations.js';
import * as members from '../models/members.js';
import { orNotFound } from '../refusal.js';
import * as records from '../services/memberRecords.js';
import * as resetCodes from '../services/resetCodes.js';
import * as vetting from '../services/vetting.js';

/** Gives a function from one of `numbers`, and the member it is about, to what a decision needs. */
const describeCars = async ({ db, memory }, numbers) => {
  const people = await members.withNumbers(db, numbers);
  const held = await heldMessages.countByVin(db, numbers);
  const invited = await invitations.forCars(db, numbers);
  const allHoldings = await holdings.ofCars(db, numbers);
  return (vin_number, memberId) => {
    const others = people
      .filter((other) => other.vin_number === vin_number && other.id !== memberId)
      .map((other) => ({ id: other.id, name: fullName(other), status: other.status }));
    const invitee = invited.find(
      ({ status, vouches_for }) => status !== 'revoked' && vouches_for.includes(vin_number),
    );
    const ofCar = allHoldings.filter((holding) => holding.vin_number === vin_number);
    const stranded = ofCar.find(holdings.isStranded) ?? null;
    return {
      vin_number,
      vehicle: memory.register.findWithNotes(vin_number) ?? null,
      held_messages: held.get(vin_number) ?? 0,
      stranded_messages: stranded?.messages ?? 0,
      stranded_holding: stranded,
      holdings: ofCar,
      holder: others.find(({ status }) => status !== 'pending') ?? null,
      invited: invitee ? { id: invitee.id, name: fullName(invitee), status: invitee.status } : null,
      claimants: others.filter(({ status }) => status === 'pending'),
    };
  };
};

const withCars = async (context, listed) => {
  const describe = await describeCars(
    context,
    listed.flatMap(({ vins }) => vins),
  );
  const used = await invitations.usedBy(
    context.db,
    listed.map(({ id }) => id),
  );
  return listed.map((member) => ({
    ...member,
    invited_for: used.find(({ member_id }) => member_id === member.id)?.vins ?? null,
    cars: member.vins.map((number) => describe(number, member.id)),
  }));
};

const filterOf = ({ memory }, { search: text = '', ...query }) => {
  const vin_number = numberSearchedFor(text);
  const search =
    text && !vin_number
      ? { text, idsNamed: (range) => memory.memberIdsNamed(text, range) }
      : undefined;
  return { ...query, vin_number, search };
};

export const list = async (context, { query }) => {
  const { items, next } = await members.list(context.db, filterOf(context, query));
  return { items: await withCars(context, items), next };
};

export const exportFile = async (context, { query, administrator }) => {
  const table = await records.tableOf(context.db, filterOf(context, query));
  // The search is left out, since History must not keep the name of someone who is later erased.
  const entry = { action: 'export_members', note: `Members: ${table.length - 1}` };
  await context.write((trx) => history.record(trx, administrator.login_id, entry));
  return { name: `members-${today()}.csv`, stream: Readable.from(toCsv(table)) };
};

export const show = async (context, { params: { id } }) => {
  const [member] = await withCars(context, [orNotFound(await members.find(context.db, id))]);
  const own = await holdings.ofMember(context.db, id);
  const latestByCar = new Map(own.toReversed().map((one) => [one.vin_number, one.messages]));
  const received = [...latestByCar]
    .map(([vin_number, messages]) => ({ vin_number, messages }))
    .filter(({ messages }) => messages > 0);
  return { ...member, notes: await members.notesOn(context.db, id), holdings: own, received };
};

export const listCars = async (context, { params, query: { vins } }) => {
  const describe = await describeCars(context, vins);
  return { items: vins.map((number) => describe(number, params?.id)) };
};

/** A call that has `decide(scope, member, body)` act on the member in its path. */
const decision =
  (decide) =>
  (context, { params, body, administrator }) =>
    context.write(async (trx, notify) => {
      const member = orNotFound(await members.find(trx, params.id));
      return decide({ trx, notify, actor: administrator.login_id }, member, body);
    });

export const verify = decision(vetting.verify);
export const unverify = decision(vetting.unverify);
export const suspend = decision(vetting.suspend);
export const reinstate = decision(vetting.reinstate);
export const endMembership = decision(vetting.endMembership);
export const edit = decision(records.edit);
export const assignVins = decision(vetting.assignVins);
export const reject = decision(vetting.reject);
export const remove = decision(vetting.remove);
export const issueResetCode = decision(resetCodes.issue);
