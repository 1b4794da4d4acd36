import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, fromNow } from '../clock.js';
import { endSessionsAndCodes } from '../models/restoring.js';
import { clearExpired } from '../upkeep.js';
import { clientFor, clubFor, joinRequest, PASSWORD, tally, times } from './support/index.js';

const { password: _, ...ROBIN } = joinRequest();

const OTHER = { first_name: 'Billie', last_name: 'Quist', email: 'billie@example.org', vins: [77] };

const invitingClub = async (t, options) => {
  const club = await clubFor(t, options);
  return {
    ...club,
    invite: async (details) =>
      (await club.office.post('/admin/invitations', { ...ROBIN, ...details })).body,
    join: ({ code }, details, headers) =>
      club.visitor.post(
        '/members/join-requests',
        joinRequest({ invitation: code, ...details }),
        headers,
      ),
    statuses: async (query = '') =>
      (await club.office.read(`/admin/invitations${query}`)).items.map(({ status }) => status),
  };
};

test('an invitation does nothing until it is used, and then verifies and delivers', async (t) => {
  const { invite, join, visitor, addMember, address, office, db } = await invitingClub(t);
  const sender = await addMember();
  const invitation = await invite();
  assert.ok(Math.abs(Date.parse(invitation.expires_at) - Date.now() - 90 * DAY) < 60_000);
  assert.equal((await sender.send(4300, 'Waiting')).body.state, 'held');
  assert.deepEqual((await sender.read('/directory?last_name=novak')).items, []);
  assert.doesNotMatch(
    JSON.stringify([await db('invitations'), await db('history')]),
    new RegExp(invitation.code.replaceAll('-', '-?')),
  );

  const code = invitation.code.toLowerCase().replaceAll('-', ' ');
  assert.deepEqual((await visitor.post('/invitations/lookup', { code })).body, {
    ...ROBIN,
    ...{ second_email: null, phone: null, city: null, club: null },
    vouches_for: [4300],
  });
  const { body: joined } = await join({ code }, { first_name: 'Rob' });
  assert.equal(joined.status, 'verified');
  const { body: session } = await visitor.post('/auth/login', {
    login_id: joined.login_id,
    password: PASSWORD,
  });
  const robin = clientFor(address, session.access_token);
  assert.deepEqual(
    [(await robin.read('/messages')).unread, (await robin.read('/me')).released],
    [1, []],
  );
  const { items } = await office.read('/admin/history?vin_number=4300');
  assert.deepEqual(
    items.map(({ action }) => action),
    ['verify', 'accept_invitation', 'invite'],
  );
  assert.deepEqual(
    [items[1].before, items[1].after],
    [{ first_name: 'Robin' }, { first_name: 'Rob' }],
  );
});

test('a wrong, used, revoked, replaced or expired code is refused, and stores nothing', async (t) => {
  const { invite, join, office, visitor, db, statuses } = await invitingClub(t);
  const [used, revoked, replaced, expired] = [
    await invite(),
    await invite({ vins: [2] }),
    await invite({ vins: [3] }),
    await invite({ vins: [4] }),
  ];
  await join(used);
  await office.post(`/admin/invitations/${revoked.id}/revoke`);
  const { body: fresh } = await office.post(`/admin/invitations/${replaced.id}/reissue`);
  await db('invitations')
    .where({ id: expired.id })
    .update({ expires_at: fromNow(-1) });
  for (const { code } of [{ code: 'WRONG' }, used, revoked, replaced, expired]) {
    assert.equal((await join({ code })).code, 'wrong_code');
    assert.equal((await visitor.post('/invitations/lookup', { code })).code, 'wrong_code');
  }
  assert.equal((await db('members')).length, 1);
  assert.deepEqual(await statuses(), ['expired', 'open', 'revoked', 'used']);
  for (const action of ['revoke', 'reissue']) {
    assert.equal(
      (await office.post(`/admin/invitations/${used.id}/${action}`)).code,
      'already_used',
    );
  }

  const { body: again } = await office.post('/admin/invitations/reissue', { status: 'expired' });
  assert.deepEqual(
    again.items.map(({ id }) => id),
    [expired.id],
  );
  for (const { code } of [fresh, ...again.items]) {
    assert.equal((await visitor.post('/invitations/lookup', { code })).status, 200);
  }
});

test('guesses at a code are limited, and lock nobody out of signing in', async (t) => {
  const { visitor, addMember } = await invitingClub(t);
  const guesses = await times(105, (at) => visitor.post('/invitations/lookup', { code: `A${at}` }));
  assert.deepEqual(tally(guesses), { 400: 100, 429: 5 });
  const { login_id } = await addMember();
  assert.equal((await visitor.post('/auth/login', { login_id, password: PASSWORD })).status, 200);
});

test('it vouches for the cars it names, and any other goes to the administrator', async (t) => {
  const { invite, join, office } = await invitingClub(t);
  const { body } = await join(await invite({ vins: [1, 2] }), {
    vins: [2, 3],
    proof: 'I have the title',
  });
  assert.deepEqual((await office.read(`/admin/members/${body.member_id}`)).vins, [2]);
  const { items } = await office.read('/admin/updates?status=open');
  assert.deepEqual(
    items.map(({ type, vin_number, text }) => [type, vin_number, text]),
    [['add_car', 3, 'I have the title']],
  );
  assert.equal((await join(await invite({ vins: [4] }), { vins: [5] })).body.status, 'pending');
});

test('a named car that has a holder by now leaves the request pending', async (t) => {
  const { invite, join, addMember, office } = await invitingClub(t);
  const invitation = await invite({ vins: [1, 2] });
  const holder = await addMember({ status: 'suspended', vins: [2] });
  const { body } = await join(invitation, { vins: [1, 2] });
  const { status, vins, invited_for } = await office.read(`/admin/members/${body.member_id}`);
  assert.deepEqual([status, vins, invited_for], ['pending', [1, 2], [1, 2]]);
  assert.deepEqual((await office.read(`/admin/members/${holder.id}`)).vins, [2]);
});

test('several joins at once with one code make one verified member, and a retry is safe', async (t) => {
  const { invite, join, db } = await invitingClub(t, { onDisk: true });
  const invitation = await invite();
  const send = (at) =>
    join(invitation, { first_name: `Twin ${at}` }, { 'Idempotency-Key': `${at}` });
  const answers = await times(8, send);
  assert.deepEqual(tally(answers), { 201: 1, 400: 7 });
  const winner = answers.findIndex(({ status }) => status === 201);
  assert.deepEqual((await send(winner)).body, answers[winner].body);
  assert.deepEqual(await db('members').pluck('status'), ['verified']);
});

test('a join racing a revocation is verified or refused, never both', async (t) => {
  const { invite, join, office } = await invitingClub(t, { onDisk: true });
  for (let round = 1; round <= 6; round++) {
    const invitation = await invite({ vins: [round] });
    const joining = join(invitation, { vins: [round] });
    await times(round * 4, () => office.get('/admin/overview'));
    const revoked = await office.post(`/admin/invitations/${invitation.id}/revoke`);
    assert.deepEqual(
      [(await joining).code, revoked.code],
      revoked.code ? [undefined, 'already_used'] : ['wrong_code', undefined],
    );
  }
});

test('an applicant who then uses their invitation ends with one account', async (t) => {
  const { invite, join, db, office } = await invitingClub(t);
  const { body: pending } = await join({}, { vins: [4300, 4301], first_name: 'Rob' });
  assert.deepEqual((await join(await invite())).body, { ...pending, status: 'verified' });

  await join({}, { ...OTHER, email: 'work@example.org', password: 'a forgotten password' });
  await join(await invite(OTHER), OTHER);
  assert.deepEqual(await db('members').pluck('status'), ['verified', 'verified']);
  assert.equal((await office.read('/admin/members?search=quist')).items[0].email, OTHER.email);
});

test('an invitation takes over no request that a stranger or a partner made', async (t) => {
  const { invite, join, visitor, address, db } = await invitingClub(t);
  const password = 'the stranger’s password';
  const { login_id } = (await join({}, { password })).body;
  const { access_token } = (await visitor.post('/auth/login', { login_id, password })).body;
  await join({}, { first_name: 'Kim', vins: [1] });
  await join(await invite());
  assert.equal((await clientFor(address, access_token).get('/me')).code, 'session_expired');
  assert.deepEqual(await db('members').orderBy('seq').select('first_name', 'status'), [
    { first_name: 'Kim', status: 'pending' },
    { first_name: 'Robin', status: 'verified' },
  ]);
});

test('whoever was decided on without their link cannot let themselves in with it', async (t) => {
  const { invite, join, office } = await invitingClub(t);
  const stories = [['verify', 'suspend'], ['verify', 'unverify'], ['verify', 'delete'], ['reject']];
  for (const [at, decisions] of stories.entries()) {
    const vins = [at + 1];
    const invitation = await invite({ vins: [...vins, 100] });
    const { member_id } = (await join({}, { vins, email: `other${at}@example.org` })).body;
    const path = `/admin/members/${member_id}`;
    for (const action of decisions) {
      await (action === 'delete' ? office.delete(path) : office.post(`${path}/${action}`));
    }
    assert.equal((await join(invitation, { vins: [100] })).code, 'wrong_code', String(decisions));
  }
});

test('a suspension also ends the member’s invitation for another car', async (t) => {
  const { invite, join, office, addMember } = await invitingClub(t);
  const member = await addMember({ ...ROBIN, vins: [1] });
  const invitation = await invite();
  await office.post(`/admin/members/${member.id}/suspend`);
  assert.equal((await join(invitation)).code, 'wrong_code');
});

test('once a car was given to someone else, its invitation only asks to join', async (t) => {
  const { invite, join, office, addMember } = await invitingClub(t);
  const invitation = await invite();
  const holder = await addMember();
  await office.put(`/admin/members/${holder.id}/vins`, { vins: [4300] });
  await holder.delete('/me/vins/4300');
  assert.equal((await join(invitation)).body.status, 'pending');
});

test('the newer invitation for a car stands, and the older is not reissued for it', async (t) => {
  const { invite, join, office, db } = await invitingClub(t);
  const [seller, twoCars] = [await invite(), await invite({ first_name: 'Kim', vins: [1, 2] })];
  await db('invitations').update({ expires_at: fromNow(-1) });
  const buyer = await invite({ ...OTHER, vins: [1, 4300] });
  assert.equal((await office.read('/admin/invitations?status=expired')).reissuable, 1);
  const { body } = await office.post('/admin/invitations/reissue', { status: 'expired' });
  assert.deepEqual(
    body.items.map(({ id, vins }) => [id, vins]),
    [[twoCars.id, [2]]],
  );
  assert.equal((await office.post(`/admin/invitations/${seller.id}/reissue`)).code, 'superseded');
  assert.equal((await join(buyer, { ...OTHER, vins: [4300] })).body.status, 'verified');
});

test('"Reissue all" keeps to the search', async (t) => {
  const { invite, office } = await invitingClub(t);
  const [, other] = [await invite(), await invite(OTHER)];
  const filter = { status: 'open', search: 'quist' };
  const { items } = (await office.post('/admin/invitations/reissue', filter)).body;
  assert.deepEqual(
    items.map(({ id }) => id),
    [other.id],
  );
});

test('inviting again after a lost answer makes one invitation, which the car names', async (t) => {
  const { invite, join, statuses, office } = await invitingClub(t);
  const [lost, retried] = [await invite(), await invite()];
  assert.deepEqual([retried.id, await statuses()], [lost.id, ['open']]);
  assert.equal((await office.read('/admin/cars?vins=4300')).items[0].invited.name, 'Robin Novak');
  assert.equal((await join(retried)).body.status, 'verified');
});

test('invitations are found by name, address and car', async (t) => {
  const { invite, statuses } = await invitingClub(t);
  await Promise.all([
    invite({ vins: [52] }),
    invite({ last_name: 'Müller', email: null, vins: [525] }),
  ]);
  for (const search of ['muller', 'Mueller', 'robin@', '52', 'No. 525']) {
    assert.equal((await statuses(`?search=${search}`)).length, 1, search);
  }
});

test('an unused invitation is erased 30 days after it ends, a used one with its member', async (t) => {
  const { invite, join, office, context, db, statuses } = await invitingClub(t);
  const [used, recent] = [
    await invite(),
    await invite(OTHER),
    await invite({ ...OTHER, vins: [1] }),
  ];
  const { body } = await join(used);
  await db('invitations').update({ expires_at: fromNow(-30 * DAY) });
  await db('invitations')
    .where({ id: recent.id })
    .update({ expires_at: fromNow(-29 * DAY) });
  await clearExpired(context);
  assert.deepEqual(await statuses(), ['expired', 'used']);
  await office.delete(`/admin/members/${body.member_id}`);
  assert.deepEqual(await statuses(), ['expired']);
});

test('a restore ends the open invitations, any of which may have been revoked since', async (t) => {
  const { invite, context, statuses, db } = await invitingClub(t);
  await invite();
  const sessions = await db('administrator_sessions');
  await context.write(endSessionsAndCodes);
  await db('administrator_sessions').insert(sessions);
  assert.deepEqual(await statuses(), ['expired']);
});
