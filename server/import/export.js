import { OFFICE_VEHICLE_FIELDS, VEHICLE_FIELDS } from '#rules';
import { connect } from '../models/database.js';
import * as vehicles from '../models/vehicles.js';
import { toCsv } from './csv.js';
import { cellOf, VERSION, versionOf } from './versions.js';

export const writeCsv = async (file) => {
  const db = connect(file);
  try {
    const cars = await db.transaction(vehicles.all);
    // A file with nothing private in it can be passed on as it is.
    const fields = cars.some(({ notes }) => notes) ? OFFICE_VEHICLE_FIELDS : VEHICLE_FIELDS;
    const rows = cars.map((car) => [...fields.map((field) => cellOf(car[field])), versionOf(car)]);
    return toCsv([[...fields, VERSION], ...rows]);
  } finally {
    await db.destroy();
  }
};
