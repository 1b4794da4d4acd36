// From a table's rows to their values, and what is wrong with each.
import { PROBLEMS, tidyLine } from '#rules';
import { meansUnknown } from '../../services/unknown.js';
import { looksGarbled } from './garbled.js';
import { unreadable } from './limits.js';
import { memoize } from './memoize.js';

/**
 * Text that a spreadsheet would run as a formula. Export puts an apostrophe before it, and import
 * takes one off; text that already starts with some gets one more, so nothing is lost.
 */
export const FORMULA = /^'*[=+\-@\t\r]/;

// #REF! and its kin in any language, a column too narrow for its number, and LibreOffice's own.
const SPREADSHEET_ERROR = /^(#+#|#\p{Lu}[\p{Lu}/0_]+ ?[!?]|Err ?:\d{3})$/u;

const GARBLED =
  'looks garbled: check it in your spreadsheet, and save the file as CSV UTF-8 or XLSX';

/**
 * What a cell's reader throws, with the `value` if that is only in doubt. Not an Error: a file can
 * have thousands, and none needs a stack.
 */
export class BadCell {
  constructor(cause, value) {
    Object.assign(this, { cause, value });
  }
}

/** `text`, unless it fails one of the rules' checks. */
export const checked = (check, text) => {
  const problem = check(text);
  if (problem) throw new BadCell(PROBLEMS[problem]);
  return text;
};

export const quoted = (text) => JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);

/** A cell's text, or undefined when it says nothing. */
export const cleanCell = (cell = '', literal = undefined) => {
  // ="00525" is how other programs make Excel keep leading zeros.
  let text = tidyLine(cell).replace(/^="([^"]*)"$/, '$1');
  if (text.startsWith("'") && FORMULA.test(text)) text = text.slice(1);
  return meansUnknown(text) && !literal?.test(text)
    ? undefined
    : text.replace(/\s*[\t\n\r]\s*/g, ' ');
};

const readCell = (text, read) => {
  if (SPREADSHEET_ERROR.test(text)) return { cause: 'is a spreadsheet’s error' };
  try {
    return { value: read(text) };
  } catch (error) {
    if (error instanceof BadCell) return error;
    throw error;
  }
};

const columnReader = (read, label, codePage) =>
  memoize((cell) => {
    const text = cleanCell(cell, read.literal);
    if (!text) return {};
    const { value, cause: own } = readCell(text, read);
    const garbled = looksGarbled(text, codePage);
    const cause = garbled ? GARBLED : own;
    return { value, garbled, cause: cause && `${label} ${quoted(text)} ${cause}` };
  });

/**
 * Each row that says something, as `{line, cells, values, problems}`. `readers[field](text)` gives a
 * cell's value or throws a BadCell. A problem is `{cause, field}`, with no field when it is the
 * whole row's. The values of a row that `isVouchedFor` are beyond doubt.
 */
export const readRows = (table, readers, isVouchedFor = () => false) => {
  const { fields, headings, labels, body, firstLine, codePage } = table;
  const columns = fields.flatMap((field, at) =>
    field ? { field, at, read: columnReader(readers[field], labels[at], codePage) } : [],
  );
  const rows = [];
  body.forEach((cells, index) => {
    const blank = cells.every((cell) => !cell.trim());
    if (blank || headings.every((heading, at) => heading === (cells[at] ?? '').trim())) return;
    const row = { line: firstLine + index, cells, values: {}, problems: [] };
    if (cells.length > headings.length && cells.slice(headings.length).join('').trim()) {
      const cause = 'it has more cells than the header, so a value may need quotation marks';
      row.problems.push({ cause });
    }
    const faults = [];
    for (const { field, at, read } of columns) {
      const { value, cause, garbled } = read(cells[at]);
      if (value !== undefined) row.values[field] = value;
      if (cause) faults.push({ field, cause, garbled });
    }
    const onlyDoubts = faults.every(({ field }) => field in row.values);
    if (faults.length > 0 && !(onlyDoubts && isVouchedFor(row.values))) {
      for (const { field, cause, garbled } of faults) {
        // One such cell shows that the code page is wrong, also for the cells that look right.
        if (garbled && codePage) throw unreadable(`Line ${row.line}: ${cause}.`);
        delete row.values[field];
        row.problems.push({ field, cause });
      }
    }
    rows.push(row);
  });
  return rows;
};

/** Whether nothing of a row can be used, even when bad cells are left out. */
export const isLost = ({ problems }) => problems.some(({ field }) => !field);

/** The rows with problems, as a report lists them. */
export const listBadLines = (rows) =>
  rows
    .filter(({ problems }) => problems.length > 0)
    .map((row) => ({
      line: row.line,
      cause: `${row.problems.map(({ cause }) => cause).join('; ')}.`,
      leaves_out: isLost(row) ? 'row' : 'cells',
    }));
