import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { RELEASABLE_FIELDS } from '#rules';
import { routes } from '../routes/index.js';
import { clientFor, clubFor } from './support/index.js';

const IN = 'let in';
const NO_TOKEN = 'sign_in_required';
const ENDED = 'session_expired';
const WAIT = 'awaiting_verification';

const ROLES = ['visitor', 'pending', 'verified', 'suspended', 'expired', 'administrator'];
// Written out by hand, apart from the routes' own declarations, so that changing one shows here.
const TABLE = [
  [
    [IN, IN, IN, IN, IN, IN],
    `GET /health, GET /club, GET /register,
     POST /members/join-requests, POST /auth/login, POST /auth/reset,
     POST /invitations/lookup, POST /admin/login, POST /admin/setup, POST /admin/reset`,
  ],
  [[IN, IN, IN, ENDED, ENDED, ENDED], 'GET /vehicles/:vin_number, GET /locations'],
  [
    [NO_TOKEN, IN, IN, ENDED, ENDED, ENDED],
    `GET /me, PATCH /me, PATCH /me/released, POST /me/password, DELETE /me,
     DELETE /me/vins/:vin_number, POST /auth/logout`,
  ],
  [
    [NO_TOKEN, WAIT, IN, ENDED, ENDED, ENDED],
    `GET /directory, GET /members/:id, POST /messages, GET /messages, GET /messages/:id,
     GET /messages/:id/thread, DELETE /messages/:id,
     POST /messages/read, POST /messages/:id/read, POST /messages/:id/report, GET /me/blocks, PUT /me/blocks/:member_id,
     DELETE /me/blocks/:member_id, POST /updates, GET /updates, POST /updates/seen`,
  ],
  [
    [NO_TOKEN, ENDED, ENDED, ENDED, ENDED, IN],
    `GET /admin/members, GET /admin/members/:id, PATCH /admin/members/:id, DELETE /admin/members/:id,
     POST /admin/members/:id/verify, POST /admin/members/:id/unverify, PUT /admin/members/:id/vins,
     GET /admin/members/export, POST /admin/members/:id/end, GET /admin/waiting,
     POST /admin/waiting/reminders, GET /admin/members/:id/cars, GET /admin/cars,
     POST /admin/members/:id/suspend, POST /admin/members/:id/reinstate,
     POST /admin/members/:id/reject, POST /admin/members/:id/reset-code, GET /admin/updates,
     POST /admin/updates/:id/resolve, GET /admin/history, GET /admin/overview,
     DELETE /admin/overview/restore, GET /admin/vehicles,
     GET /admin/vehicles/:vin_number, PUT /admin/vehicles/:vin_number,
     DELETE /admin/vehicles/:vin_number, POST /admin/places/rename,
     POST /admin/places/move,
     GET /admin/places/twins, GET /admin/places/merges, DELETE /admin/places/merges/:id,
     POST /admin/import,
     GET /admin/import, GET /admin/export, POST /admin/backup, POST /admin/logout,
     GET /admin/invitations, POST /admin/invitations, POST /admin/invitations/reissue,
     POST /admin/invitations/:id/reissue, POST /admin/invitations/:id/revoke,
     POST /admin/invitations/import, POST /admin/updates/:id/reopen,
     POST /admin/password, GET /admin/administrators, POST /admin/administrators,
     POST /admin/administrators/:id/reset-code, DELETE /admin/administrators/:id, PUT /admin/club`,
  ],
].flatMap(([outcomes, calls]) => calls.split(/,\s+/).map((call) => ({ call, outcomes })));

let administrators = 0;

const clientsOf = async (club) => {
  const suspended = await club.addMember();
  await club.office.post(`/admin/members/${suspended.id}/suspend`);
  const expired = await club.addMember();
  await club.expireTokens(expired);
  return {
    visitor: club.visitor,
    suspended,
    expired,
    pending: await club.addMember({ status: 'pending' }),
    verified: await club.addMember(),
    administrator: await club.addAdministrator(`other${administrators++}`),
  };
};

test('the table names every route, and no other', () => {
  const sorted = (list) => list.map(({ call }) => call).sort();
  assert.deepEqual(sorted(TABLE), sorted(routes));
});

test('every route lets in whom the table says', async (t) => {
  const club = await clubFor(t, { onDisk: true });
  let clients = await clientsOf(club);
  for (const { call, outcomes } of TABLE) {
    const [method, path] = call.split(' ');
    const seen = [];
    for (const role of ROLES) {
      const { status, code } = await clients[role][method.toLowerCase()](path.replace(/:\w+/, '7'));
      assert.ok(status < 500, call);
      seen.push([NO_TOKEN, ENDED, WAIT].includes(code) ? code : IN);
    }
    assert.deepEqual(seen, outcomes, call);
    if (path.endsWith('logout')) clients = await clientsOf(club);
  }
});

test('the socket lets in pending and verified members only', async (t) => {
  const clients = await clientsOf(await clubFor(t));
  const seen = [];
  for (const role of ROLES) {
    const { events, closed } = await clients[role].listen();
    seen.push(events[0]?.type ?? (await closed));
  }
  assert.deepEqual(seen, [4401, 'ready', 'ready', 4401, 4401, 4401]);
});

test('an unknown /admin path checks the token before it says so', async (t) => {
  const { visitor, office, address } = await clubFor(t);
  assert.equal((await visitor.get('/admin/nothing')).code, NO_TOKEN);
  assert.equal((await clientFor(address, 'made-up').get('/admin/nothing')).code, ENDED);
  assert.equal((await office.get('/admin/nothing')).code, 'not_found');
});

test('no owner data reaches a non-member, and no unreleased field or note reaches anyone', async (t) => {
  const club = await clubFor(t);
  const secrets = {
    email: 'secret-mail@example.org',
    phone: '555 secret-phone 0100',
    city: 'Secret City',
    club: 'Secret Club',
    preferences: ['parts_swap'],
  };
  const owner = await club.addMember({
    ...secrets,
    last_name: 'Harper',
    login_id: 'hidden77',
    vins: [525],
  });
  await club.office.put('/admin/vehicles/525', { country: 'Canada', notes: 'Private note' });
  await club.office.patch(`/admin/members/${owner.id}`, { notes: 'Private note' });
  const member = await club.addMember({ vins: [600] });
  const pending = await club.addMember({ status: 'pending', vins: [525] });
  const { body: message } = await owner.send(600);
  await member.send(525);

  const paths = routes
    .filter(({ method }) => method === 'get')
    .map(({ path }) =>
      path.replace(':vin_number', 525).replace('/messages/:id', `/messages/${message.id}`),
    )
    .map((path) => path.replace(':id', owner.id))
    .concat(
      '/directory?vin=525',
      '/directory?last_name=ha',
      '/directory?last_name=harpre',
      '/messages?box=sent',
      '/directory?country=Canada',
      '/car/525',
    );
  const allSeenBy = async (client) =>
    JSON.stringify(
      (await Promise.all(paths.map((path) => client.get(path)))).map(({ body }) =>
        Buffer.isBuffer(body) ? String(body) : body,
      ),
    );
  const ownWrites = [
    await owner.patch('/me', {}),
    await owner.patch('/me/released', { withdraw: ['city'] }),
    await owner.delete('/me/vins/1'),
  ];
  assert.doesNotMatch(
    JSON.stringify(ownWrites.map(({ body }) => body)) + (await allSeenBy(owner)),
    /Private note|\bnotes\b/,
  );

  await fc.assert(
    fc.asyncProperty(fc.subarray(RELEASABLE_FIELDS), async (released) => {
      await owner.showOnly(released);
      const [byMember, ...byOthers] = await Promise.all(
        [member, pending, club.visitor].map(allSeenBy),
      );
      for (const [field, value] of Object.entries(secrets)) {
        assert.equal(byMember.includes(String(value)), released.includes(field), field);
        for (const seen of byOthers) assert.ok(!seen.includes(String(value)), field);
      }
      assert.doesNotMatch(byMember, /hidden77|argon2|Private note/);
      for (const seen of byOthers)
        assert.doesNotMatch(seen, new RegExp(`Harper|${owner.id}|"owner"|Private note`));
    }),
    { numRuns: 12, examples: [[[]], [RELEASABLE_FIELDS]] },
  );
});

test('pending and suspended members appear nowhere', async (t) => {
  const club = await clubFor(t);
  const viewer = await club.addMember();
  await club.addCars([{ vin_number: 1 }, { vin_number: 2 }]);
  for (const [status, vin] of [
    ['pending', 1],
    ['suspended', 2],
  ]) {
    const { id } = await club.addMember({ status, last_name: 'Hidden', vins: [vin] });
    assert.equal((await viewer.get(`/members/${id}`)).status, 404);
    assert.equal((await viewer.put(`/me/blocks/${id}`)).status, 404);
    assert.equal((await viewer.read(`/vehicles/${vin}`)).owner, undefined);
    for (const query of [`vin=${vin}`, 'last_name=hid', 'last_name=Hiden']) {
      const { items, suggestions } = await viewer.read(`/directory?${query}`);
      assert.deepEqual([...items, ...suggestions], []);
    }
  }
});
