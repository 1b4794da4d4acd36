// A field for several cars. Dropping all but the digits would make one car of "12, 345".
import { normalize } from './text.js';
import { isNumberSearch, readFullVin, readNumber } from './vin.js';

const BETWEEN_CARS = /[;\n\r&+/|]|,(?!\d)|\b(?:and|und|et)\b/i;
const LABEL = /\b(?:no|nr|vin)(?![a-z])\.?|\bn°/gi;
// "12,345" could be one car or two.
const EITHER = /^\D*\d{1,2}[, ]\d{3}\D*$/;

const isProse = (word) => /\p{L}/u.test(word) && !isNumberSearch(word);

const readPart = (part) => {
  if (/[a-z]/i.test(part) && readFullVin(part)) return [readNumber(part)];
  if (EITHER.test(part) && readNumber(part)) return ['ambiguous'];
  const words = part.split(/[\s,]+/).filter((word) => /\d/.test(word));
  // In "1981 DMC-12", neither number is a car's.
  if (part.split(/[\s,]+/).some(isProse)) return [null];
  // Not "525-526" or "52.5", nor a VIN with a character missing.
  const isOne = (word) => readFullVin(word) || /^\D*(\d+|\d{1,2}[.'’]\d{3})\D*$/.test(word);
  return words.length > 0 ? words.map((word) => (isOne(word) ? readNumber(word) : null)) : [null];
};

const readParts = (typed) =>
  normalize(typed, 'NFKC')
    .replace(LABEL, ' ')
    .split(BETWEEN_CARS)
    .filter((part) => part.trim())
    .flatMap((part) => readPart(part.trim()));

/** The valid numbers in a list, each once, in the order typed. */
export const readNumbers = (typed) => [...new Set(readParts(typed).filter(Number.isInteger))];

export const checkNumbers = (typed) => {
  const parts = readParts(typed);
  if (parts.includes('ambiguous')) return 'ambiguous_numbers';
  return parts.length === 0 || parts.includes(null) ? 'invalid_number' : null;
};
