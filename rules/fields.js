// Each field of a car and of a member's contact details, described once. Request schemas, the
// import, the forms and the app's rows are made from these tables, by each field's `kind`.
import {
  checkDate,
  checkEmail,
  checkFullVin,
  checkName,
  checkNumber,
  checkPhone,
} from './checks.js';
import { LIMITS } from './limits.js';

const TRANSMISSIONS = ['manual', 'automatic'];
export const PREFERENCES = ['open_to_visits', 'parts_swap', 'technical_help', 'events'];

const TEXT = { kind: 'text', check: checkName, limit: LIMITS.name };
const DATE = { kind: 'date', check: checkDate, limit: 10 };
const PLACE = { ...TEXT, kind: 'place' };

/** The club's record of a car, in the order of the export file. All of it is public. */
export const VEHICLE = {
  vin_number: { kind: 'number', check: checkNumber },
  full_vin: { kind: 'vin', check: checkFullVin, limit: LIMITS.name },
  build_date: DATE,
  exterior: TEXT,
  interior: TEXT,
  transmission: { kind: 'choice', choices: TRANSMISSIONS },
  options: { ...TEXT, kind: 'list', most: LIMITS.options },
  original_market: { ...TEXT, namesCountry: true },
  country: PLACE,
  region: PLACE,
  city: PLACE,
  last_seen: DATE,
};

/** What a member may release to other members. */
export const CONTACT = {
  email: { kind: 'email', check: checkEmail, limit: LIMITS.email },
  phone: { kind: 'phone', check: checkPhone, limit: LIMITS.phone },
  city: TEXT,
  club: TEXT,
  preferences: { kind: 'choices', choices: PREFERENCES },
};

/** The names of a table's fields that are of one of `kinds`. */
export const fieldsOfKind = (table, ...kinds) =>
  Object.keys(table).filter((field) => kinds.includes(table[field].kind));

/** `{[field]: make(description, field)}` for each field of a table. */
export const mapFields = (table, make) => {
  const made = {};
  for (const field of Object.keys(table)) made[field] = make(table[field], field);
  return made;
};

/** A record with none of a table's fields filled in. */
export const blankRecord = (table) =>
  mapFields(table, ({ kind }) => (kind === 'list' || kind === 'choices' ? [] : null));

export const VEHICLE_FIELDS = Object.keys(VEHICLE);
/** A car as the back office has it. Its `notes` are private. */
export const OFFICE_VEHICLE_FIELDS = [...VEHICLE_FIELDS, 'notes'];
export const PLACE_LEVELS = fieldsOfKind(VEHICLE, 'place');
export const RELEASABLE_FIELDS = Object.keys(CONTACT);

/** The contact details that an invitation can bring, for its owner to check. */
export const KNOWN_FIELDS = fieldsOfKind(CONTACT, 'phone', 'text');

/** The contact details that the back office can enter for a member. */
export const TYPED_FIELDS = ['email', ...KNOWN_FIELDS];

/** Stands for a missing country, region or city, in location rows and in queries. */
export const UNKNOWN = 'Unknown';

/** `['Canada', 'Ontario']` as `{country, region}`, the way queries name a place. */
export const placeAt = (path) =>
  Object.fromEntries(path.map((name, depth) => [PLACE_LEVELS[depth], name]));
