import assert from 'node:assert/strict';
import test from 'node:test';
import Papa from 'papaparse';
import { clubFor } from './support/index.js';

const rowsOf = (csv) => Papa.parse(String(csv).trim(), { header: true }).data;

test('a detail that the office changes is unreleased, even against a late release', async (t) => {
  const { office, addMember } = await clubFor(t);
  const member = await addMember({
    city: 'Reno',
    club: 'West',
    released: ['email', 'city', 'club'],
  });
  const viewer = await addMember();
  const path = `/admin/members/${member.id}`;
  await office.patch(path, { email: 'new@example.org', city: 'Reno' });
  const { email, city } = await viewer.read(`/members/${member.id}`);
  assert.deepEqual([email, city], [undefined, 'Reno']);
  const late = await member.patch('/me/released', { release: ['email'], expected_version: 0 });
  assert.equal(late.code, 'withdrawn_since');
  const [{ after }] = (await office.read(`/admin/history?member_id=${member.id}`)).items;
  assert.deepEqual(after, { email: 'new@example.org', released: ['city', 'club'] });

  await member.patch('/me', { email: 'own@example.org', city: 'Waco' });
  const [own] = (await office.read(`/admin/history?member_id=${member.id}`)).items;
  assert.deepEqual([own.actor, own.after], ['(the member)', { email: 'own@example.org' }]);
});

test('a member’s notes outlast their own edits, and are erased with them', async (t) => {
  const { office, db, addMember } = await clubFor(t);
  const member = await addMember();
  const path = `/admin/members/${member.id}`;
  await office.patch(path, { notes: 'Phones on Sundays' });
  await member.patch('/me', { city: 'Reno' });
  assert.equal((await office.read(path)).notes, 'Phones on Sundays');
  await office.delete(path);
  assert.doesNotMatch(JSON.stringify(await db('history')), /Sundays/);
});

test('chosen columns are added to a car’s notes once, and the export carries them', async (t) => {
  const { office } = await clubFor(t, { onDisk: true });
  const notes = async () => (await office.read('/admin/vehicles/5')).notes;
  const send = async (csv, query = '') =>
    (await office.post(`/admin/import?${query}`, Buffer.from(csv))).body;
  await office.put('/admin/vehicles/5', { notes: '=Seen at the meet' });
  await office.put('/admin/vehicles/5', { exterior: 'Red' });
  const sheet = 'VIN,Notes,Owner,Status\n5,"Two\nlines",Jo,';
  assert.deepEqual((await send(sheet)).ignored_columns, ['Notes', 'Owner', 'Status']);
  const chosen = 'column=2=notes&column=3=notes&column=4=notes';
  await send(sheet, chosen);
  assert.equal((await send(sheet, chosen)).counts.unchanged, 1);
  assert.equal(await notes(), '=Seen at the meet\nNotes: Two\nlines\nOwner: Jo');
  assert.match(
    (await send(`VIN,a,b,c\n5,${'x'.repeat(1990)}`, chosen)).bad[0].cause,
    /note .*2,?000/,
  );
  assert.equal((await office.read('/admin/vehicles?search=owner jo')).total, 1);

  const csv = String(await office.read('/admin/export'));
  assert.equal(rowsOf(csv)[0].notes, `'${await notes()}`);
  assert.equal((await send(csv)).counts.unchanged, 1);
  await send(csv.replace(/"'=Seen[^"]*"/, ''));
  assert.equal(await notes(), null);
});

test('the members’ export follows the filter, keeps formulas as text, and is recorded', async (t) => {
  const { office, addMember } = await clubFor(t);
  await addMember({ last_name: 'Harper', vins: [5, 6], club: '=1+1', released: ['club'] });
  await addMember({ last_name: 'Harding', status: 'pending' });
  await addMember({ last_name: 'Quist' });
  const rows = rowsOf(await office.read('/admin/members/export?search=har&status=verified'));
  assert.deepEqual(
    rows.map((one) => [one.last_name, one.cars, one.club, one.released]),
    [['Harper', '5; 6', "'=1+1", 'club']],
  );
  assert.equal((await office.read('/admin/history')).items[0].action, 'export_members');
});

test('ending a membership frees the cars and keeps the record', async (t) => {
  const { office, addMember } = await clubFor(t);
  const [owner, sender, heir] = [
    await addMember({ vins: [5] }),
    await addMember(),
    await addMember(),
  ];
  await sender.send(5, 'Before');
  await office.post(`/admin/members/${owner.id}/end`, { expected_vins: [5] });
  await sender.send(5, 'After');
  assert.equal((await owner.get('/me')).status, 401);
  assert.equal((await sender.get(`/members/${owner.id}`)).status, 404);
  await office.put(`/admin/members/${heir.id}/vins`, { vins: [5] });
  assert.deepEqual(
    (await heir.read('/messages')).items.map(({ body }) => body),
    ['After'],
  );
  assert.equal(
    rowsOf(await office.read('/admin/members/export?status=suspended'))[0].status,
    'left',
  );
});
