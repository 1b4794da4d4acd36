import { HIGHEST_NUMBER } from './limits.js';
import { normalize } from './text.js';

const VIN_LENGTH = 17;

/** The 17-character VIN in what someone typed, in upper case, or null. */
export const readFullVin = (typed) => {
  const bare = normalize(typed, 'NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^VIN/, '');
  return bare.length === VIN_LENGTH ? bare : null;
};

const inRange = (number) =>
  Number.isInteger(number) && number >= 1 && number <= HIGHEST_NUMBER ? number : null;

/** The vehicle number meant by a JSON number or by typed text, or null when it is not valid. */
export const readNumber = (input) => {
  if (typeof input !== 'string') return inRange(input);
  const digits = readFullVin(input)?.slice(-5) ?? normalize(input, 'NFKC').replace(/\D/g, '');
  return /^\d+$/.test(digits) ? inRange(Number(digits)) : null;
};

// A label needs something between it and the digits, since no4821 is the ID of a member named No.
const LABELLED_DIGITS = /^((no|nr|vin)[\s.:]|n°|[a-z\s]*#)?[\s#.,:]*\d[\d\s#.,]*$/i;
// The end of a VIN, as in D002498. The digits of an ID never start with 0.
const END_OF_A_VIN = /^[a-z]{1,2}0\d{5}$/i;
// A VIN has many digits, some of them between letters. A name or an ID of its length has not.
const LIKE_A_VIN = /^(?=.*\d[A-Z])(.*\d){5}/;

/** Whether a search box holds a number, valid or not, rather than a name, an ID or an address. */
export const isNumberSearch = (search) =>
  END_OF_A_VIN.test(search.trim()) ||
  LABELLED_DIGITS.test(normalize(search.replace(/[№º]/, '#'), 'NFKC').trim()) ||
  (!search.includes('@') && LIKE_A_VIN.test(readFullVin(search) ?? ''));

/** The car that a search box names, or null. */
export const numberSearchedFor = (search) => (isNumberSearch(search) ? readNumber(search) : null);

const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's position here, modulo 10, is its value in 49 CFR 565.15. I, O and Q have none.
const VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

/** What the ninth character of a full VIN should be; null if it has a letter no VIN uses. */
export const checkDigit = (fullVin) => {
  const values = [...fullVin].map((character) => VALUES.indexOf(character));
  if (values.includes(-1)) return null;
  const sum = values.reduce((total, value, at) => total + (value % 10) * WEIGHTS[at], 0);
  return '0123456789X'[sum % 11];
};
