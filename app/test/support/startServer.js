const { spawn } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

module.exports = async () => {
  const folder = mkdtempSync(join(tmpdir(), 'owners-'));
  const child = spawn(process.execPath, [join(__dirname, '../../../server/cli.js'), 'demo'], {
    env: { ...process.env, PORT: '0', DATA_DIR: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.demoServer = { child, folder };
  process.env.DEMO_ADDRESS = await new Promise((resolve, reject) => {
    child.stdout.once('data', (printed) => resolve(String(printed).match(/http\S+/)[0]));
    child.once('exit', () => reject(new Error('The demo server did not start.')));
  });
};
