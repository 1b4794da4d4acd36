// Writes each language's names for the countries, by the English ones that the server stores. They
// are the Unicode CLDR's, through Node: a phone's JavaScript engine does not have them.
import { readdirSync, writeFileSync } from 'node:fs';
import countries from 'i18n-iso-countries/index.js';

const LOCALES = new URL('../app/src/locales/', import.meta.url);
const namesIn = (language) => new Intl.DisplayNames(language, { type: 'region' });
const english = namesIn('en');

for (const file of readdirSync(LOCALES).filter((name) => /^(?!en)\w\w\.json$/.test(name))) {
  const local = namesIn(file.slice(0, 2));
  const names = Object.keys(countries.getAlpha2Codes())
    .map((code) => [english.of(code), local.of(code)])
    .filter(([stored, shown]) => stored !== shown);
  writeFileSync(
    new URL(`countries/${file}`, LOCALES),
    `${JSON.stringify(Object.fromEntries(names), null, 2)}\n`,
  );
}
