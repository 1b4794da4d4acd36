import { text } from 'node:stream/consumers';
import { read } from 'read';
import * as administrators from '../models/administrators.js';
import { transact } from '../models/database.js';
import { newAdministrator } from '../schemas/inputs.js';
import { validate } from '../schemas/validate.js';
import {
  addAdministrator,
  COMMAND_LINE,
  setAdministratorPassword,
} from '../services/administrators.js';
import { hashChosenPassword } from '../services/passwords.js';
import { openDatabase } from '../storage/dataFolder.js';
import { existingDatabase } from '../storage/lostClub.js';

const askForPassword = async () => {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];
  const ask = (prompt) => read({ prompt, silent: true, replace: '*' });
  const password = await ask('Password: ');
  if (password !== (await ask('Once more: '))) throw new Error('The two passwords differ.');
  return password;
};

const withNewPassword = (save) => async (settings, id) => {
  const file = existingDatabase(settings.DATA_DIR);
  const typed = { login_id: id, password: await askForPassword() };
  const { login_id, password } = validate(newAdministrator, typed);
  const passwordHash = await hashChosenPassword(password);
  const db = await openDatabase(file);
  try {
    console.log(await transact(db, (trx) => save(trx, login_id, passwordHash)));
  } finally {
    await db.destroy();
  }
};

export const add = withNewPassword(async (trx, login_id, password_hash) => {
  await addAdministrator(trx, COMMAND_LINE, { login_id, password_hash });
  return `Added the administrator ${login_id}.`;
});

export const reset = withNewPassword(async (trx, login_id, passwordHash) => {
  const administrator = await administrators.find(trx, { login_id });
  if (!administrator) throw new Error(`There is no administrator ${login_id}.`);
  await setAdministratorPassword(trx, COMMAND_LINE, administrator, passwordHash);
  return `Set a new password for ${login_id}.`;
});
