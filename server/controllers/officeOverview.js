import { readRestoreNotice, setRestoreNotice } from '../models/club.js';
import * as heldMessages from '../models/heldMessages.js';
import * as members from '../models/members.js';
import * as updates from '../models/updates.js';
import { backupStatus } from '../storage/backups.js';

export const show = async ({ db, file, memory: { register } }) => ({
  cars: register.size,
  members: await members.count(db, 'verified'),
  waiting_requests: await members.count(db, 'pending'),
  open_updates: await updates.countOpen(db),
  held_messages: await heldMessages.count(db),
  countries: register.locations([]),
  restore: await readRestoreNotice(db),
  backup: await backupStatus(file),
});

export const dismissRestore = (context) => context.write((trx) => setRestoreNotice(trx, null));
