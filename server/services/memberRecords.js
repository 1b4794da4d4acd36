// What the back office keeps about members, beside its decisions.
// `scope` is `{trx, notify, actor}`.
import { fullName, standingOf, TYPED_FIELDS } from '#rules';
import * as history from '../models/history.js';
import * as members from '../models/members.js';
import { correspondentsOf } from '../models/messages.js';
import { inBatches } from '../models/queries.js';
import { announceChange } from './delivery.js';
import { changeReleased } from './releasing.js';

/** A contact detail that the office changes is withdrawn, since only its member may publish it. */
export const edit = async ({ trx, notify, actor }, stored, changes) => {
  const before = { ...stored, notes: await members.notesOn(trx, stored.id) };
  const { after } = history.difference(before, changes);
  let member = await members.update(trx, before, after);
  const withdraw = TYPED_FIELDS.filter((field) => field in after);
  if (withdraw.length > 0) ({ member } = await changeReleased(trx, member, { withdraw }));
  const entry = { action: 'edit_member', member_id: member.id };
  await history.recordChange(trx, actor, before, { ...after, released: member.released }, entry);
  notify(member.id, { type: 'member.changed' });
  if (fullName(member) !== fullName(before))
    await announceChange(trx, notify, ...(await correspondentsOf(trx, member.id)));
  return member;
};

const EXPORTED = {
  first_name: (member) => member.first_name,
  last_name: (member) => member.last_name,
  member_id: (member) => member.login_id,
  status: standingOf,
  cars: (member) => member.vins.join('; '),
  ...Object.fromEntries(TYPED_FIELDS.map((field) => [field, (member) => member[field]])),
  preferences: (member) => member.preferences.join('; '),
  released: (member) => member.released.join('; '),
  joined: (member) => member.created_at.slice(0, 10),
};

/** The members who fit `filter` as a table, under a row of headings. */
export const tableOf = async (db, filter) => {
  const rows = [Object.keys(EXPORTED)];
  await inBatches(await members.idsMatching(db, filter), async (ids) => {
    for (const member of await members.findAll(db, ids))
      rows.push(Object.values(EXPORTED).map((cell) => cell(member)));
  });
  return rows;
};
