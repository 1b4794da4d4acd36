import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { PREFERENCES, RELEASABLE_FIELDS } from '#rules';
import { Directory } from '../memory/directory.js';
import { clubFor, readAll } from './support/index.js';

const AUSTIN = { country: 'United States', region: 'Texas', city: 'Austin' };
const DALLAS = { ...AUSTIN, city: 'Dallas' };
const KOELN = { country: 'Germany', region: 'NRW', city: 'Köln' };
const path = (query) => `/directory?${new URLSearchParams(query)}`;

const texanClub = async (t) => {
  const club = await clubFor(t, { DIRECTORY_LIMIT: '1000000' });
  const places = [AUSTIN, AUSTIN, DALLAS, AUSTIN, KOELN, { country: 'Canada' }, AUSTIN, AUSTIN];
  await club.addCars(places.map((place, at) => ({ vin_number: at + 1, ...place })));
  const open = { released: ['city', 'preferences'], preferences: ['parts_swap'] };
  const young = await club.addMember({
    last_name: 'Young',
    vins: [1, 2, 3],
    city: 'Austin',
    ...open,
  });
  await club.addMembers([
    { last_name: 'Ábel', vins: [4], city: 'Austin', preferences: ['parts_swap'] },
    { last_name: 'Harper', vins: [5, 99], city: 'Köln-Deutz', ...open, preferences: ['events'] },
    { last_name: 'Hart', vins: [6], city: 'St. John’s', ...open },
    { last_name: 'Pending', vins: [7], city: 'Austin', status: 'pending', ...open },
    { last_name: 'Suspended', vins: [8], city: 'Austin', status: 'suspended', ...open },
  ]);
  const viewer = await club.addMember();
  const find = async (query) => {
    const { items, total } = await viewer.read(path(query));
    assert.equal(total, items.length);
    return items.map(({ last_name }) => last_name);
  };
  return { ...club, young, viewer, find };
};

test('a place lists each owner of its cars once, and filters combine', async (t) => {
  const { find, viewer } = await texanClub(t);
  for (const [query, ...found] of [
    [{ country: 'United States' }, 'Ábel', 'Young'],
    [{ country: 'United States', region: 'Texas', city: '' }, 'Ábel', 'Young'],
    [DALLAS, 'Young'],
    [{ country: 'Canada', region: 'Unknown', city: 'Unknown' }, 'Hart'],
    [{ country: 'Unknown' }],
    [{ country: 'Atlantis' }],
    [{ lives_in: 'AUS' }, 'Young'],
    [{ lives_in: 'koeln d' }, 'Harper'],
    [{ lives_in: 'köl' }, 'Harper'],
    [{ lives_in: "st john's" }, 'Hart'],
    [{ lives_in: 'eutz' }],
    [{ lives_in: '--' }],
    [{ preference: 'parts_swap' }, 'Hart', 'Young'],
    [{ ...AUSTIN, preference: 'parts_swap' }, 'Young'],
    [{ ...AUSTIN, lives_in: 'Köln' }],
    [{ last_name: 'har', country: 'Germany' }, 'Harper'],
    [{ last_name: 'test har', preference: 'parts_swap', lives_in: 's' }, 'Hart'],
  ]) {
    assert.deepEqual(await find(query), found, path(query));
  }
  const suggested = async (more) =>
    (await viewer.read(path({ last_name: 'Yuong', ...more }))).suggestions;
  assert.deepEqual([await suggested(AUSTIN), await suggested(KOELN)], [['Young'], []]);
});

test('a search that names nothing, has a gap, or narrows a number is refused', async (t) => {
  const { viewer } = await texanClub(t);
  for (const query of [
    { country: '' },
    { city: 'Austin' },
    { preference: 'golf' },
    { vin: 1, last_name: 'Young' },
    { vin: 1, preference: 'events' },
  ]) {
    assert.equal((await viewer.get(path(query))).code, 'invalid_input', path(query));
  }
});

test('only verified members search by place, within the directory’s limit', async (t) => {
  const { addMember, visitor } = await clubFor(t, { DIRECTORY_LIMIT: '2' });
  const [member, pending] = [await addMember(), await addMember({ status: 'pending' })];
  const statuses = [];
  for (const client of [visitor, pending, member, member, member]) {
    statuses.push((await client.get(path(AUSTIN))).status);
  }
  assert.deepEqual(statuses, [401, 403, 200, 200, 429]);
});

test('a move, a sale and a withdrawal show in the very next answer', async (t) => {
  const { find, young, office, addCars } = await texanClub(t);
  await addCars([{ vin_number: 3, ...KOELN }]);
  assert.deepEqual([await find(DALLAS), await find(KOELN)], [[], ['Harper', 'Young']]);
  await office.post('/admin/places/rename', { ...KOELN, name: 'Cologne' });
  assert.deepEqual(await find(KOELN), []);
  assert.deepEqual(await find({ ...KOELN, city: 'Cologne' }), ['Harper', 'Young']);
  await addCars([{ vin_number: 99, ...DALLAS }]);
  assert.deepEqual(await find(DALLAS), ['Harper']);
  await office.delete('/admin/vehicles/99');
  assert.deepEqual(await find(DALLAS), []);

  await young.delete('/me/vins/1');
  assert.deepEqual(await find(AUSTIN), ['Ábel', 'Young']);
  await young.delete('/me/vins/2');
  assert.deepEqual(await find(AUSTIN), ['Ábel']);
  await young.patch('/me/released', { withdraw: ['city', 'preferences'] });
  assert.deepEqual(await find({ lives_in: 'Austin' }), []);
  assert.deepEqual(await find({ preference: 'parts_swap' }), ['Hart']);
});

test('a place is paged in directory order', async (t) => {
  const { addCars, addMembers, addMember } = await clubFor(t);
  const numbers = Array.from({ length: 60 }, (_, at) => at + 1);
  await addCars(numbers.map((vin_number) => ({ vin_number, ...AUSTIN })));
  await addMembers(numbers.map((number) => ({ last_name: `Z${200 - number}`, vins: [number] })));
  const viewer = await addMember();
  const all = await readAll(viewer, path(AUSTIN));
  assert.deepEqual(
    all.flatMap(({ vins }) => vins),
    numbers.toReversed(),
  );
  assert.equal((await viewer.read(path(AUSTIN))).total, 60);
});

test('after any edits, each filter gives what going through everyone would', () => {
  const NUMBERS = 80;
  const slot = fc.nat(NUMBERS / 2 - 1);
  const place = fc.constantFrom(AUSTIN, AUSTIN, AUSTIN, DALLAS, KOELN, undefined);
  const member = fc.record({
    status: fc.constantFrom('verified', 'verified', 'verified', 'verified', 'suspended'),
    last_name: fc.constantFrom('Abel', 'Hart', 'Young'),
    city: fc.constantFrom('Aachen', 'Austin', 'Bonn', null),
    preferences: fc.subarray(['events', 'parts_swap'], { minLength: 1 }),
  });
  const edits = fc.array(fc.tuple(slot, member, fc.nat(NUMBERS - 1), place), {
    minLength: 150,
    maxLength: 200,
  });
  const filters = fc.record(
    {
      place: fc.constantFrom(['United States'], Object.values(AUSTIN), ['Germany', 'NRW']),
      city: fc.constantFrom('A', 'Au', 'B'),
      preference: fc.constantFrom('events', 'parts_swap'),
      name: fc.constant('Hart'),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(edits, fc.array(filters, { minLength: 10 }), (edits, searches) => {
      const [cars, members] = [[], []];
      const directory = new Directory([], (number) => cars[number]);
      for (const [at, details, number, moved] of edits) {
        const fixed = { id: `${10 + at}`, first_name: 'A', vins: [2 * at, 2 * at + 1] };
        members[at] = { ...fixed, ...details, released: ['city', 'preferences'] };
        directory.refresh(fixed.id, members[at]);
        cars[number] = moved;
        directory.followCar(number);
      }
      for (const search of searches.filter((one) => Object.keys(one).length > 0)) {
        const { place, city, preference, name } = search;
        const isThere = (car) => car && place.every((one, at) => Object.values(car)[at] === one);
        const expected = members
          .filter((one) => one.status === 'verified' && (!name || one.last_name === name))
          .filter((one) => !place || one.vins.some((number) => isThere(cars[number])))
          .filter((one) => !city || one.city?.startsWith(city))
          .filter((one) => !preference || one.preferences.includes(preference))
          .sort((a, b) => a.last_name.localeCompare(b.last_name));
        const first = directory.search(search);
        const rest = first.next ? [directory.search({ ...search, cursor: first.next })] : [];
        const items = [first, ...rest].flatMap(({ itemsJson }) => JSON.parse(itemsJson));
        assert.deepEqual(
          [first.total, items.map(({ id }) => id)],
          [expected.length, expected.map(({ id }) => id)],
        );
      }
    }),
    { numRuns: 40 },
  );
});

test('changing an unreleased field changes no answer, under any filter', async (t) => {
  const { young, viewer, addMembers } = await texanClub(t);
  // A near namesake, so that the order of suggestions is at stake too.
  await addMembers([{ last_name: 'Yung', city: 'Austin', released: ['city'] }]);
  const details = fc.record({
    email: fc.constantFrom('austin@example.org', 'harper@example.org'),
    phone: fc.constantFrom(null, '+1 512 555 0142'),
    city: fc.constantFrom(null, 'Austin', 'Köln', 'Harper'),
    club: fc.constantFrom(null, 'Austin', 'Harper'),
    preferences: fc.record(Object.fromEntries(PREFERENCES.map((one) => [one, fc.boolean()]))),
  });
  const query = fc
    .tuple(
      fc.constantFrom({}, { country: 'United States' }, AUSTIN, KOELN),
      fc.record(
        {
          last_name: fc.constantFrom('you', 'Test Young', 'Yuong', 'Harper', 'Austin'),
          lives_in: fc.constantFrom('a', 'Austin', 'koe', 'har'),
          preference: fc.constantFrom(...PREFERENCES),
        },
        { requiredKeys: [] },
      ),
    )
    .map(([place, filters]) => ({ ...place, ...filters }));
  const single = [
    { vin: 1 },
    ...['Austin', 'Köln', 'Harper'].map((lives_in) => ({ lives_in })),
    ...PREFERENCES.map((preference) => ({ last_name: 'Yuong', preference })),
  ];
  const answersTo = (queries) =>
    Promise.all(queries.map(async (one) => (await viewer.get(path(one))).body));

  await fc.assert(
    fc.asyncProperty(
      fc.subarray(RELEASABLE_FIELDS),
      details,
      details,
      fc.array(query, { minLength: 8, maxLength: 8 }),
      async (released, before, after, queries) => {
        await young.showOnly(released);
        assert.equal((await young.patch('/me', before)).status, 200);
        const answers = await answersTo([...single, ...queries]);
        for (const field of released) after[field] = before[field];
        assert.equal((await young.patch('/me', after)).status, 200);
        assert.deepEqual(await answersTo([...single, ...queries]), answers);
      },
    ),
    { numRuns: 30 },
  );
});
