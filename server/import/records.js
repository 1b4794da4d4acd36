// From a table's rows to what they say about each car, and the rows that cannot be read.
import { fieldsOfKind, PLACE_LEVELS, PROBLEMS, readNumber, VEHICLE } from '#rules';
import { cellReaders, fullVinIn } from './cells.js';
import { orderShownBy, splitDate } from './dates.js';
import { memoize } from './reading/memoize.js';
import { cleanCell, isLost, listBadLines, quoted, readRows } from './reading/rows.js';
import { VERSION, versionOf } from './versions.js';

const DATE_FIELDS = fieldsOfKind(VEHICLE, 'date');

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

/** Completes a record's number and full VIN from each other, or gives the cause why not. */
const settleNumber = (record, numberCell = '') => {
  const typedVin = fullVinIn(numberCell);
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

const SUMMARY =
  /^(((grand|sub)[ -]?)?totals?|sum|summe|gesamt|count|anzahl|updated|printed)\b.{0,20}$/i;

/** "Total" in one cell and 4 in the next say nothing of car 4. */
const findSummary = (cells, numberColumn) => {
  const label = numberColumn > 0 && cells.find((cell) => cell.trim())?.trim();
  return label && SUMMARY.test(label) && `${quoted(label)} makes it a footer, not a car`;
};

// What the register itself wrote must load again, whatever it looks like.
const isAsExported = (record) => record[VERSION] === versionOf(record);

/** The records are of every row that names a car, without its bad cells. */
export const readRecords = (table, chosenOrder) => {
  if (table.question) return { records: [], bad: [], dateQuestion: null };
  const { order, question } = chosenOrder ? { order: chosenOrder } : decideDateOrder(table);
  const readers = { ...cellReaders(order), [VERSION]: (text) => text.toLowerCase() };
  const rows = readRows(table, readers, isAsExported);
  const numberColumn = table.fields.indexOf('vin_number');
  const lineOf = new Map();

  for (const row of rows) {
    const { line, cells, values: record, problems } = row;
    // A place is one value, and without its number a row is nothing.
    for (const problem of problems) {
      if (PLACE_LEVELS.includes(problem.field)) PLACE_LEVELS.forEach((one) => delete record[one]);
      if (problem.field === 'vin_number' || problem.field === VERSION) delete problem.field;
    }
    const cause =
      !isLost(row) &&
      (findSummary(cells, numberColumn) || settleNumber(record, cells[numberColumn]));
    if (cause) problems.push({ cause });
    const { vin_number } = record;
    if (lineOf.has(vin_number)) {
      problems.push({ cause: `No. ${vin_number} repeats line ${lineOf.get(vin_number)}` });
    } else if (!isLost(row)) lineOf.set(vin_number, line);
  }
  return {
    records: rows.filter((row) => !isLost(row)).map(({ values }) => values),
    bad: listBadLines(rows),
    dateQuestion: question ?? null,
  };
};
