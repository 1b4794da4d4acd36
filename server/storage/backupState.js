// The last checked backup, and any failure since. It is kept beside the database, not in it: the
// database may be what is damaged, and a restore would put it back in time.
import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { now } from '../clock.js';
import { writeWhole } from './wholeFile.js';

const stateFile = (file) => join(dirname(file), 'backup-state.json');

// By database: what a full disk would not take.
const unsaved = new Map();

/** Gives `{name?, failure?}`. With no readable record, the next round makes a backup and a record. */
export const readBackupState = async (file) =>
  unsaved.get(file) ??
  readFile(stateFile(file), 'utf8')
    .then(JSON.parse)
    .catch(() => ({}));

const save = async (file, state) => {
  unsaved.set(file, state);
  await writeWhole(stateFile(file), (path) => writeFile(path, JSON.stringify(state))).then(
    () => unsaved.delete(file),
    () => {},
  );
};

export const recordBackup = (file, name) => save(file, { name });

export const recordFailure = async (file, { message }) =>
  save(file, { ...(await readBackupState(file)), failure: { failed_at: now(), cause: message } });
