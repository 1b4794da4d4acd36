// The one way in and out for the page and the command. The work runs in a process of its own.
import { LIMITS } from '#rules';
import { Refusal } from '../refusal.js';
import { runInChildProcess } from '../childProcess.js';

const tooLarge = (message) => new Refusal('too_large', { message });
const megabytes = (bytes) => `${bytes / 1024 / 1024} MB`;

export const requireImportSize = (bytes) => {
  if (bytes <= LIMITS.importBytes) return;
  throw tooLarge(`The file is larger than ${megabytes(LIMITS.importBytes)}.`);
};

export const requireUnpackedSize = (bytes) => {
  if (bytes <= LIMITS.importUnpackedBytes) return;
  throw tooLarge(`The workbook unpacks to more than ${megabytes(LIMITS.importUnpackedBytes)}.`);
};

export const requireRowCount = (rows) => {
  // The header is not one of the rows.
  if (rows <= LIMITS.importRows + 1) return;
  throw tooLarge(`The file has more than ${LIMITS.importRows.toLocaleString('en')} rows.`);
};

export const unreadable = (message) => new Refusal('unreadable_file', { message });

/** `job` is `{file, bytes, actor, dryRun?, dateOrder?, previewedPlan?}`. Gives the report. */
export const importVehicles = (job, onStep) =>
  runInChildProcess(new URL('run.js', import.meta.url), 'runImport', job, onStep).catch((error) => {
    // How Node ends when its heap is full.
    if (error.signal !== 'SIGABRT') throw error;
    throw tooLarge('The file has too many cells. Copy the register’s columns to a new sheet.');
  });

export const exportVehicles = (file) =>
  runInChildProcess(new URL('export.js', import.meta.url), 'writeCsv', file);
