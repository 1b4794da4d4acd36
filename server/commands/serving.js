import { DEMO_ACCOUNTS, DEMO_ADMINISTRATOR, DEMO_PASSWORD } from '../demo/accounts.js';
import { serve } from '../serve.js';
import { isBlank } from '../storage/dataFolder.js';
import { withRecoveryAdvice } from '../storage/lostClub.js';
import { runInChildProcess } from '../childProcess.js';

const addresses = (address) => `App:         ${address}\nBack office: ${address}/office\n`;

export const serveClub = async (settings) => {
  const { address, setupLink } = await withRecoveryAdvice(settings.DATA_DIR, () => serve(settings));
  const firstRun = `\nThere is no administrator yet. Create one with this link, which works once:\n${setupLink}\nTo bring a club back from a backup instead, see "Restoring on a new machine" in docs/backups.md.\n`;
  process.stdout.write(addresses(address) + (setupLink ? firstRun : ''));
};

export const serveDemo = async (settings) => {
  const prepare = (file) =>
    isBlank(file) &&
    runInChildProcess(new URL('../demo/seed.js', import.meta.url), 'seedDemo', file);
  const { address } = await serve(settings, { demo: true, prepare });
  const accounts = [
    ...DEMO_ACCOUNTS.map(({ login_id, status, vins }) => [
      login_id,
      `${status}, No. ${vins.join(', ')}`,
    ]),
    [DEMO_ADMINISTRATOR, 'administrator, for the back office'],
  ];
  console.log(
    [
      addresses(address),
      `Demo accounts, all with the password ${DEMO_PASSWORD}`,
      ...accounts.map(([id, role]) => `  ${id.padEnd(10)} ${role}`),
      `\nThe data is made up. To start afresh, delete the data folder.`,
    ].join('\n'),
  );
};
