import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { now, today } from '../clock.js';
import * as history from '../models/history.js';
import { Refusal } from '../refusal.js';
import { confirmAdministrator } from '../services/administrators.js';
import { backUpToFolder } from '../storage/backups.js';
import { updateBackupState } from '../storage/backupState.js';
import { randomId } from '../tokens.js';

/** A backup holds every private message, so a download needs the password and goes into History. */
export const download = async (
  context,
  { body: { password }, administrator: { login_id }, address },
) => {
  await confirmAdministrator(context.db, context.throttles.passwords, {
    login_id,
    password,
    address,
  });
  const copy = await backUpToFolder(context.file, `${randomId()}-download`).catch(({ message }) => {
    throw new Refusal('server_error', { message: `No backup could be made: ${message}` });
  });
  const remove = () =>
    rm(copy).catch((error) => context.log.error(error, 'A download was left behind'));
  try {
    const entry = { action: 'download_backup' };
    await context.write((trx) => history.record(trx, login_id, entry));
  } catch (error) {
    await remove();
    throw error;
  }
  const stream = createReadStream(copy)
    .on('end', () => updateBackupState(context.file, { downloaded_at: now() }))
    .on('close', remove);
  return { name: `club-${today()}.sqlite`, stream };
};
