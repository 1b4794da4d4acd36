// What one cell means. A reader gives the field's value, or throws a BadCell.
import * as rules from '#rules';
import { fold } from '../search/fold.js';
import { joinDate, splitDate } from './dates.js';
import { BadCell, checked } from './reading/rows.js';

const readText = (text, { check }) => checked(check, text);

// Only these may come before a car's number. Any other word makes it a note, such as "Page 2".
const LABEL =
  /^('|((vin|car|vehicle|chassis|serial|number|nummer|numéro|no|nr|n°)[\s.:-]*|#\s*)*)(\p{L}{1,3}-(?=\d{3})|\p{L}{1,3}(?=\d{5}))?/iu;
// Stripping non-digits would make some car out of "52.5", "5/6" or "1.02E+04".
const ONE_NUMBER = /^(\d+|\d{1,2}[,.'’ ]\d{3})$/;

// A number such as 1.0234E+04 is read only if none of its digits was rounded away.
const EXPONENT = /^(\d)[.,](\d+)E\+0?(\d)$/i;

// "Printed on 06.01.2019" has 17 letters and digits too.
const PROSE = /[./,]|\p{L}{6}\s|\p{Lu}\p{Ll}+\s/u;

/** The full VIN in a cell, or null. */
export const fullVinIn = (text) =>
  PROSE.test(text.replace(/^\W*vin\W*/i, '')) ? null : rules.readFullVin(text);

/** The car that a cell names, or null. */
export const numberIn = (text) => {
  const bare = rules
    .normalize(text, 'NFKC')
    .replace(LABEL, '')
    .replace(EXPONENT, (all, whole, rest, power) => (rest.length === +power ? whole + rest : all))
    .replace(/[.,]0{0,2}$/, '');
  return rules.readNumber(ONE_NUMBER.test(bare) ? bare : (fullVinIn(text) ?? ''));
};

const readVin = (text) => {
  const vin = fullVinIn(text);
  if (!vin) throw new BadCell(rules.PROBLEMS.invalid_vin);
  return vin;
};

const readVinNumber = (text) => {
  const number = numberIn(text);
  if (!number) throw new BadCell(rules.PROBLEMS.invalid_number);
  return number;
};

const readDate = (text, dateOrder) => {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    throw new BadCell('is a spreadsheet’s day count: format the column as dates and save again');
  }
  const parts = splitDate(text);
  if (!parts) throw new BadCell(rules.PROBLEMS.invalid_date);
  const date = joinDate(parts, dateOrder);
  // 1981 typed into a date cell is day 1981, which a spreadsheet saves as 3 June 1905.
  if (date?.startsWith('1905-')) {
    throw new BadCell('is what a spreadsheet makes of a bare year: format the cell as text');
  }
  if (date && rules.checkDate(date) === 'invalid_date') {
    const order = { dmy: ', read day first', mdy: ', read month first' }[dateOrder];
    throw new BadCell(`is no such date${(parts.either && order) || ''}`);
  }
  return date && checked(rules.checkDate, date);
};

/** Other ways to write a choice than its own name. */
const CHOICE_WORDS = {
  automatic:
    /^(3(speed|spd|sp)?)?(a|at|auto|automatic|automatik|automatique)(3speed)?$|^3(speed|spd)$/,
  manual:
    /^(5(speed|spd|sp)?)?(m|mt|man|manual|manuell|manuelle|stick|schaltgetriebe)(5speed)?$|^5(speed|spd|gang)$/,
};

const readChoice = (text, { choices }) => {
  const word = fold(text.slice(0, 40));
  const choice = choices.find((one) => word === fold(one) || CHOICE_WORDS[one]?.test(word));
  if (!choice) throw new BadCell(`is neither ${choices.join(' nor ')}`);
  return choice;
};

const readList = (text, rule) => {
  const entries = rules.splitOptions(text).map((entry) => readText(entry, rule));
  if (entries.length > rule.most) throw new BadCell(rules.PROBLEMS.too_many);
  return entries.length > 0 ? entries : undefined;
};

const READERS = {
  number: readVinNumber,
  vin: readVin,
  date: (text, _rule, dateOrder) => readDate(text, dateOrder),
  text: readText,
  choice: readChoice,
  list: readList,
  // What a place means depends on the rest of the row, and on the register.
  place: readText,
};

export const cellReaders = (dateOrder) =>
  rules.mapFields(rules.VEHICLE, (rule) => (text) => READERS[rule.kind](text, rule, dateOrder));
