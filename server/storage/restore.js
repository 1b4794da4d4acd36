import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { connect, migrate, transact } from '../models/database.js';
import { copyDatabase, foldLog, inspectFile, isDamage, lastReference } from '../models/files.js';
import * as history from '../models/history.js';
import { continueReferencesAfter, endSessionsAndCodes } from '../models/restoring.js';
import { COMMAND_LINE } from '../services/administrators.js';
import { backupPath, listBackups } from './backups.js';
import { claimFolder, databaseIn, examine, hasBytes } from './dataFolder.js';
import { removeSideFiles, syncFolder, writeWhole } from './wholeFile.js';

/** What `look` gives, or undefined for a file that is missing, empty or unreadable. */
const ifReadable = (file, look) => {
  try {
    return hasBytes(file) ? look(file) : undefined;
  } catch {
    return undefined;
  }
};

/** Before its log can go. A lock or a failing disk stops the restore; damage must not. */
const foldUnlessDamaged = (file) => {
  try {
    if (hasBytes(file)) foldLog(file);
  } catch (error) {
    // The second is what a damaged header gives when it names an unknown format.
    if (!isDamage(error) && error.code !== 'SQLITE_ERROR') throw error;
  }
};

/** The backup is its own copy from before the migrations, which are run here on `incoming`. */
const bringUpToDate = async (incoming, { name, references, migrations }) => {
  const db = connect(incoming);
  try {
    await migrate(db, migrations);
    await transact(db, async (trx) => {
      await endSessionsAndCodes(trx);
      await continueReferencesAfter(trx, references);
      await history.record(trx, COMMAND_LINE, { action: 'restore', note: name });
    });
  } finally {
    await db.destroy();
  }
  foldLog(incoming);
};

/** Copies byte for byte, since it may be too damaged to open. Gives where to, if there was any. */
const keepReplaced = async (file) => {
  foldUnlessDamaged(file);
  const endings = ['-wal', ''].filter((ending) => hasBytes(`${file}${ending}`));
  if (endings.length === 0) return null;
  const kept = backupPath(file, 'before-restore');
  for (const ending of endings) {
    await writeWhole(`${kept}${ending}`, (path) => copyFile(`${file}${ending}`, path));
  }
  return existsSync(kept) ? kept : null;
};

/**
 * Puts `backup` in place of the folder's database with one rename. Stopped at any point, it leaves
 * the old database or the new one, whole. Gives `{kept, referencesKnown}`: where the replaced one
 * now is, and whether its last reference could be read.
 */
export const restore = async (folder, backup, { migrations } = {}) => {
  if (examine(backup, { migrations }).empty) throw new Error(`${backup} is empty.`);
  const release = claimFolder(folder);
  try {
    const file = databaseIn(folder);
    if (ifReadable(file, inspectFile)?.demo) {
      throw new Error(`${file} holds demo data: restore into another folder.`);
    }
    return await writeWhole(file, async (incoming) => {
      copyDatabase({ from: backup, to: incoming });
      const replaced = ifReadable(file, lastReference);
      // Where the database is lost, a later daily than `backup` may still know more.
      const inDailies = listBackups(file)
        .filter(({ reason }) => reason === 'daily')
        .map(({ path }) => ifReadable(path, lastReference) ?? 0);
      const references = Math.max(replaced ?? 0, ...inDailies);
      await bringUpToDate(incoming, { name: basename(backup), references, migrations });

      const kept = await keepReplaced(file);
      await removeSideFiles(file);
      await syncFolder(folder);
      return { kept, referencesKnown: replaced !== undefined };
    });
  } finally {
    release();
  }
};
