import { fromNow, HOUR, now } from '../clock.js';
import * as administrators from '../models/administrators.js';
import * as history from '../models/history.js';
import { orNotFound, Refusal, refuseFields } from '../refusal.js';
import { digest, randomId, randomToken } from '../tokens.js';
import { passwordMatches } from './passwords.js';

const SESSION_LENGTH = 12 * HOUR;

/** Who the history names for a command typed on the server. */
export const COMMAND_LINE = '(command line)';

export const addAdministrator = async (trx, actor, { login_id, password_hash }) => {
  if (await administrators.find(trx, { login_id })) throw refuseFields({ login_id: 'taken' });
  const administrator = { id: randomId(), login_id, created_at: now(), signed_in_at: null };
  await administrators.add(trx, { ...administrator, password_hash });
  await history.record(trx, actor, { action: 'add_administrator', after: { login_id } });
  return administrator;
};

/** Ends their sessions, but for the one they are using. */
export const setAdministratorPassword = async (trx, actor, administrator, passwordHash) => {
  const { id, login_id, token_hash } = administrator;
  await administrators.setPassword(trx, id, passwordHash, { except: token_hash });
  await history.record(trx, actor, { action: 'administrator_password', note: login_id });
};

export const startAdministratorSession = async (trx, administrator_id) => {
  const access_token = randomToken();
  const expires_at = fromNow(SESSION_LENGTH);
  const token_hash = digest(access_token);
  await administrators.addSession(trx, { token_hash, administrator_id, expires_at });
  return { access_token, expires_at };
};

/** At least one administrator who has signed in before must remain. */
export const removeAdministrator = async (trx, actor, id) => {
  const all = await administrators.all(trx);
  const { login_id } = orNotFound(all.find((one) => one.id === id));
  const others = all.filter((one) => one.id !== id);
  if (others.length === 0) throw new Refusal('last_administrator');
  if (!others.some(({ signed_in_at }) => signed_in_at)) throw new Refusal('no_successor');
  await administrators.remove(trx, id);
  await history.record(trx, actor, { action: 'remove_administrator', before: { login_id } });
};

/** The administrator, or false for a wrong password, which counts against `address`. */
export const findAdministratorByPassword = (db, guesses, { login_id, password, address }) =>
  guesses.attempt(`office ${login_id}`, address, async () => {
    const administrator = await administrators.find(db, { login_id });
    return (await passwordMatches(administrator, password)) && administrator;
  });

/** Asks for the password again, so that an unattended browser or a stolen token is not enough. */
export const confirmAdministrator = async (db, guesses, attempt) => {
  if (!(await findAdministratorByPassword(db, guesses, attempt)))
    throw new Refusal('wrong_password');
};
