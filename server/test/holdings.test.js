// Messages when a car changes hands, by sale or by mistake.
import assert from 'node:assert/strict';
import test from 'node:test';
import { clubFor } from './support/index.js';

const inbox = async (member) => (await member.read('/messages')).items.map(({ body }) => body);

/** The seller holds 525 and has one message from the writer. The buyer has no car yet. */
const clubWithSeller = async (t) => {
  const club = await clubFor(t);
  const { office, addMember } = club;
  const writer = await addMember({ vins: [10] });
  const seller = await addMember({ vins: [525] });
  await writer.send(525, 'For the seller');
  return {
    ...club,
    writer,
    seller,
    buyer: await addMember(),
    decide: (member, action, body) => office.post(`/admin/members/${member.id}/${action}`, body),
    assign: (member, vins, more) =>
      office.put(`/admin/members/${member.id}/vins`, { vins, ...more }),
    car: async () => (await office.read('/admin/cars?vins=525')).items[0],
  };
};

test('taking back moves only what arrived during the mistake, also when it is repeated', async (t) => {
  const { writer, seller, buyer, assign, car } = await clubWithSeller(t);
  await assign(buyer, [525], { transfer: true });
  await assign(seller, [525], { transfer: true });
  await writer.send(525, 'During the mistake');
  await assign(seller, [], { take_back: [525], give_back: [525] });
  await assign(seller, [], { take_back: [525] });
  assert.deepEqual(await inbox(buyer), ['During the mistake']);
  assert.deepEqual(await inbox(seller), ['For the seller']);
  assert.deepEqual(
    (await car()).holdings.map((one) => [one.member.id, one.end_reason, one.messages]),
    [
      [buyer.id, null, 1],
      [seller.id, 'mistake', 0],
      [buyer.id, 'sold', 0],
      [seller.id, 'sold', 1],
    ],
  );
});

test('handing on moves the latest deleted holding’s messages alone', async (t) => {
  const { writer, seller, buyer, assign, office, addMember, car } = await clubWithSeller(t);
  await office.delete(`/admin/members/${seller.id}`);
  const impostor = await addMember({ vins: [525] });
  await writer.send(525, 'For the true owner');
  await office.delete(`/admin/members/${impostor.id}`);
  const { stranded_messages, stranded_holding } = await car();
  assert.deepEqual([stranded_messages, stranded_holding.started_at], [1, impostor.created_at]);
  await assign(buyer, [525], { hand_on: [525] });
  await assign(buyer, [525], { hand_on: [525] });
  assert.deepEqual(await inbox(buyer), ['For the true owner']);
});

test('what a seller received is not handed on once they are deleted', async (t) => {
  const { seller, buyer, assign, office } = await clubWithSeller(t);
  await seller.delete('/me/vins/525');
  await office.delete(`/admin/members/${seller.id}`);
  await assign(buyer, [525], { hand_on: [525] });
  assert.deepEqual(await inbox(buyer), []);
});

test('a transfer moves the holder’s messages only when it was a mistake', async (t) => {
  const { writer, seller, buyer, assign, decide, addMember } = await clubWithSeller(t);
  await assign(buyer, [525], { transfer: true, transfer_reason: 'sold' });
  await writer.send(525, 'For the true owner');
  const owner = await addMember({ status: 'pending', vins: [525] });
  await decide(owner, 'verify', { transfer: true, transfer_reason: 'mistake' });
  assert.deepEqual(await Promise.all([seller, buyer, owner].map(inbox)), [
    ['For the seller'],
    [],
    ['For the true owner'],
  ]);
});

test('undoing a wrong transfer gives the car and its messages back in one step', async (t) => {
  const { writer, seller, decide, addMember } = await clubWithSeller(t);
  const impostor = await addMember({ status: 'pending', vins: [525] });
  await decide(impostor, 'verify', { transfer: true, transfer_reason: 'mistake' });
  await writer.send(525, 'Meanwhile');
  await decide(impostor, 'unverify', { give_back: [525] });
  assert.deepEqual((await seller.read('/me')).vins, [525]);
  assert.deepEqual(await inbox(seller), ['Meanwhile', 'For the seller']);
});

test('a car is not given back if it was not transferred, or has another holder', async (t) => {
  const { seller, buyer, assign, decide, addMember } = await clubWithSeller(t);
  assert.equal((await decide(seller, 'unverify', { give_back: [525] })).code, 'edit_conflict');
  await assign(buyer, [525], { transfer: true });
  await assign(await addMember(), [525], { transfer: true });
  const undoing = { take_back: [525], give_back: [525] };
  assert.equal((await decide(buyer, 'unverify', undoing)).code, 'vin_taken');
  assert.equal((await buyer.read('/me')).status, 'verified');
});

test('"verified in error" delivers an earlier car’s messages to its present owner', async (t) => {
  const { seller, buyer, assign, decide } = await clubWithSeller(t);
  await assign(buyer, [525], { transfer: true });
  await decide(seller, 'unverify', { take_back: [525] });
  assert.deepEqual(await inbox(buyer), ['For the seller']);
});

test('a take-back withdraws the messages of a sender who was verified in error', async (t) => {
  const { writer, buyer, assign, decide, db } = await clubWithSeller(t);
  await decide(writer, 'unverify');
  await assign(buyer, [525], { transfer: true, transfer_reason: 'mistake' });
  assert.deepEqual(await db('messages'), []);
});

test('a message no longer says it is from a car that was never its sender’s', async (t) => {
  const { seller, assign } = await clubWithSeller(t);
  await seller.send(30, 'As the owner');
  await assign(seller, []);
  await assign(seller, [525]);
  await seller.send(30, 'During the mistake');
  await assign(seller, [], { take_back: [525] });
  const { items } = await seller.read('/messages?box=sent');
  assert.deepEqual(
    items.map(({ sender_vin }) => sender_vin),
    [null, 525],
  );
});

test('a form that was left open acts on no car or holding that it did not show', async (t) => {
  const { seller, buyer, assign, decide, addMember, car } = await clubWithSeller(t);
  const expected_holdings = (await car()).holdings.map(({ id }) => id);
  await assign(seller, [525, 526]);
  assert.equal((await decide(seller, 'unverify', { expected_vins: [525] })).code, 'edit_conflict');
  await assign(buyer, [525], { transfer: true });
  const stale = { transfer: true, transfer_reason: 'mistake', expected_holdings };
  assert.equal((await assign(await addMember(), [525], stale)).code, 'edit_conflict');
});

test('the holder and the sender hear of a take-back, and the sender of a release', async (t) => {
  const { writer, seller, buyer, assign } = await clubWithSeller(t);
  const [writers, sellers] = [await writer.listen(), await seller.listen()];
  const changed = { type: 'message.changed', unread: 0 };
  await assign(seller, [], { take_back: [525] });
  assert.deepEqual([await writers.heard(), (await sellers.heard()).at(-1)], [[changed], changed]);
  await assign(buyer, [525]);
  assert.deepEqual(await writers.heard(), [changed]);
});

test('a rename and a deletion reach the open apps that show the member', async (t) => {
  const { writer, seller, office } = await clubWithSeller(t);
  const [writers, sellers] = [await writer.listen(), await seller.listen()];
  await office.patch(`/admin/members/${writer.id}`, { last_name: 'Renamed' });
  assert.deepEqual(await writers.heard(), [{ type: 'member.changed' }]);
  await office.delete(`/admin/members/${writer.id}`);
  assert.deepEqual(await sellers.heard(), [
    { type: 'message.changed', unread: 1 },
    { type: 'message.changed', unread: 0 },
  ]);
});

test('a save that changes nothing leaves no entry in History', async (t) => {
  const { seller, office, assign } = await clubWithSeller(t);
  const before = await office.read('/admin/history');
  await assign(seller, [525]);
  await office.patch(`/admin/members/${seller.id}`, { last_name: seller.last_name });
  await office.put('/admin/club', {});
  assert.deepEqual(await office.read('/admin/history'), before);
});
