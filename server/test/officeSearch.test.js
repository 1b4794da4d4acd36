import assert from 'node:assert/strict';
import test from 'node:test';
import { up } from '../migrations/006-member-search.js';
import { clubFor, readAll } from './support/index.js';

const path = (query) => `/admin/members?${new URLSearchParams(query)}`;

const officeOf = async (t) => {
  const club = await clubFor(t);
  const added = await club.addMembers([
    { first_name: 'Jürgen', last_name: 'Müller', vins: [525], email: 'J.M+cars@Example.org' },
    { first_name: 'Anna Maria', last_name: 'Mueller', vins: [525], status: 'pending' },
    { first_name: 'Sam', last_name: 'Müller-Hart', status: 'suspended', email: null },
    { first_name: 'Alex', last_name: 'Harper', vins: [4821], login_id: 'harper525' },
  ]);
  const find = async (search, more) =>
    (await club.office.read(path({ search, ...more }))).items.map(({ first_name }) => first_name);
  return { ...club, added, find };
};

test('the office finds any member by name as the directory would, or by ID, address or car', async (t) => {
  const { find } = await officeOf(t);
  for (const [search, ...found] of [
    ['Mueller', 'Anna Maria', 'Jürgen', 'Sam'],
    ['müll', 'Anna Maria', 'Jürgen', 'Sam'],
    ['hart', 'Sam'],
    ['Mueller, Juergen', 'Jürgen'],
    ['A. Müller', 'Anna Maria'],
    ['juerg', 'Jürgen'],
    ['maria', 'Anna Maria'],
    ['Anna Maria', 'Anna Maria'],
    ['No. 525', 'Anna Maria', 'Jürgen'],
    ['Harper525', 'Alex'],
    ['j.m+cars@example.org', 'Jürgen'],
    ['+cars', 'Jürgen'],
    ['Sam Harper'],
    ['ller'],
    ['j_m'],
  ]) {
    assert.deepEqual(await find(search), found, search);
  }
  assert.deepEqual(await find('mueller', { status: 'pending' }), ['Anna Maria']);
  assert.deepEqual(await find('mueller', { without_car: true }), ['Sam']);
});

test('it follows each decision at once', async (t) => {
  const { find, office, added } = await officeOf(t);
  const [juergen, anna, sam] = added.map(({ id }) => `/admin/members/${id}`);
  await office.post(`${juergen}/suspend`);
  await office.post(`${sam}/reinstate`);
  await office.patch(anna, { last_name: 'Jones' });
  assert.deepEqual([await find('mueller'), await find('jon')], [['Jürgen', 'Sam'], ['Anna Maria']]);
  await office.post(`${anna}/reject`);
  assert.deepEqual(await find('jon'), []);
});

test('it pages through listed and unlisted members alike, after a restart too', async (t) => {
  const { addMembers, office, context } = await clubFor(t);
  const statusAt = (at) => ['verified', 'pending', 'suspended'][at % 3];
  await addMembers(
    Array.from({ length: 60 }, (_, at) => ({ last_name: 'Weiß', status: statusAt(at) })),
  );
  await context.memory.load();
  const all = await readAll(office, path({ search: 'weiss' }));
  assert.equal(new Set(all.map(({ id }) => id)).size, 60);
});

test('the migration leaves the search text that a new member gets', async (t) => {
  const { db } = await officeOf(t);
  const texts = () => db('members').orderBy('seq').pluck('search_text');
  const fresh = await texts();
  await db('members').update({ search_text: 'jurgen muller member1 jm+cars@exampleorg' });
  await up(db);
  assert.deepEqual(await texts(), fresh);
});

test('Vehicles finds a place as it is written, a year, and a town without its accents', async (t) => {
  const { office, addCars } = await clubFor(t);
  await addCars([
    { vin_number: 1, region: 'Texas', city: 'Houston', build_date: '1981-02' },
    { vin_number: 2, city: 'München' },
    { vin_number: 1981 },
  ]);
  for (const [search, numbers] of Object.entries({
    'Houston, Texas': [1],
    1981: [1, 1981],
    'No. 1981': [1981],
    '1981-02': [1],
    Munchen: [2],
    Muenchen: [2],
  })) {
    const { items } = await office.read(`/admin/vehicles?search=${search}`);
    assert.deepEqual(
      items.map(({ vin_number }) => vin_number),
      numbers,
      search,
    );
  }
});

test('a region with no country can be moved to one, and keeps its cities', async (t) => {
  const { office, addCars } = await clubFor(t);
  await addCars([{ vin_number: 1, region: 'TX', city: 'Houston' }]);
  await office.post('/admin/places/move', { region: 'TX', country: 'USA' });
  const { country, region, city } = await office.read('/admin/vehicles/1');
  assert.deepEqual([country, region, city], ['United States', 'Texas', 'Houston']);
});
