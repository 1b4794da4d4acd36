// From a table's rows to their values, and what is wrong with each.
import { checkUpdate, describeProblem, tidyLine } from '#rules';
import { meansUnknown } from '../../services/unknown.js';
import { memoize } from './memoize.js';

/**
 * Text that a spreadsheet would run as a formula. Export puts an apostrophe before it, and import
 * takes one off; text that already starts with some gets one more, so nothing is lost.
 */
export const FORMULA = /^'*[=+\-@\t\r]/;

// #REF! and its kin in any language, a column too narrow for its number, and LibreOffice's own.
const SPREADSHEET_ERROR = /^(#+#|#\p{Lu}[\p{Lu}/0_]+ ?[!?]|Err ?:\d{3})$/u;

/**
 * What a cell's reader throws. It is not an Error: a file can have thousands, and none needs a
 * stack.
 */
export class BadCell {
  constructor(cause) {
    this.cause = cause;
  }
}

/** `text`, unless it fails one of the rules' checks. */
export const checked = (check, text) => {
  const problem = check(text);
  if (problem) throw new BadCell(describeProblem(problem, check.most));
  return text;
};

export const quoted = (text) => JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);

export const withoutApostrophe = (text) =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;

/** A cell without what programs put around its text. ="00525" makes Excel keep leading zeros. */
export const unwrapped = (cell = '') =>
  withoutApostrophe(tidyLine(cell).replace(/^="([^"]*)"$/, '$1'));

/**
 * A cell as one line of text, or undefined when it says nothing. What fits `literal` always counts.
 */
export const cleanCell = (cell, literal) => {
  const text = unwrapped(cell).replace(/\s+/g, (gap) => (/[\t\n\r]/.test(gap) ? ' ' : gap));
  return meansUnknown(text) && !literal?.test(text) ? undefined : text;
};

const columnReader = (read, label) =>
  memoize((cell) => {
    const text = cleanCell(cell, read.literal);
    try {
      if (SPREADSHEET_ERROR.test(text)) throw new BadCell('is a spreadsheet’s error');
      // No field is longer than this, and it keeps every reader quick.
      if (text?.length > checkUpdate.most) checked(checkUpdate, text);
      return { value: text && read(text) };
    } catch (error) {
      if (error instanceof BadCell) return { cause: `${label} ${quoted(text)} ${error.cause}` };
      throw error;
    }
  });

/**
 * Each row as `{line, cells, values, problems}`. `readers[field](text)` gives a cell's value or throws
 * a BadCell. A problem is `{cause, field}`, with no field when it is the whole row's.
 */
export const readRows = ({ fields, headings, labels, body, question }, readers) => {
  const columns = fields.flatMap((field, at) =>
    readers[field] ? { field, at, read: columnReader(readers[field], labels[at]) } : [],
  );
  return (question ? [] : body).map(({ line, cells }) => {
    const row = { line, cells, values: {}, problems: [] };
    if (cells.length > headings.length) {
      row.problems.push({
        cause: 'it has more cells than the header, so a value may need quotation marks',
      });
    }
    for (const { field, at, read } of columns) {
      const { value, cause } = read(cells[at]);
      if (value !== undefined) row.values[field] = value;
      if (cause) row.problems.push({ field, cause });
    }
    return row;
  });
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
