// The administrator's changes to cars, each with its history entry.
import { blankRecord, readNumber, VEHICLE } from '#rules';
import { bulkInsert } from '../models/bulkInsert.js';
import * as history from '../models/history.js';
import * as vehicles from '../models/vehicles.js';
import { orNotFound, Refusal, refuseFields } from '../refusal.js';
import { changesPlace, loadPlaces, settlePlaces } from './placeTree.js';

export const blankVehicle = (vin_number) => ({ ...blankRecord(VEHICLE), notes: null, vin_number });

/** Always later than the stamp it replaces, since editors tell versions apart by it. */
const nextStamp = (replaced) =>
  new Date(Math.max(Date.now(), replaced ? Date.parse(replaced) + 1 : 0)).toISOString();

/** `seen` is the stamp the editor started from: null for a new car, undefined to skip the check. */
const requireVersion = (stored, seen) => {
  if (seen === undefined || seen === (stored?.updated_at ?? null)) return;
  const message = seen === null ? `No. ${stored.vin_number} already has a record.` : undefined;
  throw new Refusal('edit_conflict', { message });
};

const settlePlace = async (trx, stored, typed) => {
  if (!changesPlace(stored, typed)) return {};
  const { world } = await loadPlaces(trx);
  return settlePlaces(world, [{ stored, typed, mayRespell: true }])[0];
};

export const saveVehicle = async (trx, actor, given, seenVersion) => {
  const { vin_number } = given;
  if (given.full_vin && readNumber(given.full_vin) !== vin_number) {
    throw refuseFields({ full_vin: 'vin_mismatch' });
  }
  const stored = await vehicles.find(trx, vin_number);
  const typed = { ...blankVehicle(vin_number), notes: stored?.notes ?? null, ...given };
  const vehicle = { ...typed, ...(await settlePlace(trx, stored, typed)) };
  const changes = history.difference(stored ?? blankVehicle(vin_number), vehicle);
  if (stored && Object.keys(changes.after).length === 0) return stored;
  // The stamp is checked only if something changes, so that a save can be sent twice.
  requireVersion(stored, seenVersion);
  vehicle.updated_at = nextStamp(stored?.updated_at);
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

/** Saves an import's `added` cars and its `changed` ones, each `{vehicle, before, after, note}`. */
export const saveImport = async (trx, actor, { added, changed }, badLines) => {
  const cars = [...added, ...changed.map(({ vehicle }) => vehicle)];
  if (cars.length === 0) return;
  const updated_at = nextStamp(
    cars.reduce((last, car) => (car.updated_at > last ? car.updated_at : last), ''),
  );
  await vehicles.saveAll(
    trx,
    cars.map((car) => ({ ...car, updated_at })),
    bulkInsert,
  );
  const leftOut = badLines > 0 ? `, ${badLines} left out in whole or in part` : '';
  const entries = [
    ...added.map((car) => ({
      action: 'import_add',
      vins: [car.vin_number],
      after: history.difference(blankVehicle(car.vin_number), car).after,
    })),
    ...changed.map(({ vehicle, ...change }) => ({
      ...change,
      action: 'import_change',
      vins: [vehicle.vin_number],
    })),
    { action: 'import', note: `${added.length} added, ${changed.length} changed${leftOut}` },
  ];
  await history.recordAll(trx, actor, entries, bulkInsert);
};
