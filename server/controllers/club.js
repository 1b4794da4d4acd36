import { readClub, updateClub } from '../models/club.js';
import * as history from '../models/history.js';

export const show = async ({ db, settings }) => ({
  ...(await readClub(db)),
  address: settings.PUBLIC_URL,
});

export const checkHealth = async ({ memory }) => {
  await memory.catchUp();
  await memory.requireCurrent();
  return { ok: true };
};

export const edit = (context, { body, administrator }) =>
  context.write(async (trx) => {
    const before = await readClub(trx);
    await updateClub(trx, body);
    await history.recordChange(trx, administrator.login_id, before, body, { action: 'edit_club' });
    return { ...before, ...body };
  });
