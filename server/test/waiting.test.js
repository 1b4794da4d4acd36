import assert from 'node:assert/strict';
import test from 'node:test';
import { LIMITS } from '#rules';
import { DAY, fromNow } from '../clock.js';
import * as messages from '../models/messages.js';
import { clubFor, joinRequest } from './support/index.js';

test('Waiting lists old unread messages and held ones, with no text or sender', async (t) => {
  const { office, db, addMember } = await clubFor(t);
  const sender = await addMember({ vins: [1], last_name: 'Writer' });
  const [away, blocker, reader, suspended] = await Promise.all(
    [2, 3, 4, 5].map((car) => addMember({ vins: [car] })),
  );
  for (const car of [2, 2, 3, 4, 5, 9, 9]) await sender.send(car, 'Secret words');
  const oldest_at = fromNow(-4 * DAY);
  await db('messages').update({ created_at: oldest_at });
  await db('messages').where({ state: 'delivered' }).update({ delivered_at: oldest_at });
  await sender.send(2);
  await blocker.put(`/me/blocks/${sender.id}`);
  await reader.post(`/messages/${(await reader.read('/messages')).items[0].id}/read`);
  await office.post(`/admin/members/${suspended.id}/suspend`);
  const { password, ...invitee } = joinRequest({ vins: [9] });
  await office.post('/admin/invitations', invitee);

  const waiting = await office.read('/admin/waiting');
  assert.deepEqual(
    waiting.unread.map((one) => [one.member_id, one.count, one.oldest_at]),
    [[away.id, 2, oldest_at]],
  );
  assert.deepEqual(
    waiting.held.map((one) => [one.vin_number, one.count, one.invited.status]),
    [[9, 2, 'open']],
  );
  assert.doesNotMatch(JSON.stringify(waiting), new RegExp(`Secret|Writer|${sender.id}`));
  assert.equal((await office.read('/admin/overview')).unread_members, 1);
  assert.equal((await office.read('/admin/waiting?days=0')).unread[0].count, 3);
  assert.deepEqual((await office.read('/admin/waiting?days=5')).unread, []);

  const remind = async () =>
    (await office.post('/admin/waiting/reminders', { member_ids: [away.id] })).body.items;
  assert.deepEqual(await remind(), [away.id]);
  assert.ok((await office.read('/admin/waiting')).unread[0].reminded_at);
  await away.patch('/me', { reminders: false });
  assert.deepEqual(await remind(), []);
});

test('a long Waiting list comes in pages', async (t) => {
  const { office, context, addMember } = await clubFor(t);
  const { id } = await addMember();
  const held = (_, at) => ({
    id: `m${at}`,
    sender_member_id: id,
    target_vin: at + 1,
    body: 'Hello',
    created_at: fromNow(0),
  });
  await context.write((trx) =>
    messages.addAll(trx, Array.from({ length: LIMITS.waitingPage + 1 }, held)),
  );
  const first = await office.read('/admin/waiting');
  const second = await office.read(`/admin/waiting?cursor=${first.next}`);
  assert.deepEqual(
    [first.held.length, second.held.length, second.next],
    [LIMITS.waitingPage, 1, null],
  );
});

test('Overview counts this week’s invitations as their lists do', async (t) => {
  const { office, db, visitor } = await clubFor(t);
  const invited = [];
  for (const car of [1, 2, 3]) {
    const { password, ...invitee } = joinRequest({
      vins: [car],
      last_name: `Owner${'abc'[car - 1]}`,
    });
    invited.push({ invitee, password, ...(await office.post('/admin/invitations', invitee)).body });
  }
  const [{ invitee, password, code }, expiring] = invited;
  await visitor.post('/members/join-requests', { ...invitee, password, invitation: code });
  await db('invitations')
    .where({ id: expiring.id })
    .update({ expires_at: fromNow(2 * DAY) });
  const { invitations_used, invitations_expiring } = await office.read('/admin/overview');
  assert.deepEqual([invitations_used, invitations_expiring], [1, 1]);
  const { items } = await office.read('/admin/invitations?status=open&this_week=true');
  assert.deepEqual(
    items.map(({ id }) => id),
    [expiring.id],
  );
});
