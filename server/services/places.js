import { createRequire } from 'node:module';
import countries from 'i18n-iso-countries/index.js';
import { UNKNOWN } from '#rules';
import { fold } from '../search/fold.js';

const LANGUAGES = ['en', 'de', 'fr'];
const englishNames = new Intl.DisplayNames('en', { type: 'region' });
let codes;

/** Country codes by folded name, alias or code. A name that two countries share means neither. */
const listCodes = () => {
  const byName = new Map();
  for (const language of LANGUAGES) {
    countries.registerLocale(
      createRequire(import.meta.url)(`i18n-iso-countries/langs/${language}.json`),
    );
    const displayNames = new Intl.DisplayNames(language, { type: 'region' });
    for (const [code, names] of Object.entries(countries.getNames(language, { select: 'all' }))) {
      for (const name of [code, countries.alpha2ToAlpha3(code), displayNames.of(code), ...names]) {
        const key = fold(name);
        byName.set(key, byName.has(key) && byName.get(key) !== code ? null : code);
      }
    }
  }
  return byName;
};

/** A place's name as it is stored: null for "Unknown", and one name for each known country. */
export const placeName = (level, typed) => {
  if (!typed || typed.toLowerCase() === UNKNOWN.toLowerCase()) return null;
  const code = level === 'country' && (codes ??= listCodes()).get(fold(typed));
  return code ? englishNames.of(code) : typed.replace(/\s+/g, ' ');
};
