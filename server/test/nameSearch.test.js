import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { Listing, NameIndex } from '../search/nameIndex.js';
import { clubFor, readAll, readCase } from './support/index.js';

const cases = JSON.parse(readCase('last-names.json'));
const path = (query) => `/directory?last_name=${encodeURIComponent(query)}`;
const lastNames = (items) => items.map(({ last_name }) => last_name);

const directoryOf = async (t, names) => {
  const club = await clubFor(t, { DIRECTORY_LIMIT: '1000000' });
  const listed = await club.addMembers(names.map((last_name) => ({ last_name })));
  const viewer = await club.addMember({ last_name: 'Zzyzx' });
  return { ...club, listed, viewer, search: (query) => viewer.read(path(query)) };
};

test('the shared cases', async (t) => {
  const { search, viewer } = await directoryOf(t, cases.members);
  for (const { query, last_names } of cases.finds_in_order) {
    const { items, total } = await search(query);
    assert.deepEqual([lastNames(items), total], [last_names, last_names.length], query);
  }
  for (const { query, suggestion } of cases.finds_nobody_and_suggests) {
    const { items, suggestions } = await search(query);
    assert.deepEqual([items, suggestions[0]], [[], suggestion], query);
  }
  for (const query of cases.too_short) {
    assert.equal((await viewer.get(path(query))).code, 'query_too_short', query);
  }
});

test('each kind of spelling, with the letters it highlights', async (t) => {
  const examples = [
    ['Þórsson', 'thor', 'Þór'],
    ['Đặng', 'dan', 'Đặn'],
    ['Sæther', 'saet', 'Sæt'],
    ['Åberg', 'aab', 'Åb'],
    ['Aagaard', 'åg', 'Aag'],
    ['Großmann', 'GROẞ', 'Groß'],
    ['Groß', 'gros', 'Groß'],
    ['Müller-Lüdenscheid', 'mueller lud', 'Müller-Lüd'],
    ['Mu\u0308hl', 'mu\u0308h', 'Müh'],
    ['Kaʻaihue', "ka'a", 'Kaʻa'],
    ['N´Diaye', 'n`d', 'N´D'],
    ['Lloyd–Webber', 'lloyd‐w', 'Lloyd–W'],
    ['de\u00a0la Cruz', 'lacr', 'la Cr'],
    ['Παπαδόπουλος', 'ΠΑΠΑΔΟΠΟΥΛΟΣ', 'Παπαδόπουλος'],
    ['Ёлкин', 'елк', 'Ёлк'],
    ['김', '김', '김'],
    ['𠮷田', '𠮷', '𠮷'],
    ['शर्मा', 'शर', 'शर'],
    ['Young', 'ｙｏｕ', 'You'],
  ];
  const { search } = await directoryOf(
    t,
    examples.map(([name]) => name.normalize('NFC')),
  );
  for (const [name, query, highlighted] of examples) {
    const row = (await search(query)).items.find(
      ({ last_name }) => last_name === name.normalize('NFC'),
    );
    assert.equal(row?.last_name.slice(...row.matched), highlighted, query);
  }
  for (const query of ['oung', 'elk', 'y_u', 'yo%', '기'])
    assert.equal((await search(query)).total, 0, query);
});

test('every listed name is found by each of its prefixes, in upper and lower case', () => {
  const letters = [...'abemosuäöüøåßłđıİæþéñçğžŉǆΣσςάЖйёʼ'];
  const word = fc.string({ unit: fc.constantFrom(...letters), minLength: 2, maxLength: 7 });
  const name = fc
    .tuple(fc.array(word, { minLength: 1, maxLength: 3 }), fc.constantFrom(' ', '-', '’', '. '))
    .map(([words, separator]) => words.join(separator));
  fc.assert(
    fc.property(fc.array(name, { minLength: 1, maxLength: 20 }), (names) => {
      const rows = [...names, ...cases.members].map((last_name, at) => ({
        id: `${at}`,
        first_name: 'A',
        last_name,
        vins: [],
      }));
      const index = new NameIndex(rows.map((row) => new Listing(row)));
      for (const { id, last_name } of rows) {
        for (let length = 2; length <= last_name.length; length++) {
          const prefix = last_name.slice(0, length);
          if (prefix.replace(/[ʼ’ .-]/g, '').length < 2) continue;
          for (const typed of [prefix.toUpperCase(), prefix.toLowerCase()]) {
            const ids = index.match(typed.normalize('NFC')).map(({ listing }) => listing.row.id);
            assert.equal(ids.filter((other) => other === id).length, 1, `${typed} in ${last_name}`);
          }
        }
      }
    }),
  );
});

test('paging neither skips nor repeats, while members come and go', async (t) => {
  const names = Array.from(
    { length: 90 },
    (_, at) => ['Hart', 'Härtel', 'Hart-Hart', 'von Hart'][at % 4],
  );
  const { viewer, office, search, addMembers } = await directoryOf(t, names);
  const all = await readAll(viewer, path('hart'));
  assert.equal(new Set(all.map(({ id }) => id)).size, 90);
  assert.deepEqual([...new Set(lastNames(all))], ['Hart', 'Härtel', 'Hart-Hart', 'von Hart']);

  const first = await search('hart');
  assert.deepEqual([first.items.length, first.total], [25, 90]);
  for (const at of [0, 1, 24]) await office.post(`/admin/members/${first.items[at].id}/suspend`);
  await addMembers([{ first_name: 'Aaron', last_name: 'Hart' }]);
  assert.deepEqual(
    (await viewer.read(`${path('hart')}&cursor=${first.next}`)).items,
    all.slice(25, 50),
  );
});

test('the same last name sorts by first name', async (t) => {
  const { addMembers, search } = await directoryOf(t, []);
  const people = [
    ['Zoe', 'Muller'],
    ['Émile', 'Müller'],
    ['adam', 'Muller'],
  ];
  await addMembers(people.map(([first_name, last_name]) => ({ first_name, last_name })));
  assert.deepEqual(
    (await search('mull')).items.map(({ first_name }) => first_name),
    ['adam', 'Émile', 'Zoe'],
  );
});

test('any change to a member shows in the very next search', async (t) => {
  const { office, search, addMember } = await directoryOf(t, []);
  const member = await addMember({
    last_name: 'Harper',
    status: 'pending',
    city: 'Austin',
    vins: [5],
  });
  const desk = `/admin/members/${member.id}`;
  const row = async (query) => (await search(query)).items[0];
  await office.post(`${desk}/verify`);
  assert.equal((await row('harp')).city, undefined);
  await member.showOnly(['city']);
  assert.equal((await row('harp')).city, 'Austin');
  await member.delete('/me/vins/5');
  assert.deepEqual((await row('harp')).vins, []);
  await office.patch(desk, { last_name: 'Jones' });
  assert.deepEqual([await row('harp'), (await row('jon')).id], [undefined, member.id]);
  assert.deepEqual((await search('Harpre')).suggestions, []);
  await office.post(`${desk}/suspend`);
  assert.equal(await row('jon'), undefined);
  await office.post(`${desk}/reinstate`);
  assert.equal((await row('jon')).id, member.id);
});

test('a Latin spelling suggests the name in its own script, and the other way round', async (t) => {
  const examples = {
    Ivanov: 'Иванов',
    'Sergei Vasilyev': 'Васильев',
    Papadopoulos: 'Παπαδόπουλος',
    Koufos: 'ΚΟΥΦΟΣ',
    Harutyunyan: 'Հարությունյան',
    Tsiklauri: 'წიკლაური',
    Kumar: 'कुमार',
    Friedman: 'פרידמן',
    Kim: '김',
    Wang: '王',
    Петров: 'Petrov',
  };
  const { search } = await directoryOf(t, [...Object.values(examples), 'Harper', 'Ivens']);
  for (const [query, name] of Object.entries(examples)) {
    const { total, suggestions } = await search(query);
    assert.deepEqual([total, suggestions[0]], [0, name], query);
  }
});

test('other spellings of a name are suggested beside those who were found', async (t) => {
  const names = ['Müller', 'Mueller', 'Miller', 'Ivanov', 'Иванов', 'Kim', '김', '한', 'Harper'];
  const { search, office, listed } = await directoryOf(t, names);
  for (const [query, found, suggested] of [
    ['muller', ['Müller'], ['Mueller']],
    ['müller', ['Mueller', 'Müller'], []],
    ['Ivanov', ['Ivanov'], ['Иванов']],
    ['иванов', ['Иванов'], ['Ivanov']],
    ['Kim', ['Kim'], ['김']],
    ['Har', ['Harper'], []],
  ]) {
    const { items, suggestions } = await search(query);
    assert.deepEqual([lastNames(items), suggestions], [found, suggested], query);
  }
  for (const at of [1, 6]) await office.post(`/admin/members/${listed[at].id}/suspend`);
  for (const query of ['muller', 'Kim']) assert.deepEqual((await search(query)).suggestions, []);
});

test('suggestions cover slips, sounds, Mc and Mac, and full names', async (t) => {
  const more = [
    'Thompson',
    'MacLeod',
    'Schneider',
    'Phillips',
    ...[...'bcdfgk'].map((c) => `${c}arter`),
  ];
  const { search } = await directoryOf(t, [...cases.members, ...more]);
  for (const [query, name] of [
    ['Garding', 'Harding'],
    ['Hrdnig', 'Harding'],
    ['Tomsen', 'Thompson'],
    ['Filips', 'Phillips'],
    ['Mcleod', 'MacLeod'],
    ['Snyder', 'Schneider'],
    ['Lindkv', 'Lindqvist'],
    ['Harding, Sam', 'Harding'],
    ['Alex Hardnig', 'Harding'],
    ['Anna van der Berg', 'van der Berg'],
    ['Иваноф', 'Иванов'],
  ]) {
    assert.ok((await search(query)).suggestions.includes(name), query);
  }
  assert.equal((await search('xarter')).suggestions.length, 5);
  for (const query of ['Hart', 'qqqqqq', '--'])
    assert.deepEqual((await search(query)).suggestions, []);
});

test('a name with the punctuation of JSON comes back as it is, with each search’s own highlight', async (t) => {
  const name = 'Hart "}], \\ {';
  const { viewer } = await directoryOf(t, [name]);
  for (const typed of ['hart', 'ha']) {
    const { items } = await viewer.read(path(typed));
    assert.deepEqual(items.find(({ last_name }) => last_name === name).matched, [0, typed.length]);
  }
});
