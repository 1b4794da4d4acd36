import { DAY, fromNow } from '../clock.js';
import * as credentials from '../models/credentials.js';
import * as sessions from '../models/sessions.js';
import { digest, randomToken } from '../tokens.js';

const SESSION_LENGTH = 180 * DAY;

export const startSession = async (trx, member_id) => {
  const access_token = randomToken();
  const expires_at = fromNow(SESSION_LENGTH);
  await sessions.add(trx, { token_hash: digest(access_token), member_id, expires_at });
  return { access_token, member_id, expires_at };
};

/** Ends the member's sessions, but for the one in `except`. */
export const setPassword = async (trx, memberId, passwordHash, { except } = {}) => {
  await credentials.setPassword(trx, memberId, passwordHash);
  await sessions.endAll(trx, memberId, { except });
};

/** When a session in use is next given its full length again, which is at most once a day. */
export const renewalDueAt = (session) => session.expiresAt - SESSION_LENGTH + DAY;

export const renewSession = (trx, session) =>
  sessions.extend(trx, session, fromNow(SESSION_LENGTH));
