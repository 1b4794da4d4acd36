// The program as a club runs it: its own process, with its data in a folder.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

// Far longer than any command takes on a busy machine.
const PATIENCE_MS = 60_000;

const folders = [];
process.on('exit', () => folders.forEach((path) => rmSync(path, { recursive: true, force: true })));

export const temporaryFolder = () => {
  folders.push(mkdtempSync(join(tmpdir(), 'owners-')));
  return folders.at(-1);
};

/** Gives what `awaited` gives. If that takes too long, the process is killed and the test fails. */
const unlessHung = (running, awaited, patience = PATIENCE_MS) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      running.child.kill('SIGKILL');
      reject(new Error(`The command hung. Its output:\n${running.output}`));
    }, patience);
    awaited.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** Waits for `check` to give something, and gives that. */
export const eventually = async (check) => {
  for (
    const deadline = performance.now() + PATIENCE_MS;
    performance.now() < deadline;
    await sleep(25)
  ) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`It never came true: ${check}`);
};

export const launch = (DATA_DIR, words, { environment, through = [], cwd }) => {
  const [program, ...rest] = [...through, process.execPath, CLI, ...words];
  const child = spawn(program, rest, {
    cwd,
    env: { ...process.env, PORT: '0', DATA_DIR, ...environment },
  });
  const running = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (running.output += text));
  }
  running.stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return unlessHung(running, running.exited);
  };
  return running;
};

export const runCommand = async (folder, words, { input = '', patience, ...options } = {}) => {
  const running = launch(folder, words, options);
  running.child.stdin.end(input);
  return { code: await unlessHung(running, running.exited, patience), output: running.output };
};

/** `through` is a command that runs the server, such as one that sets a limit first. */
export const startServer = async (folder, { command = 'serve', ...options } = {}) => {
  const running = launch(folder, [command], options);
  const listening = new Promise((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const printed = running.output.match(/App: +(\S+)\n/);
      if (printed) resolve(printed[1]);
    });
    running.exited.then(() => reject(new Error(running.output)));
  });
  const address = await unlessHung(running, listening);
  return Object.assign(running, {
    address,
    setupLink: running.output.match(/\S+setup#\S+/)?.[0],
  });
};
