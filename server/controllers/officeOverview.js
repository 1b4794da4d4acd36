import { readRestoreNotice, setRestoreNotice } from '../models/club.js';
import * as heldMessages from '../models/heldMessages.js';
import * as invitations from '../models/invitations.js';
import * as members from '../models/members.js';
import * as updates from '../models/updates.js';
import { countUnreadMembers } from '../models/waiting.js';
import { backupStatus } from '../storage/backups.js';
import { copyStatus } from '../storage/copies.js';

export const show = async ({ db, file, settings, memory: { register } }) => ({
  cars: register.size,
  members: await members.count(db, 'verified'),
  waiting_requests: await members.count(db, 'pending'),
  open_updates: await updates.countOpen(db),
  held_messages: await heldMessages.count(db),
  unread_members: await countUnreadMembers(db),
  invitations_used: await invitations.count(db, { status: 'used', this_week: true }),
  invitations_expiring: await invitations.count(db, { status: 'open', this_week: true }),
  countries: register.locations([]),
  restore: await readRestoreNotice(db),
  backup: await backupStatus(file),
  copy: await copyStatus(file, settings.BACKUP_COPY_DIR),
});

export const dismissRestore = (context) => context.write((trx) => setRestoreNotice(trx, null));
