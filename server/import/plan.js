// What a file's records would do to the register.
import { PLACE_LEVELS, VEHICLE_FIELDS } from '#rules';
import { difference, isSame } from '../models/history.js';
import { settlePlaces } from '../services/placeTree.js';
import { blankVehicle } from '../services/vehicles.js';

const DETAILS = VEHICLE_FIELDS.filter((field) => field !== 'vin_number');

const pick = (record, fields) => {
  const picked = {};
  for (const field of fields) if (record[field] !== undefined) picked[field] = record[field];
  return picked;
};

/** A place is one value, so a change to any part of it counts for all three. */
const withWholePlace = (fields) =>
  fields.some((field) => PLACE_LEVELS.includes(field))
    ? [...new Set([...fields, ...PLACE_LEVELS])]
    : fields;

const changedFields = (before, after) => {
  const differs = (field) => after[field] !== undefined && !isSame(before[field], after[field]);
  return withWholePlace(DETAILS.filter(differs));
};

/**
 * What a row asks for. Of an exported row that is only what was edited in the file, and `contested`
 * are the fields that the register has changed since. If its version is unknown, any may be.
 */
const readRequest = (record, stored, origin) => {
  const { exported, deleted } = origin ?? {};
  const edited = exported ? changedFields(exported, record) : DETAILS;
  const request = { number: record.vin_number, stored, deliberate: Boolean(origin), contested: [] };
  if (deleted) {
    // Should it come back, then with all that the row says.
    return { ...request, deleted, values: edited.length > 0 ? pick(record, DETAILS) : null };
  }
  if (origin && stored && exported !== stored) {
    request.contested = exported ? changedFields(exported, stored) : DETAILS;
  }
  return Object.assign(request, { values: pick(record, edited) });
};

/** Each request with the `vehicle` that it comes to, and its `before` and `after`. */
const carryOut = (requests, world) => {
  const edits = requests.map(({ stored, values, deliberate }) => ({
    stored,
    typed: values,
    deliberate,
  }));
  return settlePlaces(world, edits).map((place, at) => {
    const request = requests[at];
    const start = request.stored ?? blankVehicle(request.number);
    const vehicle = { ...start, ...request.values, ...place };
    return { request, vehicle, ...difference(start, vehicle, DETAILS) };
  });
};

const findConflict = ({ request: { number, deleted, contested }, before, after }) => {
  if (deleted) return { vin_number: number, register: null, file: after };
  const fields = contested.filter((field) => field in after);
  if (fields.length === 0) return null;
  return { vin_number: number, register: pick(before, fields), file: pick(after, fields) };
};

/** The request without what would overwrite later work. */
const yielding = (request) => {
  const fields = DETAILS.filter((field) => !request.contested.includes(field));
  return { ...request, values: pick(request.values, fields) };
};

/** The names in the file that are stored as others, each with how many cars. */
const listSpellings = (outcomes) => {
  const found = new Map();
  for (const { request, vehicle } of outcomes) {
    for (const level of PLACE_LEVELS) {
      const [typed, kept] = [request.values[level], vehicle[level]];
      if (!typed || typed === kept) continue;
      const key = `${level}\n${typed}\n${kept}`;
      if (!found.has(key)) found.set(key, { level, typed, kept, cars: 0 });
      found.get(key).cars++;
    }
  }
  return [...found.values()];
};

/**
 * `register` and `origins` are Maps by number, and `world` is the tree of places. In a conflict the
 * register's value stands, unless `fileWins`.
 */
export const planChanges = (records, { register, origins, world }, fileWins) => {
  const all = records.map((record) =>
    readRequest(record, register.get(record.vin_number), origins.get(record.vin_number)),
  );
  const requests = all.filter(({ values }) => values);
  let outcomes = carryOut(requests, world);
  const conflicts = outcomes.map(findConflict).filter(Boolean);
  if (conflicts.length > 0 && !fileWins) {
    outcomes = carryOut(requests.filter(({ deleted }) => !deleted).map(yielding), world);
  }
  const added = outcomes.filter(({ request }) => !request.stored).map(({ vehicle }) => vehicle);
  const changed = outcomes
    .filter(({ request, after }) => request.stored && Object.keys(after).length > 0)
    .map(({ request, vehicle, before, after }) => ({
      vehicle,
      before,
      after,
      changedOnBothSides: request.contested.length > 0,
    }));
  return {
    added,
    changed,
    unchanged: records.length - added.length - changed.length,
    conflicts,
    staysDeleted: all.filter(({ values }) => !values).map(({ number }) => number),
    spellings: listSpellings(outcomes),
  };
};
