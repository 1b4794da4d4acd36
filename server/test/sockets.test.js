import assert from 'node:assert/strict';
import { once } from 'node:events';
import test from 'node:test';
import WebSocket from 'ws';
import { clubFor, openSocket, PASSWORD } from './support/index.js';

test('a socket closes when its session ends, however it ends', async (t) => {
  const club = await clubFor(t);
  const endings = [
    (member) => member.post('/auth/logout'),
    (member) => member.delete('/me', { password: PASSWORD }),
    (member) => club.office.post(`/admin/members/${member.id}/suspend`),
    (member) => club.expireTokens(member, 100),
  ];
  for (const end of endings) {
    const member = await club.addMember();
    const { closed } = await member.listen();
    await end(member);
    assert.equal(await closed, 4401);
  }
});

test('a password change keeps the socket of the session that made it', async (t) => {
  const club = await clubFor(t);
  const member = await club.addMember();
  const hears = await member.listen();
  await member.post('/me/password', {
    current_password: PASSWORD,
    password: 'another long password',
  });
  await club.emit(member, { type: 'message.released', count: 1, unread: 1 });
  assert.equal((await hears.heard()).length, 1);
});

test('an eleventh socket replaces the oldest', async (t) => {
  const club = await clubFor(t);
  const member = await club.addMember({ vins: [1] });
  const sockets = [];
  for (let at = 0; at < 11; at++) sockets.push(await member.listen());
  assert.equal(await sockets[0].closed, 4409);
  await (await club.addMember()).send(1);
  for (const { heard } of sockets.slice(1)) assert.equal((await heard()).length, 1);
});

test('a frame over 4 KB, or no token within 5 s, closes the socket', async (t) => {
  const club = await clubFor(t);
  const silent = await openSocket(club.address);
  const { socket, closed, heard } = await (await club.addMember()).listen();
  socket.send('x'.repeat(4096));
  await heard();
  assert.equal(socket.readyState, socket.OPEN);
  socket.send('x'.repeat(4097));
  assert.deepEqual([await closed, await silent.closed], [1009, 4408]);
});

test('a socket that misses a heartbeat is dropped, and one that answers stays', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const club = await clubFor(t);
  const member = await club.addMember();
  const alive = await member.listen();
  const dead = new WebSocket(`${club.address.replace('http', 'ws')}/ws`, { autoPong: false });
  await once(dead, 'open');
  dead.send(JSON.stringify({ type: 'auth', token: member.token }));
  await once(dead, 'message');
  t.mock.timers.tick(30_000);
  await once(alive.socket, 'ping');
  await alive.heard();
  t.mock.timers.tick(30_000);
  assert.equal((await once(dead, 'close'))[0], 1006);
  await alive.heard();
  assert.equal(alive.socket.readyState, WebSocket.OPEN);
});

test('a transaction that fails announces nothing', async (t) => {
  const club = await clubFor(t);
  const [sender, owner] = [await club.addMember(), await club.addMember({ vins: [1] })];
  const hears = await owner.listen();
  await club.db.raw(
    "create trigger fail before insert on idempotency_keys begin select raise(abort, 'failed'); end",
  );
  assert.equal((await sender.send(1, 'Lost', { 'Idempotency-Key': 'k' })).status, 500);
  assert.deepEqual([await hears.heard(), await club.db('messages')], [[], []]);
});
