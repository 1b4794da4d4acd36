import { fullName } from '#rules';
import * as blocks from '../models/blocks.js';
import * as members from '../models/members.js';
import * as messages from '../models/messages.js';
import { orNotFound, refuseFields } from '../refusal.js';
import { isVetted, vettedMember } from '../services/membership.js';

export const list = async ({ db }, { session }) => {
  const blocked = await blocks.blockedBy(db, session.member_id);
  return { items: blocked.map((member) => ({ id: member.id, name: fullName(member) })) };
};

export const block = (context, { session, params: { member_id } }) =>
  context.write(async (trx, notify) => {
    const blocker = await vettedMember(trx, session);
    if (member_id === blocker.id) throw refuseFields({ member_id: 'invalid' });
    // The list of blocks shows names, so it takes only people whom the blocker can already see.
    const listed = isVetted(await members.find(trx, member_id));
    orNotFound(listed || (await messages.hasWrittenTo(trx, member_id, blocker.id)));
    await blocks.add(trx, blocker.id, member_id);
    notify(blocker.id, { type: 'member.changed' });
  });

export const unblock = (context, { session, params }) =>
  context.write(async (trx, notify) => {
    await blocks.remove(trx, session.member_id, params.member_id);
    notify(session.member_id, { type: 'member.changed' });
  });
