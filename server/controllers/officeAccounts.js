import * as administrators from '../models/administrators.js';
import * as history from '../models/history.js';
import { orNotFound, Refusal } from '../refusal.js';
import {
  addAdministrator,
  confirmAdministrator,
  findAdministratorByPassword,
  setAdministratorPassword,
  startAdministratorSession,
} from '../services/administrators.js';
import { hashChosenPassword } from '../services/passwords.js';
import { digest } from '../tokens.js';

export const signIn = async (context, { body: { login_id, password }, address }) => {
  const { id, password_hash } = await findAdministratorByPassword(context, {
    login_id,
    password,
    address,
  });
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

export const changePassword = async (context, { body, administrator, address }) => {
  const { login_id } = administrator;
  await confirmAdministrator(context, { login_id, password: body.current_password, address });
  const passwordHash = await hashChosenPassword(body.password);
  await context.write((trx) =>
    setAdministratorPassword(trx, login_id, administrator, passwordHash),
  );
};

export const list = async ({ db }, { administrator }) => ({
  items: await administrators.all(db),
  you: administrator.id,
});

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
