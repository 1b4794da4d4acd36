import * as history from '../models/history.js';
import * as updates from '../models/updates.js';
import { orNotFound } from '../refusal.js';

export const list = ({ db }, { query }) => updates.list(db, query);

const setStatus =
  (status, action) =>
  (context, { params, administrator }) =>
    context.write(async (trx) => {
      const update = orNotFound(await updates.find(trx, params.id));
      await updates.setStatus(trx, update.id, status);
      await history.recordChange(
        trx,
        administrator.login_id,
        update,
        { status },
        {
          action,
          member_id: update.member_id,
          vins: update.vin_number ? [update.vin_number] : [],
          note: update.reference,
        },
      );
      return { ...update, status };
    });

export const resolve = setStatus('resolved', 'resolve_update');
export const reopen = setStatus('open', 'reopen_update');
