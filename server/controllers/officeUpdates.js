import * as history from '../models/history.js';
import * as updates from '../models/updates.js';
import { orNotFound } from '../refusal.js';

export const list = ({ db }, { query }) => updates.list(db, query);

/** A call that saves `changesTo(update, body)`, and tells the update's member. */
const deciding =
  (action, changesTo) =>
  (context, { params, body, administrator }) =>
    context.write(async (trx, notify) => {
      const update = orNotFound(await updates.find(trx, params.id));
      const changed = history.difference(update, changesTo(update, body));
      if (Object.keys(changed.after).length === 0) return update;
      const { id, member_id, vin_number, reference } = update;
      await updates.change(trx, id, { ...changed.after, unseen: action === 'resolve_update' });
      const vins = vin_number ? [vin_number] : [];
      await history.record(trx, administrator.login_id, {
        action,
        member_id,
        vins,
        note: reference,
        ...changed,
      });
      if (member_id) notify(member_id, { type: 'update.changed' });
      return updates.find(trx, id);
    });

// When a second administrator resolves the update with no reply, the first reply stays.
export const resolve = deciding('resolve_update', (update, { reply }) => ({
  status: 'resolved',
  reply: reply ?? update.reply,
}));
export const reopen = deciding('reopen_update', () => ({ status: 'open', reply: null }));
