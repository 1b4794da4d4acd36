// Normalising sorts each run of combining marks, in quadratic time. No writing needs more than 30
// in a row (UAX #15). The two half-width kana marks count, since NFKC makes them combining.
const PILED_MARKS = /[\uff9e\uff9f\p{M}]{31}/u;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const INVISIBLE = /^[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cf}]*$/u;

export const hasPiledMarks = (text) => text.length > 30 && PILED_MARKS.test(text);

/** Quick for any input: text with piled marks is left as it is, for the checks to refuse. */
export const normalize = (text, form = 'NFC') =>
  hasPiledMarks(text) ? text : text.normalize(form);

/** Text as it is stored and counted. Text with nothing to see is empty. */
export const tidy = (text) => (INVISIBLE.test(text) ? '' : normalize(text).trim());

/**
 * The same for one line. Direction marks come with pasted text, and could reverse what is beside
 * it.
 */
export const tidyLine = (text) => tidy(text.replace(DIRECTION_MARKS, ''));

/** A character is a Unicode code point, so the app's counter and the server always agree. */
export const countCharacters = (text) => [...tidy(text)].length;
