import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import writeXlsx from 'write-excel-file/node';
import { fullName } from '#rules';
import { MEMBER_LIST_LAYOUT, readPeople } from '../import/memberList/people.js';
import { listBadLines } from '../import/reading/rows.js';
import { readSheets } from '../import/reading/sheets.js';
import { findTable } from '../import/reading/table.js';
import { clubFor, joinRequest, readCase } from './support/index.js';

const LIST = readCase('member-list.csv');
const brief = (person) => `${fullName(person)}|${person.email ?? ''}|${person.vins}`;

const read = async (text) => {
  const table = findTable((await readSheets(Buffer.from(text))).sheets, MEMBER_LIST_LAYOUT);
  const { people, rows } = readPeople(table);
  return { people, bad: listBadLines(rows), question: table.question };
};

for (const [format, bytes] of [
  ['CSV', () => LIST],
  ['XLSX', () => writeXlsx(Papa.parse(String(LIST)).data).toBuffer()],
]) {
  test(`a member list in ${format} is previewed, invited, and invites nobody twice`, async (t) => {
    const { office, visitor, addMember, db } = await clubFor(t, { onDisk: true });
    await addMember({ first_name: 'Alex', last_name: 'Harper', vins: [525] });
    const load = async (query = '') =>
      (await office.post(`/admin/invitations/import${query}`, await bytes())).body;
    const preview = await load('?dry_run=true');
    assert.deepEqual([preview.invitations, await db('invitations')], [[], []]);
    assert.deepEqual(
      preview.skipped.map(({ reason }) => reason),
      ['Is a member', 'Has no car'],
    );

    const { invitations } = await load(`?plan=${preview.plan}`);
    assert.deepEqual(invitations.map(brief), [
      'Robin Novak|robin@example.org|77,4300',
      'Billie Quist|billie@example.org|12,10235',
      'Kim & Jo Müller|mueller@example.org|600',
      'Anna Berg|berg@example.org|701',
      'Lars Berg|berg@example.org|702',
      'Olive =Offline||803',
    ]);
    const request = joinRequest({ first_name: 'Rob', invitation: invitations[0].code });
    assert.equal((await visitor.post('/members/join-requests', request)).body.status, 'verified');
    await office.post(`/admin/invitations/${invitations[1].id}/revoke`);
    assert.deepEqual((await load()).counts, { invited: 0, skipped: 8, bad: 0 });
    // The way to the links after a lost answer.
    const ids = (list) => list.map(({ id }) => id);
    assert.deepEqual(ids((await load('?reissue=true')).invitations), ids(invitations.slice(2)));
    assert.equal(
      (await office.post(`/admin/invitations/import?plan=${preview.plan}`, await bytes())).code,
      'edit_conflict',
    );
  });
}

test('a bad line stops the list, unless the administrator leaves it out', async (t) => {
  const { office } = await clubFor(t, { onDisk: true });
  const list = Buffer.from(
    [
      'Name;Email;VIN',
      'Ann Ash;no address;1',
      'Bo Birch;b@example.org;12,345',
      'Cy Cedar;c@example.org;5',
      'Di Dale;d@example.org;5',
      ';;6',
      'Ed Elm;e@example.org;1981 DMC-12',
    ].join('\n'),
  );
  const { body: refused } = await office.post('/admin/invitations/import', list);
  assert.deepEqual(
    [refused.saved, refused.bad.map(({ line }) => line)],
    [false, [2, 3, 4, 5, 6, 7]],
  );
  assert.match(refused.bad[2].cause, /No. 5 is also given to Di Dale on line 5/);
  const { body } = await office.post('/admin/invitations/import?skip_bad=true', list);
  assert.deepEqual(body.invitations.map(brief), ['Ann Ash||1']);
});

test('names are read from one column or two, and a membership number is never a car', async () => {
  const names = async (text) =>
    (await read(text)).people.map(({ first_name, last_name }) => [first_name, last_name]);
  assert.deepEqual(await names('Name,Car\n"Harper, Alex",1\nAnna van der Berg,2\nMary Ann Lee,3'), [
    ['Alex', 'Harper'],
    ['Anna', 'van der Berg'],
    ['Mary Ann', 'Lee'],
  ]);
  assert.deepEqual(await names('Vorname;Name;Fahrzeug\nKim;Härtel;3127'), [['Kim', 'Härtel']]);
  assert.match(
    (await read('No.,Name,E-mail\n1,Alex Harper,a@example.org')).question,
    /No column is taken for the cars/,
  );
});

test('two people with one name and no address are not made one', async () => {
  const cars = async (rows) =>
    (await read(`Name,Email,Town,Car 1,Car 2\n${rows}`)).people.map(({ vins }) => vins);
  assert.deepEqual(await cars('Jo Smith,jo@example.org,Cork,1,2\nJo Smith,,,3,'), [[1, 2, 3]]);
  assert.deepEqual(await cars('Jo Smith,jo@example.org,Cork,1,\nJo Smith,,Leeds,3,'), [[1], [3]]);
});

test('however an owner’s cars are spread over cells and rows, each gets exactly theirs', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(4), fc.integer({ min: 1, max: 3 })), { minLength: 1 }),
      async (lines) => {
        let next = 1;
        const expected = new Map();
        const rows = lines.map(([owner, count]) => {
          const vins = Array.from({ length: count }, () => next++);
          const email = `owner${owner}@example.org`;
          expected.set(email, [...(expected.get(email) ?? []), ...vins]);
          return ['Jo', 'Smith', email, vins.join(', ')];
        });
        const { people, bad } = await read(
          Papa.unparse([['First', 'Last', 'Mail', 'Cars'], ...rows]),
        );
        assert.deepEqual(
          [new Map(people.map(({ email, vins }) => [email, vins])), bad],
          [expected, []],
        );
      },
    ),
    { numRuns: 30 },
  ));
