import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import test from 'node:test';
import { gunzipSync } from 'node:zlib';
import { HIGHEST_NUMBER, openRegister } from '#rules';
import { madeUpVehicle, startFromSeed } from '../demo/madeUp.js';
import { clubFor } from './support/index.js';

const asSent = async ({ address }, headers) => {
  const [response] = await once(get(`${address}/register`, { headers }), 'response');
  return { encoding: response.headers['content-encoding'], bytes: await buffer(response) };
};

test('the whole register is under 300 KB as sent, and agrees with lookups', async (t) => {
  const club = await clubFor(t);
  startFromSeed(1);
  await club.addCars(Array.from({ length: HIGHEST_NUMBER }, (_, at) => madeUpVehicle(at + 1)));
  const plain = await asSent(club);
  assert.equal(plain.encoding, undefined);
  const { encoding, bytes } = await asSent(club, { 'Accept-Encoding': 'gzip, deflate, br' });
  assert.equal(encoding, 'gzip');
  assert.ok(bytes.length < 300_000, `${bytes.length} bytes`);
  assert.ok(gunzipSync(bytes).equals(plain.bytes));
  const register = openRegister(JSON.parse(plain.bytes));
  assert.equal(register.size, HIGHEST_NUMBER);
  for (const number of [1, 525, 10234, HIGHEST_NUMBER]) {
    const { updated_at, ...vehicle } = await club.visitor.read(`/vehicles/${number}`);
    assert.deepEqual(register.find(number), vehicle);
  }
});

test('an unchanged register is made once and costs a 304; each change gives a new one', async (t) => {
  const club = await clubFor(t);
  await club.addCars([{ vin_number: 525 }, { vin_number: 526 }]);
  let etag = (await club.visitor.get('/register')).headers.get('ETag');
  const check = () => club.visitor.get('/register', undefined, { 'If-None-Match': etag });

  const made = await club.context.memory.register.snapshot.gzipped;
  await club.addMember({ vins: [525] });
  assert.equal((await check()).status, 304);
  assert.equal(await club.context.memory.register.snapshot.gzipped, made);

  for (const [change, cities] of [
    [() => club.addCars([{ vin_number: 525, city: 'Reno' }]), ['Reno', null]],
    [() => club.office.delete('/admin/vehicles/526'), ['Reno']],
    [() => club.addCars([{ vin_number: 1 }, { vin_number: 2 }]), [null, null, 'Reno']],
  ]) {
    await change();
    const { body, headers } = await check();
    assert.deepEqual(
      openRegister(body)
        .list(['city'])
        .map(({ city }) => city),
      cities,
    );
    etag = headers.get('ETag');
    assert.equal((await check()).status, 304);
  }
});

test('the register is the same whoever asks, and whoever has joined', async (t) => {
  const club = await clubFor(t);
  await club.addCars([{ vin_number: 525 }]);
  const before = await club.visitor.read('/register');
  const owner = await club.addMember({ vins: [525, 600], city: 'Austin', released: ['city'] });
  await club.addCars([{ vin_number: 525 }]);
  assert.deepEqual(await owner.read('/register'), before);
});
