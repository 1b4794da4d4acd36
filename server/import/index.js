// Spreadsheets' way in and out, for the page and the command. Each runs in a process of its own.
import { LIMITS } from '#rules';
import { runInChildProcess } from '../childProcess.js';

const moduleAt = (path) => String(new URL(path, import.meta.url));

/** `job` is `{file, bytes, actor, choices}`, where the choices are the call's query. */
const importing = (path) => (job, onProgress) => {
  // The time limit ends when saving starts, or nobody could say whether the file was saved.
  const options = { onProgress, limit: { seconds: LIMITS.importSeconds, until: 'saving' } };
  const input = { ...job, module: moduleAt(path) };
  return runInChildProcess(moduleAt('run.js'), 'runImport', input, options);
};

export const importVehicles = importing('vehicles.js');
export const importMemberList = importing('memberList/inviting.js');
export const exportVehicles = (file) => runInChildProcess(moduleAt('export.js'), 'writeCsv', file);
