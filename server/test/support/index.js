import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { temporaryFolder } from './command.js';
import { PASSWORD, startStandIn } from './standIn.js';

export * from './client.js';
export * from './command.js';
export * from './standIn.js';

fc.configureGlobal({ seed: 1981 });

export const casePath = (name) => fileURLToPath(new URL(`../cases/${name}`, import.meta.url));
export const readCase = (name) => readFileSync(casePath(name));

/** A club with an administrator, stopped when the test ends. */
export const clubFor = async (t, { onDisk, ...environment } = {}) => {
  const file = onDisk && join(temporaryFolder(), 'club.sqlite');
  const standIn = await startStandIn({ file, environment });
  t.after(standIn.stop);
  return { ...standIn, office: await standIn.addAdministrator() };
};

export const joinRequest = (details) => ({
  first_name: 'Robin',
  last_name: 'Novak',
  vins: [4300],
  email: 'robin@example.org',
  password: PASSWORD,
  ...details,
});

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, at) => make(at)));

/** How many answers had each status. */
export const tally = (answers) =>
  answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

/** Follows `next` to the end of a list. */
export const readAll = async (client, path) => {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.read(`${path}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
};

/** Every stored value that fits `pattern`, as "table.column: value". */
export const placesHolding = async (db, pattern) => {
  const places = [];
  for (const table of await db('sqlite_master').where({ type: 'table' }).pluck('name')) {
    for (const [column, value] of (await db(table)).flatMap(Object.entries)) {
      if (pattern.test(value)) places.push(`${table}.${column}: ${value}`);
    }
  }
  return places;
};
