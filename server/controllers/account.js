import { PREFERENCES, switched, WAYS_TO_REACH } from '#rules';
import * as credentials from '../models/credentials.js';
import * as history from '../models/history.js';
import * as members from '../models/members.js';
import { Refusal } from '../refusal.js';
import { eraseMember } from '../services/erasure.js';
import { currentMember } from '../services/membership.js';
import { hashChosenPassword, passwordMatches } from '../services/passwords.js';
import { changeReleased } from '../services/releasing.js';
import { setPassword } from '../services/sessions.js';
import { reportSale } from '../services/updates.js';

export const show = ({ db }, { session }) => currentMember(db, session);

/**
 * Saves `changesTo(member, trx)` over the record as it is by now, and tells the member's other
 * devices.
 */
const changeOwnRecord = (context, session, changesTo) =>
  context.write(async (trx, notify) => {
    const member = await currentMember(trx, session);
    notify(member.id, { type: 'member.changed' });
    return members.update(trx, member, await changesTo(member, trx));
  });

export const edit = (context, { session, body: { preferences = {}, ...details } }) =>
  changeOwnRecord(context, session, async (member, trx) => {
    // The office sends a reset code by e-mail or phone, so it must be able to see that these
    // changed.
    const ways = Object.entries(details).filter(([field]) => WAYS_TO_REACH.includes(field));
    const entry = { action: 'edit_member', member_id: member.id };
    await history.recordChange(trx, history.THE_MEMBER, member, Object.fromEntries(ways), entry);
    return { ...details, preferences: switched(PREFERENCES, member.preferences, preferences) };
  });

export const editReleased = async (context, { session, body }) => {
  const { member, outdated } = await context.write(async (trx, notify) => {
    notify(session.member_id, { type: 'member.changed' });
    return changeReleased(trx, await currentMember(trx, session), body);
  });
  // The refusal comes after the transaction, so that a withdrawal in the same call is saved.
  if (outdated) throw new Refusal('withdrawn_since');
  return member;
};

export const giveUpCar = (context, { session, params: { vin_number }, body }) =>
  changeOwnRecord(context, session, async (member, trx) => {
    const vins = member.vins.filter((number) => number !== vin_number);
    const entry = { action: 'give_up_car', member_id: member.id, vins: [vin_number] };
    await history.recordChange(trx, history.THE_MEMBER, member, { vins }, entry);
    if (members.ownedCars(member).includes(vin_number))
      await reportSale(trx, member, vin_number, body.went_to);
    return { vins };
  });

/** Asks for the password again, so that a borrowed phone is not enough to make the change. */
const confirmPassword = async (context, { session, address }, password) => {
  const right = await context.throttles.passwords.attempt(session.member_id, address, async () =>
    passwordMatches(await credentials.find(context.db, session.member_id), password),
  );
  if (!right) throw new Refusal('wrong_password');
};

export const changePassword = async (context, call) => {
  await confirmPassword(context, call, call.body.current_password);
  const passwordHash = await hashChosenPassword(call.body.password);
  await context.write(async (trx) => {
    const { id } = await currentMember(trx, call.session);
    await setPassword(trx, id, passwordHash, { except: call.session.token_hash });
  });
};

export const erase = async (context, call) => {
  await confirmPassword(context, call, call.body.password);
  await context.write(async (trx, notify) =>
    eraseMember(trx, notify, await currentMember(trx, call.session), { by_member: true }),
  );
};
