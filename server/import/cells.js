// What one cell means. A reader gives the field's value, or throws a BadCell.
import * as rules from '#rules';
import { fold } from '../search/fold.js';
import { placeName } from '../services/placeNames.js';
import { joinDate, splitDate } from './dates.js';
import { FORMULA } from './export.js';

/** Not an Error: a file can have thousands, and none needs a stack. */
export class BadCell {
  constructor(cause) {
    this.cause = cause;
  }
}

const UNKNOWN_MARKER =
  /^([-–—?.\s]*|#?n\.?\/?a\.?|unknown|unk\.?|not known|not recorded|none|null|nan|tb[acd]|unbekannt|inconnue?)$/i;

/** A cell's text, or undefined when it says nothing. */
export const cleanCell = (cell = '') => {
  // ="00525" is how other programs make Excel keep leading zeros.
  let text = rules.tidy(cell).replace(/^="([^"]*)"$/, '$1');
  if (text.startsWith("'") && FORMULA.test(text)) text = text.slice(1);
  return UNKNOWN_MARKER.test(text) ? undefined : text.replace(/\s*[\t\n\r]\s*/g, ' ');
};

const checked = (check, text) => {
  const problem = check(text);
  if (problem) throw new BadCell(rules.PROBLEMS[problem]);
  return text;
};

const readText = (text, { check }) => {
  if (/^#(#+|REF!|DIV\/0!|VALUE!|NAME\?|NUM!|NULL!)$/.test(text))
    throw new BadCell('is a spreadsheet’s error');
  return checked(check, text);
};

// Stripping non-digits would make some car out of "52.5", "5/6", "1.02E+04" or a "Total: 4" row.
const ONE_NUMBER = /^(?!.*(total|sum|count))[^\d-]*(\p{L}-)?(\d+|\d{1,2}[,.'’ ]\d{3})$/iu;

const readVinNumber = (text) => {
  const number = rules.normalize(text, 'NFKC').replace(/[.,]00?$/, '');
  const meant = rules.readFullVin(text) ? text : ONE_NUMBER.test(number) ? number : '';
  return rules.readNumber(checked(rules.checkNumber, meant));
};

const readDate = (text, dateOrder) => {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    throw new BadCell('is a spreadsheet’s day count: format the column as dates and save again');
  }
  const parts = splitDate(text);
  if (!parts) throw new BadCell(rules.PROBLEMS.invalid_date);
  const date = joinDate(parts, dateOrder);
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
  vin: (text, { check }) => rules.readFullVin(checked(check, text)),
  date: (text, { dateOrder }) => readDate(text, dateOrder),
  text: readText,
  choice: readChoice,
  list: readList,
  place: (text, rule) => placeName(rule.field, readText(text, rule)),
};

export const CELL_READERS = rules.mapFields(
  rules.VEHICLE,
  (rule, field) => (text, dateOrder) => READERS[rule.kind](text, { ...rule, field, dateOrder }),
);
