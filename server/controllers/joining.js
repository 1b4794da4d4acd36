import pLimit from 'p-limit';
import * as credentials from '../models/credentials.js';
import { DETAILS } from '../models/invitations.js';
import * as members from '../models/members.js';
import { Refusal } from '../refusal.js';
import { hashCode } from '../services/codes.js';
import { earlierResult, runIdempotently } from '../services/idempotency.js';
import { findByCode } from '../services/invitations.js';
import { earlierRequests, join } from '../services/joining.js';
import { findByPassword, hashChosenPassword, passwordMatches } from '../services/passwords.js';

// Requests take turns, so that each sees the one before. Passwords are hashed in turn anyway.
const inTurn = pLimit(1);

const requireInvitation = async ({ db, throttles }, code, address) => {
  const invitation = await throttles.invitations.attempt(hashCode(code), address, () =>
    findByCode(db, code),
  );
  if (!invitation) throw new Refusal('wrong_code');
  return invitation;
};

export const showInvitation = async (context, { body, address }) => {
  const invitation = await requireInvitation(context, body.code, address);
  return Object.fromEntries(
    [...DETAILS, 'vins', 'vouches_for'].map((field) => [field, invitation[field]]),
  );
};

const store = async (context, retry, { password, address }) => {
  const { invitation: code, ...details } = retry.content;
  const invitation = code && (await requireInvitation(context, code, address));
  const password_hash = await hashChosenPassword(password);
  const requests = await earlierRequests(context.db, details, invitation);
  // The answer shows whether the password fits an earlier request, so a miss counts as a wrong
  // guess.
  const earlier =
    requests.length > 0 &&
    (await context.throttles.passwords.attempt(
      details.email?.toLowerCase() ?? invitation.id,
      address,
      () => findByPassword(requests, password),
    ));
  return context.write((trx, notify) =>
    runIdempotently(trx, retry, async () => {
      const id = await join(trx, notify, { ...details, password_hash }, { code, earlier });
      return { id, member_id: id };
    }),
  );
};

export const requestToJoin = async (context, { body: { password, ...content }, key, address }) => {
  const { db, throttles } = context;
  // The password stays out of the key's fingerprint, which is a fast hash.
  const retry = { scope: 'join', key, content };
  if (!(await earlierResult(db, retry))) await throttles.join(address);
  const { id, replayed } = await inTurn(
    async () => (await earlierResult(db, retry)) ?? store(context, retry, { password, address }),
  );
  const samePassword = async () => passwordMatches(await credentials.find(db, id), password);
  if (replayed && !(await throttles.passwords.attempt(id, address, samePassword))) {
    throw new Refusal('key_reused');
  }
  const { login_id, status } = await members.find(db, id);
  return { member_id: id, login_id, status };
};
