import { Parser } from 'saxen';
import { requireWithin } from './limits.js';

// One character can take ten to write, as in "&#x1F697;".
const LONGEST_ESCAPE = 10;

const unprefixed = (name) => name.slice(name.indexOf(':') + 1);

// saxen keeps only the low 16 bits of a numbered character, which would turn an emoji into another.
const withAstralCharacters = (xml) =>
  xml.replace(/&#(x[\da-f]{5}|\d{5,6});/gi, (_, code) => String.fromCodePoint(Number(`0${code}`)));

/**
 * Calls `open(name, attributes, decode)`, `text(value)` and `close(name)` through the `pieces` of a
 * document. Names come without their prefix, and `attributes` is a function, since few are needed.
 */
export const walkXml = async (pieces, { open, text = () => {}, close }) => {
  const parser = new Parser();
  let sinceTag = 0;
  parser.on('openTag', (name, attributes, decode) => {
    sinceTag = 0;
    open(unprefixed(name), attributes, decode);
  });
  parser.on('closeTag', (name) => close(unprefixed(name)));
  parser.on('text', (value, decode) =>
    text(value.includes('&') ? decode(withAstralCharacters(value)) : value),
  );
  parser.on('cdata', (value) => text(value));
  for await (const piece of pieces) {
    // The parser reads an unfinished text again with each piece.
    requireWithin('importCell', (sinceTag += piece.length) / LONGEST_ESCAPE);
    parser.write(piece);
  }
  parser.end();
};

/** Every element of a small document, as `{tag, parent, ...attributes}`. */
export const listElements = async (pieces) => {
  const [elements, ancestors] = [[], []];
  await walkXml(pieces, {
    open(tag, attributes, decode) {
      const values = Object.entries(attributes()).map(([key, value]) => [
        unprefixed(key),
        decode(value),
      ]);
      elements.push({ ...Object.fromEntries(values), tag, parent: ancestors.at(-1) });
      ancestors.push(tag);
    },
    close: () => ancestors.pop(),
  });
  return elements;
};
