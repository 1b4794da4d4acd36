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

const overLimit = (need) =>
  new Refusal('too_large', {
    message: `The file needs ${need}, so nothing was saved. Copy the cells you need to a new sheet.`,
  });

/**
 * Calls `name(input, onProgress)` from the module at `url`, and gives its result. Work on a user's file
 * has a `limit`: it is refused if it fills the heap, or takes more `seconds` to reach the step `until`.
 * A `signal` ends it at once.
 */
export const runInChildProcess = (url, name, input, { onProgress, limit, signal } = {}) =>
  new Promise((resolve, reject) => {
    const child = fork(THIS_FILE, {
      execArgv: [`--max-old-space-size=${HEAP_MB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      signal,
      killSignal: 'SIGKILL',
    });
    // A crash leaves its cause nowhere else.
    const errorOutput = text(child.stderr).catch(() => '');
    let outcome;
    const timer = limit && setTimeout(() => child.kill('SIGKILL'), limit.seconds * 1000);
    child.on('message', (message) => {
      if (message.progress === limit?.until) clearTimeout(timer);
      if (message.progress) return onProgress?.(message.progress);
      outcome = message;
      child.disconnect();
    });
    child.on('error', reject).on('exit', async (code, killedBy) => {
      clearTimeout(timer);
      if (limit && child.killed) return reject(overLimit(`more than ${limit.seconds} seconds`));
      // This is how Node ends when its heap is full.
      if (limit && killedBy === 'SIGABRT') return reject(overLimit('too much memory'));
      if (!outcome) return reject(cutShort(code, killedBy, await errorOutput));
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
