import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import test from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { blankVehicle } from '../services/vehicles.js';
import { importer, withoutVersions } from './support/importing.js';
import { casePath, readCase } from './support/index.js';

/** An export with `edits`, by number, typed into its cells, and without the `removed` columns. */
const edited = (csv, edits, removed = []) => {
  const { data, meta } = Papa.parse(csv.trim(), { header: true });
  const columns = meta.fields.filter((field) => !removed.includes(field));
  return Papa.unparse(
    data.map((row) => ({ ...row, ...edits[row.vin_number] })),
    { columns },
  );
};

const AUSTIN = { country: 'United States', region: 'Texas', city: 'Austin' };

const NOWHERE = { country: null, region: null, city: null };

const clubWith = async (t, cars) => {
  const club = await importer(t);
  await club.addCars(cars.map((car, at) => ({ vin_number: at + 1, ...car })));
  const edit = async (number, changes) => {
    const path = `/admin/vehicles/${number}`;
    await club.office.put(path, { ...(await club.office.read(path)), ...changes });
  };
  return { ...club, edit, csv: await club.exported() };
};

test('export, edit on both sides, import: exactly those two sets of changes stand', async (t) => {
  const { addCars, exported, office, send, cars, edit } = await clubWith(t, []);
  const VALUES = {
    exterior: fc.constantFrom('Red', '=Gold', 'a "b", c', null),
    build_date: fc.constantFrom('1981', '1981-09', '1982-03-04', null),
    options: fc.constantFrom(['Rack'], ['Rack', 'Stripes'], []),
    place: fc.constantFrom(
      AUSTIN,
      { country: 'Canada', region: 'Québec', city: 'Laval' },
      { ...AUSTIN, region: null, city: 'Seattle' },
      NOWHERE,
    ),
  };
  const some = fc.record(VALUES, { requiredKeys: [] });
  const story = fc.record({
    start: fc.record(VALUES),
    file: some,
    office: fc.array(some, { maxLength: 2 }),
    deleted: fc.integer({ min: 0, max: 4 }).map((one) => one === 0),
  });
  const flat = ({ place, ...rest }) => ({ ...rest, ...place });
  const differing = (from, to) =>
    Object.fromEntries(
      Object.entries(to).filter(([key, to]) => JSON.stringify(to) !== JSON.stringify(from[key])),
    );
  let first = 1;

  const stories = fc.array(story, { minLength: 15, maxLength: 15 });
  const columns = fc.subarray(['exterior', 'build_date', 'options'], { maxLength: 1 });
  const property = fc.asyncProperty(
    stories,
    fc.boolean(),
    columns,
    async (drawn, fileWins, removed) => {
      const inKeptColumns = (file) =>
        Object.fromEntries(Object.entries(file).filter(([key]) => !removed.includes(key)));
      const all = drawn.map((one) => ({
        ...one,
        file: inKeptColumns(one.file),
        vin_number: first++,
      }));
      await addCars(all.map(({ vin_number, start }) => ({ vin_number, ...flat(start) })));
      const typed = ({ options, ...rest }) =>
        flat({ ...rest, ...(options && { options: options.join(';') }) });
      const edits = Object.fromEntries(
        all.map(({ vin_number, file }) => [vin_number, typed(file)]),
      );
      const file = edited(await exported(), edits, removed);
      const [expected, conflicts] = [[], []];
      for (const { vin_number, start, deleted, ...sides } of all) {
        for (const changes of sides.office) await edit(vin_number, flat(changes));
        if (deleted) await office.delete(`/admin/vehicles/${vin_number}`);
        const inFile = differing(start, sides.file);
        const inOffice = deleted ? {} : differing(start, Object.assign({}, ...sides.office));
        const clash = Object.keys(differing(inOffice, inFile)).some(
          (key) => deleted || key in inOffice,
        );
        if (clash) conflicts.push(vin_number);
        const both = fileWins ? { ...inOffice, ...inFile } : { ...inFile, ...inOffice };
        if (deleted && !(clash && fileWins)) continue;
        // A car that is brought back has the values of the missing columns that it was deleted
        // with.
        const last = Object.assign({}, start, ...sides.office);
        const kept = deleted ? Object.fromEntries(removed.map((key) => [key, last[key]])) : {};
        expected.push({ ...blankVehicle(vin_number), ...flat({ ...start, ...both, ...kept }) });
      }

      const { body: unasked } = await send(file);
      assert.deepEqual(
        unasked.conflicts.items.map(({ vin_number }) => vin_number),
        conflicts,
      );
      assert.equal(unasked.saved, conflicts.length === 0);
      await send(file, `keep=${fileWins ? 'file' : 'register'}`);
      const ours = (await cars()).filter(({ vin_number }) => vin_number >= all[0].vin_number);
      assert.deepEqual(ours, expected);
      const { body: again } = await send(file, `keep=${fileWins ? 'file' : 'register'}`);
      assert.deepEqual([again.counts.added, again.counts.changed], [0, 0]);
    },
  );
  await fc.assert(property, { numRuns: 6, endOnFailure: true });
});

test('the preview tells what both sides changed', async (t) => {
  const { csv, edit, office, preview } = await clubWith(t, [{}, {}, {}, {}]);
  await edit(1, { exterior: 'Red' });
  await edit(2, { exterior: 'Red' });
  for (const number of [3, 4]) await office.delete(`/admin/vehicles/${number}`);
  const grey = { exterior: 'Grey' };
  const report = await preview(edited(csv, { 1: grey, 2: { interior: 'Tan' }, 3: grey }));
  assert.deepEqual(report.conflicts.items, [
    { vin_number: 1, register: { exterior: 'Red' }, file: grey },
    { vin_number: 3, register: null, file: grey },
  ]);
  assert.deepEqual(
    report.changed.map((one) => [one.vin_number, one.after, one.changed_on_both_sides]),
    [[2, { interior: 'Tan' }, true]],
  );
  assert.deepEqual(report.stays_deleted.items, [4]);
});

test('an export loads whole into an empty club, and overwrites another only when asked', async (t) => {
  const doubtful = { exterior: 'None', build_date: '1905-06-03', last_seen: '1970-01-01' };
  const { csv, cars } = await clubWith(t, [AUSTIN, doubtful]);
  const other = await clubWith(t, []);
  await other.send(csv);
  assert.deepEqual(await other.cars(), await cars());
  assert.equal((await other.send(csv)).body.counts.unchanged, 2);

  const third = await clubWith(t, [{ city: 'Reno' }]);
  assert.equal((await third.send(csv)).body.conflicts.total, 1);
});

test('an export with no versions, or with fewer columns, still imports', async (t) => {
  const { csv, edit, send, cars } = await clubWith(t, [{ exterior: 'Red', country: 'England' }]);
  await edit(1, { exterior: 'Grey' });
  await send(`vin,exterior,interior,row_version\n1,Red,Tan,${csv.trim().slice(-13).toUpperCase()}`);
  const state = async () => (await cars()).map((car) => [car.exterior, car.interior, car.country]);
  assert.deepEqual(await state(), [['Grey', 'Tan', 'England']]);
  await send(withoutVersions(csv));
  assert.deepEqual(await state(), [['Red', 'Tan', 'England']]);
});

test('a merge outlasts the club’s own file and an earlier export', async (t) => {
  const { office, send, exported, cars } = await clubWith(t, []);
  const own = 'vin,country,city\n1,Germany,Cologne\n2,Germany,Köln';
  await send(own);
  const csv = await exported();
  const cologne = { country: 'Germany', region: 'Unknown', city: 'Cologne' };
  await office.post('/admin/places/rename', { ...cologne, name: 'Köln' });
  assert.equal((await send(edited(csv, { 1: { exterior: 'Red' } }))).body.saved, true);
  const { body } = await send(`${own}\n3,Germany,cologne`);
  assert.deepEqual(body.spellings.items[0], {
    level: 'city',
    typed: 'Cologne',
    kept: 'Köln',
    cars: 1,
  });
  assert.deepEqual(
    (await cars()).map(({ city }) => city),
    Array(3).fill('Köln'),
  );
});

test('new capitals are taken when the exported rows of all the place’s cars have them', async (t) => {
  const { csv, preview } = await clubWith(t, Array(2).fill({ ...AUSTIN, city: 'Mcallen' }));
  const city = 'McAllen';
  const whole = await preview(edited(csv, { 1: { city }, 2: { city } }));
  assert.deepEqual(
    [whole.changed.map(({ after }) => after), whole.spellings.total],
    [[{ city }, { city }], 0],
  );
  const part = await preview(edited(csv, { 1: { city } }));
  assert.deepEqual(
    [part.changed, part.spellings.items],
    [[], [{ level: 'city', typed: city, kept: 'Mcallen', cars: 1 }]],
  );
});

test('a cell that is changed back is asked about, and a newer value is never passed over', async (t) => {
  const { csv, send, edit, cars } = await clubWith(t, [{ exterior: 'Red' }, { exterior: 'Red' }]);
  await send(edited(csv, { 1: { exterior: 'Grey' } }));
  await edit(2, { exterior: 'Black' });
  const { body } = await send(csv);
  const sides = (vin_number, exterior) => [
    { vin_number, register: { exterior }, file: { exterior: 'Red' } },
  ];
  assert.deepEqual(
    [body.saved, body.conflicts.items, body.kept_newer.items],
    [false, sides(1, 'Grey'), sides(2, 'Black')],
  );
  await send(csv, 'keep=file');
  assert.deepEqual(
    (await cars()).map(({ exterior }) => exterior),
    ['Red', 'Black'],
  );
});

test('correcting a region in an export with no city column keeps the cities', async (t) => {
  const { csv, send, cars } = await clubWith(t, [{ ...AUSTIN, region: 'Texass' }]);
  await send(edited(csv, { 1: { region: 'Texas' } }, ['city']));
  assert.deepEqual(await cars(), [{ ...blankVehicle(1), ...AUSTIN }]);
});

test('a month that a spreadsheet turned into its first day is no edit, in either order', async (t) => {
  const { csv, preview } = await clubWith(t, [
    { build_date: '1981-02' },
    { build_date: '1981-03' },
  ]);
  for (const first of ['01/02/1981', '2/1/81', '1981-02-01']) {
    const { changed, date_question } = await preview(
      edited(csv, { 1: { build_date: first }, 2: { build_date: '1981-03-17' } }),
    );
    assert.deepEqual(
      [changed.map(({ after }) => after), date_question],
      [[{ build_date: '1981-03-17' }], null],
    );
  }
});

test('an export that LibreOffice has opened and saved changes nothing', async (t) => {
  const { send, cars } = await clubWith(t, []);
  await send(readCase('libreoffice/export.csv'));
  const { length } = await cars();
  const saved = readdirSync(casePath('libreoffice')).filter((name) => name.startsWith('saved'));
  assert.ok(length > 5 && saved.length >= 4);
  for (const name of saved) {
    const { body } = await send(readCase(`libreoffice/${name}`));
    assert.deepEqual(
      [body.saved, body.counts],
      [true, { added: 0, changed: 0, unchanged: length, bad: 0 }],
      name,
    );
  }
});

test('a country that was renamed by mistake still means itself', async (t) => {
  const { office, send, cars } = await clubWith(t, [{ country: 'Austria' }]);
  await office.post('/admin/places/rename', { country: 'Austria', name: 'Australia' });
  await send('vin,country\n2,Österreich');
  assert.equal((await cars())[1].country, 'Austria');
});

test('History has the values of a car that an import added', async (t) => {
  const { office, send } = await clubWith(t, []);
  await send('vin,colour\n7,Red');
  assert.deepEqual((await office.read('/admin/history?vin_number=7')).items[0].after, {
    exterior: 'Red',
  });
});
