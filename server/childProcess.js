// Runs one exported function in a process of its own, so that lookups keep answering meanwhile
// and the memory that a large file needs goes back to the system afterwards.
import { fork } from 'node:child_process';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { Refusal } from './refusal.js';

const THIS_FILE = fileURLToPath(import.meta.url);
const HEAP_MB = 512;
const CAUSE_LENGTH = 8000;

const cutShort = (code, signal, errorOutput) => {
  const message = `The work was cut short (${signal ?? code}).\n${errorOutput.slice(-CAUSE_LENGTH)}`;
  return Object.assign(new Error(message.trim()), { signal });
};

/** Calls `name(input, onProgress)` from the module at `url`, and gives its result. */
export const runInChildProcess = (url, name, input, onProgress) =>
  new Promise((resolve, reject) => {
    const child = fork(THIS_FILE, {
      execArgv: [`--max-old-space-size=${HEAP_MB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    // A crash leaves its cause nowhere else.
    const errorOutput = text(child.stderr).catch(() => '');
    let outcome;
    child.on('message', (message) => {
      if (message.progress) return onProgress?.(message.progress);
      outcome = message;
      child.disconnect();
    });
    child.on('error', reject).on('exit', async (code, signal) => {
      if (!outcome) return reject(cutShort(code, signal, await errorOutput));
      const { result, refusal, error } = outcome;
      if (refusal) reject(new Refusal(refusal.code, refusal));
      else if (error) reject(Object.assign(new Error(), error));
      else resolve(result);
    });
    child.send({ url: String(url), name, input });
  });

const runJob = async ({ url, name, input }) => {
  try {
    const work = (await import(url))[name];
    process.send({ result: await work(input, (progress) => process.send({ progress })) });
  } catch (error) {
    const { code, message, stack, rolledBack } = error;
    process.send({
      [error instanceof Refusal ? 'refusal' : 'error']: { code, message, stack, rolledBack },
    });
  }
};

if (process.argv[1] === THIS_FILE) {
  // It ends with its parent, not before: a server that is stopping finishes its open requests.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.on('disconnect', () => process.exit()).on('message', runJob);
}
