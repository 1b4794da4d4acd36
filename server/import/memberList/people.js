// From the rows of a club's member list to the people in it, each with all their cars.
import * as rules from '#rules';
import { fold } from '../../search/fold.js';
import { arrangeCouple, nameOfCouple } from '../../search/names.js';
import { nameKey } from '../../services/people.js';
import { checked, isLost, readRows } from '../reading/rows.js';
import { readFirstName, readLastName, readWholeName } from './names.js';

const CAR_COLUMNS = ['vins', 'second_car', 'third_car'];

export const MEMBER_LIST_LAYOUT = {
  fields: ['first_name', 'last_name', 'name', 'email', ...rules.KNOWN_FIELDS, ...CAR_COLUMNS],
  // Not "No." or "Number": in a member list those are the membership's.
  headings: {
    first_name: 'first, first names, given name, forename, christian name, vorname, prénom',
    last_name: 'last, surname, family name, nachname, familienname, nom de famille',
    name: 'full name, member, member name, owner, owner name, nom, mitglied',
    email: 'e-mail address, mail, e-mail-adresse, courriel, adresse e-mail',
    phone: 'phone number, telephone, tel, telefon, téléphone',
    city: 'town, city/town, stadt, ort, wohnort, ville',
    club: 'chapter, local club, verein, section',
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

// Takes the first address in a cell, which may have several, or read "Alex <alex@example.org>".
const readEmail = (text) =>
  checked(rules.checkEmail, text.match(/(?:^|[\s<:])([^\s<>:;,/@]+@[^\s<>;,/]+)/)?.[1] ?? text);

const readCars = (text) =>
  rules.readNumbers(checked(rules.checkNumbers, text.replace(/^(\d+)[.,]00?$/, '$1')));

// These are people's names, and not only ways to write that something is not known.
const takingNames = (read) =>
  Object.assign((text) => read(text), { literal: /^(Nan?|None|Null)$/ });

const OPTIONAL = ['email', ...rules.KNOWN_FIELDS];

const READERS = {
  first_name: takingNames(readFirstName),
  last_name: takingNames(readLastName),
  name: readWholeName,
  email: readEmail,
  ...Object.fromEntries(
    rules.KNOWN_FIELDS.map((field) => [field, (text) => checked(rules.CONTACT[field].check, text)]),
  ),
  ...Object.fromEntries(CAR_COLUMNS.map((column) => [column, readCars])),
};

const readPerson = (row) => {
  const { values, problems } = row;
  // A bad contact detail can be left out. A bad name or car spoils the row, since those are vouched
  // for.
  for (const problem of problems) if (!OPTIONAL.includes(problem.field)) delete problem.field;
  const { first_name, last_name, unsure = false } = { ...values.name, ...values };
  if (!isLost(row) && !(first_name && last_name)) {
    problems.push({ cause: 'it needs a first and a last name, also for an owner’s further car' });
  }
  if (isLost(row)) return [];
  return {
    ...arrangeCouple({ first_name, last_name }),
    ...Object.fromEntries(OPTIONAL.map((field) => [field, values[field] ?? null])),
    second_email: null,
    vins: CAR_COLUMNS.flatMap((column) => values[column] ?? []),
    unsure,
    rows: [row],
  };
};

/**
 * A row with no address continues the one above if it has the same name and contradicts nothing.
 */
const continues = (table, person, above) =>
  above &&
  !person.email &&
  nameKey(person) === nameKey(above) &&
  person.rows[0].line === above.rows.at(-1).line + 1 &&
  person.rows[0].cells.every(
    (cell, at) =>
      CAR_COLUMNS.includes(table.fields[at]) ||
      !cell ||
      fold(cell) === fold(above.rows[0].cells[at] ?? ''),
  );

const absorb = (person, other) => {
  for (const list of ['vins', 'rows']) for (const one of other[list]) person[list].push(one);
  for (const field of OPTIONAL) person[field] ??= other[field];
  if (other.email && other.email.toLowerCase() !== person.email.toLowerCase())
    person.second_email ??= other.email;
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

/**
 * A car has one listed owner, so two who share it, and an address or a last name, share a listing.
 */
const joinCouples = (people) => {
  const byCarAndTie = new Map();
  return people.filter((person) => {
    const ties = [person.email?.toLowerCase(), fold(person.last_name)].filter(Boolean);
    const keys = person.vins.flatMap((number) => ties.map((tie) => `${number} ${tie}`));
    const partner = keys.map((key) => byCarAndTie.get(key)).find((one) => one && !one.isCouple);
    if (partner) {
      const isCouple = nameKey(partner) !== nameKey(person);
      // With an address each, they could also be a seller and a buyer from one family.
      partner.unsure ||= isCouple && partner.email !== person.email;
      if (isCouple) Object.assign(partner, nameOfCouple(partner, person), { isCouple });
      absorb(partner, person);
    }
    for (const key of keys) byCarAndTie.set(key, partner ?? person);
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
      (rules.checkName(person.first_name) && 'the couple’s names are too long together');
    if (cause) for (const { problems } of person.rows) problems.push({ cause });
    return !cause;
  });
};

/** Gives `{people, rows}`. The rows hold the problems. */
export const readPeople = (table) => {
  const rows = readRows(table, READERS);
  const people = refuseUnclear(joinCouples(joinRows(table, rows.flatMap(readPerson))));
  return {
    rows,
    people: people.map(({ rows: [{ line }], isCouple, ...person }) => ({ ...person, line })),
  };
};
