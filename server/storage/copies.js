// Copies of the backups in a second folder, which should be on another disk.
import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { runInChildProcess } from '../childProcess.js';
import { isIntact } from '../models/files.js';
import { clearLeftovers, listBackups, removeExpired } from './backups.js';
import { failureOf, readBackupState, updateBackupState } from './backupState.js';
import { writeWhole } from './wholeFile.js';

const PATIENCE_MS = 10 * 60_000;

/** Runs in a process of its own, since any call on a folder that hangs may never return. */
export const copyInto = async ({ paths, folder }) => {
  // The folder is never created here: if its volume is unmounted, copies would fill the server's
  // disk.
  if (!existsSync(folder)) throw new Error(`The folder ${folder} is missing.`);
  clearLeftovers(folder);
  for (const path of paths.filter((one) => !existsSync(join(folder, basename(one))))) {
    await writeWhole(join(folder, basename(path)), async (copy) => {
      await copyFile(path, copy);
      if (!isIntact(copy)) throw new Error(`The copy in ${folder} came out damaged.`);
    });
  }
  removeExpired(folder);
};

/** Brings the latest backup and the latest daily one to `folder`, and records how that went. */
export const copyBackups = async (file, folder, { signal, patience = PATIENCE_MS } = {}) => {
  const { name } = await readBackupState(file);
  const backups = listBackups(file);
  const latest = backups.find(({ path }) => basename(path) === name);
  if (!latest) return;
  const daily = backups.find(({ reason }) => reason === 'daily') ?? latest;
  const job = { paths: [...new Set([daily.path, latest.path])], folder };
  const timeout = AbortSignal.timeout(patience);
  try {
    await runInChildProcess(import.meta.url, 'copyInto', job, {
      signal: AbortSignal.any([timeout, signal ?? timeout]),
    });
    await updateBackupState(file, { copied_at: latest.madeAt, copy_failure: null });
  } catch (error) {
    if (signal?.aborted) return;
    const cause = timeout.aborted ? new Error(`The folder ${folder} does not answer.`) : error;
    await updateBackupState(file, { copy_failure: failureOf(cause) });
    throw cause;
  }
};

/** The times of the last backups that left this disk, and what has failed since. */
export const copyStatus = async (file, folder) => {
  const {
    copied_at = null,
    downloaded_at = null,
    copy_failure = null,
  } = await readBackupState(file);
  return { copied_at, downloaded_at, failure: folder ? copy_failure : null };
};
