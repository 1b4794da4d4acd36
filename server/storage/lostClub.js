// Tells a folder that never held a club from one that has lost its database, and says what to do.
import { isDamage, isIntact } from '../models/files.js';
import { forShell } from '../shell.js';
import { backupFolder, listBackups } from './backups.js';
import { databaseIn, examine, isBlank } from './dataFolder.js';

const isGood = ({ path }) => {
  try {
    return !examine(path).empty && isIntact(path);
  } catch {
    return false;
  }
};

/** Names the newest good backup, and the command that restores it. */
const recoveryAdvice = (folder) => {
  const file = databaseIn(folder);
  const good = listBackups(file).find(isGood);
  if (!good) return `There is no good backup in ${backupFolder(file)}: restore one from elsewhere.`;
  const command = ['node', process.argv[1], 'restore', good.path].map(forShell).join(' ');
  return [
    `The newest good backup is ${good.path}. With the server stopped, restore it:`,
    `  DATA_DIR=${forShell(folder)} ${command}`,
  ].join('\n');
};

/** Runs `work`. If that finds the folder's database damaged, the error also says what to do. */
export const withRecoveryAdvice = async (folder, work) => {
  try {
    return await work();
  } catch (error) {
    if (!isDamage(error)) throw error;
    throw new Error(`${error.message}\n${recoveryAdvice(folder)}`);
  }
};

/** A new club must not start over the backups of another. */
export const refuseLostClub = (folder) => {
  const file = databaseIn(folder);
  if (!isBlank(file) || listBackups(file).length === 0) return;
  throw new Error(
    [
      `${file} is missing or empty, but there are backups beside it.`,
      recoveryAdvice(folder),
      `To start a new club instead, move ${backupFolder(file)} away.`,
    ].join('\n'),
  );
};

/** The database for a command that must not create one. */
export const existingDatabase = (folder) => {
  refuseLostClub(folder);
  const file = databaseIn(folder);
  if (isBlank(file)) {
    throw new Error(`There is no club in ${folder}: check DATA_DIR, or create one with "serve".`);
  }
  examine(file);
  return file;
};
