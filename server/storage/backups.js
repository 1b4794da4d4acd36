import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { now, today } from '../clock.js';
import { inWorker } from '../worker.js';

const KEPT = 14;
const AUTOMATIC = /^\d{4}-.*-(daily|before-migration)\.sqlite$/;

const backupFolder = (file) => {
  const folder = join(dirname(file), 'backups');
  mkdirSync(folder, { recursive: true });
  return folder;
};

/** A path in the backup folder. Names start with the time, so they sort by age. */
export const backupPath = (file, reason) =>
  join(backupFolder(file), `${now().replace(/[:.]/g, '')}-${reason}.sqlite`);

/** `to` appears whole or not at all. */
export const backUp = async (from, to) => {
  const unfinished = `${to}.unfinished`;
  // SQLite will not write over what an interrupted backup left.
  rmSync(unfinished, { force: true });
  try {
    const files = new URL('../models/files.js', import.meta.url);
    await inWorker(files, 'copyDatabase', { from, to: unfinished });
    renameSync(unfinished, to);
  } finally {
    rmSync(unfinished, { force: true });
  }
};

const automaticBackups = (file) =>
  readdirSync(backupFolder(file))
    .filter((name) => AUTOMATIC.test(name))
    .sort();

export const backUpAutomatically = async (file, reason) => {
  await backUp(file, backupPath(file, reason));
  for (const name of automaticBackups(file).slice(0, -KEPT)) rmSync(join(backupFolder(file), name));
};

export const backUpDaily = async (file) => {
  if (!automaticBackups(file).some((name) => name.startsWith(today()))) {
    await backUpAutomatically(file, 'daily');
  }
};

/** Removes what a killed server left half made. Only for the holder of the folder's lock. */
export const clearLeftovers = (file) => {
  for (const name of readdirSync(backupFolder(file))) {
    if (/\.unfinished|-download\.sqlite$/.test(name)) rmSync(join(backupFolder(file), name));
  }
};
