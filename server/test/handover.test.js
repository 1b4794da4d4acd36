import assert from 'node:assert/strict';
import test from 'node:test';
import { clientFor, clubFor, PASSWORD } from './support/index.js';

const DEPUTY = { login_id: 'deputy', password: PASSWORD };

test('an administrator cannot step down before a successor has signed in', async (t) => {
  const { office, visitor } = await clubFor(t);
  await office.post('/admin/administrators', DEPUTY);
  const { you } = await office.read('/admin/administrators');
  assert.equal((await office.delete(`/admin/administrators/${you}`)).code, 'no_successor');
  await visitor.post('/admin/login', DEPUTY);
  assert.equal((await office.delete(`/admin/administrators/${you}`)).status, 204);
});

test('another administrator’s reset code works once, and ends the old sessions', async (t) => {
  const { office, visitor, address } = await clubFor(t);
  const { id } = (await office.post('/admin/administrators', DEPUTY)).body;
  const deputy = clientFor(address, (await visitor.post('/admin/login', DEPUTY)).body.access_token);
  assert.equal((await deputy.post(`/admin/administrators/${id}/reset-code`)).status, 404);
  const { code } = (await office.post(`/admin/administrators/${id}/reset-code`)).body;
  const password = 'another long password';
  const reset = (login_id) => visitor.post('/admin/reset', { login_id, code, password });
  assert.equal((await reset('registrar')).code, 'wrong_code');
  assert.equal((await reset('deputy')).status, 200);
  assert.equal((await reset('deputy')).code, 'wrong_code');
  assert.equal((await deputy.get('/admin/overview')).status, 401);
  assert.equal((await visitor.post('/admin/login', { ...DEPUTY, password })).status, 200);
});
