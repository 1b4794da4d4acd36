import * as credentials from '../models/credentials.js';
import * as members from '../models/members.js';
import { Refusal } from '../refusal.js';
import { earlierResult, runIdempotently } from '../services/idempotency.js';
import { addApplicant } from '../services/joining.js';
import { hashChosenPassword, passwordMatches } from '../services/passwords.js';

export const requestToJoin = async (context, { body: { password, ...content }, key, address }) => {
  // The password stays out of the key's fingerprint, which is a fast hash.
  const retry = { scope: 'join', key, content };
  let result = await earlierResult(context.db, retry);
  if (!result) {
    await context.throttles.join(address);
    const password_hash = await hashChosenPassword(password);
    result = await context.write((trx) =>
      runIdempotently(trx, retry, async () => {
        const { id } = await addApplicant(trx, { ...content, password_hash });
        return { id, member_id: id };
      }),
    );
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
