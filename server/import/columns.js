// The register's columns: their headings, and which of them holds the car's number.
import { readFullVin, OFFICE_VEHICLE_FIELDS } from '#rules';
import { numberIn } from './cells.js';
import { NOTES } from './notes.js';
import { cleanCell } from './reading/rows.js';
import { headingKey } from './reading/table.js';
import { VERSION } from './versions.js';

// Headings that may as well stand over a count of the rows, and ones that may stand over a car's
// number.
const ANY_NUMBER = 'number, no, nr, n°, #, serial, serial number, serial no, nummer, numéro';
const ANY_CAR = /^(car|vehicle|fahrzeug|wagen|voiture|véhicule)\W*$|\b(vin|fin|chassis)\b/iu;

/** What a column may be headed, besides its field's own name. */
const HEADINGS = {
  vin_number: `vin number, vin no, vin nr, vin #, vehicle number, vehicle no, car number, car no, car #, chassis, chassis number, chassis no, ${ANY_NUMBER}`,
  // This heading can mean the number or the full VIN. The other columns decide which.
  vin: 'vin, fin',
  full_vin: 'full vin, complete vin, long vin, vin 17, fahrgestellnummer',
  build_date:
    'build date, built, date built, build, build month, build year, production date, produced, date of manufacture, manufactured, baudatum, baujahr, date de fabrication',
  exterior:
    'exterior, exterior colour, exterior color, colour, color, finish, paint, farbe, extérieur',
  interior:
    'interior, interior colour, interior color, colour interior, color interior, trim, innenraum, intérieur',
  transmission: 'transmission, trans, gearbox, getriebe, boîte de vitesses',
  options: 'options, factory options, extras, ausstattung',
  original_market: 'original market, market, markt, marché',
  country: 'country, last known country, land, pays',
  region:
    'region, state, province, state/province, state or province, last known region, bundesland',
  city: 'city, town, city/town, last known city, stadt, ort, ville',
  last_seen: 'last seen, last seen date, date last seen, seen, zuletzt gesehen',
};

const isVague = (heading) => ANY_NUMBER.split(', ').map(headingKey).includes(headingKey(heading));

const textsIn = ({ body }, column) => body.flatMap(({ cells }) => cleanCell(cells[column]) ?? []);

/**
 * 1, 2, 3 in any order, also with some rows since deleted, or counted from the top of the sheet.
 */
const countsRows = (table, column) => {
  const texts = textsIn(table, column).filter((text) => /^\d+(\.0?|\))?$/.test(text));
  const numbers = texts.map((text) => parseInt(text, 10));
  const start = table.body[0]?.line;
  return (
    numbers.some((number) => number <= start) &&
    numbers.every((number) => number <= start + 2 * numbers.length)
  );
};

/** Mostly numbers of different cars, and so not models or years. */
const holdsCars = (table, column) => {
  const texts = textsIn(table, column);
  return new Set(texts.map(numberIn).filter(Boolean)).size > texts.length / 2;
};

/**
 * A column headed "VIN" holds the full VIN beside a column of numbers. But when it holds numbers
 * itself, a "No." beside it is a row count or a membership number, and must not be taken for it.
 */
const settleVinColumn = (table, chosen) => {
  const { fields } = table;
  if (!fields.includes('vin')) return fields;
  const texts = textsIn(table, fields.indexOf('vin'));
  const holdsNumbers = texts.some((text) => /\d/.test(text) && text.length < 12);
  const holdsFullVins = !holdsNumbers || texts.some(readFullVin);
  const isFullVin = holdsFullVins && fields.includes('vin_number') && !fields.includes('full_vin');
  if (isFullVin) return fields.map((field) => (field === 'vin' ? 'full_vin' : field));
  const isChosen = [...chosen.values()].includes('vin_number');
  const replaced = isChosen ? { vin: null } : { vin: 'vin_number', vin_number: null };
  return fields.map((field) => (field in replaced ? replaced[field] : field));
};

const settle = (table, chosen) => {
  const { headings, labels } = table;
  const open = [...headings.keys()].filter((at) => !chosen.has(at));
  const vague = open.filter((at) => table.fields[at] && isVague(headings[at]));
  const isNamed = table.fields.some((field, at) => field === 'vin_number' && !vague.includes(at));
  const passedOver = vague.filter((at) => isNamed || countsRows(table, at));
  // A club's own columns may name people, so they go into the notes only when someone chooses that.
  const unasked = open.filter((at) => table.fields[at] === NOTES && headings[at] !== NOTES);
  const rest = table.fields.map((field, at) =>
    [...passedOver, ...unasked].includes(at) ? null : field,
  );
  const fields = settleVinColumn({ ...table, fields: rest }, chosen);
  const taken = fields.indexOf('vin_number');
  if (taken !== -1 && !vague.includes(taken)) return { fields };

  const car = open.find((at) => !fields[at] && ANY_CAR.test(headings[at]) && holdsCars(table, at));
  if (fields.includes('full_vin')) return { fields };
  if (car !== undefined && taken !== -1) {
    const question = `Both "${labels[taken]}" and "${labels[car]}" could be the vehicle numbers. Choose the one that is.`;
    return { fields: fields.with(taken, null), question };
  }
  if (car !== undefined) return { fields: fields.with(car, 'vin_number') };
  if (taken !== -1 || passedOver.length === 0) return { fields };
  const question = `"${labels[passedOver[0]]}" seems only to count the rows. Choose the column that holds the vehicle numbers.`;
  return { fields, question };
};

export const REGISTER_LAYOUT = {
  fields: [...OFFICE_VEHICLE_FIELDS, VERSION],
  headings: HEADINGS,
  keys: ['vin_number', 'vin', 'full_vin'],
  repeatable: NOTES,
  keyName: 'vehicle numbers',
  settle,
};
