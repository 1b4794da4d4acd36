import assert from 'node:assert/strict';
import test from 'node:test';
import { send as sendMessage } from '../controllers/messages.js';
import { digest } from '../tokens.js';
import { clubFor, tally, times } from './support/index.js';

/** Starts both at once, taking turns at going first. */
const race = (round, a, b) =>
  round % 2 ? Promise.all([a(), b()]) : Promise.all([b(), a()]).then((both) => both.reverse());

test('40 sends at once store exactly 20', async (t) => {
  const { addMember, db } = await clubFor(t, { onDisk: true });
  const sender = await addMember();
  assert.deepEqual(tally(await times(40, (at) => sender.send(at + 1))), { 201: 20, 429: 20 });
  assert.equal((await db('messages')).length, 20);
});

test('repeats of one key store one message, and announce it once', async (t) => {
  const { addMember, db } = await clubFor(t, { onDisk: true });
  const [sender, owner] = [await addMember(), await addMember({ vins: [1] })];
  const hears = await owner.listen();
  const answers = await times(30, () => sender.send(1, 'Once', { 'Idempotency-Key': 'k' }));
  assert.deepEqual(tally(answers), { 201: 30 });
  assert.deepEqual(
    [...new Set(answers.map(({ body }) => body.id))],
    await db('messages').pluck('id'),
  );
  assert.equal((await hears.heard()).length, 1);
});

test('a send racing a verification is never left held', async (t) => {
  const { addMember, office } = await clubFor(t, { onDisk: true });
  await times(30, async (round) => {
    const sender = await addMember();
    const applicant = await addMember({ status: 'pending', vins: [round + 1] });
    await race(
      round,
      () => sender.send(round + 1),
      () => office.post(`/admin/members/${applicant.id}/verify`),
    );
    assert.equal((await applicant.read('/messages')).items.length, 1);
  });
  assert.equal((await office.read('/admin/overview')).held_messages, 0);
});

test('a send after a suspension never lands, even one already let in', async (t) => {
  const { addMember, office, context, db } = await clubFor(t, { onDisk: true });
  await times(20, async (round) => {
    const sender = await addMember();
    const suspend = () =>
      office.post(`/admin/members/${sender.id}/suspend`, { withdraw_held: true });
    await race(round, () => times(5, () => sender.send(1)), suspend);
    // As if the request had passed the gate just before the suspension.
    const session = { member_id: sender.id, token_hash: digest(sender.token), status: 'verified' };
    await assert.rejects(sendMessage(context, { session, body: { target_vin: 1, body: 'Late' } }), {
      code: 'session_expired',
    });
  });
  // Each suspension withdrew all that came before it, so anything left came after.
  assert.deepEqual(await db('messages'), []);
});

test('a call let in just before its member was made pending is still refused', async (t) => {
  const { addMember, office, context, db } = await clubFor(t);
  const member = await addMember();
  const { write } = context;
  t.mock.method(context, 'write').mock.mockImplementationOnce(async (work) => {
    await office.post(`/admin/members/${member.id}/unverify`);
    return write(work);
  });
  assert.equal((await member.send(1)).code, 'awaiting_verification');
  assert.deepEqual(await db('messages'), []);
});

test('a reply racing a suspension is delivered to its sender or refused, and never held', async (t) => {
  const { addMember, office, db } = await clubFor(t, { onDisk: true });
  await times(20, async (round) => {
    const [sender, owner] = [
      await addMember({ vins: [100 + round] }),
      await addMember({ vins: [round + 1] }),
    ];
    const { body: first } = await sender.send(round + 1);
    const [{ code }] = await race(
      round,
      () => owner.post('/messages', { reply_to: first.id, body: 'Reply' }),
      () => office.post(`/admin/members/${sender.id}/suspend`),
    );
    const stored = await db('messages').where({ reply_to: first.id }).pluck('recipient_member_id');
    assert.deepEqual([code, stored], code ? ['unreachable', []] : [undefined, [sender.id]]);
  });
});

test('a send racing a transfer reaches the owner it named, or nobody', async (t) => {
  const { addMember, office } = await clubFor(t, { onDisk: true });
  await times(20, async (round) => {
    const target_vin = round + 1;
    const [sender, seller, buyer] = await times(3, (at) =>
      addMember({ vins: at === 1 ? [target_vin] : [] }),
    );
    const [{ code }] = await race(
      round,
      () => sender.post('/messages', { target_vin, body: 'Hi', expected_recipient: seller.id }),
      () => office.put(`/admin/members/${buyer.id}/vins`, { vins: [target_vin], transfer: true }),
    );
    const unread = await times(
      2,
      async (at) => (await [seller, buyer][at].read('/messages')).unread,
    );
    assert.deepEqual([code, unread], code ? ['recipient_changed', [0, 0]] : [undefined, [1, 0]]);
  });
});

test('a withdrawal racing a verification says truly whether the message got through', async (t) => {
  const { addMember, office } = await clubFor(t, { onDisk: true });
  await times(20, async (round) => {
    const [sender, applicant] = [
      await addMember(),
      await addMember({ status: 'pending', vins: [round + 1] }),
    ];
    const { body: held } = await sender.send(round + 1);
    const [{ code }] = await race(
      round,
      () => sender.delete(`/messages/${held.id}`),
      () => office.post(`/admin/members/${applicant.id}/verify`),
    );
    const { unread } = await applicant.read('/messages');
    assert.deepEqual([code, unread], code ? ['already_delivered', 1] : [undefined, 0]);
  });
});

test('two claims to one VIN verified at once leave one owner', async (t) => {
  const { addMember, office, db } = await clubFor(t, { onDisk: true });
  await times(20, async (round) => {
    const transfer = round >= 10;
    const claimants = await times(2, () => addMember({ status: 'pending', vins: [round + 1] }));
    const answers = await times(2, (at) =>
      office.post(`/admin/members/${claimants[at].id}/verify`, { transfer }),
    );
    assert.deepEqual(tally(answers), transfer ? { 200: 2 } : { 200: 1, 409: 1 });
    assert.equal(
      (await db('member_vins').where({ vin_number: round + 1, listed: true })).length,
      1,
    );
  });
});
