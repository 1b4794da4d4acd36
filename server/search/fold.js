// Folding: the spellings under which a name is filed and a query is looked up.
import anyAscii from 'any-ascii';

// Spaces, hyphens, dots, brackets and all that keyboards offer as an apostrophe. These divide a
// name into parts and are otherwise ignored. Any other symbol, % and _ too, stands for itself.
const SEPARATOR = /[\s\p{Pd}\p{Pi}\p{Pf}\p{Ps}\p{Pe}'"`´ʹʻʼʽʾʿˈˊˋ′‵＇‚„՚׳ꞌ.,/·․…・．。−]/u;
// Accents, Hebrew points, Arabic vowel signs and invisible characters. Marks that are letters in
// their own script, such as Devanagari vowels, stay.
const ACCENT = /[\p{Script=Inherited}\p{Cf}]|[\u0591-\u05c7]/gu;
// Their voicing marks make another letter, not an accent.
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const LATIN = /\p{Script=Latin}/u;
const SPELLED_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
// Each such letter doubles a name's spellings, so the fourth and later ones all vary together.
const FREE_CHOICES = 4;

const foldLetter = (letter) => {
  // Through upper case first, so that ς and σ, or ı and i, fold alike.
  const lower = letter.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  const bare = KANA.test(lower)
    ? lower
    : lower.normalize('NFD').replace(ACCENT, '').normalize('NFC');
  return LATIN.test(bare)
    ? anyAscii(bare)
        .toLowerCase()
        .replace(/[^a-z]/g, '')
    : bare;
};

const ASCII = Array.from({ length: 128 }, (_, code) => foldLetter(String.fromCharCode(code)));

/** The parts of NFC `text`, each a list of `{plain, spelled, start, end}`, one for each letter. */
export const readParts = (text) => {
  const parts = [[]];
  let end = 0;
  for (const letter of text) {
    const start = end;
    end += letter.length;
    const part = parts.at(-1);
    if (SEPARATOR.test(letter)) {
      parts.push([]);
      continue;
    }
    const plain = ASCII[letter.charCodeAt(0)] ?? foldLetter(letter);
    if (plain) part.push({ plain, spelled: SPELLED_OUT[letter.toLowerCase()], start, end });
    else if (part.length > 0) part.at(-1).end = end;
  }
  return parts.filter((part) => part.length > 0);
};

// Most names have one part, and flat() would cost as much as folding it.
export const lettersOf = (parts) => (parts.length === 1 ? parts[0] : parts.flat());

/** Every spelling of `letters`, as one string for each letter. The plain one comes first. */
export const spell = (letters) => {
  const choices = Math.min(letters.filter(({ spelled }) => spelled).length, FREE_CHOICES);
  if (choices === 0) return [letters.map(({ plain }) => plain)];
  return Array.from({ length: 2 ** choices }, (_, chosen) => {
    let seen = 0;
    return letters.map(({ plain, spelled }) =>
      spelled && (chosen >> Math.min(seen++, FREE_CHOICES - 1)) & 1 ? spelled : plain,
    );
  });
};

export const spellingsOf = (letters) => spell(letters).map((spelling) => spelling.join(''));

/** The spellings of `text` as a whole; none if it has no letters. */
export const spellingsOfText = (text) => {
  const letters = lettersOf(readParts(text));
  return letters.length > 0 ? spellingsOf(letters) : [];
};

export const foldLetters = (letters) => letters.map(({ plain }) => plain).join('');

export const fold = (text) => foldLetters(lettersOf(readParts(text)));

/** Directory order. A space sorts before any folded letter, and the id makes the key unique. */
export const sortKey = ({ last_name, first_name, id }) =>
  [fold(last_name), fold(first_name), id].join(' ');
