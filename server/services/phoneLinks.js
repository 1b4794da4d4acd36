import { findPhoneNumbersInText, parseDigits } from 'libphonenumber-js/min';

// Where numbers vary in length, the library would take the hours in "123456 9-17" for more digits.
const ENDS_IN_HOURS = /\d{3} +[01]?\d *[-–] *[12]?\d$/;

// The ways to dial abroad. North America's 011 is an area code elsewhere, so it needs a long
// number.
const WAY_OUT = /^(\D*)(00|011(?=(\D*\d){11}))/;

// Enough digits for one number, and too few for two.
const ONE_NATIONAL = /^0?\d{7,11}$/;

const readPhone = (typed) => {
  const text = typed.replace(WAY_OUT, '$1+').replace(/(?<=\d *)\(0\)/, '');
  // The library needs some country to find where a national number ends.
  const [found] = findPhoneNumbersInText(text, { defaultCountry: 'GB', extended: true });
  const part = found ? text.slice(found.startsAt, found.endsAt) : text;
  const digits = parseDigits(text);
  if (parseDigits(part) !== digits || ENDS_IN_HOURS.test(part)) return undefined;
  // A slash may end an area code, as in 07031/123456. A later one starts another number's ending.
  const beforeSlash = parseDigits(text.slice(0, text.lastIndexOf('/') + 1));
  if (text.includes('+')) {
    const areaCode =
      found && parseDigits(found.number.formatInternational().split(' ', 2).join(''));
    return found?.number.isPossible() && areaCode.startsWith(beforeSlash) && found.number.number;
  }
  // With no country to go by, the digits stay as typed.
  const dialled = digits.slice(0, digits.length - (found?.number.ext?.length ?? 0));
  const isPlain = found || /^\D*\d[\d ./-]*\D*$/.test(text);
  return isPlain && beforeSlash.length <= 6 && ONE_NATIONAL.test(dialled) && dialled;
};

/** A `tel:` link for text that is surely one number. Dialers misread extensions, so it has none. */
export const phoneLink = (typed) => {
  const number = readPhone(typed);
  return number ? `tel:${number}` : undefined;
};
