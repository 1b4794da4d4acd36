import anyAscii from 'any-ascii';

const OTHER_SCRIPT = /(?!\p{Script=Latin}|\p{Script=Common})\p{L}/u;
// The library goes letter by letter, and these pairs are one sound each.
const PAIRS = { ου: 'ou', ού: 'ou', ու: 'u' };
const PAIR = new RegExp(Object.keys(PAIRS).join('|'), 'g');

/** `text` in Latin letters if it is in another script, and otherwise null. */
export const romanize = (text) => {
  if (!OTHER_SCRIPT.test(text)) return null;
  const paired = text.toLowerCase().replace(PAIR, (pair) => PAIRS[pair]);
  // Soft signs and the like come out as apostrophes, which would divide the name.
  return anyAscii(paired).replace(/['`]/g, '');
};
