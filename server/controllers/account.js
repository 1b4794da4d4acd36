import { PREFERENCES, RELEASABLE_FIELDS, switched } from '#rules';
import * as members from '../models/members.js';
import { eraseMember } from '../services/erasure.js';
import { confirmPassword } from '../services/sessions.js';
import { currentMember } from '../services/membership.js';

export const show = ({ db }, { session }) => currentMember(db, session);

/** Saves `changesTo(member)` over the record as it is by now, and tells the member's other devices. */
const changeOwnRecord = (context, session, changesTo) =>
  context.write(async (trx, notify) => {
    const member = await currentMember(trx, session);
    notify(member.id, { type: 'member.changed' });
    return members.update(trx, member, changesTo(member));
  });

export const edit = (context, { session, body: { preferences = {}, ...details } }) =>
  changeOwnRecord(context, session, (member) => ({
    ...details,
    preferences: Array.isArray(preferences)
      ? preferences
      : switched(PREFERENCES, member.preferences, preferences),
  }));

export const editReleased = (
  context,
  { session, body: { released, release = [], withdraw = [] } },
) =>
  changeOwnRecord(context, session, (member) => ({
    released:
      released ??
      RELEASABLE_FIELDS.filter(
        (field) => [...member.released, ...release].includes(field) && !withdraw.includes(field),
      ),
  }));

export const giveUpCar = (context, { session, params }) =>
  changeOwnRecord(context, session, ({ vins }) => ({
    vins: vins.filter((number) => number !== params.vin_number),
  }));

export const erase = async (context, call) => {
  await confirmPassword(context, call, call.body.password);
  await context.write(async (trx) => eraseMember(trx, (await currentMember(trx, call.session)).id));
};
