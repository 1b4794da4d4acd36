// From a table's rows to what they say about each car, and the rows that cannot be read.
import { fieldsOfKind, PROBLEMS, readFullVin, readNumber, VEHICLE } from '#rules';
import { BadCell, CELL_READERS, cleanCell } from './cells.js';
import { orderShownBy, splitDate } from './dates.js';
import { memoize } from './memoize.js';

const DATE_FIELDS = fieldsOfKind(VEHICLE, 'date');

const quoted = (text) => JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);

/** One order for the whole file: what most of its dates show, or a question when none does. */
const decideDateOrder = ({ fields, body, firstLine }) => {
  const shown = { dmy: 0, mdy: 0 };
  let question = null;
  const orderOf = memoize((cell) => orderShownBy(splitDate(cleanCell(cell) ?? '') ?? {}));
  body.forEach((cells, at) => {
    for (const field of DATE_FIELDS) {
      const text = cells[fields.indexOf(field)];
      const order = orderOf(text);
      if (order === 'open') {
        question ??= `Day and month can’t be told apart in ${quoted(text)} (line ${firstLine + at}).`;
      } else if (order) shown[order]++;
    }
  });
  if (shown.dmy + shown.mdy === 0) return { order: 'dmy', question };
  return { order: shown.dmy >= shown.mdy ? 'dmy' : 'mdy', question: null };
};

const columnReader = (field, heading, dateOrder) =>
  memoize((cell) => {
    const text = cleanCell(cell);
    try {
      return { value: text ? CELL_READERS[field](text, dateOrder) : undefined };
    } catch (error) {
      if (error instanceof BadCell) return { cause: `${heading} ${quoted(text)} ${error.cause}` };
      throw error;
    }
  });

const settleNumber = (record, numberCell = '') => {
  const typedVin = readFullVin(numberCell);
  if (typedVin && record.full_vin && typedVin !== record.full_vin)
    return 'it has two different VINs';
  if (typedVin) record.full_vin = typedVin;
  record.vin_number ??= record.full_vin && readNumber(record.full_vin);
  if (!record.vin_number) return 'it has no valid vehicle number';
  if (record.full_vin && readNumber(record.full_vin) !== record.vin_number) {
    return `the VIN ${record.full_vin} ${PROBLEMS.vin_mismatch}`;
  }
  return null;
};

export const readRecords = (table, chosenOrder) => {
  const { fields, headings, body, firstLine } = table;
  const { order, question } = chosenOrder ? { order: chosenOrder } : decideDateOrder(table);
  const readers = fields.map((field, at) => field && columnReader(field, headings[at], order));
  const lineOf = new Map();
  const records = [];
  const bad = [];

  body.forEach((cells, at) => {
    const line = firstLine + at;
    const blank = cells.every((cell) => !cell.trim());
    if (blank || headings.every((heading, column) => heading === cells[column]?.trim())) return;
    const record = {};
    const causes = [];
    readers.forEach((read, column) => {
      const { value, cause } = read ? read(cells[column]) : {};
      if (cause) causes.push(cause);
      else if (value !== undefined) record[fields[column]] = value;
    });
    if (cells.slice(headings.length).some((cell) => cell.trim())) {
      causes.unshift('it has more cells than the header, so a value may need quotation marks');
    }
    const numberCell = cells[fields.indexOf('vin_number')];
    const numberCause = causes.length === 0 && settleNumber(record, numberCell);
    if (numberCause) causes.push(numberCause);
    const { vin_number } = record;
    if (lineOf.has(vin_number))
      causes.push(`No. ${vin_number} repeats line ${lineOf.get(vin_number)}`);
    else if (vin_number) lineOf.set(vin_number, line);

    if (causes.length > 0) bad.push({ line, cause: `${causes.join('; ')}.` });
    else records.push(record);
  });
  return { records, bad, dateQuestion: question ?? null };
};
