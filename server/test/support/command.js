// The program as a club runs it: its own process, with its data in a folder.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

const folders = [];
process.on('exit', () => folders.forEach((path) => rmSync(path, { recursive: true, force: true })));

export const temporaryFolder = () => {
  folders.push(mkdtempSync(join(tmpdir(), 'owners-')));
  return folders.at(-1);
};

const launch = (DATA_DIR, words, { environment, through = [] }) => {
  const [program, ...rest] = [...through, process.execPath, CLI, ...words];
  const child = spawn(program, rest, {
    env: { ...process.env, PORT: '0', DATA_DIR, ...environment },
  });
  const running = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (running.output += text));
  }
  return running;
};

export const runCommand = async (folder, words, { input = '', ...options } = {}) => {
  const running = launch(folder, words, options);
  running.child.stdin.end(input);
  return { code: await running.exited, output: running.output };
};

/** `through` is a command that runs the server, such as one that sets a limit first. */
export const startServer = async (folder, { command = 'serve', ...options } = {}) => {
  const running = launch(folder, [command], options);
  const address = await new Promise((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const printed = running.output.match(/App: +(\S+)\n/);
      if (printed) resolve(printed[1]);
    });
    running.exited.then(() => reject(new Error(running.output)));
  });
  const stop = (signal = 'SIGTERM') => {
    running.child.kill(signal);
    return running.exited;
  };
  return Object.assign(running, {
    address,
    stop,
    setupLink: running.output.match(/\S+setup#\S+/)?.[0],
  });
};
