import * as administrators from '../models/administrators.js';
import { readClub, updateClub } from '../models/club.js';
import * as history from '../models/history.js';
import { orNotFound, Refusal } from '../refusal.js';
import {
  addAdministrator,
  setAdministratorPassword,
  startAdministratorSession,
} from '../services/administrators.js';
import { hashChosenPassword, passwordMatches } from '../services/passwords.js';
import { digest } from '../tokens.js';

const findByPassword = (context, address, login_id, password) =>
  context.throttles.passwords.attempt(`office ${login_id}`, address, async () => {
    const administrator = await administrators.find(context.db, { login_id });
    return (await passwordMatches(administrator, password)) && administrator;
  });

export const signIn = async (context, { body: { login_id, password }, address }) => {
  const { id, password_hash } = await findByPassword(context, address, login_id, password);
  if (!id) throw new Refusal('wrong_credentials');
  return context.write(async (trx) => {
    const unchanged = await administrators.find(trx, { id, password_hash });
    if (!unchanged) throw new Refusal('wrong_credentials');
    return startAdministratorSession(trx, id);
  });
};

export const signOut = (context, { administrator }) =>
  context.write((trx) => administrators.endSession(trx, administrator.token_hash));

export const setUp = async (context, { body: { token, login_id, password } }) => {
  if (digest(token) !== context.setupTokenHash) throw new Refusal('wrong_link');
  const password_hash = await hashChosenPassword(password);
  return context.write(async (trx) => {
    if ((await administrators.all(trx)).length > 0) throw new Refusal('wrong_link');
    const { id } = await addAdministrator(trx, login_id, { login_id, password_hash });
    return startAdministratorSession(trx, id);
  });
};

/** For what an unattended browser or a stolen token must not be enough for. */
export const confirmPassword = async (context, { administrator, address }, password) => {
  if (!(await findByPassword(context, address, administrator.login_id, password))) {
    throw new Refusal('wrong_password');
  }
};

export const changePassword = async (context, call) => {
  const { body, administrator } = call;
  const { login_id } = administrator;
  await confirmPassword(context, call, body.current_password);
  const passwordHash = await hashChosenPassword(body.password);
  await context.write((trx) =>
    setAdministratorPassword(trx, login_id, administrator, passwordHash),
  );
};

export const add = async (context, { body: { login_id, password }, administrator }) => {
  const newcomer = { login_id, password_hash: await hashChosenPassword(password) };
  return context.write((trx) => addAdministrator(trx, administrator.login_id, newcomer));
};

export const remove = (context, { params, administrator }) =>
  context.write(async (trx) => {
    const all = await administrators.all(trx);
    const { id, login_id } = orNotFound(all.find((one) => one.id === params.id));
    if (all.length === 1) throw new Refusal('last_administrator');
    await administrators.remove(trx, id);
    const entry = { action: 'remove_administrator', before: { login_id } };
    await history.record(trx, administrator.login_id, entry);
  });

export const editClub = (context, { body, administrator }) =>
  context.write(async (trx) => {
    const before = await readClub(trx);
    await updateClub(trx, body);
    const entry = { action: 'edit_club', ...history.difference(before, body) };
    await history.record(trx, administrator.login_id, entry);
    return { ...before, ...body };
  });
