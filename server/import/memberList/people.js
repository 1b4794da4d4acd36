// From the rows of a club's member list to the people in it, each with all their cars.
import * as rules from '#rules';
import { fold } from '../../search/fold.js';
import { nameKey } from '../../services/people.js';
import { BadCell, checked, isLost, readRows } from '../reading/rows.js';

const CAR_COLUMNS = ['vins', 'second_car', 'third_car'];

export const MEMBER_LIST_LAYOUT = {
  fields: ['first_name', 'last_name', 'name', 'email', ...CAR_COLUMNS],
  // Not "No." or "Number": in a member list those are the membership's.
  headings: {
    first_name: 'first, first names, given name, forename, christian name, vorname, prénom',
    last_name: 'last, surname, family name, nachname, familienname, nom de famille',
    name: 'full name, member, member name, owner, owner name, nom, mitglied',
    email: 'e-mail address, mail, e-mail-adresse, courriel, adresse e-mail',
    vins: 'vin, vin 1, vin number, vin numbers, vin no, vin #, full vin, car, cars, car 1, car number, car numbers, car no, car #, vehicle, vehicles, vehicle number, chassis, chassis number, chassis no, fin, fahrzeug, fahrzeuge, fahrgestellnummer, voiture, voitures',
    second_car: 'vin 2, car 2, vehicle 2',
    third_car: 'vin 3, car 3, vehicle 3',
  },
  keys: ['vins'],
  keyName: 'cars',
  settle({ fields }, chosen) {
    // Beside a first name, "Name" is the last.
    const isLast = (field, at) =>
      field === 'name' &&
      !chosen.has(at) &&
      fields.includes('first_name') &&
      !fields.includes('last_name');
    const settled = fields.map((field, at) => (isLast(field, at) ? 'last_name' : field));
    const named =
      settled.includes('name') || ['first_name', 'last_name'].every((one) => settled.includes(one));
    return {
      fields: settled,
      question: named
        ? undefined
        : 'Choose the columns of first and last names, or one of whole names.',
    };
  },
};

const readName = (text) => checked(rules.checkName, text);

/** "Harper, Alex" or "Alex Harper". A particle, as in "Anna van der Berg", starts the last name. */
const readWholeName = (text) => {
  const [last, ...first] = readName(text).split(/\s*,\s*/);
  const words = text.split(/\s+/);
  const particle = words.findIndex(
    (word, at) => at > 0 && /^(van|von|de[lnr]?|d[aiu]|l[ae]|te[nr]?|zu)$/i.test(word),
  );
  const at = particle > 0 ? particle : words.length - 1;
  const parts =
    first.length > 0
      ? [first.join(' '), last]
      : [words.slice(0, at).join(' '), words.slice(at).join(' ')];
  if (!parts.every(Boolean)) throw new BadCell('needs a first and a last name');
  return { first_name: parts[0], last_name: parts[1] };
};

// The first, where a cell has several, or has it as "Alex <alex@example.org>".
const readEmail = (text) =>
  checked(rules.checkEmail, text.match(/(?:^|[\s<:])([^\s<>:;,/@]+@[^\s<>;,/]+)/)?.[1] ?? text);

const readCars = (text) =>
  rules.readNumbers(checked(rules.checkNumbers, text.replace(/^(\d+)[.,]00?$/, '$1')));

const READERS = {
  first_name: readName,
  last_name: readName,
  name: readWholeName,
  email: readEmail,
  ...Object.fromEntries(CAR_COLUMNS.map((column) => [column, readCars])),
};

const readPerson = (row) => {
  const { values, problems } = row;
  // Only the address can be left out. Anything else is who is vouched for, or for what.
  for (const problem of problems) if (problem.field !== 'email') delete problem.field;
  const { first_name, last_name, email = null } = { ...values.name, ...values };
  if (!isLost(row) && !(first_name && last_name)) {
    problems.push({ cause: 'it needs a first and a last name, also for an owner’s further car' });
  }
  const vins = CAR_COLUMNS.flatMap((column) => values[column] ?? []);
  return isLost(row) ? [] : { first_name, last_name, email, vins, rows: [row] };
};

/** Without an address, only a row right below that contradicts nothing is the same person's. */
const continues = (table, person, above) =>
  above &&
  !person.email &&
  nameKey(person) === nameKey(above) &&
  person.rows[0].line === above.rows.at(-1).line + 1 &&
  person.rows[0].cells.every(
    (cell, at) => table.fields[at] || !cell.trim() || cell === above.rows[0].cells[at],
  );

const absorb = (person, other) => {
  person.vins.push(...other.vins);
  person.rows.push(...other.rows);
};

const joinRows = (table, rowPeople) => {
  const people = new Map();
  let above;
  for (const person of rowPeople) {
    const key = person.email ? `${nameKey(person)} ${person.email.toLowerCase()}` : person;
    const same = continues(table, person, above) ? above : people.get(key);
    if (same) absorb(same, person);
    else people.set(key, person);
    above = same ?? person;
  }
  return [...people.values()];
};

/** A car has one listed owner, so two who share it and an address share a listing. */
const joinCouples = (people) => {
  const byCarAndAddress = new Map();
  return people.filter((person) => {
    const keys = person.email
      ? person.vins.map((number) => `${number} ${person.email.toLowerCase()}`)
      : [];
    const partner = keys.map((key) => byCarAndAddress.get(key)).find(Boolean);
    if (partner) {
      const sameLastName = fold(partner.last_name) === fold(person.last_name);
      partner.first_name = `${sameLastName ? partner.first_name : rules.fullName(partner)} & ${person.first_name}`;
      partner.last_name = person.last_name;
      absorb(partner, person);
    }
    for (const key of keys) byCarAndAddress.set(key, partner ?? person);
    return !partner;
  });
};

/** Neither of two people who are given one car can be vouched for. */
const refuseUnclear = (people) => {
  const owners = new Map();
  for (const person of people) {
    person.vins = [...new Set(person.vins)].sort((a, b) => a - b);
    for (const number of person.vins)
      owners.set(number, [...(owners.get(number) ?? []).slice(0, 1), person]);
  }
  return people.filter((person) => {
    const shared = person.vins.find((number) => owners.get(number).length > 1);
    const rival = shared && owners.get(shared).find((other) => other !== person);
    const cause =
      (rival &&
        `No. ${shared} is also given to ${rules.fullName(rival)} on line ${rival.rows[0].line}`) ||
      (person.vins.length > rules.LIMITS.vinsPerMember && 'it gives one person too many cars') ||
      (rules.checkName(person.first_name) && 'too many people share this address and car');
    if (cause) for (const { problems } of person.rows) problems.push({ cause });
    return !cause;
  });
};

/** Gives `{people, rows}`. The rows hold the problems. */
export const readPeople = (table) => {
  const rows = table.question ? [] : readRows(table, READERS);
  const people = refuseUnclear(joinCouples(joinRows(table, rows.flatMap(readPerson))));
  return { rows, people: people.map(({ rows: [{ line }], ...person }) => ({ ...person, line })) };
};
