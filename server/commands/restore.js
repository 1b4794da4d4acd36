import { backUpNow, listBackups } from '../storage/backups.js';
import { databaseIn, hasBytes } from '../storage/dataFolder.js';
import { restore } from '../services/restoring/restore.js';
import { requireFile } from './files.js';

const CARRIED = {
  withdrawals: 'Withdrawn details',
  blocks: 'Blocks',
  passwords: 'Changed passwords',
  cars: 'Cars given up, transferred or taken back',
  withdrawn_messages: 'Withdrawn messages',
  deleted: 'Deleted accounts and rejected requests',
  suspended: 'Suspensions',
  pending: 'Members verified in error',
  ended_invitations: 'Revoked or used invitations',
  removed_administrators: 'Removed administrators',
  returned: 'Members whom the office deleted, who are back but suspended',
};

const describe = ({ carried, unconfirmed, lost }) => [
  ...(lost
    ? [
        'These were carried forward from the replaced database:',
        ...Object.entries(CARRIED).map(([kind, label]) => `  ${label}: ${carried[kind] ?? 0}`),
      ]
    : [
        'No later database of this club could be read, so recent UPD references may be issued again.',
      ]),
  ...(unconfirmed > 0
    ? [
        `Nothing is known of what ${unconfirmed} members did since the backup, so their details are hidden until they confirm them.`,
        'Sales, suspensions and blocks since then are not known either: review the owners in the back office.',
      ]
    : []),
  'Everyone signs in again. Open invitations have expired: reissue them in the back office.',
];

export const restoreFrom = async ({ DATA_DIR, folderIsChosen }, path) => {
  requireFile(path);
  const file = databaseIn(DATA_DIR);
  if (!folderIsChosen && !hasBytes(file) && listBackups(file).length === 0) {
    throw new Error(
      `There is no club in ${DATA_DIR}. Set DATA_DIR to your club’s folder, or to the folder for a new one.`,
    );
  }
  const { kept, ...report } = await restore(DATA_DIR, path);
  console.log(`Restored ${path}.${kept ? ` The database it replaced is now ${kept}` : ''}`);
  console.log(describe(report).join('\n'));
  // The newest backup must be of the club as it now stands.
  await backUpNow(file);
};
