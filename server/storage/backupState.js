// The last checked backup, the last copy that left this disk, and any failure since. This is kept
// beside the database, which may be what is damaged, and which a restore would put back in time.
import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { now } from '../clock.js';
import { writeWhole } from './wholeFile.js';

const stateFile = (file) => join(dirname(file), 'backup-state.json');

// This keeps, for each database, a record that a full disk would not take.
const unsaved = new Map();

/**
 * Gives `{name?, failure?, copied_at?, copy_failure?, downloaded_at?}`. With no readable record,
 * the next round makes a backup and a record.
 */
export const readBackupState = async (file) =>
  unsaved.get(file) ??
  readFile(stateFile(file), 'utf8')
    .then(JSON.parse)
    .catch(() => ({}));

const inTurn = pLimit(1);

export const updateBackupState = (file, changes) =>
  inTurn(async () => {
    const state = { ...(await readBackupState(file)), ...changes };
    unsaved.set(file, state);
    await writeWhole(stateFile(file), (path) => writeFile(path, JSON.stringify(state))).then(
      () => unsaved.delete(file),
      () => {},
    );
  });

export const failureOf = ({ message }) => ({ failed_at: now(), cause: message });

export const recordFailure = (file, error) =>
  updateBackupState(file, { failure: failureOf(error) });
