import { LIMITS } from '#rules';
import { fromNow, HOUR, now } from '../clock.js';
import * as credentials from '../models/credentials.js';
import * as history from '../models/history.js';
import { hashCode, randomCode } from './codes.js';

export const issue = async ({ trx, actor }, { id, login_id }) => {
  const code = randomCode();
  const expires_at = fromNow(LIMITS.resetCodeHours * HOUR);
  await credentials.setResetCode(trx, id, hashCode(code), expires_at);
  await history.record(trx, actor, { action: 'reset_code', member_id: id });
  return { login_id, code, expires_at };
};

/** The account that `login` names and `code` is live for, if any. */
export const findAccount = async (db, login, code) =>
  (await credentials.candidates(db, login)).find(
    (account) => account.reset_code_hash === hashCode(code) && account.reset_expires_at > now(),
  );
