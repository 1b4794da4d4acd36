import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, fromNow, HOUR } from '../clock.js';
import { clubFor, readAll, tally, times } from './support/index.js';

const bodies = async (member, box = 'inbox') =>
  (await member.read(`/messages?box=${box}`)).items.map(({ body }) => body);

/** A sender with cars 10 and 11, and the owner of car 20. */
const twoMembers = async (t) => {
  const club = await clubFor(t);
  const sender = await club.addMember({ first_name: 'Sam', vins: [10, 11] });
  const owner = await club.addMember({
    first_name: 'Alex',
    vins: [20],
    phone: '555 0100',
    city: 'Austin',
  });
  const decide = (member, action, body) =>
    club.office.post(`/admin/members/${member.id}/${action}`, body);
  return { ...club, sender, owner, decide };
};

test('a message to a listed owner is delivered, announced and read once', async (t) => {
  const { sender, owner, addMember } = await twoMembers(t);
  const third = await addMember();
  const [ownerHears, thirdHears] = [await owner.listen(), await third.listen()];
  const { body: sent } = await sender.send('#00020', '  Hello  ');
  assert.deepEqual([sent.state, sent.body, sent.sender_vin], ['delivered', 'Hello', 10]);

  const [received] = (await owner.read('/messages')).items;
  assert.deepEqual(received.other_party, { id: sender.id, name: 'Sam Owner' });
  assert.deepEqual(await ownerHears.heard(), [
    { type: 'message.new', message: received, unread: 1 },
  ]);
  assert.deepEqual(await thirdHears.heard(), []);
  assert.equal((await third.get(`/messages/${sent.id}`)).status, 404);
  for (const other of [sender, third]) {
    assert.equal((await other.post(`/messages/${sent.id}/read`)).status, 404);
    assert.equal((await other.post(`/messages/${sent.id}/report`)).status, 404);
  }
  const markRead = async () => (await owner.post(`/messages/${sent.id}/read`)).body.read_at;
  assert.equal(await markRead(), await markRead());
  assert.equal((await owner.read('/messages')).unread, 0);
});

test('a held message waits through a claim, and is released by verification', async (t) => {
  const { sender, addMember, decide, office } = await twoMembers(t);
  const applicant = await addMember({ status: 'pending', vins: [30, 31] });
  const hears = await applicant.listen();
  const { body: sent } = await sender.send(30, 'First');
  await sender.send(31, 'Second');
  assert.deepEqual([sent.state, sent.other_party], ['held', null]);
  const { items } = await office.read('/admin/members?status=pending');
  assert.deepEqual(
    items[0].cars.map(({ held_messages }) => held_messages),
    [1, 1],
  );

  await decide(applicant, 'verify');
  assert.deepEqual(await hears.heard(), [
    { type: 'member.status', status: 'verified' },
    { type: 'message.released', count: 2, unread: 2 },
  ]);
  assert.deepEqual(await bodies(applicant), ['Second', 'First']);
  assert.equal((await decide(applicant, 'verify')).code, 'wrong_status');
});

test('refused sends store nothing and do not count', async (t) => {
  const { sender } = await twoMembers(t);
  assert.equal((await sender.send(11)).code, 'own_vin');
  for (const number of [20106, 2.5, ''])
    assert.equal((await sender.send(number)).code, 'invalid_number');
  for (const text of [' ', 'x'.repeat(251)])
    assert.equal((await sender.send(20, text)).code, 'invalid_input');
  const from = (sender_vin) =>
    sender.post('/messages', { target_vin: 20, body: '🚗'.repeat(250), sender_vin });
  assert.equal((await from(20)).body.error.fields.sender_vin, 'not_your_vin');
  assert.equal((await sender.read('/messages')).sends_left, 20);
  assert.equal((await from(11)).body.sender_vin, 11);
});

test('the limit is 20 in any 24 hours, and never stops a retry, report or update', async (t) => {
  const { sender, owner, db } = await twoMembers(t);
  const send = (key, text) => sender.send(20, text, { 'Idempotency-Key': key });
  const [first] = await times(20, (at) => send(`key ${at}`));
  await db('messages')
    .where({ id: first.body.id })
    .update({ created_at: fromNow(HOUR - DAY) });
  const refused = await send('one more');
  assert.deepEqual(
    [refused.code, refused.body.error.message],
    ['daily_limit', 'Daily limit reached'],
  );
  assert.ok(Math.abs(refused.headers.get('Retry-After') - 3600) < 60);
  assert.equal((await send('key 0')).body.id, first.body.id);
  assert.equal((await send('key 0', 'Other words')).code, 'key_reused');
  const { body: reply } = await owner.send(10, 'Reply', { 'Idempotency-Key': 'key 0' });
  assert.equal((await sender.post(`/messages/${reply.id}/report`)).status, 201);
  assert.equal((await sender.post('/updates', { type: 'comment', text: 'Hi' })).status, 201);

  await db('messages')
    .where({ id: first.body.id })
    .update({ created_at: fromNow(-DAY - 1) });
  assert.deepEqual(tally([await send('one more'), await send('two more')]), { 201: 1, 429: 1 });
});

test('messages stamped in the future do not count against the limit', async (t) => {
  const { sender, db } = await twoMembers(t);
  await times(20, () => sender.send(20));
  await db('messages').update({ created_at: fromNow(30 * DAY) });
  assert.deepEqual(tally(await times(21, () => sender.send(20))), { 201: 20, 429: 1 });
});

test('a buyer gets what waited since the sale, and the seller keeps what came before', async (t) => {
  const { sender, owner, addMember, office } = await twoMembers(t);
  await sender.send(20, 'For the seller');
  await owner.send(10, 'From the seller');
  await owner.delete('/me/vins/20');
  assert.equal((await sender.read('/messages')).items[0].can_reply, true);
  assert.equal((await sender.send(20, 'For the buyer')).body.state, 'held');
  const buyer = await addMember();
  await office.put(`/admin/members/${buyer.id}/vins`, { vins: [20] });
  assert.deepEqual(
    [await bodies(owner), await bodies(buyer)],
    [['For the seller'], ['For the buyer']],
  );
  assert.equal((await owner.send(10)).body.sender_vin, null);
});

test('taking a held VIN needs a transfer, from a suspended member too', async (t) => {
  const { owner, addMember, decide, office } = await twoMembers(t);
  await decide(owner, 'suspend');
  const rival = await addMember({ status: 'pending', vins: [20] });
  assert.equal((await office.read(`/admin/members/${rival.id}`)).cars[0].holder.id, owner.id);
  assert.equal((await decide(rival, 'verify')).code, 'vin_taken');
  assert.equal((await rival.read('/me')).status, 'pending');
  await decide(rival, 'verify', { transfer: true, note: 'Saw the title' });
  assert.deepEqual((await office.read(`/admin/members/${owner.id}`)).vins, []);

  const [verified, transfer] = (await office.read('/admin/history?vin_number=20')).items;
  assert.deepEqual(
    [verified.actor, verified.note, verified.before, verified.after],
    ['registrar', 'Saw the title', { status: 'pending' }, { status: 'verified' }],
  );
  assert.deepEqual(
    [transfer.member.id, transfer.before, transfer.after],
    [owner.id, { vins: [20] }, { vins: [] }],
  );
});

test('suspension holds messages and closes sockets; reinstatement releases them', async (t) => {
  const { sender, owner, decide, db } = await twoMembers(t);
  const { closed } = await owner.listen();
  await owner.send(99, 'Stays');
  await decide(owner, 'suspend');
  assert.equal(await closed, 4401);
  const { body: waiting } = await sender.send(20);
  assert.equal(waiting.state, 'held');
  await decide(owner, 'reinstate');
  assert.equal((await sender.read(`/messages/${waiting.id}`)).state, 'delivered');
  assert.equal((await owner.get('/me')).status, 401);

  await sender.send(99, 'Withdrawn');
  await decide(sender, 'suspend', { withdraw_held: true });
  assert.deepEqual(await db('messages').orderBy('seq').pluck('body'), ['Stays', 'Hello']);
});

test('"verified in error" takes messages back, unread, for the true owner', async (t) => {
  const { sender, owner, addMember, decide } = await twoMembers(t);
  const { body: sent } = await sender.send(20);
  await owner.post(`/messages/${sent.id}/read`);
  await decide(owner, 'unverify');
  assert.equal((await owner.get(`/messages/${sent.id}`)).code, 'awaiting_verification');
  assert.equal((await sender.read(`/messages/${sent.id}`)).state, 'held');
  const trueOwner = await addMember({ status: 'pending', vins: [20] });
  await decide(trueOwner, 'verify');
  assert.equal((await trueOwner.read('/messages')).unread, 1);
});

test('a block refuses the sender, hides their messages and withholds contact details', async (t) => {
  const { sender, owner, office } = await twoMembers(t);
  await owner.showOnly(['email', 'phone', 'city']);
  await sender.send(20, 'Before');
  await sender.send(21, 'Released later');
  assert.equal((await owner.put(`/me/blocks/${owner.id}`)).status, 400);
  await owner.put(`/me/blocks/${sender.id}`);
  const hears = await owner.listen();
  await office.put(`/admin/members/${owner.id}/vins`, { vins: [20, 21] });

  assert.equal((await sender.send(20)).code, 'blocked');
  const { email, phone, city } = await sender.read(`/members/${owner.id}`);
  assert.deepEqual([email, phone, city], [undefined, undefined, 'Austin']);
  assert.deepEqual([await bodies(owner), (await owner.read('/messages')).unread], [[], 0]);
  assert.deepEqual(await hears.heard(), [{ type: 'member.vins', vins: [20, 21] }]);
  assert.deepEqual((await owner.read('/me/blocks')).items, [{ id: sender.id, name: 'Sam Owner' }]);
  await owner.delete(`/me/blocks/${sender.id}`);
  assert.deepEqual(await bodies(owner), ['Released later', 'Before']);
});

test('the administrator sees a message’s text only once it is reported', async (t) => {
  const { sender, owner, office } = await twoMembers(t);
  const { body: sent } = await sender.send(20, 'Private words');
  const paths = ['members', `members/${owner.id}`, 'updates', 'history', 'overview'];
  const seen = async () =>
    JSON.stringify(await Promise.all(paths.map((path) => office.read(`/admin/${path}`))));
  assert.doesNotMatch(await seen(), /Private words/);
  const reports = await times(2, () =>
    owner.post(`/messages/${sent.id}/report`, { reason: 'Spam' }),
  );
  assert.deepEqual(
    reports.map(({ body }) => body.reference),
    ['UPD-0001', 'UPD-0001'],
  );
  const [report] = (await office.read('/admin/updates?status=open')).items;
  assert.deepEqual([report.reported_text, report.reported_member.id], ['Private words', sender.id]);
  await office.post(`/admin/updates/${report.id}/resolve`);
  assert.deepEqual((await office.read('/admin/updates?status=open')).items, []);
});

test('an update is stored once for a key, and "Add a car" adds nothing by itself', async (t) => {
  const { sender, office } = await twoMembers(t);
  const request = { type: 'add_car', vin_number: '#99', text: 'Bought it' };
  const answers = await times(3, () =>
    sender.post('/updates', request, { 'Idempotency-Key': 'k' }),
  );
  assert.deepEqual(tally(answers), { 201: 3 });
  assert.equal((await office.read('/admin/updates')).items.length, 1);
  assert.deepEqual((await sender.read('/me')).vins, [10, 11]);
  for (const type of ['add_car', 'report']) {
    assert.equal((await sender.post('/updates', { type, text: 'No number' })).status, 400);
  }
});

test('a long inbox pages newest first', async (t) => {
  const { owner, addMember } = await twoMembers(t);
  const senders = await times(3, () => addMember());
  const texts = Array.from({ length: 55 }, (_, at) => `Message ${at}`);
  for (const [at, text] of texts.entries()) await senders[at % 3].send(20, text);
  assert.deepEqual(
    (await readAll(owner, '/messages?box=inbox')).map(({ body }) => body),
    texts.toReversed(),
  );
});

test('the database itself refuses a second owner and a held message with a recipient', async (t) => {
  const { sender, db } = await twoMembers(t);
  await sender.send(20);
  await assert.rejects(
    db('member_vins').insert({ member_id: sender.id, vin_number: 20, listed: true }),
    /UNIQUE/,
  );
  await assert.rejects(db('messages').update({ state: 'held' }), /CHECK/);
});
