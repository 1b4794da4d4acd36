// The whole public register as one document, small enough for a weak signal and a phone's storage.
//
//   gaps     each car's number less the one before it
//   columns  for each other field, its distinct `values`, and in `rows` each car's index into them,
//            or a list of indexes for a field that is a list
import { blankRecord, VEHICLE, VEHICLE_FIELDS } from './fields.js';
import { HIGHEST_NUMBER } from './limits.js';

const COLUMNS = VEHICLE_FIELDS.filter((field) => field !== 'vin_number');
const BLANK = blankRecord(VEHICLE);

// A VIN ends in its car's number. With a sign in that place, a few dozen values serve all cars.
const OWN_NUMBER = '#';
const ending = (number) => String(number).padStart(5, '0');
const shortenVin = (vin, number) =>
  vin?.endsWith(ending(number)) ? vin.slice(0, -5) + OWN_NUMBER : vin;
const restoreVin = (vin, number) =>
  vin?.endsWith(OWN_NUMBER) ? vin.slice(0, -1) + ending(number) : vin;

const eachOf = (cell, change) => (Array.isArray(cell) ? cell.map(change) : change(cell));

const packColumn = (vehicles, field) => {
  const indexes = new Map();
  const indexOf = (value) => indexes.get(value) ?? indexes.set(value, indexes.size).size - 1;
  const isVin = VEHICLE[field].kind === 'vin';
  const rows = vehicles.map(({ vin_number, [field]: cell }) =>
    eachOf(isVin ? shortenVin(cell, vin_number) : cell, indexOf),
  );
  return { values: [...indexes.keys()], rows };
};

/** Takes only the fields in `VEHICLE`, from `vehicles` in order of number. */
export const packRegister = (vehicles) => ({
  gaps: vehicles.map(({ vin_number }, at) => vin_number - (vehicles[at - 1]?.vin_number ?? 0)),
  columns: Object.fromEntries(COLUMNS.map((field) => [field, packColumn(vehicles, field)])),
});

const isListOf = (list, isEntry) => Array.isArray(list) && list.every(isEntry);

const isWholeColumn = (field, column, size) => {
  const isIndex = (index) => Number.isInteger(index) && column.values[index] !== undefined;
  const isRow = Array.isArray(BLANK[field]) ? (row) => isListOf(row, isIndex) : isIndex;
  return (
    isListOf(column?.values, (value) => value === null || typeof value === 'string') &&
    isListOf(column.rows, isRow) &&
    column.rows.length === size
  );
};

/**
 * Opens what `packRegister` made, or gives null for anything that is not a whole register. App and
 * server may be of different releases, so a field that only one of them knows is blank.
 */
export const openRegister = (packed) => {
  const { gaps, columns } = packed ?? {};
  if (!columns || !isListOf(gaps, (gap) => Number.isInteger(gap) && gap > 0)) return null;
  let highest = 0;
  const numbers = gaps.map((gap) => (highest += gap));
  const present = COLUMNS.filter((field) => columns[field] !== undefined);
  const isWhole = (field) => isWholeColumn(field, columns[field], numbers.length);
  if (highest > HIGHEST_NUMBER || present.length === 0 || !present.every(isWhole)) return null;

  const vehicleAt = (at, fields) => {
    const vehicle = { ...BLANK, vin_number: numbers[at] };
    for (const field of fields) {
      const { values, rows } = columns[field];
      const cell = eachOf(rows[at], (index) => values[index]);
      vehicle[field] = VEHICLE[field].kind === 'vin' ? restoreVin(cell, numbers[at]) : cell;
    }
    return vehicle;
  };

  return {
    size: numbers.length,
    /** Null when there is no such car. */
    find: (number) =>
      numbers.includes(number) ? vehicleAt(numbers.indexOf(number), present) : null,
    /** Every car in order, with only `fields` filled in. */
    list: (fields) => {
      const wanted = present.filter((field) => fields.includes(field));
      return numbers.map((_, at) => vehicleAt(at, wanted));
    },
  };
};
