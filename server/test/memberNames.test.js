// The names, couples and towns of a real member list, from the file to the search.
import assert from 'node:assert/strict';
import test from 'node:test';
import Papa from 'papaparse';
import { fullName } from '#rules';
import { clientFor, clubFor, joinRequest, PASSWORD, readCase } from './support/index.js';

const CASES = JSON.parse(readCase('member-names.json'));

const listingClub = async (t) => {
  const club = await clubFor(t, { onDisk: true });
  const viewer = await club.addMember();
  const search = (query) => viewer.read(`/directory?${new URLSearchParams(query)}`);
  return {
    ...club,
    search,
    finds: async (query, id) => (await search(query)).items.some((one) => one.id === id),
    load: async (rows, query = 'skip_bad=true') =>
      (
        await club.office.post(
          `/admin/invitations/import?${query}`,
          Buffer.from(Papa.unparse(rows)),
        )
      ).body,
    async accept({ code, first_name, last_name, vins }, more) {
      const request = {
        first_name,
        last_name,
        vins,
        password: PASSWORD,
        invitation: code,
        ...more,
      };
      return (await club.visitor.post('/members/join-requests', request)).body;
    },
  };
};

test('each whole name is found by its last name and as a whole, and by nothing else', async (t) => {
  const { load, accept, finds } = await listingClub(t);
  const { invitations, bad, people } = await load([
    ['Name', 'Car'],
    ...CASES.whole_names.map(({ cell }, at) => [cell, at + 1]),
  ]);
  const loginIds = [];
  for (const [at, { cell, asked, found_by, not_found_by }] of CASES.whole_names.entries()) {
    const invitation = invitations.find(({ vins }) => vins[0] === at + 1);
    assert.deepEqual(
      [!invitation, bad.some(({ line }) => line === at + 2)],
      [!!asked, !!asked],
      cell,
    );
    if (asked) continue;
    const { member_id, login_id } = await accept(invitation);
    loginIds.push(login_id);
    for (const last_name of [...found_by, fullName(invitation), ...not_found_by]) {
      assert.equal(
        await finds({ last_name }, member_id),
        !not_found_by.includes(last_name),
        `${cell}: ${last_name}`,
      );
    }
  }
  assert.match(loginIds[0], /^brandt\d+$/);
  assert.deepEqual(
    people.slice(0, 4).map((one) => [fullName(one), one.unsure]),
    [
      ['Jean Dupont', true],
      ['Kim Abbott & Jo Zeller', true],
      ['Walt Brandt Jr.', false],
      ['Walt Kerr Jr.', false],
    ],
  );
});

test('other ways to write a name are split, or asked about', async (t) => {
  const { load } = await listingClub(t);
  const SPLITS = {
    'Brandt Jr., Walt': 'Walt|Brandt Jr.',
    'Hale, Mr and Mrs Tom': 'Tom|Hale',
    'Prof. Dr. Eva von Lang PhD': 'Eva|von Lang',
    'Jean-Luc LE GOFF': 'Jean-Luc|Le Goff',
    'MCDONALD, AJ': 'AJ|McDonald',
    'AJ Foyt': 'AJ|Foyt',
    'Robert (Bob) Smith': 'Robert (Bob)|Smith',
    'Tom Hale and Sue': 'Tom & Sue|Hale',
    'Mary Ben Ng': 'Mary Ben|Ng',
    'Al Finch †': undefined,
    'Al Finch (moved away)': undefined,
    'Dr. Lang': undefined,
  };
  const cells = Object.keys(SPLITS);
  const { people } = await load([['Name', 'Car'], ...cells.map((cell, at) => [cell, at + 1])]);
  const split = (at) =>
    people
      .filter(({ line }) => line === at + 2)
      .map((one) => `${one.first_name}|${one.last_name}`)[0];
  assert.deepEqual(Object.fromEntries(cells.map((cell, at) => [cell, split(at)])), SPLITS);
});

test('Nan, Na, Null and None are last names, and "n/a" is none', async (t) => {
  const { load } = await listingClub(t);
  const names = [...CASES.real_last_names, 'n/a'];
  const { people } = await load([
    ['First', 'Last', 'Car'],
    ...names.map((name, at) => ['Dr. Jo', name, at + 1]),
  ]);
  assert.deepEqual(
    people.map(fullName),
    CASES.real_last_names.map((name) => `Jo ${name}`),
  );
});

test('a couple is found by either name, with the match picked out', async (t) => {
  const { visitor, office, search } = await listingClub(t);
  const typed = joinRequest({ first_name: 'Kim & Jo', last_name: 'Abbott & Zeller' });
  await office.post(
    `/admin/members/${(await visitor.post('/members/join-requests', typed)).body.member_id}/verify`,
  );
  const picked = async (last_name) => {
    const [{ matched = [0, 0], matched_first = [0, 0], ...row }] = (await search({ last_name }))
      .items;
    assert.equal(fullName(row), 'Kim Abbott & Jo Zeller');
    return `${row.first_name.slice(...matched_first)}|${row.last_name.slice(...matched)}`;
  };
  assert.deepEqual(await Promise.all(['abb', 'Kim Abbott', 'zell', 'Jo Zeller'].map(picked)), [
    'Abb|',
    'Kim Abbott|',
    '|Zell',
    'Jo|Zeller',
  ]);
  assert.deepEqual((await search({ last_name: 'Abbot1' })).suggestions, ['Abbott']);
});

test('a couple with an address each shares one invitation, which brings what the club knows', async (t) => {
  const { load, accept, visitor, address, db } = await listingClub(t);
  const { invitations, bad } = await load([
    ['First name', 'Surname', 'E-mail', 'Phone', 'Town', 'Chapter', 'Car'],
    ['Kim', 'Lee', 'kim@example.org', '0113 496 0100', 'Leeds', '', 5],
    ['Jo', 'Lee', 'jo@example.org', '', 'Leeds', 'North', 5],
  ]);
  const [{ code, email, second_email }] = invitations;
  assert.deepEqual(
    [invitations.map(fullName), email, second_email, bad],
    [['Kim & Jo Lee'], 'kim@example.org', 'jo@example.org', []],
  );
  assert.equal((await visitor.post('/invitations/lookup', { code })).body.club, 'North');

  const { login_id } = await accept(invitations[0], { city: '' });
  const { access_token } = (await visitor.post('/auth/login', { login_id, password: PASSWORD }))
    .body;
  const me = await clientFor(address, access_token).read('/me');
  assert.deepEqual(
    [me.email, me.phone, me.city, me.club, me.released],
    [null, '0113 496 0100', null, 'North', []],
  );
  assert.deepEqual(await db('invitations').pluck('phone'), [null]);
});

test('only an invitation lets the address be left out', async (t) => {
  const { visitor } = await listingClub(t);
  const join = (more) =>
    visitor.post('/members/join-requests', joinRequest({ email: undefined, ...more }));
  assert.deepEqual((await join()).body.error.fields, { email: 'required' });
  assert.equal((await join({ invitation: 'WRONG' })).code, 'wrong_code');
});

test('a released town is found as people type it, and offered for a name that finds nobody', async (t) => {
  const { addMember, finds, search } = await listingClub(t);
  for (const { released: city, found_by, not_found_by = [] } of CASES.lives_in) {
    const { id } = await addMember({ city, released: ['city'] });
    await addMember({ city });
    for (const lives_in of [...found_by, city, ...not_found_by]) {
      assert.equal(await finds({ lives_in }, id), !not_found_by.includes(lives_in), lives_in);
    }
    assert.equal((await search({ last_name: found_by[0] })).town_total, 1);
  }
});
