import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { exportVehicles, importVehicles, requireImportSize } from '../import/index.js';
import { COMMAND_LINE } from '../services/administrators.js';
import { backUp } from '../storage/backups.js';
import { databaseIn, examine, openDatabase } from '../storage/dataFolder.js';
import { restore } from '../storage/restore.js';

const requireFile = (path) => {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file ${path}.`);
  return stats;
};

/** The database to copy from, once it is sure that writing `target` loses nothing. */
const sourceFor = ({ DATA_DIR }, target) => {
  const file = databaseIn(DATA_DIR);
  if (!existsSync(file)) throw new Error(`There is no club in ${DATA_DIR}: check DATA_DIR.`);
  if (existsSync(target)) throw new Error(`${target} already exists: choose another name.`);
  examine(file);
  return file;
};

const describeChange = ({ vin_number, before, after }) => {
  const shown = (value) => JSON.stringify(value);
  const fields = Object.keys(after).map((f) => `${f} ${shown(before[f])} → ${shown(after[f])}`);
  return `No. ${vin_number}: ${fields.join(', ')}`;
};

export const importFile = async (settings, path, { dryRun, dateOrder }) => {
  requireImportSize(requireFile(path).size);
  const file = databaseIn(settings.DATA_DIR);
  await (await openDatabase(file)).destroy();
  const bytes = readFileSync(path);
  const report = await importVehicles({ file, bytes, actor: COMMAND_LINE, dryRun, dateOrder });

  const { counts, ignored_columns, ignored_sheets, date_question } = report;
  if (ignored_columns.length > 0) console.log(`Ignored columns: ${ignored_columns.join(', ')}`);
  if (ignored_sheets.length > 0) console.log(`Ignored sheets: ${ignored_sheets.join(', ')}`);
  const causes = report.bad.map(({ line, cause }) => `Line ${line}: ${cause}`);
  if (counts.bad > causes.length) causes.push(`And ${counts.bad - causes.length} more bad rows.`);
  if (date_question)
    causes.push(`${date_question} Choose with --date-order dmy or --date-order mdy.`);
  if (causes.length > 0) throw new Error([...causes, 'Nothing was saved.'].join('\n'));

  if (dryRun) report.changed.forEach((change) => console.log(describeChange(change)));
  const summary = `${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged.`;
  console.log(dryRun ? `Dry run, nothing saved: ${summary}` : summary);
};

export const exportFile = async (settings, path) => {
  writeFileSync(path, await exportVehicles(sourceFor(settings, path)));
  console.log(`Wrote ${path}.`);
};

export const backUpTo = async (settings, path) => {
  await backUp(sourceFor(settings, path), path);
  console.log(`Wrote ${path}.`);
};

export const restoreFrom = async (settings, path) => {
  requireFile(path);
  const kept = await restore(settings.DATA_DIR, path);
  console.log(`Restored ${path}.${kept ? ` The database it replaced is now ${kept}` : ''}`);
};
