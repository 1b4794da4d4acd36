// The administrator's changes to cars and places, each with its history entry.
import { blankRecord, PLACE_LEVELS, readNumber, UNKNOWN, VEHICLE } from '#rules';
import { now } from '../clock.js';
import * as history from '../models/history.js';
import * as vehicles from '../models/vehicles.js';
import { orNotFound, Refusal, refuseFields } from '../refusal.js';
import { placeName } from './places.js';

export const blankVehicle = (vin_number) => ({ ...blankRecord(VEHICLE), vin_number });

/** Always later than the stamp it replaces, since editors tell versions apart by it. */
export const nextStamp = (stored) =>
  new Date(Math.max(Date.now(), stored ? Date.parse(stored.updated_at) + 1 : 0)).toISOString();

/** `seen` is the stamp the editor started from: null for a new car, undefined to skip the check. */
const requireVersion = (stored, seen) => {
  if (seen === undefined || seen === (stored?.updated_at ?? null)) return;
  const message = seen === null ? `No. ${stored.vin_number} already has a record.` : undefined;
  throw new Refusal('edit_conflict', { message });
};

export const saveVehicle = async (trx, actor, given, seenVersion) => {
  const { vin_number } = given;
  if (given.full_vin && readNumber(given.full_vin) !== vin_number) {
    throw refuseFields({ full_vin: 'vin_mismatch' });
  }
  const vehicle = { ...blankVehicle(vin_number), ...given };
  for (const level of PLACE_LEVELS) vehicle[level] = placeName(level, vehicle[level]);

  const stored = await vehicles.find(trx, vin_number);
  requireVersion(stored, seenVersion);
  const changes = history.difference(stored ?? blankVehicle(vin_number), vehicle);
  if (stored && Object.keys(changes.after).length === 0) return stored;
  vehicle.updated_at = nextStamp(stored);
  await vehicles.saveAll(trx, [vehicle]);
  await history.record(trx, actor, {
    action: stored ? 'edit_vehicle' : 'add_vehicle',
    vins: [vin_number],
    ...changes,
  });
  return vehicle;
};

export const deleteVehicle = async (trx, actor, vin_number) => {
  const { updated_at, ...before } = orNotFound(await vehicles.find(trx, vin_number));
  await vehicles.remove(trx, vin_number);
  const entry = { action: 'delete_vehicle', vins: [vin_number], before };
  await history.record(trx, actor, entry);
};

/** Renaming a place to the name of a neighbour merges the two. */
export const renamePlace = async (trx, actor, path, name) => {
  const level = PLACE_LEVELS.findLast((one) => path[one]);
  const newName = placeName(level, name);
  if (!newName) throw refuseFields({ name: 'invalid' });
  const place = Object.fromEntries(
    Object.entries(path)
      .filter(([, part]) => part)
      .map(([one, part]) => [one, part === UNKNOWN ? null : part]),
  );
  const vins = await vehicles.updatePlace(trx, place, { [level]: newName, updated_at: now() });
  orNotFound(vins.length);
  await history.record(trx, actor, {
    action: 'rename_place',
    vins,
    before: { [level]: place[level] },
    after: { [level]: newName },
    note: vins.length === 1 ? '1 car' : `${vins.length} cars`,
  });
  return { name: newName, cars: vins.length };
};
