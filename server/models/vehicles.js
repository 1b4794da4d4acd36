import { setImmediate as letOthersRun } from 'node:timers/promises';
import { HIGHEST_NUMBER } from '#rules';
import { noteChange } from './changes.js';
import { countRows, insertAll } from './queries.js';

const fromRow = (row) => Object.assign(row, { options: JSON.parse(row.options) });
const toRow = (vehicle) => ({ ...vehicle, options: JSON.stringify(vehicle.options) });

export const find = async (db, vin_number) => {
  const row = await db('vehicles').where({ vin_number }).first();
  return row && fromRow(row);
};

export const count = (db) => countRows(db('vehicles'));

const SLICE = 1000;

/** A slice at a time, so that lookups are answered in between. */
export const all = async (db) => {
  const vehicles = [];
  for (let first = 1; first <= HIGHEST_NUMBER; first += SLICE) {
    const slice = db('vehicles').whereBetween('vin_number', [first, first + SLICE - 1]);
    vehicles.push(...(await slice.orderBy('vin_number')).map(fromRow));
    await letOthersRun();
  }
  return vehicles;
};

export const saveAll = async (db, vehicles, insert = insertAll) => {
  await insert(db, 'vehicles', vehicles.map(toRow), 'vin_number');
  if (vehicles.length === 1) await noteChange(db, 'vehicle', vehicles[0].vin_number);
  if (vehicles.length > 1) await noteChange(db, 'register');
};

export const remove = async (db, vin_number) => {
  await db('vehicles').where({ vin_number }).delete();
  await noteChange(db, 'vehicle', vin_number);
};

/** Applies `changes` to every car in `place`, and gives their numbers. */
export const updatePlace = async (db, place, changes) => {
  const numbers = await db('vehicles').where(place).pluck('vin_number');
  await db('vehicles').where(place).update(changes);
  await noteChange(db, 'register');
  return numbers;
};
