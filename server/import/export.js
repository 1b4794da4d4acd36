import Papa from 'papaparse';
import { VEHICLE_FIELDS } from '#rules';
import { connect } from '../models/database.js';
import * as vehicles from '../models/vehicles.js';
import { FORMULA } from './reading/rows.js';
import { cellOf, VERSION, versionOf } from './versions.js';

// Without it, Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = '\ufeff';

export const writeCsv = async (file) => {
  const db = connect(file);
  try {
    const rows = (await db.transaction(vehicles.all)).map((vehicle) => [
      ...VEHICLE_FIELDS.map((field) => cellOf(vehicle[field])),
      versionOf(vehicle),
    ]);
    const csv = Papa.unparse([[...VEHICLE_FIELDS, VERSION], ...rows], { escapeFormulae: FORMULA });
    return `${BYTE_ORDER_MARK}${csv}\r\n`;
  } finally {
    await db.destroy();
  }
};
