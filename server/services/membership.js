import * as members from '../models/members.js';
import * as sessions from '../models/sessions.js';
import { Refusal } from '../refusal.js';

/** Membership of the directory is the only vetting there is. */
export const isVetted = (member) => member?.status === 'verified';

export const requireVetted = (member) => {
  if (!isVetted(member)) throw new Refusal('awaiting_verification');
};

/**
 * The caller's record, read inside the transaction that acts for them: they may have been
 * suspended or erased since their request was let in.
 */
export const currentMember = async (trx, session) => {
  if (!(await sessions.find(trx, session.token_hash))) throw new Refusal('session_expired');
  return members.find(trx, session.member_id);
};

export const vettedMember = async (trx, session) => {
  const member = await currentMember(trx, session);
  requireVetted(member);
  return member;
};

/** Refuses with `code` when a day's allowance is used up, and says when it lifts. */
export const requireWithinLimit = ({ left, liftsAt }, code) => {
  if (left > 0) return;
  throw new Refusal(code, { retryAfter: Math.ceil((Date.parse(liftsAt) - Date.now()) / 1000) });
};
