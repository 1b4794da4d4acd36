import { DAY, fromNow } from '../clock.js';
import * as keys from '../models/idempotencyKeys.js';
import { Refusal } from '../refusal.js';
import { digest } from '../tokens.js';

const KEPT = 30 * DAY;

const rowFor = ({ scope, key, content }) => ({
  key: digest(`${scope} ${key}`),
  fingerprint: digest(JSON.stringify(content)),
});

/** What an earlier call with this key stored, if there was one. */
export const earlierResult = async (db, retry) => {
  if (!retry.key) return undefined;
  const { key, fingerprint } = rowFor(retry);
  const earlier = await keys.find(db, key);
  if (earlier && earlier.fingerprint !== fingerprint) throw new Refusal('key_reused');
  return earlier && { id: earlier.result_id, replayed: true };
};

/**
 * Makes a call safe to retry. `create` runs once for a key and gives `{id, member_id}`: what it
 * stored, and whose erasure takes the key with it. Every call with that key gives the same id.
 */
export const runIdempotently = async (trx, retry, create) => {
  const earlier = await earlierResult(trx, retry);
  if (earlier) return earlier;
  const { id, member_id } = await create();
  if (retry.key) {
    await keys.add(trx, { ...rowFor(retry), member_id, result_id: id, expires_at: fromNow(KEPT) });
  }
  return { id, replayed: false };
};
