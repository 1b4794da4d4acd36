import * as credentials from '../models/credentials.js';
import * as members from '../models/members.js';
import * as sessions from '../models/sessions.js';
import { Refusal } from '../refusal.js';
import { findByPassword, hashChosenPassword } from '../services/passwords.js';
import * as resetCodes from '../services/resetCodes.js';
import { setPassword, startSession } from '../services/sessions.js';

const findAccount = async (db, login, password) => {
  const accounts = await credentials.candidates(db, login);
  // A failure always costs the same, however many accounts share the address.
  const tries = login.includes('@') ? credentials.ACCOUNTS_PER_EMAIL : 1;
  return findByPassword(accounts, password, tries);
};

export const signIn = async (context, { body: { login_id, password }, address }) => {
  const account = await context.throttles.passwords.attempt(login_id, address, () =>
    findAccount(context.db, login_id, password),
  );
  if (!account) throw new Refusal('wrong_credentials');
  const { reason } = account;
  if (reason)
    throw new Refusal('declined', { reason, message: `The club declined this request: ${reason}` });
  return context.write(async (trx) => {
    const current = await credentials.find(trx, account.id);
    if (current?.password_hash !== account.password_hash) throw new Refusal('wrong_credentials');
    if (current.status === 'suspended') throw new Refusal('suspended');
    return { ...(await startSession(trx, account.id)), status: current.status };
  });
};

export const signOut = (context, { session }) => context.write((trx) => sessions.end(trx, session));

export const resetPassword = async (context, { body: { login_id, code, password }, address }) => {
  const findByCode = (db) => resetCodes.findAccount(db, login_id, code);
  if (!(await context.throttles.codes.attempt(login_id, address, () => findByCode(context.db)))) {
    throw new Refusal('wrong_code');
  }
  const passwordHash = await hashChosenPassword(password);
  const member = await context.write(async (trx) => {
    const account = await findByCode(trx);
    if (!account) throw new Refusal('wrong_code');
    await setPassword(trx, account.id, passwordHash);
    return members.find(trx, account.id);
  });
  const ids = [member.id, member.login_id, member.email?.toLowerCase()].filter(Boolean);
  await context.throttles.passwords.lift(ids, address);
};
