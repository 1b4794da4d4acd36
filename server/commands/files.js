import { existsSync, readFileSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { exportVehicles, importVehicles } from '../import/index.js';
import { requireWithin } from '../import/reading/limits.js';
import { isDamage } from '../models/files.js';
import { COMMAND_LINE } from '../services/administrators.js';
import { backUp, backUpIfDue } from '../storage/backups.js';
import { recordFailure } from '../storage/backupState.js';
import { databaseIn, openDatabase } from '../storage/dataFolder.js';
import { existingDatabase, withRecoveryAdvice } from '../storage/lostClub.js';
import { writeWhole } from '../storage/wholeFile.js';
import { describeImport, listObstacles } from './importReport.js';

export const requireFile = (path) => {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file ${path}.`);
  return stats;
};

/** The database to copy from, once it is sure that writing `target` loses nothing. */
const sourceFor = ({ DATA_DIR }, target) => {
  const file = existingDatabase(DATA_DIR);
  if (existsSync(target)) throw new Error(`${target} already exists: choose another name.`);
  return file;
};

export const importFile = async (settings, path, options) => {
  requireWithin('importBytes', requireFile(path).size);
  const file = existingDatabase(settings.DATA_DIR);
  await (await openDatabase(file)).destroy();
  const { dryRun: dry_run, dateOrder: date_order, skipBad: skip_bad, ...rest } = options;
  const choices = { dry_run, date_order, skip_bad, ...rest };
  if (choices.encoding && !iconv.encodingExists(choices.encoding)) {
    throw new Error(`There is no encoding "${choices.encoding}". Try windows-1250 or macintosh.`);
  }
  const bytes = readFileSync(path);
  const report = await importVehicles({ file, bytes, actor: COMMAND_LINE, choices });

  const obstacles = listObstacles(report, choices);
  console.log(describeImport(report, choices, obstacles.length > 0).join('\n'));
  if (obstacles.length > 0) throw new Error([...obstacles, 'Nothing was saved.'].join('\n'));
  // The cars are saved whatever becomes of this, so it does not fail the command.
  if (report.saved)
    await backUpIfDue(file).catch(({ message }) => console.error(`No backup was made: ${message}`));
};

export const exportFile = async (settings, path) => {
  const csv = await exportVehicles(sourceFor(settings, path));
  await writeWhole(path, (unfinished) => writeFile(unfinished, csv));
  console.log(`Wrote ${path}.`);
};

export const backUpTo = (settings, path) =>
  withRecoveryAdvice(settings.DATA_DIR, async () => {
    try {
      await backUp(sourceFor(settings, path), path);
    } catch (error) {
      // Overview must tell of a damaged database, but not of a mistyped path.
      if (isDamage(error)) await recordFailure(databaseIn(settings.DATA_DIR), error);
      throw error;
    }
    console.log(`Wrote ${path}.`);
  });
