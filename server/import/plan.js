// What a file's records would do to the register.
import { PLACE_LEVELS, VEHICLE_FIELDS } from '#rules';
import { difference } from '../models/history.js';
import { blankVehicle } from '../services/registerEdits.js';

const keyOf = (name) => name?.toLowerCase().replace(/\s/g, '');
const pathKey = (vehicle, depth) =>
  PLACE_LEVELS.slice(0, depth + 1)
    .map((level) => keyOf(vehicle[level]))
    .join('\n');

const isMixedCase = (name) => name !== name.toLowerCase() && name !== name.toUpperCase();

/** One spelling for places that differ only in case or spaces: the register's, else the tidiest. */
const chooseSpellings = (stored, incoming) => {
  const spellings = new Map();
  const offer = (settled) => (vehicle) =>
    PLACE_LEVELS.forEach((level, depth) => {
      const name = vehicle[level];
      if (!name) return;
      const key = pathKey(vehicle, depth);
      const known = spellings.get(key);
      if (known?.settled || (known && !isMixedCase(name))) return;
      spellings.set(key, { name, settled: settled || isMixedCase(name) });
    });
  stored.forEach(offer(true));
  incoming.forEach(offer(false));
  return (vehicle, depth) => spellings.get(pathKey(vehicle, depth)).name;
};

/** A place is one value: a new country or region clears the parts below that the row omits. */
const merge = (stored, record) => {
  const vehicle = { ...stored, ...record };
  let moved = false;
  for (const level of PLACE_LEVELS) {
    if (record[level]) moved ||= keyOf(record[level]) !== keyOf(stored[level]);
    else if (moved) vehicle[level] = null;
  }
  return vehicle;
};

export const planChanges = (records, register) => {
  const byNumber = new Map(register.map((vehicle) => [vehicle.vin_number, vehicle]));
  const merged = records.map((record) =>
    merge(byNumber.get(record.vin_number) ?? blankVehicle(record.vin_number), record),
  );
  const spelling = chooseSpellings(register, merged);
  const plan = { added: [], changed: [], unchanged: 0 };

  for (const vehicle of merged) {
    const stored = byNumber.get(vehicle.vin_number);
    PLACE_LEVELS.forEach((level, depth) => {
      if (!vehicle[level]) return;
      const stays = stored && pathKey(stored, depth) === pathKey(vehicle, depth);
      vehicle[level] = stays ? stored[level] : spelling(vehicle, depth);
    });
    if (!stored) {
      plan.added.push({ vehicle });
      continue;
    }
    const changes = difference(stored, vehicle, VEHICLE_FIELDS);
    if (Object.keys(changes.after).length === 0) plan.unchanged++;
    else plan.changed.push({ vehicle, stored, ...changes });
  }
  return plan;
};
