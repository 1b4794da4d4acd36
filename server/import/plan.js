// What a file's records would do to the register.
import { PLACE_LEVELS, VEHICLE_FIELDS } from '#rules';
import { difference } from '../models/history.js';
import { blankVehicle } from '../services/vehicles.js';
import { memoize } from './memoize.js';

const keyOf = memoize((name) => name?.toLowerCase().replace(/\s/g, ''));

const isMixedCase = (name) => name !== name.toLowerCase() && name !== name.toUpperCase();

/** A car's country, region and city in the tree under `world`. Case and spaces make no difference. */
const placesOf = (world, vehicle) => {
  let place = world;
  return PLACE_LEVELS.map((level) => {
    const key = keyOf(vehicle[level]);
    if (!place.within.has(key)) place.within.set(key, { within: new Map() });
    return (place = place.within.get(key));
  });
};

/** Gives each place one spelling: the register's, or else the file's first in mixed case. */
const chooseSpellings = (stored, incoming) => {
  const world = { within: new Map() };
  const offer = (isStored) => (vehicle) =>
    placesOf(world, vehicle).forEach((place, depth) => {
      const name = vehicle[PLACE_LEVELS[depth]];
      if (!name || place.settled) return;
      place.settled = isStored || isMixedCase(name);
      if (place.settled || !place.name) place.name = name;
    });
  stored.forEach(offer(true));
  incoming.forEach(offer(false));
  return world;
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
  const world = chooseSpellings(register, merged);
  const plan = { added: [], changed: [], unchanged: 0 };

  for (const vehicle of merged) {
    const stored = byNumber.get(vehicle.vin_number);
    const earlier = stored ? placesOf(world, stored) : [];
    placesOf(world, vehicle).forEach((place, depth) => {
      const level = PLACE_LEVELS[depth];
      if (vehicle[level]) vehicle[level] = place === earlier[depth] ? stored[level] : place.name;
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
