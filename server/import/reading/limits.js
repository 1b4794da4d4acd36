// The sizes that a file is held to, and the process of its own that it is read in.
import { LIMITS } from '#rules';
import { runInChildProcess } from '../../childProcess.js';
import { Refusal } from '../../refusal.js';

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

/** Calls `runImport(job, onStep)` from the module at `url`, and gives its report. */
export const importInChildProcess = (url, job, onStep) =>
  runInChildProcess(url, 'runImport', job, onStep).catch((error) => {
    // How Node ends when its heap is full.
    if (error.signal !== 'SIGABRT') throw error;
    throw tooLarge('The file has too many cells. Copy the columns you need to a new sheet.');
  });
