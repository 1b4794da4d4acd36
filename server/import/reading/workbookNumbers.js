// A workbook stores a date as a count of days. Only the cell's format says that it is one, and
// whether the day or the month was ever given: Excel turns a typed "Sep 1981" into 1 September.
import { DAY } from '../../clock.js';

const isoUpTo = (shape) => (date) => date.toISOString().slice(0, shape.length);

// A typed "Mar 19" gets the current year, which nobody meant. It is written as a CSV would have it.
const withoutYear = (date) => date.toUTCString().slice(5, 11).replace(' ', '-');

// The formats that a workbook uses without declaring them (ECMA-376, 18.8.30).
const BUILT_IN_FORMATS = {
  14: 'mm-dd-yy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  22: 'm/d/yy h:mm',
  ...Object.fromEntries([27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58].map((id) => [id, 'y-m-d'])),
};

/** Gives the function that writes as much of a date as a number format shows, if it shows one. */
const dateWriter = (format = '') => {
  const letters = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*].|standard/gi, '').toLowerCase();
  if (!letters.includes('y')) return /d|mmm/.test(letters) ? withoutYear : undefined;
  return isoUpTo(letters.includes('d') ? 'YYYY-MM-DD' : letters.includes('m') ? 'YYYY-MM' : 'YYYY');
};

const writersByStyle = (elements) => {
  const within = (name) => elements.filter(({ parent }) => parent === name);
  const formats = { ...BUILT_IN_FORMATS };
  for (const { numFmtId, formatCode } of within('numFmts')) formats[numFmtId] = formatCode;
  return within('cellXfs').map(({ numFmtId }) => dateWriter(formats[numFmtId]));
};

// 1981 typed into a date cell is stored as day 1981, in 1905. Days 0 to 2 stand for "no date".
const isTypedAsNumber = (days) => days > 2 && days < 2200;

/** Gives `(value, style) => text` for a workbook's number cells and its ISO dates. */
export const numberReader = (styles, from1904) => {
  const writers = writersByStyle(styles);
  const dayZero = from1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  return (value, style = 0) => {
    const [number, write] = [Number(value), writers[style]];
    const isIso = Number.isNaN(number);
    // To the second, since a sum can fall a hair short of midnight.
    const date =
      write &&
      new Date(isIso ? value.slice(0, 10) : dayZero + Math.round((number * DAY) / 1000) * 1000);
    if (date && !isTypedAsNumber(number) && date.getUTCFullYear() <= 9999) return write(date);
    if (isIso) return value;
    // The digits that a spreadsheet shows.
    return String(Number(number.toPrecision(15)));
  };
};
