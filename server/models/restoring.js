// What must not go back in time with a restored database.
import * as invitations from './invitations.js';

/** Any of them may have been ended or used since the backup. */
export const endSessionsAndCodes = async (db) => {
  await db('sessions').delete();
  await db('administrator_sessions').delete();
  await db('members')
    .whereNotNull('reset_code_hash')
    .update({ reset_code_hash: null, reset_expires_at: null });
  await invitations.expireAll(db);
};

/** The next update's reference will be above `last`. */
export const continueReferencesAfter = async (db, last) => {
  const counter = () => db('sqlite_sequence').where({ name: 'updates' });
  const seq = Math.max(last, (await counter().first())?.seq ?? 0);
  await counter().delete();
  await db('sqlite_sequence').insert({ name: 'updates', seq: db.raw('cast(? as integer)', seq) });
};
