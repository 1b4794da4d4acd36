import { fullName, numberSearchedFor } from '#rules';
import * as members from '../models/members.js';
import * as messages from '../models/messages.js';
import { orNotFound } from '../refusal.js';
import { fold } from '../search/fold.js';
import * as resetCodes from '../services/resetCodes.js';
import * as vetting from '../services/vetting.js';

/** Adds what a decision needs for each car: its record, its other claimants and waiting messages. */
const withCars = async ({ db, memory }, listed) => {
  const numbers = listed.flatMap(({ vins }) => vins);
  const people = await members.withNumbers(db, numbers);
  const waiting = await messages.countHeldByVin(db, numbers);

  const carOf = (member, vin_number) => {
    const others = people
      .filter((other) => other.vin_number === vin_number && other.id !== member.id)
      .map((other) => ({ id: other.id, name: fullName(other), status: other.status }));
    return {
      vin_number,
      vehicle: memory.register.find(vin_number) ?? null,
      held_messages: waiting.find(({ target_vin }) => target_vin === vin_number)?.held ?? 0,
      holder: others.find(({ status }) => status !== 'pending') ?? null,
      claimants: others.filter(({ status }) => status === 'pending'),
    };
  };
  return listed.map((member) => ({ ...member, cars: member.vins.map((n) => carOf(member, n)) }));
};

export const list = async (context, { query: { search = '', ...query } }) => {
  const vin_number = !search.includes('@') && numberSearchedFor(search);
  const words = vin_number ? [] : search.split(/\s+/).map(fold).filter(Boolean);
  const { items, next } = await members.list(context.db, { ...query, vin_number, words });
  return { items: await withCars(context, items), next };
};

export const show = async (context, { params }) =>
  (await withCars(context, [orNotFound(await members.find(context.db, params.id))]))[0];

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
export const rename = decision(vetting.rename);
export const assignVins = decision(vetting.assignVins);
export const reject = decision(vetting.reject);
export const remove = decision(vetting.remove);
export const issueResetCode = decision(resetCodes.issue);
