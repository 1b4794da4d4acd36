import Papa from 'papaparse';
import { VEHICLE_FIELDS } from '#rules';
import { connect } from '../models/database.js';
import * as vehicles from '../models/vehicles.js';

/**
 * Text that a spreadsheet would run as a formula. Export puts an apostrophe before it, and import
 * takes one off; text that already starts with some gets one more, so nothing is lost.
 */
export const FORMULA = /^'*[=+\-@\t\r]/;

// Without it, Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = '\ufeff';

export const writeCsv = async (file) => {
  const db = connect(file);
  try {
    const rows = (await db.transaction(vehicles.all)).map((vehicle) =>
      VEHICLE_FIELDS.map((field) =>
        field === 'options' ? vehicle.options.join('; ') : vehicle[field],
      ),
    );
    const csv = Papa.unparse([VEHICLE_FIELDS, ...rows], { escapeFormulae: FORMULA });
    return `${BYTE_ORDER_MARK}${csv}\r\n`;
  } finally {
    await db.destroy();
  }
};
