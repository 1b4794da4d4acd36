import assert from 'node:assert/strict';
import test from 'node:test';
import { clubFor, readAll, tally, times } from './support/index.js';

const bodiesAt = async (member, path) => (await member.read(path)).items.map(({ body }) => body);
const inbox = (member) => bodiesAt(member, '/messages');
const thread = (member, { id }) => bodiesAt(member, `/messages/${id}/thread`);

/** Sam, with car 10, has written to car 20, which is the second of Alex's two. */
const afterOneMessage = async (t) => {
  const club = await clubFor(t);
  const sam = await club.addMember({ vins: [10] });
  const alex = await club.addMember({ vins: [19, 20] });
  const { body: first } = await sam.send(20, 'First');
  const decide = (member, action, body) =>
    club.office.post(`/admin/members/${member.id}/${action}`, body);
  const assign = (member, vins, more) =>
    club.office.put(`/admin/members/${member.id}/vins`, { vins, ...more });
  return { ...club, sam, alex, first, decide, assign };
};

const reply = (member, { id }, body = 'Reply', headers) =>
  member.post('/messages', { reply_to: id, body }, headers);

test('a reply goes to the sender, whatever cars they hold by now', async (t) => {
  const { sam, alex, first, addMember, assign } = await afterOneMessage(t);
  const buyer = await addMember();
  await assign(buyer, [10], { transfer: true });
  const { body: answer } = await reply(alex, first);
  assert.deepEqual(
    [answer.state, answer.other_party.id, answer.target_vin, answer.sender_vin],
    ['delivered', sam.id, 10, 20],
  );
  const { body: fromNoCar } = await reply(sam, answer, 'Sold it');
  const { body: toNoCar } = await reply(alex, fromNoCar, 'A pity');
  assert.deepEqual([fromNoCar.sender_vin, toNoCar.target_vin], [null, null]);

  for (const member of [sam, alex]) {
    assert.deepEqual(await thread(member, first), ['A pity', 'Sold it', 'Reply', 'First']);
  }
  assert.deepEqual(await inbox(buyer), []);
  assert.equal((await buyer.get(`/messages/${answer.id}/thread`)).status, 404);
});

test('a follow-up to one’s own message goes to its recipient, and not to a buyer', async (t) => {
  const { sam, alex, first, addMember, assign, decide } = await afterOneMessage(t);
  const buyer = await addMember();
  await assign(buyer, [20], { transfer: true });
  await reply(sam, first, 'One more thing');
  assert.deepEqual([await inbox(alex), await inbox(buyer)], [['One more thing', 'First'], []]);
  assert.equal((await reply(sam, (await sam.send(30)).body)).status, 404);
  await decide(alex, 'suspend');
  assert.equal((await reply(sam, first)).code, 'unreachable');
});

test('a reply is refused for anyone else’s message, and for a sender who is gone', async (t) => {
  const { sam, alex, first, addMember, decide, db } = await afterOneMessage(t);
  assert.equal((await reply(await addMember(), first)).status, 404);
  for (const unclear of [{}, { reply_to: first.id, target_vin: 10 }]) {
    assert.equal((await alex.post('/messages', { body: 'Hi', ...unclear })).code, 'invalid_input');
  }
  await decide(sam, 'suspend');
  assert.equal((await alex.read(`/messages/${first.id}`)).can_reply, false);
  const refused = await reply(alex, first);
  assert.deepEqual([refused.status, refused.code], [409, 'unreachable']);
  assert.deepEqual(await db('messages').pluck('body'), ['First']);
});

test('length, blocks, the daily limit and safe retries apply to replies', async (t) => {
  const { sam, alex, first } = await afterOneMessage(t);
  assert.equal((await reply(alex, first, 'x'.repeat(251))).code, 'invalid_input');
  const once = () => reply(alex, first, 'Once', { 'Idempotency-Key': 'k' });
  const { body: sent } = await once();
  await sam.put(`/me/blocks/${alex.id}`);
  assert.equal((await reply(alex, first)).code, 'blocked');
  assert.deepEqual(await thread(sam, first), ['First']);
  await sam.delete(`/me/blocks/${alex.id}`);
  assert.deepEqual(tally(await times(20, () => reply(alex, first))), { 201: 19, 429: 1 });
  assert.equal((await once()).body.id, sent.id);
});

test('a message meant for one owner goes to no other, and its retry stays safe', async (t) => {
  const { sam, alex, addMember, assign, db } = await afterOneMessage(t);
  const send = (key, expected_recipient) =>
    sam.post(
      '/messages',
      { target_vin: 20, body: key, expected_recipient },
      { 'Idempotency-Key': key },
    );
  const { body: sent } = await send('Before', alex.id);
  await alex.delete('/me/vins/20');
  assert.equal((await send('After', alex.id)).code, 'recipient_changed');
  const buyer = await addMember();
  await assign(buyer, [20]);
  assert.equal((await send('After', alex.id)).code, 'recipient_changed');
  assert.equal((await send('Before', buyer.id)).body.id, sent.id);
  assert.equal((await db('messages')).length, 2);
  assert.equal((await send('After', buyer.id)).body.other_party.id, buyer.id);
});

test('a long thread pages, and holds nobody else’s messages', async (t) => {
  const { sam, alex, first, addMember } = await afterOneMessage(t);
  await (await addMember()).send(20, 'From a third');
  const texts = Array.from({ length: 30 }, (_, at) => `Message ${at}`);
  for (const [at, text] of texts.entries())
    await (at % 2 ? sam.send(19, text) : reply(alex, first, text));
  const all = await readAll(alex, `/messages/${first.id}/thread?`);
  assert.deepEqual(
    all.map(({ body }) => body),
    ['First', ...texts].reverse(),
  );
});

test('held messages are a thread of their own, and their sender can withdraw them', async (t) => {
  const { sam, alex, first } = await afterOneMessage(t);
  const [{ body: one }, { body: two }] = [await sam.send(30, 'One'), await sam.send(30, 'Two')];
  await Promise.all([sam.send(31, 'Another car'), alex.send(30, 'Another sender')]);
  assert.deepEqual(await thread(sam, one), ['Two', 'One']);
  assert.equal((await alex.delete(`/messages/${one.id}`)).status, 404);
  assert.equal((await sam.delete(`/messages/${one.id}`)).status, 204);
  assert.deepEqual(await thread(sam, two), ['Two']);
  assert.equal((await sam.delete(`/messages/${first.id}`)).code, 'already_delivered');
  assert.equal((await alex.delete(`/messages/${first.id}`)).status, 404);
});

test('a released message is listed by its arrival, and keeps its date', async (t) => {
  const { sam, alex, assign } = await afterOneMessage(t);
  const { body: old } = await sam.send(30, 'Old');
  await sam.send(20, 'Newer');
  await assign(alex, [19, 20, 30]);
  await sam.send(20, 'Newest');
  const { items } = await alex.read('/messages');
  assert.deepEqual(
    items.map(({ body }) => body),
    ['Newest', 'Old', 'Newer', 'First'],
  );
  assert.equal(items[1].created_at, old.created_at);
  assert.ok(items[1].delivered_at >= items[2].delivered_at);
});

test('reading a message updates the badge on the member’s other devices', async (t) => {
  const { alex, first } = await afterOneMessage(t);
  const otherDevice = await alex.listen();
  await times(2, () => alex.post(`/messages/${first.id}/read`));
  assert.deepEqual(await otherDevice.heard(), [{ type: 'message.changed', unread: 0 }]);
});

test('a report with a new reason reaches the administrator, and a repeat does not', async (t) => {
  const { alex, first, office } = await afterOneMessage(t);
  const report = async (reason) =>
    (await alex.post(`/messages/${first.id}/report`, { reason })).body.reference;
  const open = async () => (await office.read('/admin/updates?status=open')).items;
  await report('Spam');
  await office.post(`/admin/updates/${(await open())[0].id}/resolve`);
  assert.deepEqual(
    [await report('Spam'), await report(''), await report('A threat'), await report('A threat')],
    ['UPD-0001', 'UPD-0001', 'UPD-0002', 'UPD-0002'],
  );
  assert.deepEqual(
    (await open()).map(({ text, reported_text }) => [text, reported_text]),
    [['A threat', 'First']],
  );
});

test('a car given by mistake is taken back with its messages, and nothing else moves', async (t) => {
  const { sam, alex, first, addMember, assign, office } = await afterOneMessage(t);
  await sam.send(19, 'About the other car');
  await reply(sam, (await reply(alex, first)).body, 'A reply to No. 20');
  await alex.post(`/messages/${first.id}/read`);
  assert.deepEqual((await office.read(`/admin/members/${alex.id}`)).received, [
    { vin_number: 19, messages: 1 },
    { vin_number: 20, messages: 1 },
  ]);
  assert.equal((await assign(alex, [20], { take_back: [20] })).code, 'invalid_input');

  await assign(alex, [], { take_back: [20] });
  assert.deepEqual(await inbox(alex), ['A reply to No. 20', 'About the other car']);
  const owner = await addMember();
  await assign(owner, [19, 20]);
  assert.deepEqual([await inbox(owner), (await owner.read('/messages')).unread], [['First'], 1]);
});

test('"verified in error" leaves a sold car’s messages alone, and withdraws what is held', async (t) => {
  const { sam, alex, addMember, assign, decide, db } = await afterOneMessage(t);
  await sam.send(19, 'For the true owner');
  await alex.send(30, 'Never vetted');
  const buyer = await addMember();
  await assign(buyer, [20], { transfer: true });
  await decide(alex, 'unverify');
  assert.deepEqual(await inbox(buyer), []);
  assert.deepEqual(await db('messages').where({ state: 'held' }).pluck('body'), [
    'For the true owner',
  ]);
  await assign(alex, [], { take_back: [20] });
  assert.deepEqual(await inbox(buyer), ['First']);
});

test('what a deleted member received is counted, and handed on only when asked', async (t) => {
  const { sam, alex, first, addMember, assign, decide, office } = await afterOneMessage(t);
  await reply(sam, (await reply(alex, first)).body, 'A reply to No. 20');
  await office.delete(`/admin/members/${alex.id}`);
  const owner = await addMember({ status: 'pending', vins: [20] });
  assert.equal((await office.read(`/admin/members/${owner.id}`)).cars[0].stranded_messages, 1);
  assert.equal((await assign(owner, [20], { hand_on: [20] })).code, 'invalid_input');
  await decide(owner, 'verify');
  assert.deepEqual(await inbox(owner), []);
  await assign(owner, [20], { hand_on: [20] });
  assert.deepEqual(await inbox(owner), ['First']);
  const actions = (await office.read('/admin/history?vin_number=20')).items.map(
    ({ action }) => action,
  );
  assert.ok(actions.includes('hand_on'));
});

test('cars that changed since they were seen are not overwritten, or verified', async (t) => {
  const { alex, addMember, assign, decide } = await afterOneMessage(t);
  const answers = await times(2, (at) =>
    assign(alex, [19, 20, 30 + at], { expected_vins: [20, 19] }),
  );
  assert.deepEqual(tally(answers), { 200: 1, 409: 1 });
  const applicant = await addMember({ status: 'pending', vins: [40, 41] });
  assert.equal((await decide(applicant, 'verify', { expected_vins: [40] })).code, 'edit_conflict');
});

test('a thread names its first unread message, and several are marked read in one call', async (t) => {
  const { sam, alex, first } = await afterOneMessage(t);
  const [{ body: second }, { body: third }] = [await sam.send(20), await sam.send(20)];
  const firstUnread = async () => (await alex.read(`/messages/${third.id}/thread`)).first_unread;
  await sam.post('/messages/read', { ids: [first.id] });
  assert.equal(await firstUnread(), first.id);
  await alex.post('/messages/read', { ids: [first.id, third.id, 'no such message'] });
  assert.equal(await firstUnread(), second.id);
  assert.equal((await alex.read('/messages')).unread, 1);
});

test('a blocked member can be reported, under their own car, and is unblocked before being written to', async (t) => {
  const { sam, alex, first, office } = await afterOneMessage(t);
  await alex.put(`/me/blocks/${sam.id}`);
  assert.deepEqual(await bodiesAt(alex, `/messages?from=${sam.id}`), ['First']);
  assert.deepEqual(await bodiesAt(sam, `/messages?from=${alex.id}`), []);
  await alex.post(`/messages/${first.id}/report`);
  assert.equal((await office.read('/admin/updates')).items[0].vin_number, 10);
  for (const { body } of [await alex.send(10), await reply(alex, first)])
    assert.equal(body.error.code, 'unblock_first');
});

test('retrying a message that was withdrawn since says so', async (t) => {
  const { sam } = await afterOneMessage(t);
  const send = () =>
    sam.post(
      '/messages',
      { target_vin: 99, body: 'Hello' },
      { 'Idempotency-Key': 'a-key-for-this-test' },
    );
  await sam.delete(`/messages/${(await send()).body.id}`);
  assert.equal((await send()).body.error.code, 'withdrawn');
});
