import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { today } from '../clock.js';
import { exportVehicles, importVehicles } from '../import/index.js';
import * as history from '../models/history.js';
import * as members from '../models/members.js';
import * as messages from '../models/messages.js';
import * as updates from '../models/updates.js';
import { Refusal } from '../refusal.js';
import { backupStatus, backUpToFolder } from '../storage/backups.js';
import { randomId } from '../tokens.js';
import { numberSearchedFor } from './officeMembers.js';
import { confirmPassword } from './officeAccounts.js';

export const showOverview = async ({ db, file, memory: { register } }) => ({
  cars: register.size,
  members: await members.count(db, 'verified'),
  waiting_requests: await members.count(db, 'pending'),
  open_updates: await updates.countOpen(db),
  held_messages: await messages.countHeld(db),
  countries: register.locations([]),
  backup: await backupStatus(file),
});

export const listVehicles = ({ memory: { register } }, { query: { search = '', cursor } }) => {
  const number = numberSearchedFor(search);
  if (!number) return register.search(search, cursor);
  const items = [register.find(number)].filter(Boolean);
  return { items, next: null, total: items.length };
};

export const importFile = async (context, { body, query, administrator }) => {
  if (context.importStep) throw new Refusal('import_running');
  context.importStep = 'reading';
  try {
    const job = {
      file: context.file,
      bytes: body,
      actor: administrator.login_id,
      dryRun: query.dry_run,
      dateOrder: query.date_order,
      previewedPlan: query.plan,
    };
    const report = await importVehicles(job, (step) => (context.importStep = step));
    await context.memory.catchUp();
    return report;
  } finally {
    context.importStep = null;
  }
};

export const exportFile = async ({ file }) => ({
  name: `vehicles-${today()}.csv`,
  stream: Readable.from(await exportVehicles(file)),
});

/** It holds every private message, so none leaves without the password and a line in History. */
export const downloadBackup = async (context, call) => {
  await confirmPassword(context, call, call.body.password);
  const copy = await backUpToFolder(context.file, `${randomId()}-download`).catch(({ message }) => {
    throw new Refusal('server_error', { message: `No backup could be made: ${message}` });
  });
  const remove = () =>
    rm(copy).catch((error) => context.log.error(error, 'A download was left behind'));
  try {
    const entry = { action: 'download_backup' };
    await context.write((trx) => history.record(trx, call.administrator.login_id, entry));
  } catch (error) {
    await remove();
    throw error;
  }
  return { name: `club-${today()}.sqlite`, stream: createReadStream(copy).on('close', remove) };
};
