import { fullName } from '#rules';
import { now } from '../clock.js';
import * as blocks from '../models/blocks.js';
import * as members from '../models/members.js';
import * as messages from '../models/messages.js';
import { found, refuseFields } from '../refusal.js';
import { vettedMember } from '../services/standing.js';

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
  found(await messages.findFor(db, session.member_id, params.id));

export const markRead = (club, { session: { member_id }, params }) =>
  club.write(async (trx) => {
    await messages.markRead(trx, member_id, params.id, now());
    const message = await messages.findFor(trx, member_id, params.id);
    return found(message?.received && message);
  });

export const listBlocks = async ({ db }, { session }) => {
  const blocked = await blocks.blockedBy(db, session.member_id);
  return { items: blocked.map((member) => ({ id: member.id, name: fullName(member) })) };
};

export const block = (club, { session, params: { member_id } }) =>
  club.write(async (trx, tell) => {
    const blocker = await vettedMember(trx, session);
    if (member_id === blocker.id) throw refuseFields({ member_id: 'invalid' });
    // The list of blocks shows names, so it takes only people whom the blocker can already see.
    const listed = (await members.find(trx, member_id))?.status === 'verified';
    found(listed || (await messages.hasWrittenTo(trx, member_id, blocker.id)));
    await blocks.add(trx, blocker.id, member_id);
    tell(blocker.id, { type: 'member.changed' });
  });

export const unblock = (club, { session, params }) =>
  club.write(async (trx, tell) => {
    await blocks.remove(trx, session.member_id, params.member_id);
    tell(session.member_id, { type: 'member.changed' });
  });
