import * as members from '../models/members.js';
import { eraseMember } from '../services/erasure.js';
import { confirmPassword } from '../services/signIn.js';
import { currentMember } from '../services/standing.js';

export const show = ({ db }, { session }) => currentMember(db, session);

export const edit = (club, { session, body }) =>
  club.write(async (trx) => members.update(trx, await currentMember(trx, session), body));

export const giveUpCar = (club, { session, params }) =>
  club.write(async (trx) => {
    const member = await currentMember(trx, session);
    const vins = member.vins.filter((number) => number !== params.vin_number);
    return members.update(trx, member, { vins });
  });

export const erase = async (club, call) => {
  await confirmPassword(club, call, call.body.password);
  await club.write(async (trx) => eraseMember(trx, (await currentMember(trx, call.session)).id));
};
