import assert from 'node:assert/strict';
import test from 'node:test';
import { clubFor } from './support/index.js';

test('a 500 says that nothing was saved only when that is so', async (t) => {
  const { context, db, addMember } = await clubFor(t);
  const [sender] = [await addMember(), await addMember({ vins: [1] })];
  await db.raw(
    "create trigger fail before insert on idempotency_keys begin select raise(abort, 'failed'); end",
  );
  const before = await sender.send(1, 'Lost', { 'Idempotency-Key': 'k' });
  t.mock.method(context.sockets, 'send', () => Promise.reject(new Error('Failed on purpose')));
  const after = await sender.send(1, 'Stored');

  assert.deepEqual([before.status, after.status], [500, 500]);
  assert.deepEqual(await db('messages').pluck('body'), ['Stored']);
  assert.match(before.body.error.message, /Nothing was saved/);
  assert.doesNotMatch(after.body.error.message, /saved/);
});
