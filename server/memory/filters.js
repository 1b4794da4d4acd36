import { PLACE_LEVELS, UNKNOWN } from '#rules';
import { townForms, townQueries } from '../services/placeNames.js';
import { Groups, sizeOf } from './groups.js';

// A line break joins the parts of a key, since no name has one.
const placeKey = (path) => path.join('\n');

/** The listed owners, grouped by where their cars are, by their city and by their preferences. */
export class Filters {
  #places = new Groups();
  #cities = new Groups((city) => ({ spellings: townForms(city) }));
  #preferences = new Groups();
  #findCar;

  /** `findCar` gives the current record of a number, if it has one. */
  constructor(findCar) {
    this.#findCar = findCar;
  }

  add(owner) {
    owner.inPlaces = this.#places.join(owner, this.#placesOf(owner));
    [owner.inCity] = this.#cities.join(owner, owner.row.city ? [owner.row.city] : []);
    owner.inPreferences = this.#preferences.join(owner, owner.preferences);
  }

  remove(owner) {
    this.#places.leave(owner, owner.inPlaces);
    this.#cities.leave(owner, owner.inCity ? [owner.inCity] : []);
    this.#preferences.leave(owner, owner.inPreferences);
  }

  followCarsOf(owner) {
    const places = this.#placesOf(owner);
    const { inPlaces } = owner;
    if (places.size === inPlaces.length && inPlaces.every(({ key }) => places.has(key))) return;
    this.#places.leave(owner, inPlaces);
    owner.inPlaces = this.#places.join(owner, places);
  }

  /**
   * A filter for each thing that is given, narrowest first. It has the `groups` of those who pass,
   * which share nobody, and a test of whether one owner `passes`.
   */
  choose({ place = [], city, preference }) {
    return [
      place.length > 0 && this.#inPlace(this.#places.get(placeKey(place))),
      city && this.#livingIn(townQueries(city)),
      preference && this.#preferring(this.#preferences.get(preference)),
    ]
      .filter(Boolean)
      .sort((a, b) => sizeOf(a.groups) - sizeOf(b.groups));
  }

  #inPlace(group) {
    return { groups: [group], passes: (owner) => owner.inPlaces.includes(group) };
  }

  #preferring(group) {
    return { groups: [group], passes: (owner) => owner.inPreferences.includes(group) };
  }

  #livingIn(starts) {
    const begins = (city) => starts.some((start) => city.startsWith(start));
    const cities = new Set(this.#cities.all().filter(({ spellings }) => spellings.some(begins)));
    return { groups: [...cities], passes: (owner) => cities.has(owner.inCity) };
  }

  #placesOf(owner) {
    const keys = new Set();
    // A number with no record is nowhere, as in the location counts.
    for (const car of owner.row.vins.map(this.#findCar).filter(Boolean)) {
      const path = [];
      for (const level of PLACE_LEVELS) {
        path.push(car[level] ?? UNKNOWN);
        keys.add(placeKey(path));
      }
    }
    return keys;
  }
}
