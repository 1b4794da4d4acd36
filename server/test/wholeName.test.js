import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { Listing, NameIndex } from '../search/nameIndex.js';
import { clubFor, readAll } from './support/index.js';

const path = (query) => `/directory?last_name=${encodeURIComponent(query)}`;

/** `people` are written "first/last". */
const directoryOf = async (t, people) => {
  const { addMember, addMembers } = await clubFor(t, { DIRECTORY_LIMIT: '1000000' });
  await addMembers(
    people
      .map((one) => one.split('/'))
      .map(([first_name, last_name]) => ({ first_name, last_name })),
  );
  return addMember({ first_name: 'Zz', last_name: 'Zzyzx' });
};

const marked = (name, [start, end] = []) =>
  end ? `${name.slice(0, start)}[${name.slice(start, end)}]${name.slice(end)}` : name;
const shown = ({ first_name, last_name, matched, matched_first }) =>
  `${marked(first_name, matched_first)} ${marked(last_name, matched)}`;

test('a whole name finds its member, with the letters it highlights', async (t) => {
  const viewer = await directoryOf(t, [
    ...['Alex/Harding', 'Sam/Harding', 'Anna Maria/van der Berg', 'Jean-Pierre/García López'],
    ...['Jürgen/Müller', 'Olivia/Conway', "Maryann/O'Connor", 'Ian/McDonald', '伟明/王'],
  ]);
  for (const [query, ...found] of [
    ['Alex Harding', '[Alex] [Harding]'],
    ['Harding, Alex', '[Alex] [Harding]'],
    ['harding alex', '[Alex] [Harding]'],
    ['A. Harding', '[A]lex [Harding]'],
    ['A.Harding', '[A]lex [Harding]'],
    ['alex hard', '[Alex] [Hard]ing'],
    ['Anna van der Berg', '[Anna] Maria [van der Berg]'],
    ['van der Berg, Anna Maria', '[Anna Maria] [van der Berg]'],
    ['Berg, Anna van der', '[Anna] Maria [van der Berg]'],
    ['A. M. v. d. Berg', '[Anna M]aria [van der Berg]'],
    ['maria berg', 'Anna [Maria] van der [Berg]'],
    ['annamaria vanderb', '[Anna Maria] [van der B]erg'],
    ['J-P Lopez', '[Jean-P]ierre García [López]'],
    ['gar lop jean', '[Jean]-Pierre [García Lóp]ez'],
    ['juergen muel', '[Jürgen] [Mül]ler'],
    ['Mary Ann O’Con', "[Maryann] [O'Con]nor"],
    ['Ian Mc Donald', '[Ian] [McDonald]'],
    ['王伟', '[伟]明 [王]'],
    ["O'Con", "Maryann [O'Con]nor"],
    ['O Con', "Maryann [O'Con]nor", '[O]livia [Con]way'],
    ...['Alex', 'Anna Maria', 'Jean-Pierre', '伟明'].map((firstNameAlone) => [firstNameAlone]),
    ...[
      'Ian Harding',
      'Alex Sam Harding',
      'Alex Alex Harding',
      'Harding Harding',
      'lex Harding',
    ].map((misfit) => [misfit]),
  ]) {
    const { items, total } = await viewer.read(path(query));
    assert.deepEqual([items.map(shown), total], [found, found.length], query);
  }
  assert.equal((await viewer.read(path('Ian Harding'))).suggestions[0], 'Harding');
  assert.deepEqual((await viewer.read(path('Alex Harding'))).suggestions, []);
});

test('last names come first, then whole names in the same ranks, over any number of pages', async (t) => {
  const order = ['Zoe/St. John', 'Zoe/de St John', 'Stan/John', 'John/Stone', 'Stan/Aa-John'];
  const viewer = await directoryOf(t, Array(12).fill(order.toReversed()).flat());
  assert.deepEqual(
    (await readAll(viewer, path('st john'))).map((one) => `${one.first_name}/${one.last_name}`),
    order.flatMap((one) => Array(12).fill(one)),
  );
});

// The rule, written the slow way over plain strings.
const spellings = ([letter, ...rest]) => {
  if (!letter) return [''];
  const ways = { ü: ['u', 'ue'], é: ['e'] }[letter] ?? [letter];
  return ways.flatMap((way) => spellings(rest).map((more) => way + more));
};
const partsOf = (text) => text.split(/[ ,.'-]+/).filter(Boolean);
const begins = (typed, parts) =>
  spellings(typed.join('')).some((start) =>
    spellings(parts.join('')).some((whole) => whole.startsWith(start)),
  );

/** Some of the words, joined, begin some stretch of the parts; the other words fit what is left. */
const fits = (words, parts) =>
  words.length === 0 ||
  words.some((_, taken) =>
    parts.some((_, from) =>
      parts.some(
        (_, to) =>
          begins(words.slice(0, taken + 1), parts.slice(from, to + 1)) &&
          fits(words.slice(taken + 1), parts.slice(to + 1)),
      ),
    ),
  );

const slowRule = (words, { first_name, last_name }) => {
  const [first, last] = [first_name, last_name].map(partsOf);
  const typed = (some) => some.flatMap(partsOf);
  if (last.some((_, at) => begins(typed(words), last.slice(at)))) return 'last name';
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= words.length; to++) {
      const others = [...words.slice(to), ...words.slice(0, from)];
      if (
        others.length > 0 &&
        fits(typed(words.slice(from, to)), first) &&
        fits(typed(others), last)
      )
        return 'whole name';
    }
  }
  return undefined;
};

test('the index finds whom the slow rule finds', () => {
  const text = (parts, most, separators) =>
    fc
      .tuple(
        fc.array(fc.constantFrom(...parts), { minLength: 1, maxLength: most }),
        fc.constantFrom(...separators),
      )
      .map(([chosen, separator]) => chosen.join(separator));
  const name = text(['an', 'anna', 'na', 'bü', 'bue', 'bun', 'é', 'ben'], 3, [' ', '-', "'"]);
  const word = text(['a', 'an', 'anna', 'n', 'b', 'bü', 'bu', 'bue', 'e', 'ben'], 2, ['-', "'"]);
  const seen = { 'last name': 0, 'whole name': 0 };
  fc.assert(
    fc.property(
      fc.array(fc.record({ first_name: name, last_name: name }), { minLength: 15, maxLength: 30 }),
      fc.array(word, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(' ', ', ', '.'),
      (people, words, separator) => {
        const listings = people.map((person, at) => new Listing({ ...person, id: `${at}` }));
        const matches = new NameIndex(listings).match(words.join(separator));
        for (const listing of listings) {
          const expected = slowRule(words, listing.row);
          assert.deepEqual(
            matches
              .filter((match) => match.listing === listing)
              .map(({ first }) => (first ? 'whole name' : 'last name')),
            expected ? [expected] : [],
            JSON.stringify(listing.row),
          );
          if (expected) seen[expected]++;
        }
      },
    ),
    { numRuns: 500 },
  );
  assert.ok(seen['last name'] > 300 && seen['whole name'] > 300, JSON.stringify(seen));
});
