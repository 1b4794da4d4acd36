// The rule for invitations: one vouches for a car until the administrator decides something newer
// about that car. History names an invitation by its cars alone, since the person's details are
// erased if it goes unused.
import { fullName, LIMITS } from '#rules';
import { DAY, fromNow, now } from '../clock.js';
import { bulkInsert } from '../models/bulkInsert.js';
import * as history from '../models/history.js';
import * as invitations from '../models/invitations.js';
import * as members from '../models/members.js';
import { Refusal } from '../refusal.js';
import { randomId } from '../tokens.js';
import { hashCode, randomCode } from './codes.js';
import { indexPeople, isSamePerson, nameKey, shareACar } from './people.js';

// Longer than a reset code, since a guess need not name an account and may hit any of thousands.
const CODE_GROUPS = 4;

/** Gives each with its `code`, which is not kept. Those that have an id get a new code under it. */
const issue = async (trx, actor, people, action) => {
  if (people.length === 0) return [];
  const expires_at = fromNow(LIMITS.invitationDays * DAY);
  const issued = people.map(({ id = randomId(), vins, ...person }) => ({
    id,
    ...Object.fromEntries(invitations.DETAILS.map((field) => [field, person[field] ?? null])),
    vins,
    expires_at,
    code: randomCode(CODE_GROUPS),
  }));
  const created_at = now();
  await invitations.saveAll(
    trx,
    issued.map(({ code, ...invitation }) => ({
      ...invitation,
      created_at,
      code_hash: hashCode(code),
    })),
  );
  const note = issued.length > 1 ? `${issued.length} invitations` : null;
  const entry = { action, vins: issued.flatMap(({ vins }) => vins), note };
  await history.recordAll(trx, actor, [entry], bulkInsert);
  return issued;
};

const requireUnused = ({ status }) => {
  if (status === 'used') throw new Refusal('already_used');
};

export const inviteAll = (trx, actor, people) => issue(trx, actor, people, 'invite');

/** Inviting the same person for the same cars again, as a retry does, only replaces the code. */
export const invite = async (trx, actor, person) => {
  const [earlier] = await invitations.forCars(trx, person.vins);
  const details = (one, cars) => JSON.stringify([nameKey(one), one.email ?? null, cars]);
  const repeats =
    earlier?.status === 'open' &&
    details(earlier, earlier.vouches_for) === details(person, person.vins);
  return (await inviteAll(trx, actor, [{ ...person, id: repeats ? earlier.id : undefined }]))[0];
};

/** Their earlier codes stop working. Reissuing decides nothing, so it wins no car back. */
export const reissue = (trx, actor, earlier) => {
  earlier.forEach(requireUnused);
  if (earlier.some(({ vouches_for }) => vouches_for.length === 0)) throw new Refusal('superseded');
  const narrowed = earlier.map((one) => ({ ...one, vins: one.vouches_for }));
  return issue(trx, actor, narrowed, 'reissue_invitation');
};

export const revoke = async (trx, actor, invitation) => {
  requireUnused(invitation);
  if (invitation.status === 'revoked') return;
  await invitations.revoke(trx, invitation.id);
  await history.record(trx, actor, { action: 'revoke_invitation', vins: invitation.vins });
};

export const findByCode = (db, code) => invitations.findOpen(db, hashCode(code));

/** Ends the unused invitations that are this member's; with `cars`, only those for one of them. */
export const endInvitationsOf = async (trx, member, cars) => {
  for (const invitation of await invitations.unusedLike(trx, member)) {
    if (isSamePerson(invitation, member) && (!cars || shareACar(invitation, { vins: cars }))) {
      await invitations.end(trx, invitation.id, 'revoked', member.id);
    }
  }
};

/**
 * The administrator has given `member` these cars, or refused them, which overrules any invitation.
 */
export const supersedeInvitations = async (trx, member, cars) => {
  if (cars.length === 0) return;
  await endInvitationsOf(trx, member, cars);
  await invitations.stopVouching(trx, cars);
};

/** The cars that an applicant with this invitation is verified for: all that both name, or none. */
export const carsVouchedFor = async (trx, invitation, applicant) => {
  const named = applicant.vins.filter((number) => invitation.vins.includes(number));
  const stands = named.every((number) => invitation.vouches_for.includes(number));
  return stands && (await members.holdersOf(trx, named)).length === 0 ? named : [];
};

/** The actions in History after which a check of a member list must be made again. */
export const DECIDING_ACTIONS = [
  'invite',
  'revoke_invitation',
  'accept_invitation',
  'verify',
  'assign_vins',
  'give_back',
  'reject',
];

const byCar = (records, cars) =>
  new Map(records.flatMap((one) => one[cars].map((number) => [number, one])));

/**
 * Gives a function from a person on a member list to the `reason` why they get no invitation, with
 * their own `invitation` if that could be reissued. A list may be old, so it overrules nothing.
 */
export const loadListCheck = async (db) => {
  const [invited, joined] = [await invitations.all(db), await members.roll(db)];
  const [invitationOf, accountOf] = [indexPeople(invited), indexPeople(joined)];
  const holders = byCar(
    joined.filter(({ status }) => status !== 'pending'),
    'vins',
  );
  const invitees = byCar(
    invited.filter(({ status }) => status === 'open'),
    'vouches_for',
  );
  const reasonAgainst = ({ vins }, member, invitation) => {
    const promised = vins.find((number) => invitees.has(number));
    if (member?.status === 'pending') return 'Has asked to join: verify the request';
    if (member) return 'Is a member';
    if (invitation) {
      return `Has an invitation (${invitation.status}) for No. ${invitation.vins.join(', ')}`;
    }
    if (vins.length === 0) return 'Has no car';
    if (vins.every((number) => holders.has(number))) {
      return `No. ${vins[0]} already belongs to ${fullName(holders.get(vins[0]))}`;
    }
    return (
      promised && `No. ${promised} is in the invitation to ${fullName(invitees.get(promised))}`
    );
  };
  return (person) => {
    const [member, invitation] = [accountOf(person), invitationOf(person)];
    const stands =
      !member && invitation?.status !== 'revoked' && invitation?.vouches_for.length > 0;
    return {
      reason: reasonAgainst(person, member, invitation),
      invitation: stands ? invitation : undefined,
    };
  };
};
