import { existsSync, renameSync, rmSync } from 'node:fs';
import { isIntact } from '../models/files.js';
import { backUp, backupPath } from './backups.js';
import { claimFolder, databaseIn, examine } from './dataFolder.js';

/** Puts `backup` in place of the folder's database, and gives where the replaced one now is. */
export const restore = async (folder, backup) => {
  if (examine(backup).empty) throw new Error(`${backup} is empty.`);
  if (!isIntact(backup)) throw new Error(`${backup} is damaged.`);
  const release = claimFolder(folder);
  try {
    const file = databaseIn(folder);
    const incoming = `${file}.incoming`;
    await backUp(backup, incoming);
    const kept = existsSync(file) ? backupPath(file, 'before-restore') : null;
    // Moved rather than copied, since it may be too damaged to read. Its log goes with it.
    if (kept) renameSync(file, kept);
    if (kept && existsSync(`${file}-wal`)) renameSync(`${file}-wal`, `${kept}-wal`);
    for (const ending of ['-wal', '-shm']) rmSync(`${file}${ending}`, { force: true });
    renameSync(incoming, file);
    return kept;
  } finally {
    release();
  }
};
