import { PREFERENCES, RELEASABLE_FIELDS, switched } from '#rules';
import * as members from '../models/members.js';
import { eraseMember } from '../services/erasure.js';
import { confirmPassword } from '../services/signIn.js';
import { currentMember } from '../services/standing.js';

export const show = ({ db }, { session }) => currentMember(db, session);

/** Saves `changesTo(member)` over the record as it is by now, and tells the member's other devices. */
const changeOwnRecord = (club, session, changesTo) =>
  club.write(async (trx, tell) => {
    const member = await currentMember(trx, session);
    tell(member.id, { type: 'member.changed' });
    return members.update(trx, member, changesTo(member));
  });

export const edit = (club, { session, body: { preferences = {}, ...details } }) =>
  changeOwnRecord(club, session, (member) => ({
    ...details,
    preferences: Array.isArray(preferences)
      ? preferences
      : switched(PREFERENCES, member.preferences, preferences),
  }));

export const editReleased = (club, { session, body: { released, release = [], withdraw = [] } }) =>
  changeOwnRecord(club, session, (member) => ({
    released:
      released ??
      RELEASABLE_FIELDS.filter(
        (field) => [...member.released, ...release].includes(field) && !withdraw.includes(field),
      ),
  }));

export const giveUpCar = (club, { session, params }) =>
  changeOwnRecord(club, session, ({ vins }) => ({
    vins: vins.filter((number) => number !== params.vin_number),
  }));

export const erase = async (club, call) => {
  await confirmPassword(club, call, call.body.password);
  await club.write(async (trx) => eraseMember(trx, (await currentMember(trx, call.session)).id));
};
