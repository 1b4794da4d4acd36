import escape from 'escape-html';

class Markup extends String {}

/** A template that escapes every value, but for what it made itself. */
export const markup = (parts, ...values) => {
  const write = (value) => (value instanceof Markup ? value : escape(value || ''));
  return new Markup(
    String.raw({ raw: parts }, ...values.map((one) => [one].flat().map(write).join(''))),
  );
};
