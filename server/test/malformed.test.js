import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request as send } from 'node:http';
import { json } from 'node:stream/consumers';
import test from 'node:test';
import fc from 'fast-check';
import { routes } from '../routes/index.js';
import { clubFor, openSocket, PASSWORD } from './support/index.js';

const AWKWARD = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  "'; drop table members; --",
  '%',
  '?',
  'Unknown',
  'x'.repeat(3000),
];
const PLAUSIBLE = [
  1,
  2,
  '1',
  1e99,
  -1,
  1.5,
  true,
  null,
  [],
  [1],
  [[]],
  {},
  'Hello there',
  'comment',
  'verified',
  'e30',
  'MQ',
];
const value = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...PLAUSIBLE) },
  { weight: 2, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
const fieldsOf = (schema) =>
  fc.record(Object.fromEntries(Object.keys(schema?.shape ?? {}).map((key) => [key, value])), {
    requiredKeys: [],
  });
const escaped = (any) =>
  encodeURIComponent((typeof any === 'string' ? any : JSON.stringify(any)).toWellFormed());

test('no malformed path, query or body brings a 5xx, from any route', async (t) => {
  const club = await clubFor(t, { onDisk: true, DIRECTORY_LIMIT: '100000' });
  await club.addCars([{ vin_number: 1 }]);
  for (const [at, route] of routes.entries()) {
    const member = await club.addMember();
    const other = await club.addMember();
    const client =
      route.access === 'administrator' ? await club.addAdministrator(`a${at}`) : member;
    const request = fc.record({
      param: fc.oneof(
        fc.constantFrom(other.id, '1', '%E0%A4%A', '%00'),
        value.map((any) => `x${escaped(any)}`),
      ),
      query: fieldsOf(route.query),
      twice: fc.boolean(),
      body: fc.oneof(
        { weight: 4, arbitrary: fieldsOf(route.body) },
        value,
        fc.uint8Array().map((bytes) => Buffer.from(bytes)),
      ),
    });
    await fc.assert(
      fc.asyncProperty(request, async ({ param, query, twice, body }) => {
        const pairs = Object.entries(query).map(([key, any]) => `${key}=${escaped(any)}`);
        const search = [...pairs, ...(twice ? pairs.slice(0, 1) : [])].join('&');
        const path = `${route.path.replace(/:\w+/, param)}?${search}`;
        const { status } = await client[route.method](
          path,
          route.method === 'get' ? undefined : body,
        );
        assert.ok(status < 500, `${route.call}: ${club.logged.at(-1)}`);
      }),
      // Files start a process each.
      { numRuns: route.download ? 1 : route.upload ? 25 : 60 },
    );
  }
  assert.deepEqual(club.logged, []);
});

test('no malformed frame brings the server down, before or after the token', async (t) => {
  const club = await clubFor(t);
  const member = await club.addMember();
  const frame = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc
      .record({ type: fc.constantFrom('auth', 'ping'), token: value })
      .map((any) => JSON.stringify(any)),
  );
  await fc.assert(
    fc.asyncProperty(frame, async (data) => {
      assert.ok([4401, 1009].includes(await (await openSocket(club.address, data)).closed));
      const { socket, heard } = await member.listen();
      socket.send(data);
      assert.deepEqual(await heard(), []);
      socket.close();
    }),
    { numRuns: 60 },
  );
  assert.deepEqual([(await club.visitor.get('/health')).status, club.logged], [200, []]);
});

test('a call that offers an upgrade is answered as any other, with its body', async (t) => {
  const club = await clubFor(t);
  await club.addCars([{ vin_number: 525 }]);
  const { login_id, id } = await club.addMember();
  // One connection, which must stay usable after each offer.
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const offering = async (Upgrade, method, path, body) => {
    const headers = { Connection: 'Upgrade, HTTP2-Settings', Upgrade, 'HTTP2-Settings': '' };
    const request = send(club.address + path, { method, headers, agent });
    const [response] = await once(request.end(JSON.stringify(body)), 'response');
    return json(response);
  };
  for (const protocol of ['h2c', 'websocket']) {
    assert.equal((await offering(protocol, 'GET', '/vehicles/525')).vin_number, 525);
    const session = await offering(protocol, 'POST', '/auth/login', {
      login_id,
      password: PASSWORD,
    });
    assert.equal(session.member_id, id);
  }
});

test('a failure is logged with no token, password, search text or message', async (t) => {
  const club = await clubFor(t);
  const member = await club.addMember();
  await club.db.schema.dropTable('messages');
  await club.db.schema.renameTable('members', 'gone');
  const answers = [
    await member.send(1, 'Private words'),
    await club.visitor.post('/auth/login', { login_id: 'private-id', password: PASSWORD }),
    await club.office.get('/admin/members?search=private'),
  ];
  assert.deepEqual(
    answers.map(({ code }) => code),
    Array(3).fill('server_error'),
  );
  assert.equal(club.logged.length, 3);
  assert.doesNotMatch(
    club.logged.join(),
    new RegExp(`private(?!/)|${PASSWORD}|${member.token}`, 'i'),
  );
});
