// A whole club moves in: 800 lines of every kind, from the file to the directory.
import { readFileSync } from 'node:fs';
import { faker } from '@faker-js/faker/locale/en';
import Papa from 'papaparse';
import { PASSWORD, readAll } from '../server/test/support/index.js';
import { button, expect, field, inspect, openOffice, row, test, text } from './support.js';

test.use({ onDisk: true, environment: { JOIN_LIMIT: '1000', DIRECTORY_LIMIT: '100000' } });

/** Each gives the cells of its lines, and the people who must be found, from two made-up people. */
const KINDS = [
  (a) => [[`${a.first} ${a.last}`], [a]],
  (a) => [[`${a.first} ${a.last} Jr.`], [a]],
  (a) => [[`${a.last}, ${a.first}, Jr.`], [a]],
  (a) => [[`Dr. ${a.first} ${a.last}, MD`], [a]],
  (a) => [[`${a.last.toUpperCase()} ${a.first}`], [a]],
  (a) => [[`Mr & Mrs ${a.first} St. ${a.last}`], [{ ...a, last: `St. ${a.last}` }]],
  (a) => [[`${a.first} Null`], [{ ...a, last: 'Null' }]],
  (a) => [[`${a.first} ${a.last} (deceased)`], []],
  (a, b) => [[`${a.first} ${a.last} & ${b.first} ${b.last}`], [a, b]],
  (a, b) => [[a, b].map(({ first }) => `${first} ${a.last}`), [a, { ...b, last: a.last }]],
];

const makeList = () => {
  faker.seed(1981);
  const person = () => ({ first: faker.person.firstName(), last: faker.person.lastName() });
  const [lines, sought] = [[['Name', 'E-mail', 'Phone', 'Town', 'Car']], []];
  for (let car = 11_000; lines.length <= 800; car++) {
    const [cells, people] = KINDS[car % KINDS.length](person(), person());
    const email = (at) => (car % 7 ? `owner${car}-${at}@example.org` : '');
    lines.push(...cells.map((cell, at) => [cell, email(at), '\u202d555 0100\u202c', 'Leeds', car]));
    sought.push(...people.map((one) => ({ ...one, car })));
  }
  return { buffer: Buffer.from(Papa.unparse(lines)), sought };
};

test('each person on a list of 800 gets in, and is found by last name and whole name', async ({
  open,
  club,
}) => {
  // Hundreds of people join, and each one's password is hashed.
  test.slow();
  const { buffer, sought } = makeList();
  const office = await openOffice(open, club, 'invitations');
  await office
    .getByLabel('Choose a file')
    .setInputFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
  await office.getByLabel('Leave out the cells').check();
  const invite = button(office, /^Invite \d+ owners/);
  await expect(row(office.getByRole('region', { name: 'To invite' }), /./).nth(1)).toContainText(
    'Check the name',
  );
  const [download] = await Promise.all([office.waitForEvent('download'), invite.click()]);
  await expect(office.getByLabel('A letter to go with the file')).toHaveValue(
    /Dear {{first_name}}/,
  );
  await expect(button(office, /^Print \d+ letters/)).toBeVisible();
  const { data: letters } = Papa.parse(readFileSync(await download.path(), 'utf8').trim(), {
    header: true,
  });
  await office.emulateMedia({ media: 'print' });
  await expect(office.getByRole('article')).toHaveCount(
    letters.filter(({ email }) => !email).length,
  );
  await expect(office.getByRole('navigation')).toBeHidden();
  await office.close();

  const byCode = new Map(letters.map((letter) => [letter.code, letter]));
  expect(letters.length).toBeGreaterThan(byCode.size);
  for (const { first_name, last_name, email, cars, code } of byCode.values()) {
    const request = {
      first_name,
      last_name,
      email,
      vins: [cars],
      password: PASSWORD,
      invitation: code,
    };
    expect((await club.visitor.post('/members/join-requests', request)).body.status).toBe(
      'verified',
    );
  }
  const missed = [];
  for (const { first, last, car } of sought) {
    for (const name of [last, `${first} ${last}`]) {
      const found = await readAll(club.sam, `/directory?last_name=${encodeURIComponent(name)}`);
      if (!found.some(({ vins }) => vins.includes(car))) missed.push(name);
    }
  }
  expect(missed).toEqual([]);

  const partner = sought.find(({ car }) => car % KINDS.length === 8);
  await club.alex.patch('/me/released', { release: ['city'] });
  const page = await open(club, '/owners', { member: club.sam });
  await field(page, 'Last name or vehicle number').fill(`${partner.first} ${partner.last}`);
  await expect(page.getByTestId('matched')).toHaveText(`${partner.first} ${partner.last}`);
  await inspect(page, 'directory-couple');
  await field(page, 'Last name or vehicle number').fill('Austin, TX');
  await button(page, 'Show 1 member who lives in Austin, TX').waitFor();
  await inspect(page, 'directory-town-offer');
  await button(page, /^Show 1 member/).click();
  await expect(text(page, 'Alex Harper')).toBeVisible();
});
