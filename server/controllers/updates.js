import * as updates from '../models/updates.js';
import { vettedMember } from '../services/membership.js';
import { submitUpdate } from '../services/updates.js';

export const submit = (context, { session, body, key }) =>
  context.write(async (trx) => submitUpdate(trx, await vettedMember(trx, session), body, key));

export const list = ({ db }, { session, query }) => updates.listOwn(db, session.member_id, query);

export const markSeen = (context, { session: { member_id }, body }) =>
  context.write(async (trx, notify) => {
    await updates.markSeen(trx, member_id, body.ids);
    notify(member_id, { type: 'update.changed' });
  });
