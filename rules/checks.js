// Each input's rule, declared once for forms and server. A check takes the typed text and gives
// the code of its problem, or null.
import { HIGHEST_NUMBER, LIMITS } from './limits.js';
import { countCharacters, hasPiledMarks, normalize, tidy, tidyLine } from './text.js';
import { readFullVin, readNumber } from './vin.js';

/** English for each problem, to follow a field's name. The app has its own translations. */
export const PROBLEMS = {
  required: 'is required',
  invalid: 'is not valid',
  too_long: 'is too long',
  too_many: 'has too many entries',
  unknown_field: 'is not a field of this call',
  bad_characters: 'has characters that cannot be stored',
  invalid_number: `is not a number from 1 to ${HIGHEST_NUMBER}`,
  ambiguous_numbers: 'could be one car or two: write 12345 for one, or 12, 345 for two',
  invalid_vin: 'is not 17 letters and digits',
  vin_mismatch: 'does not end in this car’s number',
  invalid_date: 'is not a date such as 1981, 1981-03 or 1981-03-17',
  future_date: 'is in the future',
  invalid_email: 'is not an e-mail address',
  invalid_phone: 'is not a phone number',
  query_too_short: `needs at least ${LIMITS.queryMin} characters`,
  password_too_short: `needs at least ${LIMITS.passwordMin} characters`,
  password_common: 'is too common: choose one that is harder to guess',
  not_your_vin: 'is not one of your cars',
  taken: 'is already in use',
};

export const describeProblem = (code, most) =>
  code === 'too_long' && most
    ? `is too long: the limit is ${most.toLocaleString('en')} characters`
    : PROBLEMS[code];

// Before NFC, one character can be four code points of two UTF-16 units each.
const surelyOver = (most, typed) => typed.length > most * 8;

/** A check knows the `most` characters that it allows, so that a message can name the limit. */
const withLimit = (most, check) => Object.assign(check, { most });

const textProblem = (most, forbidden, typed) => {
  if (surelyOver(most, typed.trim())) return 'too_long';
  const length = countCharacters(typed);
  if (length === 0) return 'required';
  if (length > most) return 'too_long';
  return hasPiledMarks(typed) || forbidden.test(tidy(typed)) ? 'bad_characters' : null;
};

// Control characters, and halves of surrogate pairs.
const line = (most) =>
  withLimit(most, (typed) => textProblem(most, /[\p{Cc}\p{Cs}]/u, tidyLine(typed)));
const paragraphs = (most) =>
  withLimit(most, (typed) => textProblem(most, /(?![\t\n\r])[\p{Cc}\p{Cs}]/u, typed));

const shaped = (most, shape, problem) =>
  withLimit(most, (typed) => line(most)(typed) ?? (shape.test(tidyLine(typed)) ? null : problem));

export const checkName = line(LIMITS.name);
export const checkLoginId = line(LIMITS.email);
export const checkMessage = paragraphs(LIMITS.message);
export const checkUpdate = paragraphs(LIMITS.update);
export const checkProof = paragraphs(LIMITS.proof);
export const checkClubRules = paragraphs(LIMITS.clubRules);
export const checkEmail = shaped(LIMITS.email, /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'invalid_email');
export const checkPhone = shaped(LIMITS.phone, /^(\D*\d){3}/, 'invalid_phone');

export const checkPassword = withLimit(LIMITS.passwordMax, (typed) => {
  if (surelyOver(LIMITS.passwordMax, typed)) return 'too_long';
  const { length } = [...normalize(typed)];
  if (length < LIMITS.passwordMin) return 'password_too_short';
  return length > LIMITS.passwordMax ? 'too_long' : null;
});

export const checkNumber = (typed) => (readNumber(typed) ? null : 'invalid_number');
export const checkFullVin = (typed) => (readFullVin(typed) ? null : 'invalid_vin');

// One Han or Hangul character is a whole last name.
const WHOLE_NAME = /^[\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\u{20000}-\u{323af}]$/u;

export const checkQuery = (typed) =>
  countCharacters(typed) >= LIMITS.queryMin || WHOLE_NAME.test(tidy(typed))
    ? checkName(typed)
    : 'query_too_short';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A calendar date that keeps its precision: 1981, 1981-03 or 1981-03-17. */
export const checkDate = (typed) => {
  const date = tidyLine(typed);
  if (!/^(19|[2-9]\d)\d\d(-\d\d){0,2}$/.test(date)) return 'invalid_date';
  const [year, month = 1, day = 1] = date.split('-').map(Number);
  const start = new Date(Date.UTC(year, month - 1, day));
  if (start.getUTCMonth() !== month - 1) return 'invalid_date';
  // A day of grace, since it is already tomorrow somewhere.
  return start > Date.now() + DAY_MS ? 'future_date' : null;
};

/** The same check for a field that may be left empty. */
export const optional = (check) =>
  withLimit(check.most, (typed) => (tidy(typed) === '' ? null : check(typed)));

/** A car's options from one line of text. */
export const splitOptions = (text) => [...new Set(text.split(/[;,]/).map(tidy).filter(Boolean))];
