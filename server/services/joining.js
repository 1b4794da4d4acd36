import { randomInt } from 'node:crypto';
import { blankRecord, CONTACT } from '#rules';
import { now } from '../clock.js';
import * as credentials from '../models/credentials.js';
import * as members from '../models/members.js';
import { Refusal } from '../refusal.js';
import { fold } from '../search/fold.js';
import { randomId } from '../tokens.js';
import { hashChosenPassword, passwordMatches } from './passwords.js';
import { earlierResult, runIdempotently } from './idempotency.js';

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
  created_at: now(),
  ...details,
});

const addApplicant = async (context, retry, password) => {
  const password_hash = await hashChosenPassword(password);
  return context.write((trx) =>
    runIdempotently(trx, retry, async () => {
      const login_id = await issueLoginId(trx, retry.content.last_name);
      const member = newMember({ ...retry.content, login_id, password_hash });
      await members.addAll(trx, [member]);
      return { id: member.id, member_id: member.id };
    }),
  );
};

export const requestToJoin = async (context, { body: { password, ...content }, key, address }) => {
  // The password stays out of the key's fingerprint, which is a fast hash.
  const retry = { scope: 'join', key, content };
  let result = await earlierResult(context.db, retry);
  if (!result) {
    await context.throttles.join(address);
    result = await addApplicant(context, retry, password);
  }
  const { id, replayed } = result;
  const samePassword = async () =>
    passwordMatches(await credentials.find(context.db, id), password);
  if (replayed && !(await context.throttles.passwords.attempt(id, address, samePassword))) {
    throw new Refusal('key_reused');
  }
  const { login_id, status } = await members.find(context.db, id);
  return { member_id: id, login_id, status };
};
