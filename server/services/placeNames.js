// What a typed country, region or city means, whatever the register holds.
import { createRequire } from 'node:module';
import countries from 'i18n-iso-countries/index.js';
import { iso31662 as subdivisions } from 'iso-3166/2.js';
import { fold, spellingsOfText } from '../search/fold.js';
import { formsOf } from '../search/forms.js';
import { meansUnknown } from './unknown.js';

const LANGUAGES = ['en', 'de', 'fr'];
const englishNames = new Intl.DisplayNames('en', { type: 'region' });

const HOME_NATIONS = new Map(
  [
    ['England', 'Angleterre'],
    ['Scotland', 'Schottland', 'Écosse'],
    ['Wales', 'Pays de Galles', 'Cymru'],
    ['Northern Ireland', 'N. Ireland', 'Nordirland', 'Irlande du Nord'],
  ].flatMap((names) => names.map((name) => [fold(name), names[0]])),
);

/** England, Scotland, Wales or Northern Ireland, if `typed` names one. */
export const homeNation = (typed) => HOME_NATIONS.get(fold(typed ?? ''));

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
  for (const nation of HOME_NATIONS.keys()) byName.set(nation, 'GB');
  return byName.set('holland', 'NL').set('hollande', 'NL');
};

let codes;
export const countryCode = (typed) => (codes ??= listCodes()).get(fold(typed ?? ''));

/** A country's regions in ISO 3166-2, by folded code and by folded name. */
const listRegions = (country) => {
  const regions = subdivisions
    .filter(({ code }) => code.startsWith(`${country}-`))
    .map(({ code, name }) => ({ code: code.slice(3), name: name.replace(/ \(.*/, '') }));
  return new Map([
    // A digit or a single letter could stand for anything.
    ...regions
      .filter(({ code }) => /^[A-Z]{2,}$/.test(code))
      .map(({ code, name }) => [fold(code), name]),
    ...regions.map(({ name }) => [fold(name), name]),
  ]);
};

const regionsByCountry = new Map();

const listedRegion = (typed, country) => {
  if (!regionsByCountry.has(country)) regionsByCountry.set(country, listRegions(country));
  return regionsByCountry.get(country).get(fold(typed));
};

/** The name that the standards give. `country` is the code of the country that it lies in. */
const listedName = (level, typed, country) => {
  if (level === 'region') return country && listedRegion(typed, country);
  const code = level === 'country' && countryCode(typed);
  return code ? englishNames.of(code) : undefined;
};

export const isMixedCase = (name) => name !== name.toLowerCase() && name !== name.toUpperCase();

/** A place's name as it is stored, or null for "unknown" and the like. */
export const placeName = (level, typed, country) => {
  if (!typed || meansUnknown(typed)) return null;
  const listed = listedName(level, typed, country);
  // The list has "Quebec", but a club that writes "Québec" means it.
  const spelledOut =
    level === 'region' && isMixedCase(typed) && listed && fold(listed) === fold(typed);
  return listed && !spelledOut ? listed : typed.replace(/\s+/g, ' ');
};

const SHORT_FORMS = { saint: 'st', sankt: 'st', sainte: 'ste', fort: 'ft', mount: 'mt' };

const shorten = (name) =>
  name.replace(
    /\b(saint|sankt|sainte|fort|mount)(?=[\s-])/gi,
    (word) => SHORT_FORMS[word.toLowerCase()],
  );

/** The same for every spelling of one place. Accents count: Münster and Munster are two towns. */
export const placeKey = (level, name, country) =>
  shorten(listedName(level, name, country) || name)
    // Through upper case, so that ß and SS agree.
    .toUpperCase()
    .toLowerCase()
    .replace(/[\s\p{Pd}.,'’]/gu, '');

/**
 * The folded spellings of a town from each of its words on, so that "London" finds North London.
 */
export const townForms = (town) =>
  [...new Set([town, shorten(town)])].flatMap(formsOf).map(({ key }) => key);

/** What to look for among those forms. A postcode, or a state after a comma, may be left out. */
export const townQueries = (typed) => {
  const town = typed.split(',')[0].replace(/(^|\s)\S*\d\S*/g, '');
  return [...new Set([typed, town, shorten(town)])].flatMap(spellingsOfText);
};

/** The same for places that are probably one, such as München, Muenchen and Munchen. */
export const twinKey = (level, name, country) =>
  fold(placeKey(level, name, country)).replace(/(?<=[aou])e/g, '');
