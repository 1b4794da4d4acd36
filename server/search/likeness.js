// How far a query is from a last name, by its letters and by its sound.
import damerauLevenshtein from 'damerau-levenshtein';
import { doubleMetaphone } from 'double-metaphone';
import { foldLetters, lettersOf, readParts } from './fold.js';
import { romanize } from './romanize.js';

// No last name is told apart by letters past these, and comparing them would only cost time.
const LONGEST = 30;

// Scores are in slips, lowest first. These place the other kinds of likeness among them.
const SOUNDS_ALIKE = -0.4;
const ONLY_SOUNDS_ALIKE = 2.3;
const UNFINISHED = 2.2;
const PIECE_OF_QUERY = 0.7;
const PIECE_OF_NAME = 0.2;
const OTHER_SCRIPT = 0.1;

const bitOf = (sound) =>
  1 << [...sound].reduce((hash, one) => (hash * 7 + one.charCodeAt(0)) % 29, 0);

const describe = (letters, penalty) => {
  const text = foldLetters(letters).replace(/^mac/, 'mc').slice(0, LONGEST);
  let used = 0;
  for (let at = 0; at < text.length; at++) used |= 1 << (text.charCodeAt(at) & 31);
  // Double Metaphone sounds the silent p of Thompson and Simpson.
  const sounds = doubleMetaphone(text.replace('mps', 'ms'));
  // The numbers rule out most names without a look at their text.
  return {
    text,
    sounds,
    penalty,
    length: text.length,
    used,
    heard: bitOf(sounds[0]) | bitOf(sounds[1]),
  };
};

/** The whole of a text, and its first and last part when it has several. */
const piecesOf = (text, penalty, piecePenalty) => {
  const parts = readParts(text);
  const pieces = parts.length > 1 ? [parts[0], parts.at(-1)] : [];
  // A first name before a last name of several parts: "Anna van der Berg".
  if (parts.length > 2) pieces.push(lettersOf(parts.slice(1)));
  return [
    describe(lettersOf(parts), penalty),
    ...pieces
      .filter((piece) => piece.length > 1)
      .map((piece) => describe(piece, penalty + piecePenalty)),
  ];
};

const shapesOf = (text, piecePenalty) => {
  const latin = romanize(text);
  const own = piecesOf(text, 0, piecePenalty);
  return latin ? own.concat(piecesOf(latin, OTHER_SCRIPT, piecePenalty)) : own;
};

export const shapesOfName = (name) => shapesOf(name, PIECE_OF_NAME);

export const shapesOfQuery = (query) =>
  shapesOf(query, PIECE_OF_QUERY).filter(({ text }) => text.length > 1);

/** Whether `a` has at most `most` letters that `b` lacks: rules out most names in a few steps. */
const fewForeignLetters = (a, b, most) => {
  let foreign = a.used & ~b.used;
  for (let left = most; left > 0; left--) foreign &= foreign - 1;
  return foreign === 0;
};

const slipsBetween = (a, b) => damerauLevenshtein(a, b).steps;

const distance = (typed, name) => {
  const { length, sounds } = typed;
  const allowed = length >= 5 ? 2 : 1;
  const soundsAlike =
    (typed.heard & name.heard) !== 0 &&
    sounds[0].length > 1 &&
    (name.sounds.includes(sounds[0]) || name.sounds.includes(sounds[1]));
  const near =
    Math.abs(length - name.length) <= allowed &&
    fewForeignLetters(typed, name, allowed) &&
    fewForeignLetters(name, typed, allowed);
  if (near || soundsAlike) {
    const slips = slipsBetween(typed.text, name.text);
    if (slips <= allowed) return slips + (soundsAlike ? SOUNDS_ALIKE : 0);
    if (soundsAlike && slips <= length / 2 + 1) return ONLY_SOUNDS_ALIKE + slips / 100;
  }
  const unfinished =
    length >= 5 &&
    name.length > length &&
    fewForeignLetters(typed, name, 1) &&
    slipsBetween(typed.text, name.text.slice(0, length)) <= 1;
  return unfinished ? UNFINISHED : Infinity;
};

/** The score of the closest pair of a query's and a name's shapes; Infinity if none is close. */
export const scoreOf = (queryShapes, nameShapes) => {
  let score = Infinity;
  for (const typed of queryShapes) {
    for (const name of nameShapes) {
      score = Math.min(score, distance(typed, name) + typed.penalty + name.penalty);
    }
  }
  return score;
};
