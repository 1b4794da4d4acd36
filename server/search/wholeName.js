// A query as a first and a last name: the ways to read it, and whether its words fit a name.
import { readParts, spellingsOf } from './fold.js';
import { endOf, rankOf } from './forms.js';

// The readings grow with the square of this, and no name needs more.
const MOST_WORDS = 12;
// A hyphen or an apostrophe stays within one name, so O'Con does not find Olivia Conway.
const BETWEEN_NAMES = /[\s,.·・。．]/u;
// Written with nothing between the last and the first name.
const UNSPACED = /[\p{Script=Han}\p{Script=Hangul}]/u;

const splitUnspaced = (letters) =>
  letters.every(({ plain }) => UNSPACED.test(plain)) ? letters.map((one) => [one]) : [letters];

/** A query's words, each with its spellings and whether another name can begin at it. */
export const readWords = (query) => {
  const words = readParts(query).flatMap(splitUnspaced);
  if (words.length > MOST_WORDS) return [];
  return words.map((letters, at) => {
    const gap = at > 0 ? query.slice(words[at - 1].at(-1).end, letters[0].start) : '';
    return { spellings: spellingsOf(letters), opens: gap === '' || BETWEEN_NAMES.test(gap) };
  });
};

/**
 * Each way to take a run of a query's words as the first name. The last name follows it and then goes on
 * from the start, which covers "Anna van der Berg", "van der Berg, Anna" and "Berg, Anna van der".
 */
export const readingsOf = (query) => {
  // Most queries are one word, and need not be read again to see it.
  if (!BETWEEN_NAMES.test(query) && !UNSPACED.test(query)) return [];
  const words = readWords(query);
  const cuts = [...words.keys(), words.length].filter((at) => words[at]?.opens ?? true);
  return cuts.flatMap((from) =>
    cuts
      .filter((to) => to > from && to - from < words.length)
      .map((to) => ({
        first: words.slice(from, to),
        last: [...words.slice(to), ...words.slice(0, from)],
      })),
  );
};

/** Adds to `ways` each spelling of `word` that `form` has after its first `length` characters. */
const extend = (ways, word, opening, form, length) => {
  for (const spelling of word.spellings) {
    if (form.key.startsWith(spelling, length)) {
      ways.push({ opening, form, length: length + spelling.length });
    }
  }
};

/**
 * How `words` fit the name that has `forms`, as `{rank, slice}`, or null. Each word begins a later
 * part than the one before it, or carries straight on from it, as in "Mc Donald".
 */
export const fit = (words, forms) => {
  let ways = [];
  for (const form of forms) extend(ways, words[0], form, form, 0);
  for (let at = 1; at < words.length && ways.length > 0; at++) {
    const earlier = ways;
    ways = [];
    for (const { opening, form, length } of earlier) extend(ways, words[at], opening, form, length);
    for (const form of forms) {
      const before = earlier.find((way) => endOf(way.form, way.length) <= form.start);
      if (before) extend(ways, words[at], before.opening, form, 0);
    }
  }
  let best = null;
  for (const { opening, form, length } of ways) {
    const rank = rankOf(opening.part, length === form.key.length);
    if (!best || rank < best.rank) best = { rank, slice: [opening.start, endOf(form, length)] };
  }
  return best;
};
