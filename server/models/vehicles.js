import { noteChange } from './changes.js';
import { inBatches } from './queries.js';

const fromRow = (row) => Object.assign(row, { options: JSON.parse(row.options) });
const toRow = (vehicle) => ({ ...vehicle, options: JSON.stringify(vehicle.options) });

export const find = async (db, vin_number) => {
  const row = await db('vehicles').where({ vin_number }).first();
  return row && fromRow(row);
};

export const findAll = async (db, numbers) =>
  (await db('vehicles').whereIn('vin_number', numbers)).map(fromRow);

export const all = async (db) => (await db('vehicles').orderBy('vin_number')).map(fromRow);

export const saveAll = async (db, vehicles) => {
  await inBatches(vehicles, (batch) =>
    db('vehicles').insert(batch.map(toRow)).onConflict('vin_number').merge(),
  );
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
