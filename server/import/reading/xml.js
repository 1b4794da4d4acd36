import { Parser } from 'saxen';

const unprefixed = (name) => name.slice(name.indexOf(':') + 1);

// saxen keeps only the low 16 bits of a numbered character, which would turn an emoji into another.
const withAstralCharacters = (xml) =>
  xml.replace(/&#(x[\da-f]{5}|\d{5,6});/gi, (_, code) => String.fromCodePoint(Number(`0${code}`)));

/**
 * Calls `open(name, attributes)`, `text(value)` and `close(name)` through `xml`. Names come without
 * their prefix, and `attributes` is a function, since most elements' are never needed.
 */
export const walkXml = (xml, { open, text = () => {}, close = () => {} }) => {
  const parser = new Parser();
  parser.on('openTag', (name, attributes) => open(unprefixed(name), attributes));
  parser.on('closeTag', (name) => close(unprefixed(name)));
  parser.on('text', (value, decode) => text(decode(value)));
  parser.on('cdata', (value) => text(value));
  parser.parse(withAstralCharacters(xml));
};

/** Every element of a small document, as `{tag, parent, ...attributes}`. */
export const listElements = (xml) => {
  const elements = [];
  const ancestors = [];
  const parser = new Parser();
  parser.on('openTag', (name, attributes, decode) => {
    const values = Object.entries(attributes()).map(([key, value]) => [
      unprefixed(key),
      decode(value),
    ]);
    elements.push({
      ...Object.fromEntries(values),
      tag: unprefixed(name),
      parent: ancestors.at(-1),
    });
    ancestors.push(unprefixed(name));
  });
  parser.on('closeTag', () => ancestors.pop());
  parser.parse(withAstralCharacters(xml));
  return elements;
};
