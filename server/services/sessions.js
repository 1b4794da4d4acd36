import { randomInt } from 'node:crypto';
import { LIMITS } from '#rules';
import { DAY, fromNow, HOUR, now } from '../clock.js';
import * as credentials from '../models/credentials.js';
import * as history from '../models/history.js';
import * as members from '../models/members.js';
import * as sessions from '../models/sessions.js';
import { orNotFound, Refusal } from '../refusal.js';
import { digest, randomToken } from '../tokens.js';
import { hashChosenPassword, passwordMatches } from './passwords.js';
import { currentMember } from './membership.js';

const SESSION_LENGTH = 30 * DAY;
const CODE_LIFE = LIMITS.resetCodeHours * HOUR;
// No 0, 1, I, L or O: a code is read out over the phone.
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const startSession = async (trx, member_id) => {
  const access_token = randomToken();
  const expires_at = fromNow(SESSION_LENGTH);
  await sessions.add(trx, { token_hash: digest(access_token), member_id, expires_at });
  return { access_token, member_id, expires_at };
};

const findAccount = async (db, login, password) => {
  const accounts = await credentials.candidates(db, login);
  // A failure always costs the same, however many accounts share the address.
  const tries = login.includes('@') ? credentials.ACCOUNTS_PER_EMAIL : 1;
  for (let at = 0; at < tries; at++) {
    if (await passwordMatches(accounts[at], password)) return accounts[at];
  }
  return undefined;
};

export const signIn = async (context, { body: { login_id, password }, address }) => {
  const account = await context.throttles.passwords.attempt(login_id, address, () =>
    findAccount(context.db, login_id, password),
  );
  if (!account) throw new Refusal('wrong_credentials');
  return context.write(async (trx) => {
    const current = await credentials.find(trx, account.id);
    if (current?.password_hash !== account.password_hash) throw new Refusal('wrong_credentials');
    if (current.status === 'suspended') throw new Refusal('suspended');
    return { ...(await startSession(trx, account.id)), status: current.status };
  });
};

export const signOut = (context, { session }) => context.write((trx) => sessions.end(trx, session));

/** For changes that a borrowed phone must not be enough for. */
export const confirmPassword = async (context, { session, address }, password) => {
  const right = await context.throttles.passwords.attempt(session.member_id, address, async () =>
    passwordMatches(await credentials.find(context.db, session.member_id), password),
  );
  if (!right) throw new Refusal('wrong_password');
};

export const changePassword = async (context, call) => {
  await confirmPassword(context, call, call.body.current_password);
  const passwordHash = await hashChosenPassword(call.body.password);
  await context.write(async (trx) => {
    const { id } = await currentMember(trx, call.session);
    await credentials.setPassword(trx, id, passwordHash);
    await sessions.endAll(trx, id, { except: call.session.token_hash });
  });
};

const hashCode = (code) => digest(code.toUpperCase().replace(/[^A-Z0-9]/g, ''));

export const issueResetCode = (context, { params, administrator }) =>
  context.write(async (trx) => {
    const { id, login_id } = orNotFound(await members.find(trx, params.id));
    const group = () =>
      Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
    const code = [group(), group(), group()].join('-');
    const expires_at = fromNow(CODE_LIFE);
    await credentials.setResetCode(trx, id, hashCode(code), expires_at);
    await history.record(trx, administrator.login_id, { action: 'reset_code', member_id: id });
    return { login_id, code, expires_at };
  });

export const resetPassword = async (context, { body: { login_id, code, password }, address }) => {
  const findByCode = async (db) =>
    (await credentials.candidates(db, login_id)).find(
      (account) => account.reset_code_hash === hashCode(code) && account.reset_expires_at > now(),
    );
  if (!(await context.throttles.codes.attempt(login_id, address, () => findByCode(context.db)))) {
    throw new Refusal('wrong_code');
  }
  const passwordHash = await hashChosenPassword(password);
  const member = await context.write(async (trx) => {
    const account = await findByCode(trx);
    if (!account) throw new Refusal('wrong_code');
    await credentials.setPassword(trx, account.id, passwordHash);
    await sessions.endAll(trx, account.id);
    return members.find(trx, account.id);
  });
  const ids = [member.id, member.login_id, member.email?.toLowerCase()].filter(Boolean);
  await context.throttles.passwords.lift(ids, address);
};
