// Messages that nobody has read yet, as the back office may know them: with no text and no sender.
import { LIMITS } from '#rules';
import { DAY, fromNow, now } from '../clock.js';
import { countRows } from './queries.js';

/** One row for each verified member with messages that have been unread for more than `days`. */
const unread = (db, days) =>
  db('messages')
    .whereNull('read_at')
    .whereNotNull('recipient_member_id')
    .where('delivered_at', '<=', fromNow(-days * DAY))
    .whereNotExists(
      db('blocks').where({
        blocker_id: db.ref('recipient_member_id'),
        blocked_id: db.ref('sender_member_id'),
      }),
    )
    .groupBy('recipient_member_id')
    .havingNotIn(
      'recipient_member_id',
      db('members').select('id').whereIn('status', ['pending', 'suspended']),
    )
    .select({ member_id: 'recipient_member_id' });

export const countUnreadMembers = (db) =>
  countRows(db.from(unread(db, LIMITS.unreadDays).as('unread')));

/** A page of those members, in the order of their ids, from the one `after`. */
export const unreadAfter = (db, days, after) => {
  const page = unread(db, days)
    .where('recipient_member_id', '>', after)
    .count({ count: '*' })
    .min({ oldest_at: 'delivered_at' })
    .orderBy('recipient_member_id')
    .limit(LIMITS.waitingPage);
  return db
    .from(page.as('page'))
    .join('members', 'id', 'member_id')
    .select('page.*', 'first_name', 'last_name', 'email', 'reminders', 'reminded_at')
    .orderBy('member_id');
};

/** A page of the cars with held messages, in the order of their numbers, from the one `after`. */
export const heldAfter = (db, after) =>
  db('messages')
    .where({ state: 'held' })
    .where('target_vin', '>', after)
    .groupBy('target_vin')
    .select({ vin_number: 'target_vin' })
    .count({ count: '*' })
    .min({ oldest_at: 'created_at' })
    .orderBy('target_vin')
    .limit(LIMITS.waitingPage);

/** Notes a reminder to those of `ids` who take reminders, and gives their ids. */
export const noteReminders = async (db, ids) => {
  const willing = () => db('members').whereIn('id', ids).where({ reminders: true });
  await willing().update({ reminded_at: now() });
  return willing().pluck('id');
};
