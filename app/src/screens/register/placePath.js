import { PLACE_LEVELS, UNKNOWN } from '@owners/rules';
import { countryName } from '../../locales';

/** The place in a screen's address as a path, such as `['Canada', 'Ontario']`, up to any gap. */
export const pathOf = (params = {}) => {
  const gap = PLACE_LEVELS.findIndex((level) => !params[level]);
  return PLACE_LEVELS.slice(0, gap === -1 ? undefined : gap).map((level) => params[level]);
};

/** A place's name for the reader. `depth` is its level: only countries are translated. */
export const shownName = (t, name, depth) => {
  if (name === UNKNOWN) return t('locations.unknown');
  return depth === 0 ? countryName(name) : name;
};

/** The countries' rows in their order, but with equal counts sorted in `language`. */
export const sortedCountries = (rows, language) => {
  const { compare } = new Intl.Collator(language);
  const isLast = ({ country }) => country === UNKNOWN;
  return [...rows].sort(
    (a, b) =>
      isLast(a) - isLast(b) ||
      b.count - a.count ||
      compare(countryName(a.country), countryName(b.country)),
  );
};
