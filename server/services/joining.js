import { randomInt } from 'node:crypto';
import { ADD_CAR, blankRecord, CONTACT } from '#rules';
import { now } from '../clock.js';
import * as credentials from '../models/credentials.js';
import * as declinedRequests from '../models/declinedRequests.js';
import * as history from '../models/history.js';
import * as invitations from '../models/invitations.js';
import * as members from '../models/members.js';
import { Refusal } from '../refusal.js';
import { fold } from '../search/fold.js';
import { randomId } from '../tokens.js';
import { findByCode } from './invitations.js';
import { findByPassword } from './passwords.js';
import { submitUpdate } from './updates.js';
import { verify } from './vetting.js';

/** Short and memorable, such as harper4821. */
const issueLoginId = async (trx, lastName) => {
  const stem =
    fold(lastName)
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
  ...blankRecord(CONTACT),
  proof: null,
  created_at: now(),
  ...details,
});

/** The answer tells whether the password fitted, so a miss counts as a wrong one. */
const findPending = async ({ db, throttles }, details, { password, address }) => {
  const pending = await credentials.pendingAs(db, details);
  const records = await members.findAll(
    db,
    pending.map(({ id }) => id),
  );
  const same = pending.filter(({ id }) =>
    records.some((one) => one.id === id && String(one.vins) === String(details.vins)),
  );
  if (same.length === 0) return undefined;
  return throttles.passwords.attempt(details.email.toLowerCase(), address, () =>
    findByPassword(same, password),
  );
};

/** No answer tells of this one. Nor may a limit or the time taken, so there is always a check. */
const findDeclined = async ({ db }, { email }, { password }) => {
  const match = { email_key: email.toLowerCase() };
  const declined = await declinedRequests.matching(db, match, credentials.ACCOUNTS_PER_EMAIL);
  return findByPassword(declined, password);
};

/**
 * The same person's earlier request, told by its password: one that is pending with the same name,
 * address and cars, or a declined one.
 */
export const findEarlierRequest = async (context, details, caller) =>
  (await findPending(context, details, caller)) ?? findDeclined(context, details, caller);

const saveApplicant = async (trx, details, earlier) => {
  if (earlier?.reason) await declinedRequests.remove(trx, earlier.id);
  const same = earlier && (await members.find(trx, earlier.id));
  if (same) return details.proof ? members.update(trx, same, { proof: details.proof }) : same;
  const member = newMember({ ...details, login_id: await issueLoginId(trx, details.last_name) });
  await members.addAll(trx, [member]);
  return members.find(trx, member.id);
};

/** Verifies the applicant for the cars that the invitation names, unless someone holds one. */
const accept = async (scope, applicant, invitation) => {
  const { trx, actor } = scope;
  await invitations.markUsed(trx, invitation.id, applicant.id);
  const { first_name, last_name, email } = applicant;
  await history.record(trx, actor, {
    action: 'accept_invitation',
    member_id: applicant.id,
    vins: invitation.vins,
    ...history.difference(invitation, { first_name, last_name, email }),
  });

  const vouched = applicant.vins.filter((number) => invitation.vins.includes(number));
  const contested = (await members.holdersOf(trx, vouched)).length > 0;
  if (applicant.status !== 'pending' || vouched.length === 0 || contested) return;
  const claimant = await members.update(trx, applicant, { vins: vouched });
  const member = await verify(scope, claimant, { note: 'By invitation' });
  for (const vin_number of applicant.vins.filter((number) => !vouched.includes(number))) {
    const text = applicant.proof ?? 'Claimed when joining, but not named in the invitation.';
    await submitUpdate(trx, member, { type: ADD_CAR, vin_number, text });
  }
};

/** Stores a join request, unless it repeats the `earlier` one, and gives the member's id. */
export const join = async (trx, notify, details, { code, earlier }) => {
  const invitation = code && (await findByCode(trx, code));
  if (code && !invitation) throw new Refusal('wrong_code');
  const applicant = await saveApplicant(trx, details, earlier);
  if (invitation) await accept({ trx, notify, actor: history.THE_MEMBER }, applicant, invitation);
  return applicant.id;
};
