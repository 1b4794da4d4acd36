import { PLACE_LEVELS, UNKNOWN } from './fields.js';

const collator = new Intl.Collator('en');

const byCountThenName = ([aName, a], [bName, b]) =>
  (aName === UNKNOWN) - (bName === UNKNOWN) ||
  b.numbers.length - a.numbers.length ||
  collator.compare(aName, bName);

const newPlace = () => ({ numbers: [], within: new Map(), rows: null });

const NOWHERE = [];

/**
 * Counts `vehicles`, which are in order of number. Gives a function from a path such as
 * `['Canada']` to the rows one level below it, or to the vehicle numbers when it names a city.
 * The same path gives the same array.
 */
export const countLocations = (vehicles) => {
  const world = newPlace();
  for (const vehicle of vehicles) {
    let place = world;
    for (const level of PLACE_LEVELS) {
      const name = vehicle[level] ?? UNKNOWN;
      if (!place.within.has(name)) place.within.set(name, newPlace());
      place = place.within.get(name);
      place.numbers.push(vehicle.vin_number);
    }
  }

  return (path) => {
    const place = path.reduce((outer, name) => outer?.within.get(name), world);
    if (!place) return NOWHERE;
    if (path.length === PLACE_LEVELS.length) return place.numbers;
    place.rows ??= [...place.within].sort(byCountThenName).map(([name, { numbers }]) => {
      const [country, region = null, city = null] = [...path, name];
      return { level: PLACE_LEVELS[path.length], country, region, city, count: numbers.length };
    });
    return place.rows;
  };
};

/** `{country, region}` as `['Canada', 'Ontario']`: the reverse of `placeAt`. */
export const pathTo = (place) => PLACE_LEVELS.map((level) => place[level]).filter(Boolean);
