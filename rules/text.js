/** Text as it is stored and counted. */
export const tidy = (text) => text.normalize('NFC').trim();

/** A character is a Unicode code point, so the app's counter and the server always agree. */
export const countCharacters = (text) => [...tidy(text)].length;
