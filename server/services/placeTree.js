// The one rule for places, which the import, the vehicle form and Rename all follow.
import { PLACE_LEVELS } from '#rules';
import * as places from '../models/places.js';
import { countryCode, homeNation, isMixedCase, placeKey, placeName } from './placeNames.js';

const obtain = (map, key, make) => {
  if (!map.has(key)) map.set(key, make());
  return map.get(key);
};

const add = (counts, key, amount) => counts.set(key, (counts.get(key) ?? 0) + amount);

const spellingsByUse = ({ spellings }) =>
  [...spellings.keys()].sort((a, b) => spellings.get(b) - spellings.get(a));

/** The world, or a place in it under all its spellings. */
class Place {
  /** How many of the register's cars are here, by the spelling they have. */
  spellings = new Map();
  /** The name of the place that this one was merged into. */
  mergedInto = null;
  #byKey = new Map();
  #byName = new Map();
  #readings = new Map();

  constructor(depth = 0, country = undefined) {
    Object.assign(this, { depth, country, levelWithin: PLACE_LEVELS[depth] });
  }

  /** The place of that name inside this one. Null stands for the unknown one. */
  within(name) {
    return obtain(this.#byName, name, () =>
      obtain(
        this.#byKey,
        name && placeKey(this.levelWithin, name, this.country),
        () => new Place(this.depth + 1, this.depth === 0 ? countryCode(name) : this.country),
      ),
    );
  }

  /** The places from this one down to `path`, which is `{country, region, city}`. */
  wayTo(path) {
    let place = this;
    return PLACE_LEVELS.map((level) => (place = place.within(path[level] ?? null)));
  }

  /** What `typed` means here, before any merge. A `listed` country has only one spelling. */
  meaning(typed) {
    const name = placeName(this.levelWithin, typed, this.country);
    const place = this.within(name);
    const listed = this.depth === 0 && Boolean(place.country);
    return { name, place, listed, nation: listed ? homeNation(typed) : undefined };
  }

  /**
   * What `typed` means here after any merge. A merge is ignored once the old place has cars again.
   */
  read(typed) {
    return obtain(this.#readings, typed, () => {
      const meant = this.meaning(typed);
      const { mergedInto, spellings } = meant.place;
      return mergedInto && spellings.size === 0 ? this.meaning(mergedInto) : meant;
    });
  }

  /** What the place that is spelled `old` in here becomes when it is renamed to `typed`. */
  renaming(old, typed) {
    const own = this.within(old);
    // Giving a place its earlier name back must not lead, by that merge, to its present name.
    const meant = this.read(typed).place === own ? this.meaning(typed) : this.read(typed);
    // A place that already has cars keeps its spelling, unless that would be corrected, as TX is.
    const usual = spellingsByUse(meant.place).find(
      (name) => name && name !== old && this.meaning(name).name === name,
    );
    return {
      name: meant.place.spellings.has(meant.name) ? meant.name : (usual ?? meant.name),
      place: meant.place,
      nation: meant.place === own ? this.meaning(old).nation : meant.nation,
    };
  }
}

/** A real country's name always means that country, even if it was once renamed by mistake. */
export const loadMerges = async (db) =>
  (await places.merges(db)).filter(
    ({ level, country }) => level !== 'country' || !countryCode(country),
  );

export const loadPlaces = async (db) => {
  const [inUse, merges] = [await places.inUse(db), await loadMerges(db)];
  const world = new Place();
  for (const row of inUse) {
    world
      .wayTo(row)
      .forEach(({ spellings }, at) => add(spellings, row[PLACE_LEVELS[at]], row.cars));
  }
  for (const merge of merges) {
    world.wayTo(merge)[PLACE_LEVELS.indexOf(merge.level)].mergedInto ??= merge.name;
  }
  return { world, inUse, merges };
};

/** Takes a car one level down, from its stored place and towards the typed one. */
const descend = (car, level) => {
  const old = car.stored?.[level] ?? null;
  const { from, to } = car;
  let wanted = car.typed[level];
  // Only a real move clears the parts below. Filling in a missing part is none.
  if (wanted === undefined) wanted = car.moved ? null : old;
  // "Scotland" as the country is also the region, unless there is a county.
  const lacksCounty = () => !to.read(wanted).name || (!car.typed[level] && homeNation(wanted));
  if (car.nation && lacksCounty()) wanted = car.nation;

  const untouched = to === from && wanted === old;
  const read = untouched ? { name: old, place: to.within(old) } : to.read(wanted);
  const was = untouched ? read : to.read(old);
  const otherNation = read.nation && was.nation && read.nation !== was.nation;
  car.moved ||= Boolean(was.name) && (read.place !== was.place || Boolean(otherNation));
  car.nation = read.nation ?? (car.moved ? undefined : was.nation);
  const { place, name, listed } = read;
  Object.assign(car, { from: from.within(old), to: place, old, name, listed });
};

/** Spells one place for the `cars` that end up in it. `leaving` are those that go elsewhere. */
const spell = (place, cars, leaving) => {
  const staying = cars.filter((car) => car.from === place && car.stored);
  const holdouts = new Map(place.spellings);
  for (const { old } of leaving) add(holdouts, old, -1);
  const corrections = new Map();
  for (const { old, name, mayRespell } of staying) {
    if (mayRespell && name !== old && obtain(corrections, old, () => name) === name) {
      add(holdouts, old, -1);
    }
  }
  const corrected = (name) => (holdouts.get(name) === 0 && corrections.get(name)) || name;

  const [mostUsed] = spellingsByUse(place);
  const usual = mostUsed ?? (cars.find(({ name }) => isMixedCase(name)) ?? cars[0]).name;
  for (const car of cars.filter(({ listed }) => !listed)) {
    const stays = car.from === place && car.stored;
    const mayChoose = place.spellings.has(car.name) && (!stays || car.mayRespell);
    car.name = corrected(mayChoose ? car.name : stays ? car.old : usual);
  }
};

const groupBy = (cars, side) => {
  const groups = new Map();
  for (const car of cars) obtain(groups, car[side], () => []).push(car);
  return groups;
};

export const changesPlace = (stored, typed) =>
  PLACE_LEVELS.some(
    (level) => typed[level] !== undefined && typed[level] !== (stored?.[level] ?? null),
  );

/**
 * The `{country, region, city}` to store for each `{stored, typed, mayRespell}`, or `{}` if it asks
 * for no change. A part of `typed` is undefined where nothing was said, and null if it was cleared.
 *
 * A place keeps the register's spelling, unless edits that `mayRespell` give all its cars another.
 */
export const settlePlaces = (world, edits) => {
  const settled = [];
  const cars = [];
  for (const { stored, typed, mayRespell } of edits) {
    const place = {};
    settled.push(place);
    if (changesPlace(stored, typed))
      cars.push({ stored, typed, mayRespell, place, from: world, to: world });
  }
  for (const level of PLACE_LEVELS) {
    for (const car of cars) descend(car, level);
    const leaving = groupBy(
      cars.filter(({ stored, from, to }) => stored && from !== to),
      'from',
    );
    const named = cars.filter(({ name }) => name);
    for (const [place, here] of groupBy(named, 'to')) spell(place, here, leaving.get(place) ?? []);
    for (const { place, name } of cars) place[level] = name;
  }
  return settled;
};
