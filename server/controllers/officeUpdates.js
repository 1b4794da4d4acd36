import * as history from '../models/history.js';
import * as updates from '../models/updates.js';
import { orNotFound } from '../refusal.js';

export const list = ({ db }, { query }) => updates.list(db, query);

export const resolve = (context, { params, administrator }) =>
  context.write(async (trx) => {
    const update = orNotFound(await updates.find(trx, params.id));
    if (update.status === 'open') {
      await updates.resolve(trx, update.id);
      await history.record(trx, administrator.login_id, {
        action: 'resolve_update',
        member_id: update.member_id,
        vins: update.vin_number ? [update.vin_number] : [],
        before: { status: 'open' },
        after: { status: 'resolved' },
        note: update.reference,
      });
    }
    return { ...update, status: 'resolved' };
  });
