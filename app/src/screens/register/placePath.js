import { PLACE_LEVELS, UNKNOWN } from '@owners/rules';

/** The place in a screen's address as a path, such as `['Canada', 'Ontario']`, up to any gap. */
export const pathOf = (params = {}) => {
  const gap = PLACE_LEVELS.findIndex((level) => !params[level]);
  return PLACE_LEVELS.slice(0, gap === -1 ? undefined : gap).map((level) => params[level]);
};

export const shownName = (t, name) => (name === UNKNOWN ? t('locations.unknown') : name);
