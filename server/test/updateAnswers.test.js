import assert from 'node:assert/strict';
import test from 'node:test';
import { clubFor } from './support/index.js';

const latest = async (office) => (await office.read('/admin/updates')).items[0];

test('a member reads the reply to their own update, once it is resolved', async (t) => {
  const { office, addMember } = await clubFor(t);
  const [member, other] = [await addMember(), await addMember()];
  await member.post('/updates', { type: 'vin_correction', vin_number: 5, text: 'It is red' });
  const { id } = await latest(office);
  const resolve = (reply) => office.post(`/admin/updates/${id}/resolve`, { reply });
  assert.equal((await resolve('x'.repeat(2001))).status, 400);
  await resolve('Corrected, thank you');
  await resolve();
  await other.post('/updates/seen', { ids: [id] });
  const { items, unseen } = await member.read('/updates');
  assert.deepEqual(
    [items[0].reference, items[0].status, items[0].reply, unseen],
    ['UPD-0001', 'resolved', 'Corrected, thank you', 1],
  );
  assert.deepEqual((await other.read('/updates')).items, []);
  await member.post('/updates/seen', { ids: [id] });
  assert.equal((await member.read('/updates')).unseen, 0);
  assert.deepEqual((await member.read('/updates?status=open')).items, []);
  await office.delete(`/admin/members/${member.id}`);
  assert.equal((await latest(office)).reply, null);
});

test('a report shows that it was dealt with, and nothing of the other member', async (t) => {
  const { office, addMember } = await clubFor(t);
  const [member, sender] = [await addMember({ vins: [5] }), await addMember({ vins: [4410] })];
  await member.post(`/messages/${(await sender.send(5, 'Unwanted')).body.id}/report`);
  await office.post(`/admin/updates/${(await latest(office)).id}/resolve`, { reply: 'Suspended' });
  const [{ id, created_at, ...report }] = (await member.read('/updates')).items;
  assert.deepEqual(report, {
    reference: 'UPD-0001',
    type: 'report',
    vin_number: null,
    text: '',
    status: 'resolved',
    reply: null,
    unseen: true,
  });
});

test('a sale is put in the queue once, with where the car went', async (t) => {
  const { office, addMember } = await clubFor(t);
  const [seller, claimant] = [
    await addMember({ vins: [5] }),
    await addMember({ vins: [6], status: 'pending' }),
  ];
  for (let tries = 0; tries < 2; tries++) await seller.delete('/me/vins/5', { went_to: 'Lyon' });
  await claimant.delete('/me/vins/6');
  const { items } = await office.read('/admin/updates');
  assert.deepEqual(
    items.map((one) => [one.type, one.vin_number, one.text]),
    [['sale', 5, 'Lyon']],
  );
});
