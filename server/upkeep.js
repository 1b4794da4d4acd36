// What the server does by itself: clearing, scrubbing and backing up.
import pLimit from 'p-limit';
import { HOUR } from './clock.js';
import * as administrators from './models/administrators.js';
import { forgetChanges } from './models/changes.js';
import * as credentials from './models/credentials.js';
import * as declinedRequests from './models/declinedRequests.js';
import * as idempotencyKeys from './models/idempotencyKeys.js';
import * as invitations from './models/invitations.js';
import * as sessions from './models/sessions.js';
import { backUpIfDue } from './storage/backups.js';
import { copyBackups } from './storage/copies.js';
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

/**
 * Runs now, every half hour, and whenever `context.requestUpkeep` is called. Gives a function that
 * stops it and waits for a round under way.
 */
export const startUpkeep = (context) => {
  const { db, file, log, settings } = context;
  const stopping = new AbortController();
  const [rounds, copies] = [pLimit(1), pLimit(1)];
  const report = (what) => (error) => log.error(error, what);
  const copy = () =>
    copyBackups(file, settings.BACKUP_COPY_DIR, stopping).catch(
      report('The backup was not copied'),
    );
  const runRound = async () => {
    await clearExpired(context).catch(report('Expired records could not be cleared'));
    await rewriteDaily(db, file).catch(report('The file could not be written anew'));
    await backUpIfDue(file).catch(report('The backup failed'));
    // Not awaited, so that a folder that hangs holds up no backup.
    if (settings.BACKUP_COPY_DIR && copies.pendingCount === 0) copies(copy);
  };
  context.requestUpkeep = () => void (rounds.pendingCount === 0 && rounds(runRound));
  context.requestUpkeep();
  const timer = setInterval(context.requestUpkeep, HOUR / 2).unref();
  return () => {
    clearInterval(timer);
    stopping.abort();
    return rounds(() => {});
  };
};
