import { DAY, fromNow, HOUR } from '../clock.js';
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

/**
 * Gives a session in use its full length again, at most once a day. Not awaited: no call should
 * wait for it, or fail with it.
 */
export const renewInBackground = (context, session) => {
  if (Date.now() < (session.nextRenewal ?? session.expiresAt - SESSION_LENGTH + DAY)) return;
  // Memory drops this copy of the session once the renewal is saved.
  session.nextRenewal = Date.now() + HOUR;
  context
    .write((trx) => sessions.extend(trx, session, fromNow(SESSION_LENGTH)))
    .catch((error) => context.log.error(error, 'A session could not be renewed'));
};
