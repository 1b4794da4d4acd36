import { existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { now, today } from '../clock.js';
import { inspectFile } from '../models/files.js';
import { runInChildProcess } from '../childProcess.js';
import { readBackupState, recordBackup, recordFailure } from './backupState.js';
import { writeWhole } from './wholeFile.js';

const DAYS_KEPT = 14;
const NAME = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)(\d{3})Z-(.+)\.sqlite$/;
const LEFTOVER = /\.unfinished|-download\.sqlite$/;

export const backupFolder = (file) => join(dirname(file), 'backups');

/** A path in the backup folder. Names start with the time, so they sort by age. */
export const backupPath = (file, reason) => {
  mkdirSync(backupFolder(file), { recursive: true });
  return join(backupFolder(file), `${now().replace(/[:.]/g, '')}-${reason}.sqlite`);
};

const pathsIn = (folder) =>
  statSync(folder, { throwIfNoEntry: false })?.isDirectory()
    ? readdirSync(folder).map((name) => join(folder, name))
    : [];

// A file that someone else named has no reason, and the time of its last change.
export const describeBackup = (path) => {
  const name = basename(path);
  const reason = name.match(NAME)?.[5];
  const madeAt = reason ? name.replace(NAME, '$1:$2:$3.$4Z') : statSync(path).mtime.toISOString();
  return { path, reason, madeAt, day: madeAt.slice(0, 10), future: madeAt > now() };
};

/** Newest first. Those dated in the future come last: the clock was wrong, or is now. */
export const listBackups = (file) =>
  pathsIn(backupFolder(file))
    .filter((path) => path.endsWith('.sqlite') && !LEFTOVER.test(basename(path)))
    .filter(existsSync)
    .map(describeBackup)
    .sort((a, b) => a.future - b.future || b.madeAt.localeCompare(a.madeAt));

/** `to` appears checked and on disk, or not at all. */
export const backUp = (from, to) =>
  writeWhole(to, (unfinished) => {
    const files = new URL('../models/files.js', import.meta.url);
    return runInChildProcess(files, 'makeBackup', { from, to: unfinished });
  });

/** Gives the new file's path. A failure is on record until an automatic backup succeeds. */
export const backUpToFolder = async (file, reason) => {
  try {
    const path = backupPath(file, reason);
    await backUp(file, path);
    return path;
  } catch (error) {
    await recordFailure(file, error);
    throw error;
  }
};

/** Only dailies count towards the days kept. A file dated in the future neither counts nor goes. */
const removeExpired = (file) => {
  const past = listBackups(file).filter(({ future }) => !future);
  const days = new Set(past.filter(({ reason }) => reason === 'daily').map(({ day }) => day));
  if (days.size < DAYS_KEPT) return;
  const oldestKept = [...days][DAYS_KEPT - 1];
  for (const { path, reason, day } of past) {
    if (['daily', 'before-migration'].includes(reason) && day < oldestKept) rmSync(path);
  }
};

/** Gives `{made_at, failure}`: the last checked backup's time, and what has failed since. */
export const backupStatus = async (file) => {
  const { name, failure = null } = await readBackupState(file);
  const last = listBackups(file).find(({ path }) => basename(path) === name);
  return { made_at: last?.madeAt ?? null, failure };
};

export const backUpNow = async (file) => {
  await recordBackup(file, basename(await backUpToFolder(file, 'daily')));
  removeExpired(file);
};

/** Makes today's backup if it is still to be made, and tries again after a failure. */
export const backUpDaily = async (file) => {
  const { made_at, failure } = await backupStatus(file);
  if (!made_at?.startsWith(today()) || failure) await backUpNow(file);
};

const migrationsOf = (path) => {
  try {
    return inspectFile(path).migrations;
  } catch {
    return null;
  }
};

/** Replaces the copy from an earlier try at the same migration, so failed starts fill no disk. */
export const backUpBeforeMigration = async (file) => {
  const earlier = listBackups(file).filter(({ reason }) => reason === 'before-migration');
  const applied = migrationsOf(await backUpToFolder(file, 'before-migration'));
  for (const { path } of earlier) if (isDeepStrictEqual(migrationsOf(path), applied)) rmSync(path);
};

/** Removes what a killed server left half made. Only for the holder of the folder's lock. */
export const clearLeftovers = (file) => {
  for (const path of pathsIn(backupFolder(file))) if (LEFTOVER.test(basename(path))) rmSync(path);
};
