import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { refuseFields } from '../refusal.js';
import { randomToken } from '../tokens.js';

// One hash at a time: each takes 19 MB and a core, and lookups must not wait behind a crowd.
const inTurn = pLimit(1);

// The library's defaults are argon2id with OWASP's minimum cost.
export const hashPassword = (password) => inTurn(() => hash(password.normalize('NFC')));

/** Hashes a password that someone has chosen, unless it is a common one. */
export const hashChosenPassword = async (password) => {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw refuseFields({ password: 'password_common' });
  }
  return hashPassword(password);
};

let decoy;

/** Takes as long for no account as for a real one, so that the time gives nothing away. */
export const passwordMatches = async (account, password) => {
  const stored = account?.password_hash ?? (await (decoy ??= hashPassword(randomToken())));
  return inTurn(() => verify(stored, password.normalize('NFC')));
};

/** The first of `accounts` with this password. A miss takes at least `leastChecks` checks' time. */
export const findByPassword = async (accounts, password, leastChecks = 1) => {
  for (let at = 0; at < Math.max(accounts.length, leastChecks); at++) {
    if (await passwordMatches(accounts[at], password)) return accounts[at];
  }
  return undefined;
};
