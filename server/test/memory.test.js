import assert from 'node:assert/strict';
import test from 'node:test';
import { Sessions } from '../memory/sessions.js';
import { digest } from '../tokens.js';
import { clubFor } from './support/index.js';

/** Fails every read of the changes, as a bad disk might, until the function it gives is called. */
const breakCatchingUp = (db) => {
  const fail = ({ sql }) => {
    if (sql.startsWith('select * from `changes`')) throw new Error('Failed on purpose');
  };
  db.on('query', fail);
  return () => db.off('query', fail);
};

test('memory that is behind answers nothing private, says so, and recovers', async (t) => {
  const { db, addMember, addCars, visitor, logged } = await clubFor(t);
  const owner = await addMember({ vins: [1], city: 'Leeds', released: ['city'] });
  const viewer = await addMember();
  await addCars([{ vin_number: 1 }]);
  assert.equal((await viewer.read('/vehicles/1')).owner.city, 'Leeds');

  await owner.read('/me');
  const mend = breakCatchingUp(db);
  await owner.showOnly([]);
  for (const path of ['/vehicles/1', '/directory?vin=1', '/directory?last_name=ow', '/health']) {
    assert.equal((await viewer.get(path)).code, 'unavailable', path);
  }
  assert.equal((await visitor.get('/vehicles/1')).status, 200);
  assert.equal(logged.length, 1);

  mend();
  assert.equal((await viewer.read('/vehicles/1')).owner.city, undefined);
  assert.deepEqual(await visitor.read('/health'), { ok: true });
});

test('memory that is behind lets no ended session call or listen', async (t) => {
  const { db, addMember, emit } = await clubFor(t);
  const member = await addMember();
  const { closed, events } = await member.listen();
  const mend = breakCatchingUp(db);
  await member.post('/auth/logout');
  await emit(member, { type: 'message.released', count: 1, unread: 1 });
  assert.deepEqual(events, [{ type: 'ready' }]);
  assert.equal(await closed, 1011);
  assert.equal((await member.get('/directory?vin=1')).code, 'unavailable');
  mend();
  assert.equal((await member.get('/directory?vin=1')).code, 'session_expired');
});

test('a session that ends while it is being read is not remembered as live', async (t) => {
  const { db, addMember } = await clubFor(t);
  const member = await addMember();
  const sessions = new Sessions(db);
  const connection = await db.client.acquireConnection();
  await db.client.releaseConnection(connection);
  const endOnceRead = (_, { sql }) => {
    if (!sql.includes('from `sessions`')) return;
    db.off('query-response', endOnceRead);
    connection.exec('delete from sessions');
    sessions.forget(new Set([member.id]));
  };
  db.on('query-response', endOnceRead);
  assert.equal(await sessions.find(digest(member.token)), undefined);
});
