import { existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { now, today } from '../clock.js';
import { inspectFile } from '../models/files.js';
import { runInChildProcess } from '../childProcess.js';
import { readBackupState, recordFailure, updateBackupState } from './backupState.js';
import { writeWhole } from './wholeFile.js';

const DAYS_KEPT = 14;
const RECENT_KEPT = 6;
const NAME = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)(\d{3})Z-(.+)\.sqlite$/;
// Only names of our own form count, since the folder for copies may hold other people's files.
const LEFTOVER = /^[\dT-]+Z-.*(\.unfinished|-download\.sqlite$)/;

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
const backupsIn = (folder) =>
  pathsIn(folder)
    .filter((path) => path.endsWith('.sqlite') && !LEFTOVER.test(basename(path)))
    .filter(existsSync)
    .map(describeBackup)
    .sort((a, b) => a.future - b.future || b.madeAt.localeCompare(a.madeAt));

export const listBackups = (file) => backupsIn(backupFolder(file));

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

/** Only daily backups count towards the days kept. A file dated in the future is left alone. */
export const removeExpired = (folder) => {
  const past = backupsIn(folder).filter(({ future }) => !future);
  const madeFor = (...reasons) => past.filter(({ reason }) => reasons.includes(reason));
  const oldestKept = [...new Set(madeFor('daily').map(({ day }) => day))][DAYS_KEPT - 1] ?? '';
  const tooOld = madeFor('daily', 'recent', 'before-migration').filter(
    ({ day }) => day < oldestKept,
  );
  for (const { path } of [...tooOld, ...madeFor('recent').slice(RECENT_KEPT)])
    rmSync(path, { force: true });
};

/** Gives `{made_at, failure}`: the last checked backup's time, and what has failed since. */
export const backupStatus = async (file) => {
  const { name, failure = null } = await readBackupState(file);
  const last = listBackups(file).find(({ path }) => basename(path) === name);
  return { made_at: last?.madeAt ?? null, failure };
};

const hasDailyForToday = (file) =>
  listBackups(file).some(
    ({ reason, day, future }) => reason === 'daily' && day === today() && !future,
  );

/** The day's first backup is its daily one. Those after it are kept for a shorter time. */
export const backUpNow = async (file) => {
  const path = await backUpToFolder(file, hasDailyForToday(file) ? 'recent' : 'daily');
  await updateBackupState(file, { name: basename(path), failure: null });
  removeExpired(backupFolder(file));
};

const changedSince = (file, time) =>
  [file, `${file}-wal`]
    .map((path) => statSync(path, { throwIfNoEntry: false }))
    .some((stats) => stats?.size > 0 && stats.mtime.toISOString() >= time);

/** Backs up on a new day, after a change, and after a failure. */
export const backUpIfDue = async (file) => {
  const { made_at, failure } = await backupStatus(file);
  if (!made_at?.startsWith(today()) || failure || changedSince(file, made_at))
    await backUpNow(file);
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
export const clearLeftovers = (folder) => {
  for (const path of pathsIn(folder)) if (LEFTOVER.test(basename(path))) rmSync(path);
};
