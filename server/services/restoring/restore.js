import { existsSync } from 'node:fs';
import { copyFile, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { now } from '../../clock.js';
import { setRestoreNotice } from '../../models/club.js';
import { connect, migrate, transact } from '../../models/database.js';
import {
  copyDatabase,
  foldLog,
  inspectFile,
  isDamage,
  lastReference,
  stampCopy,
} from '../../models/files.js';
import * as history from '../../models/history.js';
import {
  continueReferencesAfter,
  endSessionsAndCodes,
  readAccess,
  wentOnFrom,
} from '../../models/restoring.js';
import { COMMAND_LINE } from '../administrators.js';
import { carryForward } from './carryForward.js';
import { backupPath, describeBackup, listBackups } from '../../storage/backups.js';
import { claimFolder, databaseIn, examine, hasBytes } from '../../storage/dataFolder.js';
import { removeSideFiles, syncFolder, writeWhole } from '../../storage/wholeFile.js';

/** What `look` gives, or undefined for a file that is missing, empty or unreadable. */
const ifReadable = (file, look) => {
  try {
    return hasBytes(file) ? look(file) : undefined;
  } catch {
    return undefined;
  }
};

/**
 * Moves the log into the file before it is removed. A lock or a bad disk stops this; damage must
 * not.
 */
const foldUnlessDamaged = (file) => {
  try {
    if (hasBytes(file)) foldLog(file);
  } catch (error) {
    // The second is what a damaged header gives when it names an unknown format.
    if (!isDamage(error) && error.code !== 'SQLITE_ERROR') throw error;
  }
};

/** Gives `work` a checked copy of `file`, migrated to this release, under the name `copy`. */
const withMigratedCopy = async (file, copy, migrations, work) => {
  copyDatabase({ from: file, to: copy });
  const db = connect(copy);
  try {
    await migrate(db, migrations);
    return await work(db);
  } finally {
    await db.destroy();
  }
};

/**
 * What the database in `file` knows of the time since `backupDb`. Nothing, if it is lost or
 * damaged.
 */
const readReplaced = async (file, backupDb, migrations) => {
  if (!ifReadable(file, () => !examine(file, { migrations }).empty)) return {};
  const copy = `${file}.replaced.unfinished`;
  const discard = () => rm(copy, { force: true }).then(() => removeSideFiles(copy));
  await discard();
  try {
    return await withMigratedCopy(file, copy, migrations, async (db) => ({
      replaced: await readAccess(db),
      wentOn: await wentOnFrom(db, backupDb),
    }));
  } catch (error) {
    if (isDamage(error)) return {};
    throw error;
  } finally {
    await discard();
  }
};

/** If the database is lost, a later daily backup may show that more references were issued. */
const highestReference = (file) => {
  const dailies = listBackups(file).filter(({ reason }) => reason === 'daily');
  const files = [file, ...dailies.map(({ path }) => path)];
  return Math.max(...files.map((path) => ifReadable(path, lastReference) ?? 0));
};

/** Makes `incoming` from the backup, with all that must not go back in time. Gives the report. */
const prepare = (backup, incoming, file, migrations) =>
  withMigratedCopy(backup, incoming, migrations, async (db) => {
    const { copiedAt, migrations: applied } = inspectFile(backup);
    const known = await readReplaced(file, db, migrations);
    const recordsDeletions = applied.includes('012-restores.js');
    return transact(db, async (trx) => {
      await history.record(trx, COMMAND_LINE, { action: 'restore', note: basename(backup) });
      const { carried, ...rest } = await carryForward(trx, COMMAND_LINE, {
        ...known,
        recordsDeletions,
      });
      const notice = {
        backup_made_at: copiedAt ?? describeBackup(backup).madeAt,
        restored_at: now(),
        ...rest,
      };
      await setRestoreNotice(trx, notice);
      await endSessionsAndCodes(trx);
      await continueReferencesAfter(trx, highestReference(file));
      return { carried, ...notice };
    });
  });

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
 * the old database or the new one, whole. Gives the report of `carryForward`, and in `kept` where the
 * replaced database now is.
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
      const report = await prepare(backup, incoming, file, migrations);
      stampCopy(incoming, 0);
      foldLog(incoming);
      const kept = await keepReplaced(file);
      await removeSideFiles(file);
      await syncFolder(folder);
      return { ...report, kept };
    });
  } finally {
    release();
  }
};
