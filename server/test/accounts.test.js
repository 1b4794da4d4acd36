import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, fromNow, HOUR } from '../clock.js';
import { clearExpired } from '../upkeep.js';
import { clientFor, clubFor, joinRequest, PASSWORD, tally, times } from './support/index.js';

const NEW_PASSWORD = 'another long password';
const signIn = ({ visitor }, login_id, password = PASSWORD) =>
  visitor.post('/auth/login', { login_id, password });
const assertAbout = (time, fromNowMs) =>
  assert.ok(Math.abs(Date.parse(time) - Date.now() - fromNowMs) < HOUR / 6, time);

test('a join request gives a pending account that has released nothing', async (t) => {
  const club = await clubFor(t);
  const request = joinRequest({
    last_name: ' Łukasik ',
    vins: ['#04300', 525, 'SCEDT26T2BD000525'],
  });
  const { body: joined } = await club.visitor.post('/members/join-requests', request);
  assert.match(joined.login_id, /^lukasik\d{4}$/);
  const { body: session } = await signIn(club, ` ${joined.login_id.toUpperCase()} `);
  assert.equal(session.status, 'pending');
  assertAbout(session.expires_at, 180 * DAY);
  const me = await clientFor(club.address, session.access_token).read('/me');
  assert.deepEqual([me.last_name, me.vins, me.released], ['Łukasik', [525, 4300], []]);
  assert.match((await club.db('members').first()).password_hash, /^\$argon2id\$/);
  assert.ok(!JSON.stringify(await club.db('sessions')).includes(session.access_token));
});

test('a list in a field for cars is never taken for one car', async (t) => {
  const { visitor, db } = await clubFor(t);
  const join = (vins) => visitor.post('/members/join-requests', joinRequest({ vins }));
  assert.deepEqual((await join(['12,345'])).body.error.fields, { vins: 'ambiguous_numbers' });
  await join(['12, 345', 7]);
  assert.deepEqual(await db('member_vins').orderBy('vin_number').pluck('vin_number'), [7, 12, 345]);
});

test('a join request names each bad field, and stores nothing', async (t) => {
  const { visitor, db } = await clubFor(t);
  const problems = async (details) =>
    (await visitor.post('/members/join-requests', joinRequest(details))).body.error.fields;
  assert.deepEqual(
    await problems({ first_name: ' ', vins: [20106], email: 'x', password: 'short' }),
    {
      first_name: 'required',
      vins: 'invalid_number',
      email: 'invalid_email',
      password: 'password_too_short',
    },
  );
  assert.deepEqual(await problems({ password: 'Password1234' }), { password: 'password_common' });
  assert.deepEqual(await problems({ status: 'verified' }), { status: 'unknown_field' });
  assert.deepEqual(await db('members'), []);
});

test('a retried join request makes one account, even at the limit', async (t) => {
  const { visitor, db } = await clubFor(t, { JOIN_LIMIT: '4' });
  const join = (details) =>
    visitor.post('/members/join-requests', joinRequest(details), { 'Idempotency-Key': 'k' });
  const answers = [...(await times(4, () => join())), await join()];
  assert.deepEqual(tally(answers), { 201: 5 });
  assert.equal(new Set(answers.map(({ body }) => body.login_id)).size, 1);
  assert.equal((await join({ vins: [1] })).code, 'key_reused');
  assert.equal((await join({ password: NEW_PASSWORD })).code, 'key_reused');
  assert.equal((await db('members')).length, 1);
});

test('sign-in tells nothing apart, but for a suspension with the right password', async (t) => {
  const club = await clubFor(t);
  const { login_id } = await club.addMember({ status: 'suspended' });
  assert.deepEqual(
    (await signIn(club, login_id, 'wrong')).body,
    (await signIn(club, 'nobody')).body,
  );
  assert.equal((await signIn(club, login_id)).code, 'suspended');
  assert.equal((await signIn(club, 'registrar')).code, 'wrong_credentials');
  const asAdministrator = await club.visitor.post('/admin/login', { login_id, password: PASSWORD });
  assert.equal(asAdministrator.code, 'wrong_credentials');
});

test('a shared e-mail address tries three accounts: verified first, then oldest', async (t) => {
  const club = await clubFor(t);
  const email = 'Home@example.org';
  const passwords = [1, 2, 3, 4].map((at) => `household password ${at}`);
  const ids = [];
  for (const password of passwords) {
    const { body } = await club.visitor.post(
      '/members/join-requests',
      joinRequest({ email, password }),
    );
    ids.push(body.member_id);
  }
  await club.office.post(`/admin/members/${ids[3]}/verify`);
  const answers = await times(4, (at) => signIn(club, 'home@EXAMPLE.org', passwords[at]));
  assert.deepEqual(
    answers.map(({ body }) => body.member_id),
    [ids[0], ids[1], undefined, ids[3]],
  );
});

test('sign-out ends that session, and a password change the others', async (t) => {
  const club = await clubFor(t);
  const member = await club.addMember();
  const another = async () =>
    clientFor(club.address, (await signIn(club, member.login_id)).body.access_token);
  const [leaving, staying] = [await another(), await another()];
  await leaving.post('/auth/logout');
  assert.equal((await leaving.get('/me')).code, 'session_expired');
  assert.equal((await staying.get('/me')).status, 200);

  const change = (current_password) =>
    member.post('/me/password', { current_password, password: NEW_PASSWORD });
  assert.equal((await change('wrong')).code, 'wrong_password');
  assert.equal((await change(PASSWORD)).status, 204);
  assert.deepEqual(
    [(await member.get('/me')).status, (await staying.get('/me')).status],
    [200, 401],
  );
  assert.equal((await signIn(club, member.login_id, NEW_PASSWORD)).status, 200);
});

test('a session in use renews itself, and an unused one still ends', async (t) => {
  const { addMember, expireTokens, context, db } = await clubFor(t);
  const [active, idle] = [await addMember(), await addMember()];
  for (const member of [active, idle]) await expireTokens(member, DAY);
  await active.read('/me');
  await context.write(() => {});
  const expiry = async ({ id }) =>
    (await db('sessions').where({ member_id: id }).first()).expires_at;
  assertAbout(await expiry(active), 180 * DAY);
  assertAbout(await expiry(idle), DAY);

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 2 * DAY });
  assert.deepEqual([(await active.get('/me')).status, (await idle.get('/me')).status], [200, 401]);
  await context.write(() => {});
});

test('a reset code works once, for 48 hours, and ends every session', async (t) => {
  const club = await clubFor(t);
  const member = await club.addMember();
  const issue = async () => (await club.office.post(`/admin/members/${member.id}/reset-code`)).body;
  const reset = (code, password = NEW_PASSWORD) =>
    club.visitor.post('/auth/reset', { login_id: member.email, code, password });
  const stale = await issue();
  assertAbout(stale.expires_at, 48 * HOUR);
  await club.db('members').update({ reset_expires_at: fromNow(-1) });
  assert.equal((await reset(stale.code)).code, 'wrong_code');

  const { code } = await issue();
  assert.equal((await reset(code, 'password1234')).code, 'invalid_input');
  assert.deepEqual(tally(await times(2, () => reset(code.toLowerCase().replaceAll('-', ' ')))), {
    204: 1,
    400: 1,
  });
  assert.equal((await member.get('/me')).status, 401);
  assert.equal((await signIn(club, member.login_id, NEW_PASSWORD)).status, 200);
});

test('a member edits contact details only, and a bad edit changes nothing', async (t) => {
  const member = await (await clubFor(t)).addMember({ city: 'Leeds', club: 'North' });
  const { body } = await member.patch('/me', { phone: ' +44 113 496 0123 ', city: '' });
  assert.deepEqual([body.phone, body.city, body.club], ['+44 113 496 0123', null, 'North']);
  for (const bad of [
    { status: 'verified' },
    { vins: [1] },
    { preferences: { golf: true } },
    { phone: 'soon' },
  ]) {
    assert.equal((await member.patch('/me', { club: 'South', ...bad })).code, 'invalid_input');
  }
  assert.equal((await member.patch('/me/released', { release: ['login_id'] })).status, 400);
  assert.deepEqual(await member.read('/me'), body);
});

test('releases and withdrawals sent at once all take effect, and touch nothing else', async (t) => {
  const member = await (await clubFor(t)).addMember({ released: ['email', 'phone', 'city'] });
  const otherDevice = await member.listen();
  const change = (body) => member.patch('/me/released', body);
  await Promise.all([
    change({ withdraw: ['phone'] }),
    change({ withdraw: ['city'], release: ['preferences'] }),
    change({ release: ['club', 'email'] }),
  ]);
  assert.deepEqual(await otherDevice.heard(), Array(3).fill({ type: 'member.changed' }));
  for (const unclear of [{}, { release: ['city'], withdraw: ['city'] }, { released: [] }]) {
    assert.equal((await change(unclear)).code, 'invalid_input');
  }
  assert.deepEqual((await member.read('/me')).released, ['email', 'club', 'preferences']);
});

test('one preference can change without the others being sent', async (t) => {
  const member = await (await clubFor(t)).addMember({ preferences: ['parts_swap', 'events'] });
  const save = async (preferences) => (await member.patch('/me', { preferences })).body.preferences;
  assert.deepEqual(await save({ events: false, open_to_visits: true }), [
    'open_to_visits',
    'parts_swap',
  ]);
  assert.deepEqual(await save(undefined), ['open_to_visits', 'parts_swap']);
  assert.equal((await member.patch('/me', { preferences: ['events'] })).code, 'invalid_input');
});

test('a release that comes after a withdrawal of its field releases nothing', async (t) => {
  const member = await (await clubFor(t)).addMember({ released: ['club'] });
  const change = (body) => member.patch('/me/released', body);
  const expected_version = (await member.read('/me')).released_version;
  const { body } = await change({ withdraw: ['phone'] });
  assert.equal(body.released_version, expected_version + 1);

  const late = await change({ release: ['phone', 'city'], withdraw: ['club'], expected_version });
  assert.deepEqual([late.status, (await member.read('/me')).released], [409, []]);
  await change({ release: ['email'], expected_version });
  const renewed = await change({ release: ['phone'], expected_version: body.released_version });
  assert.deepEqual(renewed.body.released, ['email', 'phone']);
});

for (const by of ['the member', 'the administrator']) {
  test(`an account deleted by ${by} leaves nothing of the person`, async (t) => {
    const club = await clubFor(t);
    const leaver = await club.addMember({ last_name: 'Zanzibar', status: 'pending', vins: [1] });
    const other = await club.addMember({ vins: [2] });
    await club.addCars([{ vin_number: 1 }]);
    await club.office.post(`/admin/members/${leaver.id}/verify`, {
      note: 'Zanzibar sent the title',
    });
    await club.office.patch(`/admin/members/${leaver.id}`, { last_name: 'Zanzibar-Smith' });
    const { body: rude } = await leaver.send(2, 'Rude words', { 'Idempotency-Key': 'k' });
    await other.post(`/messages/${rude.id}/report`);
    await other.send(1, 'Kept');
    await leaver.post('/updates', { type: 'comment', text: 'A comment' });

    assert.equal((await leaver.delete('/me', { password: 'wrong' })).code, 'wrong_password');
    if (by === 'the member') await leaver.delete('/me', { password: PASSWORD });
    else await club.office.delete(`/admin/members/${leaver.id}`);

    const tables = await club
      .db('sqlite_master')
      .where({ type: 'table' })
      .whereNot({ name: 'changes' })
      .pluck('name');
    const everything = JSON.stringify(await Promise.all(tables.map((table) => club.db(table))));
    assert.doesNotMatch(everything, new RegExp(`zanzibar|${leaver.id}|${leaver.login_id}`, 'i'));
    assert.equal((await leaver.get('/me')).status, 401);
    assert.equal((await other.read('/vehicles/1')).owner, undefined);
    assert.deepEqual((await other.read('/messages')).items, []);
    const [kept] = (await other.read('/messages?box=sent')).items;
    assert.deepEqual([kept.body, kept.state, kept.other_party], ['Kept', 'delivered', null]);
    const [report, comment] = (await club.office.read('/admin/updates?status=open')).items;
    assert.deepEqual([report.reported_text, report.reported_member], ['Rude words', null]);
    assert.deepEqual([comment.text, comment.member_name], ['A comment', null]);
  });
}

test('administrators: 12-hour sessions, a changed password, and never the last one gone', async (t) => {
  const { office, visitor, address, db } = await clubFor(t);
  const {
    items: [first],
  } = await office.read('/admin/administrators');
  assert.equal(
    (await office.delete(`/admin/administrators/${first.id}`)).code,
    'last_administrator',
  );
  const details = { login_id: 'Deputy', password: PASSWORD };
  assert.equal((await office.post('/admin/administrators', details)).status, 201);
  assert.equal(
    (await office.post('/admin/administrators', details)).body.error.fields.login_id,
    'taken',
  );

  const sessions = await times(2, () => visitor.post('/admin/login', details));
  assertAbout(sessions[0].body.expires_at, 12 * HOUR);
  const [deputy, elsewhere] = sessions.map(({ body }) => clientFor(address, body.access_token));
  await deputy.post('/admin/password', { current_password: PASSWORD, password: NEW_PASSWORD });
  assert.equal((await elsewhere.get('/admin/overview')).status, 401);
  assert.equal((await deputy.delete(`/admin/administrators/${first.id}`)).status, 204);
  assert.equal((await office.get('/admin/overview')).status, 401);
  await db('administrator_sessions').update({ expires_at: fromNow(-1) });
  assert.equal((await deputy.get('/admin/overview')).code, 'session_expired');
});

test('expired sessions, codes and keys are cleared away, and live ones stay', async (t) => {
  const { context, db, addMember, office } = await clubFor(t);
  const member = await addMember();
  await member.send(1, 'Hello', { 'Idempotency-Key': 'k' });
  await office.post(`/admin/members/${member.id}/reset-code`);
  const tables = ['sessions', 'administrator_sessions', 'idempotency_keys'];
  const remaining = async () => {
    await clearExpired(context);
    const codes = db('members').whereNotNull('reset_code_hash');
    return (await Promise.all([...tables.map((table) => db(table)), codes])).map(
      ({ length }) => length,
    );
  };
  assert.deepEqual(await remaining(), [1, 1, 1, 1]);
  for (const table of tables) await db(table).update({ expires_at: fromNow(-1) });
  await db('members').update({ reset_expires_at: fromNow(-1) });
  assert.deepEqual(await remaining(), [0, 0, 0, 0]);
});
