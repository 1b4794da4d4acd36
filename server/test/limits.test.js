import assert from 'node:assert/strict';
import test from 'node:test';
import { Throttles } from '../services/throttles.js';
import { readSettings } from '../settings.js';
import { clubFor, joinRequest, PASSWORD, tally, times } from './support/index.js';

const from = (address) => ({ 'X-Forwarded-For': address });

test('a JSON body may be 32 KB, and no more', async (t) => {
  const member = await (await clubFor(t)).addMember();
  const padded = (size) => member.patch('/me', Buffer.from('{}'.padEnd(size)));
  assert.deepEqual(
    [(await padded(32 * 1024)).status, (await padded(32 * 1024 + 1)).code],
    [200, 'too_large'],
  );
});

test('lengths: names, places, clubs, queries, passwords, updates and VINs', async (t) => {
  const { visitor, office, addMember } = await clubFor(t);
  const member = await addMember();
  const join = (details) => visitor.post('/members/join-requests', joinRequest(details));
  const text = (length) => 'é'.repeat(length);
  for (const [most, call] of [
    [100, (length) => join({ last_name: text(length) })],
    [128, (length) => join({ password: text(length) })],
    [50, (length) => join({ vins: Array.from({ length }, (_, at) => at + 1) })],
    [100, (length) => member.patch('/me', { club: text(length) })],
    [100, (length) => office.put('/admin/vehicles/1', { city: text(length) })],
    [100, (length) => member.get(`/directory?last_name=${text(length)}`)],
    [2000, (length) => member.post('/updates', { type: 'comment', text: text(length) })],
  ]) {
    assert.ok((await call(most)).status < 300, String(call));
    assert.equal((await call(most + 1)).code, 'invalid_input', String(call));
  }
  assert.deepEqual(
    tally([await join({ password: text(11) }), await join({ password: text(12) })]),
    { 201: 1, 400: 1 },
  );
});

test('ten wrong passwords or codes stop that ID at that address, even all at once', async (t) => {
  const { visitor, addMember } = await clubFor(t, { TRUST_PROXY: 'loopback' });
  const { login_id } = await addMember();
  const signIn = (password, address) =>
    visitor.post('/auth/login', { login_id, password }, from(address));
  assert.deepEqual(tally(await times(15, () => signIn(PASSWORD, '192.0.2.1'))), { 200: 15 });
  assert.deepEqual(tally(await times(15, () => signIn('wrong', '192.0.2.1'))), { 401: 10, 429: 5 });
  const stopped = await signIn(PASSWORD, '192.0.2.1');
  assert.equal(stopped.status, 429);
  assert.ok(Math.abs(stopped.headers.get('Retry-After') - 850) <= 50);
  assert.equal((await signIn(PASSWORD, '192.0.2.2')).status, 200);

  const reset = () =>
    visitor.post('/auth/reset', { login_id, code: 'X', password: PASSWORD }, from('192.0.2.3'));
  assert.deepEqual(tally(await times(11, reset)), { 400: 10, 429: 1 });
  const office = () => visitor.post('/admin/login', { login_id: 'registrar', password: 'wrong' });
  assert.deepEqual(tally(await times(11, office)), { 401: 10, 429: 1 });
});

test('a right code lifts a lock-out, under the ID and the e-mail address alike', async (t) => {
  const { visitor, office, addMember } = await clubFor(t, { TRUST_PROXY: 'loopback' });
  const { id, login_id, email } = await addMember();
  const signIn = (login, password) =>
    visitor.post('/auth/login', { login_id: login, password }, from('192.0.2.1'));
  for (const login of [login_id, email]) {
    assert.deepEqual(tally(await times(11, () => signIn(login, 'wrong'))), { 401: 10, 429: 1 });
  }
  const { code } = (await office.post(`/admin/members/${id}/reset-code`)).body;
  const reset = (typed) =>
    visitor.post('/auth/reset', { login_id, code: typed, password: PASSWORD }, from('192.0.2.1'));
  assert.equal((await reset('WRONG')).code, 'wrong_code');
  assert.equal((await signIn(login_id, PASSWORD)).status, 429);
  assert.equal((await reset(code)).status, 204);
  for (const login of [login_id, email]) assert.equal((await signIn(login, PASSWORD)).status, 200);
});

test('from one address, 150 right passwords at once all pass, and only 100 wrong ones are tried', async (t) => {
  const { visitor, addMembers } = await clubFor(t);
  const crowd = await addMembers(Array(150).fill({}));
  const signInAll = (password) =>
    times(150, (at) => visitor.post('/auth/login', { login_id: crowd[at].login_id, password }));
  assert.deepEqual(tally(await signInAll(PASSWORD)), { 200: 150 });
  assert.deepEqual(tally(await signInAll('wrong')), { 401: 100, 429: 50 });
});

test('an IPv6 /64 is one address, and IPv4 addresses stay apart however they are written', async (t) => {
  const { visitor } = await clubFor(t, { TRUST_PROXY: 'loopback', JOIN_LIMIT: '1' });
  const signIn = (address) =>
    visitor.post('/auth/login', { login_id: 'anyone', password: 'wrong' }, from(address));
  assert.deepEqual(tally(await times(11, (at) => signIn(`2001:db8::${at}:1`))), {
    401: 10,
    429: 1,
  });
  const statuses = [];
  for (const address of [
    '2001:db8::1',
    '2001:DB8:0:0:9::',
    '2001:db8:0:1::1',
    '::ffff:192.0.2.1',
    '::ffff:192.0.2.2',
    '192.0.2.2',
  ]) {
    statuses.push(
      (await visitor.post('/members/join-requests', joinRequest(), from(address))).status,
    );
  }
  assert.deepEqual(statuses, [201, 429, 201, 201, 201, 429]);
});

test('100 failures stop an address for 15 minutes, and an ID for an hour', async () => {
  const throttles = new Throttles(readSettings({}));
  const fail = (id, address) => throttles.passwords.attempt(id, address, async () => false);
  for (let at = 0; at < 100; at++)
    await Promise.all([fail(`id${at}`, 'one address'), fail('one id', `at${at}`)]);
  await assert.rejects(
    fail('new id', 'one address'),
    ({ retryAfter }) => retryAfter > 800 && retryAfter <= 900,
  );
  await assert.rejects(fail('one id', 'new address'), ({ retryAfter }) => retryAfter > 3500);
  assert.equal(await fail('new id', 'new address'), false);
});

test('200 join requests an hour, and a forwarded address counts only with TRUST_PROXY', async (t) => {
  const joinFrom =
    ({ visitor }) =>
    (at) =>
      visitor.post('/members/join-requests', joinRequest(), from(`192.0.2.${at}`));
  assert.deepEqual(tally(await times(201, joinFrom(await clubFor(t)))), { 201: 200, 429: 1 });
  const behindProxy = await clubFor(t, { TRUST_PROXY: '1', JOIN_LIMIT: '1' });
  assert.deepEqual(tally(await times(3, joinFrom(behindProxy))), { 201: 3 });
});

test('300 searches, profiles and owner cards a minute, for each member', async (t) => {
  const { addMember, addCars, visitor } = await clubFor(t);
  const [copier, owner] = [await addMember(), await addMember({ vins: [1] })];
  await addCars([{ vin_number: 1 }]);
  const paths = [
    '/directory?last_name=ow',
    '/directory?vin=1',
    `/members/${owner.id}`,
    '/vehicles/1',
  ];
  assert.deepEqual(tally(await times(300, (at) => copier.get(paths[at % 4]))), { 200: 300 });
  assert.deepEqual(tally(await times(4, (at) => copier.get(paths[at]))), { 429: 4 });
  assert.deepEqual(tally([await owner.get(paths[0]), await visitor.get(paths[3])]), { 200: 2 });
});

test('50 updates and reports a day', async (t) => {
  const { addMember } = await clubFor(t);
  const member = await addMember({ vins: [1] });
  const { body: message } = await (await addMember()).send(1);
  const answers = await times(51, () => member.post('/updates', { type: 'comment', text: 'Hi' }));
  assert.deepEqual(tally(answers), { 201: 50, 429: 1 });
  assert.equal((await member.post(`/messages/${message.id}/report`)).code, 'too_many_requests');
});
