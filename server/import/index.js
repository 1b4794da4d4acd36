// Spreadsheets' way in and out, for the page and the command. Each runs in a process of its own.
import { runInChildProcess } from '../childProcess.js';
import { importInChildProcess } from './reading/limits.js';

/**
 * `job` is `{file, bytes, actor, choices}`, where the choices are the query of `POST /admin/import`.
 * Gives the report.
 */
export const importVehicles = (job, onStep) =>
  importInChildProcess(new URL('run.js', import.meta.url), job, onStep);

/** The same for a club's member list, whose people are invited. */
export const importMemberList = (job, onStep) =>
  importInChildProcess(new URL('memberList/run.js', import.meta.url), job, onStep);

export const exportVehicles = (file) =>
  runInChildProcess(new URL('export.js', import.meta.url), 'writeCsv', file);
