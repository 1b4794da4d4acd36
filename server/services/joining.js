import { randomInt } from 'node:crypto';
import { ADD_CAR, blankRecord, CONTACT, fullName, KNOWN_FIELDS } from '#rules';
import { now } from '../clock.js';
import * as credentials from '../models/credentials.js';
import * as declinedRequests from '../models/declinedRequests.js';
import * as history from '../models/history.js';
import * as holdings from '../models/holdings.js';
import * as invitations from '../models/invitations.js';
import * as members from '../models/members.js';
import { Refusal } from '../refusal.js';
import { fold } from '../search/fold.js';
import { withoutGeneration } from '../search/names.js';
import { randomId } from '../tokens.js';
import { eraseAccount } from './erasure.js';
import { carsVouchedFor, findByCode } from './invitations.js';
import { isSamePerson } from './people.js';
import { submitUpdate } from './updates.js';
import { verify } from './vetting.js';

/** Short and memorable, such as harper4821. */
const issueLoginId = async (trx, lastName) => {
  const stem =
    fold(withoutGeneration(lastName))
      .replace(/[^a-z]/g, '')
      .slice(0, 10) || 'owner';
  for (let tries = 0; ; tries++) {
    // Grows by a digit should a very common name run short of numbers.
    const least = 1000 * 10 ** Math.floor(tries / 10);
    const loginId = `${stem}${randomInt(least, least * 10)}`;
    if ((await credentials.candidates(trx, loginId)).length === 0) return loginId;
  }
};

export const newMember = (details) => ({
  id: randomId(),
  status: 'pending',
  released: [],
  released_version: 0,
  to_confirm: [],
  ...blankRecord(CONTACT),
  reminders: true,
  proof: null,
  left_at: null,
  created_at: now(),
  ...details,
});

const isRepeat = (a, b) =>
  fullName(a) === fullName(b) &&
  a.email?.toLowerCase() === b.email?.toLowerCase() &&
  String(a.vins) === String(b.vins);

/**
 * The credentials of the pending requests that this one may repeat: those with the same details
 * or, with an invitation, any by the same person. Only the password can tell.
 */
export const earlierRequests = async (db, details, invitation) => {
  const pending = await members.pendingLike(db, details);
  const alike = pending.filter((one) => (invitation ? isSamePerson : isRepeat)(one, details));
  return Promise.all(
    alike.slice(0, credentials.ACCOUNTS_PER_EMAIL).map(({ id }) => credentials.find(db, id)),
  );
};

const saveApplicant = async (trx, details, earlier) => {
  await declinedRequests.removeFor(trx, details.email);
  const same = earlier && (await members.find(trx, earlier.id));
  // The administrator may have decided on it since the password was checked.
  if (same && same.status !== 'pending') return same;
  if (same) {
    const { first_name, last_name, vins, password_hash, ...optional } = details;
    // Details that the applicant has entered since are kept, since they may have released them.
    const added = Object.entries(optional).filter(
      ([field, value]) => value && (field === 'proof' || !same[field]),
    );
    return members.update(trx, same, { first_name, last_name, vins, ...Object.fromEntries(added) });
  }
  const member = newMember({ ...details, login_id: await issueLoginId(trx, details.last_name) });
  await members.addAll(trx, [member]);
  return members.find(trx, member.id);
};

/**
 * Erases the invited person's other requests. They are not taken over, since anyone can apply in
 * someone's name. One that was once verified stays, for the administrator to judge.
 */
const eraseOtherRequests = async (trx, invitation, applicant) => {
  for (const other of await members.pendingLike(trx, invitation)) {
    const isTheirs = other.id !== applicant.id && isSamePerson(other, invitation);
    if (isTheirs && !(await holdings.everHadACar(trx, other.id))) await eraseAccount(trx, other.id);
  }
};

/** Uses the invitation up, and verifies the applicant for the cars that it vouches for. */
const accept = async (scope, applicant, invitation) => {
  const { trx, actor } = scope;
  const vouched = await carsVouchedFor(trx, invitation, applicant);
  await invitations.end(trx, invitation.id, 'used', applicant.id);
  await eraseOtherRequests(trx, invitation, applicant);
  const { first_name, last_name, email } = applicant;
  await history.record(trx, actor, {
    action: 'accept_invitation',
    member_id: applicant.id,
    vins: invitation.vins,
    ...history.difference(invitation, { first_name, last_name, email }),
  });
  if (applicant.status !== 'pending' || vouched.length === 0) return;

  const claimant = await members.update(trx, applicant, { vins: vouched });
  const member = await verify(scope, claimant, { note: 'By invitation' });
  for (const vin_number of applicant.vins.filter((number) => !vouched.includes(number))) {
    const text = applicant.proof ?? 'Claimed when joining, but not named in the invitation.';
    await submitUpdate(trx, member, { type: ADD_CAR, vin_number, text });
  }
};

/** Stores a join request, or updates the `earlier` one that it repeats. Gives the member's id. */
export const join = async (trx, notify, details, { code, earlier }) => {
  const invitation = code && (await findByCode(trx, code));
  if (code && !invitation) throw new Refusal('wrong_code');
  const known = KNOWN_FIELDS.filter((field) => invitation?.[field]).map((field) => [
    field,
    invitation[field],
  ]);
  const applicant = await saveApplicant(trx, { ...Object.fromEntries(known), ...details }, earlier);
  if (invitation) await accept({ trx, notify, actor: history.THE_MEMBER }, applicant, invitation);
  return applicant.id;
};
