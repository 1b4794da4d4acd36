import assert from 'node:assert/strict';
import test from 'node:test';
import { PLACE_LEVELS } from '#rules';
import { clubFor } from './support/index.js';

const placeIn = (text) =>
  Object.fromEntries(PLACE_LEVELS.map((level, at) => [level, text.split('/')[at] || null]));
const pathOf = (car) =>
  PLACE_LEVELS.map((level) => car[level] ?? '')
    .join('/')
    .replace(/\/+$/, '');

/**
 * A club whose cars 1, 2, 3… are stored in exactly these places, each written
 * "country/region/city".
 */
const clubWith = async (t, ...stored) => {
  const club = await clubFor(t);
  await club.addCars(stored.map((text, at) => ({ vin_number: at + 1, ...placeIn(text) })));
  const { office } = club;
  return {
    office,
    type: async (text, number = 99, more = {}) =>
      pathOf((await office.put(`/admin/vehicles/${number}`, { ...placeIn(text), ...more })).body),
    rename: async (text, name, query = '') =>
      (await office.post(`/admin/places/rename?${query}`, { ...placeIn(text), name })).body,
    stored: async () => (await office.read('/admin/vehicles')).items.map(pathOf),
    merges: async () =>
      (await office.read('/admin/places/merges')).items.map(
        (one) => `${pathOf(one)} > ${one.name}`,
      ),
  };
};

test('the form reads a place by the standards, and spells it as the register does', async (t) => {
  const { type, office } = await clubWith(
    t,
    'United States/Missouri/St. Louis',
    'Canada/Québec/Montréal',
    'Germany//Münster',
  );
  for (const [typed, stored] of [
    ['usa/texas/Austin', 'United States/Texas/Austin'],
    ['US/mo/saint louis', 'United States/Missouri/St. Louis'],
    ['US/WA', 'United States/Washington'],
    ['Australia/W.A.', 'Australia/Western Australia'],
    ['/WA', '/WA'],
    ['Canada/QC/MONTRÉAL', 'Canada/Québec/Montréal'],
    ['Germany//Munster', 'Germany//Munster'],
    ['N.A.', ''],
    ['Namibia/?/-', 'Namibia'],
    ['Holland', 'Netherlands'],
    ['England/Kent', 'United Kingdom/Kent'],
    ['Schottland//Perth', 'United Kingdom/Scotland/Perth'],
  ]) {
    assert.equal(await type(typed), stored, typed);
    await office.delete('/admin/vehicles/99');
  }
  assert.equal(await type('', 99, { country: 'n/a' }), '');
});

test('the form corrects a spelling only for a place’s last car, and rewrites nothing unasked', async (t) => {
  const shared = 'United States/Texas/El paso';
  const old = 'England/n.a./dover';
  const { type } = await clubWith(t, 'United States/Texas/Mcallen', shared, shared, old);
  assert.equal(await type('United States/Texas/McAllen', 1), 'United States/Texas/McAllen');
  assert.equal(await type('United States/Texas/El Paso', 2), shared);
  assert.equal(await type(old, 4, { interior: 'Grey' }), old);
  assert.equal(await type('England/n.a./Dover', 4), 'England/n.a./Dover');
});

test('twins are pointed out, and a merge is announced with both counts', async (t) => {
  const { office, rename, stored, merges } = await clubWith(
    t,
    ...['Texas', 'Texas', 'TX', 'Ohio'].map((region) => `United States/${region}`),
    ...['München', 'Muenchen', 'Mainz'].map((city) => `Germany//${city}`),
    ...['Scotland//Perth', 'Scotland/Fife', 'United Kingdom'],
  );
  const twins = async () =>
    (await office.read('/admin/places/twins')).items.map(
      ({ within, places }) => `${within}: ${places.map(({ name, cars }) => `${name} ${cars}`)}`,
    );
  assert.deepEqual(await twins(), [
    ': Scotland 2,United Kingdom 1',
    'United States: Texas 2,TX 1',
    'Germany,Unknown: Muenchen 1,München 1',
  ]);
  const before = await stored();
  const merge = { name: 'Texas', cars: 1, joins: 2 };
  assert.deepEqual(await rename('United States/TX', 'texas', 'dry_run=true'), merge);
  assert.equal((await rename('United States/Ohio', 'IA', 'dry_run=true')).joins, 0);
  assert.deepEqual(await stored(), before);

  assert.deepEqual(await rename('United States/TX', 'texas'), merge);
  await rename('Germany/Unknown/Muenchen', 'MÜNCHEN');
  await rename('Scotland', 'UK');
  assert.deepEqual(await twins(), []);
  assert.deepEqual((await stored()).slice(7, 9), [
    'United Kingdom/Scotland/Perth',
    'United Kingdom/Fife',
  ]);
  assert.deepEqual(await merges(), ['Germany//Muenchen > München']);
  assert.deepEqual((await rename('Germany', 'n/a')).error.fields, { name: 'invalid' });
});

test('following each suggestion ends the twins, whichever is the fuller', async (t) => {
  const { office, rename, stored } = await clubWith(
    t,
    ...['TX', 'TX', 'texas'].map((region) => `United States/${region}`),
    ...['Scotland', 'Scotland', 'England'],
  );
  for (let step = 0; step < 4; step++) {
    const [{ within, places, suggestion }] = (await office.read('/admin/places/twins')).items;
    const { name } = places.findLast((place) => place.name !== suggestion);
    await rename([...within, name].join('/'), suggestion);
  }
  assert.deepEqual(await stored(), [
    ...Array(3).fill('United States/Texas'),
    ...['Scotland', 'Scotland', 'England'].map((nation) => `United Kingdom/${nation}`),
  ]);
});

test('a merge is followed through later renames, until it is undone or forgotten', async (t) => {
  const { office, type, rename, merges } = await clubWith(
    t,
    'Germany/NRW/Cologne',
    'Germany/NRW/Koeln',
  );
  await rename('Germany/NRW/Cologne', 'Koeln');
  await rename('Germany/NRW/Koeln', 'Köln');
  await rename('Germany/NRW', 'NW');
  const now = 'Germany/Nordrhein-Westfalen';
  assert.equal(await type('Germany/nrw/COLOGNE', 3), `${now}/Köln`);

  await rename(`${now}/Köln`, 'Cologne');
  assert.deepEqual(await merges(), [
    `${now}/Köln > Cologne`,
    'Germany/NRW > Nordrhein-Westfalen',
    `${now}/Koeln > Cologne`,
  ]);
  const [{ id }] = (await office.read('/admin/places/merges')).items;
  assert.equal((await office.delete(`/admin/places/merges/${id}`)).status, 204);
  assert.equal((await office.delete(`/admin/places/merges/${id}`)).status, 404);
  assert.equal((await office.read('/admin/history')).items[0].action, 'forget_merge');
  assert.equal(await type(`${now}/Köln`, 4), `${now}/Köln`);
});

test('a save that is sent again is not a conflict', async (t) => {
  const { office } = await clubFor(t);
  const save = () => office.put('/admin/vehicles/7', { country: 'usa', updated_at: null });
  assert.deepEqual((await save()).body, (await save()).body);
});
