// Finds the register in a file: its sheet, its header row, and what each column holds.
import { readFullVin, VEHICLE_FIELDS } from '#rules';
import { fold } from '../search/fold.js';
import { unreadable } from './index.js';

const HEADER_WITHIN = 50;

/** What a column may be headed, besides its field's own name. */
const HEADINGS = {
  vin_number:
    'vin number, vin no, vin nr, vin #, number, no, nr, #, vehicle number, vehicle no, car number, car no, car #, serial, serial number, serial no, chassis, chassis number, chassis no, nummer, numéro',
  // Either of the two, as the other columns decide.
  vin: 'vin, fin',
  full_vin: 'full vin, complete vin, long vin, vin 17, fahrgestellnummer',
  build_date:
    'build date, built, date built, build, build month, build year, production date, produced, date of manufacture, manufactured, baudatum, baujahr, date de fabrication',
  exterior:
    'exterior, exterior colour, exterior color, colour, color, finish, paint, farbe, extérieur',
  interior: 'interior, interior colour, interior color, trim, innenraum, intérieur',
  transmission: 'transmission, trans, gearbox, getriebe, boîte de vitesses',
  options: 'options, factory options, extras, ausstattung',
  original_market: 'original market, market, markt, marché',
  country: 'country, last known country, land, pays',
  region:
    'region, state, province, state/province, state or province, last known region, bundesland',
  city: 'city, town, city/town, last known city, stadt, ort, ville',
  last_seen: 'last seen, last seen date, date last seen, seen, zuletzt gesehen',
};

const keyOf = (heading) => fold(heading.slice(0, 100)).replace(/[_*:]/g, '');

const FIELD_BY_HEADING = new Map([
  ...VEHICLE_FIELDS.map((field) => [keyOf(field), field]),
  ...Object.entries(HEADINGS).flatMap(([field, headings]) =>
    headings.split(', ').map((heading) => [keyOf(heading), field]),
  ),
]);

const NUMBER_FIELDS = ['vin_number', 'vin', 'full_vin'];

// Failing the whole heading, without a remark such as "(dd/mm/yyyy)".
const fieldFor = (heading) =>
  FIELD_BY_HEADING.get(keyOf(heading)) ?? FIELD_BY_HEADING.get(keyOf(heading.split('(')[0]));

const bestHeader = (sheet) =>
  sheet.read(HEADER_WITHIN).rows.reduce(
    (best, cells, at) => {
      const fields = cells.slice(0, 500).map(fieldFor);
      const score = fields.filter(Boolean).length;
      const usable = fields.some((field) => NUMBER_FIELDS.includes(field));
      return usable && score > best.score ? { sheet, at, fields, score } : best;
    },
    { score: 0 },
  );

/**
 * A column headed "VIN" holds the full VIN beside a column of numbers. But when it holds numbers
 * itself, a "No." beside it is a row count or a membership number, and must not be taken for it.
 */
const settleVinColumn = (fields, body) => {
  const column = fields.indexOf('vin');
  if (column === -1) return fields;
  const holdsNumbers = body.some(({ [column]: cell = '' }) => /\d/.test(cell) && cell.length < 12);
  const holdsFullVins = !holdsNumbers || body.some((cells) => readFullVin(cells[column] ?? ''));
  const isFullVin = holdsFullVins && fields.includes('vin_number') && !fields.includes('full_vin');
  if (isFullVin) return fields.map((field) => (field === 'vin' ? 'full_vin' : field));
  return fields.map((field) =>
    field === 'vin' ? 'vin_number' : field === 'vin_number' ? undefined : field,
  );
};

export const findTable = (sheets) => {
  const { sheet, at, ...best } = sheets
    .map(bestHeader)
    .reduce((a, b) => (b.score > a.score ? b : a));
  if (!sheet) {
    throw unreadable(
      `No header row was found in the first ${HEADER_WITHIN} lines. The column of vehicle numbers needs a heading such as "VIN" or "vin_number".`,
    );
  }
  const { rows, brokenRow } = sheet.read();
  if (brokenRow !== undefined) {
    throw unreadable(
      `Line ${brokenRow + 1} has a quotation mark that is misplaced or never closed.`,
    );
  }
  const headings = rows[at].map((heading) => heading.trim());
  const body = rows.slice(at + 1);
  const fields = settleVinColumn(best.fields, body);
  const repeat = fields.findIndex((field, column) => field && fields.indexOf(field) < column);
  if (repeat !== -1) {
    const first = headings[fields.indexOf(fields[repeat])];
    throw unreadable(
      `The columns "${first}" and "${headings[repeat]}" both mean ${fields[repeat]}. Rename or remove one.`,
    );
  }
  const inUse = (column) => headings[column] || body.some((cells) => cells[column]?.trim());
  return {
    headings,
    fields,
    body,
    firstLine: at + 2,
    ignoredColumns: headings.flatMap((heading, column) =>
      !fields[column] && inUse(column) ? [heading || `column ${column + 1} (no heading)`] : [],
    ),
    ignoredSheets: sheets.filter((other) => other.name && other !== sheet).map(({ name }) => name),
  };
};
