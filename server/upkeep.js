import { HOUR } from './clock.js';
import * as administrators from './models/administrators.js';
import { forgetChanges } from './models/changes.js';
import * as credentials from './models/credentials.js';
import * as declinedRequests from './models/declinedRequests.js';
import * as idempotencyKeys from './models/idempotencyKeys.js';
import * as invitations from './models/invitations.js';
import * as sessions from './models/sessions.js';
import { backUpDaily } from './storage/backups.js';
import { rewriteDaily } from './storage/scrubber.js';

const EXPIRING = [
  sessions,
  administrators,
  credentials,
  idempotencyKeys,
  invitations,
  declinedRequests,
];

export const clearExpired = (context) =>
  context.write(async (trx) => {
    for (const model of EXPIRING) {
      await model.clearExpired(trx);
    }
    await forgetChanges(trx, context.memory.seen);
  });

/** Runs now and every hour. Gives a function that stops it and waits for a round under way. */
export const startUpkeep = (context) => {
  const report = (what) => (error) => context.log.error(error, what);
  const runRound = async () => {
    await clearExpired(context).catch(report('Expired records could not be cleared'));
    await backUpDaily(context.file).catch(report('The daily backup failed'));
    await rewriteDaily(context.db, context.file).catch(
      report('The file could not be written anew'),
    );
  };
  let round = runRound();
  const timer = setInterval(() => (round = runRound()), HOUR).unref();
  return () => {
    clearInterval(timer);
    return round;
  };
};
