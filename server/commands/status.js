import { statfsSync, statSync } from 'node:fs';
import { HOUR } from '../clock.js';
import { connect } from '../models/database.js';
import * as members from '../models/members.js';
import * as updates from '../models/updates.js';
import * as vehicles from '../models/vehicles.js';
import { localAddress } from '../settings.js';
import { backupStatus } from '../storage/backups.js';
import { copyStatus } from '../storage/copies.js';
import { existingDatabase, withRecoveryAdvice } from '../storage/lostClub.js';

// A daily backup comes within the first half hour of each day.
const OVERDUE_MS = 25 * HOUR;
const LEAST_FREE_BYTES = 500e6;
const ANSWER_WITHIN_MS = 5000;

const ageOf = (time) => (time ? Date.now() - Date.parse(time) : Infinity);

const describeAge = (time) => {
  if (!time) return 'never';
  const minutes = ageOf(time) / 60_000;
  const [amount, unit] =
    minutes < 120
      ? [minutes, 'minute']
      : minutes < 2880
        ? [minutes / 60, 'hour']
        : [minutes / 1440, 'day'];
  return new Intl.RelativeTimeFormat('en').format(-Math.floor(amount), unit);
};

const answers = (address) =>
  fetch(`${address}/health`, { signal: AbortSignal.timeout(ANSWER_WITHIN_MS) })
    .then(async (response) => (await response.json()).ok === true)
    .catch(() => false);

const countsIn = async (file) => {
  const db = connect(file);
  try {
    return {
      Cars: await vehicles.count(db),
      'Verified members': await members.count(db, 'verified'),
      'Waiting requests': await members.count(db, 'pending'),
      'Open updates': await updates.countOpen(db),
    };
  } finally {
    await db.destroy();
  }
};

const report = async ({ DATA_DIR, BACKUP_COPY_DIR, HOST, PORT }) => {
  const file = existingDatabase(DATA_DIR);
  const address = localAddress(HOST, PORT);
  const isUp = await answers(address);
  const [backup, copy] = [await backupStatus(file), await copyStatus(file, BACKUP_COPY_DIR)];
  const { bavail, bsize } = statfsSync(DATA_DIR);
  const facts = {
    Server: `${isUp ? 'answers' : 'does not answer'} at ${address}`,
    ...(await countsIn(file)),
    'Free disk': `${((bavail * bsize) / 1e9).toFixed(1)} GB`,
    'Last good backup': describeAge(backup.made_at),
    'Last copy to the second folder': BACKUP_COPY_DIR
      ? describeAge(copy.copied_at)
      : 'no folder is set',
    'Last download': describeAge(copy.downloaded_at),
  };
  for (const [name, value] of Object.entries(facts)) console.log(`${name}: ${value}`);

  const problems = [
    !isUp && 'The server is down.',
    backup.failure && `The last backup failed: ${backup.failure.cause}`,
    ageOf(backup.made_at) > OVERDUE_MS && 'A backup is overdue.',
    copy.failure && `The last copy failed: ${copy.failure.cause}`,
    // A restore needs room for three more copies of the database.
    bavail * bsize < Math.max(LEAST_FREE_BYTES, 3 * statSync(file).size) &&
      'The disk is nearly full.',
  ].filter(Boolean);
  if (problems.length > 0) throw new Error(problems.join('\n'));
};

export const showStatus = (settings, _options, command) => {
  console.log(`Version: ${command.parent.version()}`);
  return withRecoveryAdvice(settings.DATA_DIR, () => report(settings));
};
