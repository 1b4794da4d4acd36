// The forms under which a name is filed, and the way back from a form to the name's own letters.
import { lettersOf, readParts, spell } from './fold.js';

const EXACT = 0;
const STARTS_NAME = 1;
const STARTS_LATER_PART = 2;
export const RANKS = 3;

/**
 * For each character of a key, where in the name its letter ends. Null when that is simply the next
 * position, as it is for most names.
 */
const letterEnds = (letters, spelling) => {
  const isNext = ({ end }, at) => spelling[at].length === 1 && end === letters[0].start + at + 1;
  if (letters.every(isNext)) return null;
  return letters.flatMap(({ end }, at) => Array(spelling[at].length).fill(end));
};

/** A form for each spelling of what follows the start of each part of `name`. */
export const formsOf = (name) => {
  const parts = readParts(name);
  return parts.flatMap((_, part) => {
    const letters = lettersOf(parts.slice(part));
    return spell(letters).map((spelling) => ({
      key: spelling.join(''),
      part,
      start: letters[0].start,
      ends: letterEnds(letters, spelling),
    }));
  });
};

/** Where in the name the first `length` characters of a form's key end. */
export const endOf = ({ start, ends }, length) => ends?.[length - 1] ?? start + length;

/** How good a match is that begins at the name's part `part`, lowest first. */
export const rankOf = (part, reachesEnd) => {
  if (part > 0) return STARTS_LATER_PART;
  return reachesEnd ? EXACT : STARTS_NAME;
};
