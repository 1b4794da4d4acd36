#!/usr/bin/env node
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { Option, program } from 'commander';
import { requireDriver } from './models/driver.js';
import {
  INSTALLED_SETTINGS,
  readSettings,
  SETTING_NAMES,
  withInstalledSettings,
} from './settings.js';

// All that this program writes is people's data: for its owner's eyes only.
process.umask(0o077);

/** Files that root made in the data folder would lock the server out, so root acts as its owner. */
const actAsOwnerOf = (folder) => {
  const owner = process.getuid?.() === 0 && statSync(folder, { throwIfNoEntry: false });
  if (!owner?.uid) return;
  process.setgroups([]);
  process.setgid(owner.gid);
  process.setuid(owner.uid);
};

const clubSettings = () => readSettings(withInstalledSettings(process.env));

// The demo's backups must never be mixed with a club's.
const demoSettings = () => {
  const settings = readSettings({ ...process.env, BACKUP_COPY_DIR: '' });
  return { ...settings, DATA_DIR: join(settings.DATA_DIR, 'demo') };
};

/** Each command loads only the code it needs, and says which folder it used. */
const run =
  (module, name, getSettings = clubSettings) =>
  async (...input) => {
    const settings = getSettings();
    try {
      const command = (await import(`./commands/${module}.js`))[name];
      actAsOwnerOf(settings.DATA_DIR);
      await command(settings, ...input);
    } finally {
      console.log(`Data folder: ${settings.DATA_DIR}`);
    }
  };

const { name, description, version } = createRequire(import.meta.url)('../package.json');
program.name(name).description(description).version(version).hook('preAction', requireDriver);

program
  .command('serve')
  .description('serve the API, the app at / and the back office at /office')
  .action(run('serving', 'serveClub'));
program
  .command('demo')
  .description('the same on made-up data, in a folder of its own')
  .action(run('serving', 'serveDemo', demoSettings));
program
  .command('setup <domain>')
  .description('write the files that put a club on this server, and print what to do with them')
  .requiredOption('--out <folder>', 'where to write them')
  .action(async (...input) => (await import('./commands/setup.js')).writeRecipe(...input));
program
  .command('status')
  .description('say whether the server, its backups and its disk are well; exits 1 if not')
  .action(run('status', 'showStatus'));

const admin = program.command('admin').description('manage administrators');
admin
  .command('add <id>')
  .description('create an administrator; the password is asked for, or read from piped input')
  .action(run('admin', 'add'));
admin
  .command('reset <id>')
  .description('set a new password for an administrator')
  .action(run('admin', 'reset'));

program
  .command('import <file>')
  .description('load vehicles from CSV, TSV or XLSX, all or nothing')
  .option('--dry-run', 'show what would change, and save nothing')
  .addOption(new Option('--date-order <order>', 'how to read 03/04/1981').choices(['dmy', 'mdy']))
  .option('--encoding <name>', 'for text that is not Unicode or Windows-1252, such as windows-1250')
  .option('--sheet <name>', 'the worksheet to read')
  .option(
    '--column <column=field>',
    'what a column holds, by its number or heading: Car=vin_number, 3=ignore (repeatable)',
    (choice, earlier = []) => [...earlier, choice],
  )
  .option('--skip-bad', 'leave out the cells and rows that cannot be read, and save the rest')
  .addOption(
    new Option('--keep <side>', 'whose value stands where both changed since the export').choices([
      'register',
      'file',
    ]),
  )
  .action(run('files', 'importFile'));
program
  .command('export <file>')
  .description('write the vehicles as CSV')
  .action(run('files', 'exportFile'));
program
  .command('backup <file>')
  .description('copy the whole database, also while the server runs')
  .action(run('files', 'backUpTo'));
program
  .command('restore <file>')
  .description('put a backup in place of the database; the server must be stopped')
  .action(run('restore', 'restoreFrom'));

program.addHelpText(
  'after',
  `\nSettings, from the environment or ${INSTALLED_SETTINGS}:\n  ${SETTING_NAMES.join('\n  ')}`,
);

try {
  await program.parseAsync();
} catch (error) {
  // Exits once the message is out, whatever a failed start has left open.
  process.stderr.write(`${error.message}\n`, () => process.exit(1));
}
