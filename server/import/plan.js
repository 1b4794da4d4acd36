// What a file's records would do to the register.
import { PLACE_LEVELS, OFFICE_VEHICLE_FIELDS } from '#rules';
import { difference, isSame } from '../models/history.js';
import { settlePlaces } from '../services/placeTree.js';
import { blankVehicle } from '../services/vehicles.js';
import { noteFor, VERSION } from './versions.js';

const DETAILS = OFFICE_VEHICLE_FIELDS.filter((field) => field !== 'vin_number');

const pick = (record, fields) => {
  const picked = {};
  for (const field of fields) if (record[field] !== undefined) picked[field] = record[field];
  return picked;
};

const bothSides = (vin_number, fields, register, file) =>
  fields[0] && { vin_number, register: pick(register, fields), file: pick(file, fields) };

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
  const request = { number: record.vin_number, stored, version: record[VERSION], contested: [] };
  if (!origin) return { ...request, values: pick(record, DETAILS) };
  const { exported, deleted, imported } = origin;
  // If an earlier import of this file changed a cell that is now as exported, it may be an undo.
  const edited = exported
    ? withWholePlace([...changedFields(exported, record), ...imported])
    : DETAILS;
  // A column that the file lacks changes nothing.
  const row = { ...(deleted ?? stored), ...record };
  if (deleted) {
    const isEdited = !exported || changedFields(exported, record).length > 0;
    return { ...request, deleted, values: isEdited && pick(row, DETAILS) };
  }
  if (stored && exported !== stored) {
    request.contested = exported ? changedFields(exported, stored) : DETAILS;
    const newer = changedFields(stored, record).filter((field) => !edited.includes(field));
    request.keptNewer = bothSides(request.number, newer, stored, record);
  }
  return { ...request, values: pick(row, edited) };
};

/** Each request with the `vehicle` that it comes to, and its `before` and `after`. */
const carryOut = (requests, world) => {
  const edits = requests.map(({ stored, values, version }) => ({
    stored,
    typed: values,
    mayRespell: Boolean(version),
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
  return bothSides(number, fields, before, after);
};

/** The request without what would overwrite later work. */
const withoutContested = (request) => {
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
    outcomes = carryOut(requests.filter(({ deleted }) => !deleted).map(withoutContested), world);
  }
  const added = outcomes.filter(({ request }) => !request.stored).map(({ vehicle }) => vehicle);
  const changed = outcomes
    .filter(({ request, after }) => request.stored && Object.keys(after).length > 0)
    .map(({ request: { number, version, contested }, ...change }) => ({
      vin_number: number,
      ...change,
      changed_on_both_sides: contested.length > 0,
      note: noteFor(version),
    }));
  return {
    added,
    changed,
    unchanged: records.length - added.length - changed.length,
    conflicts,
    keptNewer: all.flatMap(({ keptNewer }) => keptNewer ?? []),
    staysDeleted: all.filter(({ values }) => !values).map(({ number }) => number),
    spellings: listSpellings(outcomes),
  };
};
