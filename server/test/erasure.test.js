import assert from 'node:assert/strict';
import test from 'node:test';
import { CONTACT, fieldsOfKind, SUBMITTED_TYPES } from '#rules';
import { clientFor, clubFor, PASSWORD, placesHolding } from './support/index.js';

const PERSON = { first_name: 'Marker', last_name: 'Markerson', email: 'marker@example.org' };

/** One person goes through all that a person can, with a marker in every field about them. */
const leaveMarkers = async ({ office, visitor, address, addMember }) => {
  const invite = async (vins) =>
    (await office.post('/admin/invitations', { ...PERSON, vins })).body;
  const apply = async (more) => {
    const request = { ...PERSON, vins: [1, 2], password: PASSWORD, proof: 'marker proof', ...more };
    return (
      await visitor.post('/members/join-requests', request, { 'Idempotency-Key': request.password })
    ).body;
  };
  const declined = await apply({ password: 'an earlier password' });
  await office.post(`/admin/members/${declined.member_id}/reject`, { reason: 'marker reason' });
  await office.post(`/admin/invitations/${(await invite([1])).id}/revoke`);
  const { member_id: id, login_id } = await apply({ invitation: (await invite([1])).code });
  await invite([3]);

  const session = await visitor.post('/auth/login', { login_id, password: PASSWORD });
  const member = clientFor(address, session.body.access_token);
  const typed = fieldsOfKind(CONTACT, 'text', 'phone').map((field) => [
    field,
    `marker 123 ${field}`,
  ]);
  assert.equal((await member.patch('/me', Object.fromEntries(typed))).status, 200);
  for (const type of SUBMITTED_TYPES) {
    await member.post('/updates', { type, vin_number: 4, text: `marker ${type}` });
  }
  const other = await addMember({ vins: [9] });
  await member.send(8, 'marker held');
  await other.post(`/messages/${(await member.send(9, 'marker sent')).body.id}/report`);
  await member.post(`/messages/${(await other.send(1)).body.id}/report`, {
    reason: 'marker report',
  });
  await office.patch(`/admin/members/${id}`, { first_name: 'Markered' });
  await office.patch(`/admin/members/${id}`, { first_name: PERSON.first_name });
  await office.post(`/admin/members/${id}/unverify`, { note: 'marker note', take_back: [] });
  await office.post(`/admin/members/${id}/verify`, { note: 'marker note' });
  return { id, ...member };
};

for (const [who, erase] of [
  ['the member', (member) => member.delete('/me', { password: PASSWORD })],
  ['the office', (member, office) => office.delete(`/admin/members/${member.id}`)],
]) {
  test(`deleted by ${who}, a person leaves only their updates and reported texts`, async (t) => {
    const club = await clubFor(t);
    const member = await leaveMarkers(club);
    assert.equal((await erase(member, club.office)).status, 204);
    assert.deepEqual(await placesHolding(club.db, /marker/i), [
      'updates.text: marker vin_correction',
      'updates.text: marker comment',
      'updates.text: marker suggestion',
      'updates.reported_text: marker sent',
      'updates.text: marker report',
    ]);
  });
}

test('a declined request answers no sign-in once its address has applied again', async (t) => {
  const { office, visitor } = await clubFor(t);
  const apply = (password) =>
    visitor.post('/members/join-requests', { ...PERSON, vins: [1], password });
  const { member_id } = (await apply('an earlier password')).body;
  await office.post(`/admin/members/${member_id}/reject`, { reason: 'No proof' });
  await apply(PASSWORD);
  const login = { login_id: PERSON.email, password: 'an earlier password' };
  assert.equal((await visitor.post('/auth/login', login)).code, 'wrong_credentials');
});
