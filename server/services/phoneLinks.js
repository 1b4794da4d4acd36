import { parseDigits, parsePhoneNumberFromString as parse } from 'libphonenumber-js/min';

const WITH_COUNTRY = /^\D*(\+|00)/;
// An earlier slash only ends an area code, as in 0711/123456.
const ALTERNATIVES = /^(\D*\d){6}.*\//;
// Enough digits for one number, and too few for two.
const ONE_NATIONAL = /^0?\d{7,11}$/;
const ONE_INTERNATIONAL = /^\+\d{7,15}$/;

/** The number, as dialled in `country` to reach another. */
const international = (typed, country) => {
  const parsed = parse(typed, country);
  return parsed?.isPossible() && ONE_INTERNATIONAL.test(parsed.number) ? parsed.number : undefined;
};

/** With no country to go by, the digits stay as typed. The library only finds where they end. */
const national = (typed) => {
  const parsed = parse(typed, 'GB');
  const all = parseDigits(typed);
  const digits = all.slice(0, all.length - (parsed?.ext?.length ?? 0));
  return parsed && ONE_NATIONAL.test(digits) ? digits : undefined;
};

const readPhone = (typed) => {
  if (ALTERNATIVES.test(typed)) return undefined;
  // Britain stands for all the countries whose way out is 00. North America's is 011, which is an
  // area code elsewhere, so it counts only in a number too long to be a national one.
  if (WITH_COUNTRY.test(typed)) return international(typed, 'GB');
  return national(typed) ?? (/^\D*011\D/.test(typed) ? international(typed, 'US') : undefined);
};

/** A `tel:` link for text that is surely one number. Dialers misread extensions, so it has none. */
export const phoneLink = (typed) => {
  const number = readPhone(typed);
  return number && `tel:${number}`;
};
