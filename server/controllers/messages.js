import { now } from '../clock.js';
import * as heldMessages from '../models/heldMessages.js';
import * as messages from '../models/messages.js';
import { orNotFound, Refusal } from '../refusal.js';
import { announceChange, sendMessage } from '../services/delivery.js';
import { vettedMember } from '../services/membership.js';
import { reportMessage } from '../services/updates.js';

export const listBox = async ({ db }, { session: { member_id }, query }) => {
  const { left, liftsAt } = await messages.allowance(db, member_id);
  return {
    ...(await messages.listFor(db, member_id, query)),
    unread: await messages.countUnread(db, member_id),
    sends_left: left,
    limit_lifts_at: liftsAt,
  };
};

export const show = async ({ db }, { session, params }) =>
  orNotFound(await messages.findFor(db, session.member_id, params.id));

export const listThread = async ({ db }, { session: { member_id }, params, query }) => {
  const message = orNotFound(await messages.findFor(db, member_id, params.id));
  return messages.listThread(db, member_id, message, query.cursor);
};

const noteRead = async (trx, notify, memberId, ids) => {
  if (await messages.markRead(trx, memberId, ids, now()))
    await announceChange(trx, notify, memberId);
};

export const markAllRead = (context, { session, body }) =>
  context.write((trx, notify) => noteRead(trx, notify, session.member_id, body.ids));

export const markRead = (context, { session: { member_id }, params }) =>
  context.write(async (trx, notify) => {
    await noteRead(trx, notify, member_id, [params.id]);
    const message = await messages.findFor(trx, member_id, params.id);
    return orNotFound(message?.received && message);
  });

export const withdraw = (context, { session, params: { id } }) =>
  context.write(async (trx, notify) => {
    const sender = await vettedMember(trx, session);
    const message = await messages.findFor(trx, sender.id, id);
    orNotFound(message?.sender_member_id === sender.id);
    if (!(await heldMessages.withdraw(trx, { id }))) throw new Refusal('already_delivered');
    await announceChange(trx, notify, sender.id);
  });

export const send = (context, { session, body, key }) =>
  context.write(async (trx, notify) => {
    const sender = await vettedMember(trx, session);
    const id = await sendMessage(trx, notify, sender, body, key);
    const message = await messages.findFor(trx, sender.id, id);
    // This is a retry of a message that was stored and has since been withdrawn.
    if (!message) throw new Refusal('withdrawn');
    return message;
  });

export const report = (context, { session, params, body }) =>
  context.write(async (trx) => {
    const member = await vettedMember(trx, session);
    const message = await messages.findFor(trx, member.id, params.id);
    return reportMessage(trx, member, orNotFound(message?.received && message), body.reason);
  });
