import { LIMITS } from '#rules';
import { fromNow, HOUR, now } from '../clock.js';
import * as administrators from '../models/administrators.js';
import * as credentials from '../models/credentials.js';
import * as history from '../models/history.js';
import { hashCode, randomCode } from './codes.js';

/** `accounts` is the model that keeps the code's hash. */
const issueIn = async (accounts, trx, { id, login_id }) => {
  const code = randomCode();
  const expires_at = fromNow(LIMITS.resetCodeHours * HOUR);
  await accounts.setResetCode(trx, id, hashCode(code), expires_at);
  return { login_id, code, expires_at };
};

export const issue = async ({ trx, actor }, member) => {
  await history.record(trx, actor, { action: 'reset_code', member_id: member.id });
  return issueIn(credentials, trx, member);
};

export const issueForAdministrator = async (trx, actor, administrator) => {
  await history.record(trx, actor, {
    action: 'administrator_reset_code',
    note: administrator.login_id,
  });
  return issueIn(administrators, trx, administrator);
};

/** The account that `login` names and `code` is live for, if any. */
export const findAccount = async (db, login, code) =>
  (await credentials.candidates(db, login)).find(
    (account) => account.reset_code_hash === hashCode(code) && account.reset_expires_at > now(),
  );
