// From a table's rows to what they say about each car, and the rows that cannot be read.
import {
  blankRecord,
  fieldsOfKind,
  PLACE_LEVELS,
  PROBLEMS,
  readNumber,
  splitOptions,
  VEHICLE,
} from '#rules';
import { cellReaders, fullVinIn } from './cells.js';
import { orderShownBy, splitDate } from './dates.js';
import { exportedNotes, NOTES, readNotes } from './notes.js';
import { memoize } from './reading/memoize.js';
import { cleanCell, isLost, quoted, readRows, unwrapped } from './reading/rows.js';
import { cellOf, VERSION, versionOf } from './versions.js';

const DATE_FIELDS = fieldsOfKind(VEHICLE, 'date');
const BLANK = blankRecord(VEHICLE);

/** One order for the whole file: what most of its dates show, or a question when none does. */
export const decideDateOrder = ({ fields, body }) => {
  const shown = { dmy: 0, mdy: 0 };
  let question = null;
  const orderOf = memoize((cell) =>
    orderShownBy(splitDate(cleanCell(cell?.slice(0, 100)) ?? '') ?? {}),
  );
  for (const { line, cells } of body) {
    for (const text of DATE_FIELDS.map((field) => cells[fields.indexOf(field)])) {
      const order = orderOf(text);
      if (order === 'open')
        question ??= `Day and month can’t be told apart in ${quoted(text)} (line ${line}).`;
      else if (order) shown[order]++;
    }
  }
  return {
    order: shown.dmy >= shown.mdy ? 'dmy' : 'mdy',
    question: shown.dmy + shown.mdy === 0 ? question : null,
  };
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
  const label = numberColumn > 0 && cells.find(Boolean);
  return label && SUMMARY.test(label) && `${quoted(label)} makes it a footer, not a car`;
};

/** The rows that name a car have it in their `values`, with their version if they have one. */
export const readRecords = (table, dateOrder) => {
  const rows = readRows(table, {
    ...cellReaders(dateOrder),
    [VERSION]: (text) => text.toLowerCase(),
  });
  const numberColumn = table.fields.indexOf('vin_number');
  const lineOf = new Map();
  for (const row of rows) {
    const { line, cells, values: record, problems } = row;
    for (const problem of problems) {
      // A row cannot be used without its number.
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
  return rows;
};

/** A row's cells taken word for word, if they are what some register exported under its version. */
const asExported = (table, row) => {
  const { cells, values } = row;
  const car = { ...BLANK, notes: exportedNotes(table, row) };
  table.fields.forEach((field, at) => {
    const text = field in BLANK && unwrapped(cells[at]);
    if (text) car[field] = Array.isArray(BLANK[field]) ? splitOptions(text) : text;
  });
  return versionOf(car) === values[VERSION] ? car : undefined;
};

/**
 * What a row says of its car. In a row with a version, an empty cell clears its value, and a cell
 * that is as it was exported is no edit, whatever it looks like.
 */
export const completeRecord = (table, row, origins, register) => {
  const { cells, values } = row;
  const origin = origins.get(values.vin_number);
  const exported = origin && (origin.exported ?? asExported(table, row));
  table.fields.forEach((field, at) => {
    if (!origin || !(field in BLANK) || field === 'vin_number') return;
    const [was, value] = [cellOf(exported?.[field]), values[field]];
    // A spreadsheet turns a month into its first day.
    const gainedADay = DATE_FIELDS.includes(field) && [`${was}-01`, `${was}-01-01`].includes(value);
    if (exported && (cells[at] === was || gainedADay || unwrapped(cells[at]) === was)) {
      values[field] = exported[field];
      if (row.problems.length > 0) row.problems = row.problems.filter((one) => one.field !== field);
    } else if (!row.problems.some((one) => one.field === field)) values[field] ??= BLANK[field];
  });
  if (table.fields.includes(NOTES)) readNotes(table, row, register.get(values.vin_number));
  // A place is one value, so a bad part leaves all of it out.
  if (row.problems.some(({ field }) => PLACE_LEVELS.includes(field))) {
    for (const level of PLACE_LEVELS) delete values[level];
  }
  return values;
};
