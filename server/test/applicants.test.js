import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, fromNow } from '../clock.js';
import { clearExpired } from '../upkeep.js';
import { clubFor, joinRequest, PASSWORD, times } from './support/index.js';

const clubWithApplicant = async (t, details) => {
  const club = await clubFor(t);
  const join = async (more) =>
    (await club.visitor.post('/members/join-requests', joinRequest(more))).body;
  const signIn = (login_id, password = PASSWORD) =>
    club.visitor.post('/auth/login', { login_id, password });
  const applicant = await join(details);
  const decide = (action, body) =>
    club.office.post(`/admin/members/${applicant.member_id}/${action}`, body);
  return { ...club, join, signIn, applicant, decide };
};

test('the administrator sees an applicant’s proof, and no other member does', async (t) => {
  const proof = 'The title is in my name.\nAsk the previous owner.';
  const { office, addMember, applicant, decide } = await clubWithApplicant(t, { proof });
  assert.equal((await office.read('/admin/members?status=pending')).items[0].proof, proof);
  await decide('verify');
  assert.equal((await office.read(`/admin/members/${applicant.member_id}`)).proof, proof);
  const other = await addMember();
  for (const path of [`/members/${applicant.member_id}`, '/directory?vin=4300']) {
    assert.doesNotMatch(JSON.stringify(await other.read(path)), /title/);
  }
});

test('the same request again gives the first, even all at once; a different one does not', async (t) => {
  const { join, applicant, db } = await clubWithApplicant(t);
  assert.deepEqual(await join({ email: 'Robin@example.org', proof: 'Added later' }), applicant);
  assert.deepEqual(await db('members').pluck('proof'), ['Added later']);
  assert.equal(
    new Set((await times(4, () => join({ vins: [1] }))).map(({ member_id }) => member_id)).size,
    1,
  );
  for (const other of [{ first_name: 'Kim' }, { password: 'another long password' }])
    await join(other);
  assert.equal((await db('members')).length, 4);
});

test('a declined applicant reads the reason, with the right password only, for 30 days', async (t) => {
  const { applicant, decide, signIn, context, db, office } = await clubWithApplicant(t);
  await decide('reject', { reason: 'We found no record of the sale.' });
  assert.deepEqual((await office.read('/admin/members')).items, []);
  for (const login of [applicant.login_id, 'robin@example.org']) {
    const { status, body } = await signIn(login);
    assert.deepEqual(
      [status, body.error.code, body.error.reason],
      [403, 'declined', 'We found no record of the sale.'],
    );
    assert.equal((await signIn(login, 'wrong')).code, 'wrong_credentials');
  }
  const [{ expires_at }] = await db('declined_requests');
  assert.ok(Math.abs(Date.parse(expires_at) - Date.now() - 30 * DAY) < 60_000);
  await db('declined_requests').update({ expires_at: fromNow(-1) });
  assert.equal((await signIn(applicant.login_id)).code, 'wrong_credentials');
  await clearExpired(context);
  assert.deepEqual(await db('declined_requests'), []);
});

test('with no reason nothing is kept, and applying again replaces a declined request', async (t) => {
  const { applicant, decide, join, signIn, office, db } = await clubWithApplicant(t);
  await decide('reject', { reason: 'No proof' });
  const second = await join();
  assert.equal((await signIn('robin@example.org')).body.status, 'pending');
  await office.post(`/admin/members/${second.member_id}/reject`);
  assert.deepEqual(await db('declined_requests'), []);
  for (const { login_id } of [applicant, second])
    assert.equal((await signIn(login_id)).code, 'wrong_credentials');
});

test('no run of join requests tells that an address was declined', async (t) => {
  const { decide, join, signIn } = await clubWithApplicant(t);
  await decide('reject', { reason: 'No proof' });
  for (const email of ['unknown@example.org', 'robin@example.org']) {
    const answers = await times(11, (at) =>
      join({ email, vins: [at + 1], password: 'a stranger’s password' }),
    );
    assert.ok(
      answers.every(({ status }) => status === 'pending'),
      email,
    );
    assert.equal((await signIn(email, 'wrong')).code, 'wrong_credentials');
  }
});

test('giving a car up is in History, for the car and the member', async (t) => {
  const { addMember, office } = await clubFor(t);
  const seller = await addMember({ vins: [1, 2] });
  await times(2, () => seller.delete('/me/vins/2'));
  for (const filter of ['vin_number=2', `member_id=${seller.id}`]) {
    const { items } = await office.read(`/admin/history?${filter}`);
    assert.deepEqual(
      items.map(({ action, after }) => [action, after]),
      [['give_up_car', { vins: [1] }]],
    );
  }
});
