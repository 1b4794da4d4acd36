import * as administrators from '../models/administrators.js';
import { orNotFound, Refusal } from '../refusal.js';
import {
  addAdministrator,
  confirmAdministrator,
  findAdministratorByPassword,
  removeAdministrator,
  setAdministratorPassword,
  startAdministratorSession,
} from '../services/administrators.js';
import { hashCode } from '../services/codes.js';
import { hashChosenPassword } from '../services/passwords.js';
import * as resetCodes from '../services/resetCodes.js';
import { digest } from '../tokens.js';

export const signIn = async (context, { body: { login_id, password }, address }) => {
  const { id, password_hash } = await findAdministratorByPassword(
    context.db,
    context.throttles.passwords,
    {
      login_id,
      password,
      address,
    },
  );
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
  await confirmAdministrator(context.db, context.throttles.passwords, {
    login_id,
    password: body.current_password,
    address,
  });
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
  context.write((trx) => removeAdministrator(trx, administrator.login_id, params.id));

export const issueResetCode = (context, { params: { id }, administrator }) =>
  context.write(async (trx) => {
    // One's own password is changed only with the present one.
    const other = orNotFound(id !== administrator.id && (await administrators.find(trx, { id })));
    return resetCodes.issueForAdministrator(trx, administrator.login_id, other);
  });

export const resetPassword = async (context, { body: { login_id, code, password }, address }) => {
  const { db, throttles } = context;
  const account = `office ${login_id}`;
  const findByCode = (within) => administrators.findByResetCode(within, login_id, hashCode(code));
  if (!(await throttles.codes.attempt(account, address, () => findByCode(db))))
    throw new Refusal('wrong_code');
  const passwordHash = await hashChosenPassword(password);
  const session = await context.write(async (trx) => {
    const administrator = await findByCode(trx);
    if (!administrator) throw new Refusal('wrong_code');
    await setAdministratorPassword(trx, login_id, administrator, passwordHash);
    return startAdministratorSession(trx, administrator.id);
  });
  await throttles.passwords.lift([account], address);
  return session;
};
