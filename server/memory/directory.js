import { PREFERENCES, releasedView } from '#rules';
import { spellingsOfText } from '../search/fold.js';
import { Listing, NameIndex } from '../search/nameIndex.js';
import { pageOf } from '../search/paging.js';
import { Suggestions } from '../search/suggestions.js';
import { OwnersByPlace } from './ownersByPlace.js';

const bitOf = (preference) => 1 << PREFERENCES.indexOf(preference);

/** Made from the released view alone, so that an unreleased field cannot affect a search. */
export class ListedOwner extends Listing {
  constructor(member) {
    const { id, first_name, last_name, vins, city, preferences = [] } = releasedView(member);
    super({ id, first_name, last_name, vins, city });
    this.citySpellings = city && spellingsOfText(city);
    this.preferences = preferences.reduce((bits, one) => bits | bitOf(one), 0);
  }
}

const livesIn = (typed) => {
  const starts = spellingsOfText(typed);
  const begins = (city) => starts.some((start) => city.startsWith(start));
  return (owner) => owner.citySpellings?.some(begins);
};

const prefers = (preference) => {
  const bit = bitOf(preference);
  return (owner) => owner.preferences & bit;
};

const itemFor = ({ listing: { row }, last, first }) => ({
  id: row.id,
  first_name: row.first_name,
  last_name: row.last_name,
  vins: row.vins,
  city: row.city,
  matched: last,
  matched_first: first,
});

/** The verified members, by VIN, by name and by where their cars are. */
export class Directory {
  #byId = new Map();
  #byVin = new Map();
  #byPlace = new OwnersByPlace();
  #suggestions = new Suggestions();
  #names;
  #findCar;

  /** `findCar` gives the current record of a number, if it has one. */
  constructor(owners, findCar) {
    this.#findCar = findCar;
    for (const owner of owners) this.#list(owner);
    this.#names = new NameIndex(owners);
  }

  /** Brings one member up to date; `member` is missing once they are erased. */
  refresh(id, member) {
    const old = this.#byId.get(id);
    if (old) {
      this.#byId.delete(id);
      // After a transfer, the VIN may already point at its new owner.
      for (const vin of old.row.vins) if (this.#byVin.get(vin) === old) this.#byVin.delete(vin);
      this.#byPlace.remove(old);
      this.#suggestions.remove(old);
      this.#names.remove(old);
    }
    if (member?.status === 'verified') {
      const owner = new ListedOwner(member);
      this.#list(owner);
      this.#names.add(owner);
    }
  }

  followCar(vinNumber) {
    if (this.#byVin.has(vinNumber)) this.#place(this.#byVin.get(vinNumber));
  }

  followAllCars() {
    this.#byPlace = new OwnersByPlace();
    for (const owner of this.#byId.values()) this.#place(owner);
  }

  ownerOf(vinNumber) {
    return this.#byVin.get(vinNumber)?.row;
  }

  idsNamed(query) {
    return this.#names.idsNamed(query);
  }

  /** One page of those who fit all that is given. `place` is a path, such as `['Canada']`. */
  search({ name, place = [], city, preference, cursor }) {
    const inPlace = place.length > 0 ? this.#byPlace.at(place) : undefined;
    const tests = [
      preference && prefers(preference),
      city && livesIn(city),
      name && inPlace && ((owner) => inPlace.has(owner)),
    ].filter(Boolean);
    const passes = (owner) => tests.every((test) => test(owner));
    const matches = name
      ? this.#names.match(name).filter(({ listing }) => passes(listing))
      : [...(inPlace ?? this.#byId.values())]
          .filter(passes)
          .map((listing) => ({ listing, rank: 0 }));
    const { page, next } = pageOf(matches, cursor);
    return {
      items: page.map(itemFor),
      total: matches.length,
      next,
      suggestions: name ? this.#suggest(name, matches, passes) : [],
    };
  }

  #suggest(name, matches, passes) {
    if (matches.length === 0) return this.#suggestions.closeTo(name, passes);
    // Made only when a name comes up to be checked, which for most queries it does not.
    let found;
    const isFound = (owner) =>
      (found ??= new Set(matches.map(({ listing }) => listing))).has(owner);
    return this.#suggestions.otherSpellingsOf(name, (owner) => passes(owner) && !isFound(owner));
  }

  #list(owner) {
    this.#byId.set(owner.row.id, owner);
    for (const vin of owner.row.vins) this.#byVin.set(vin, owner);
    this.#place(owner);
    this.#suggestions.add(owner);
  }

  #place(owner) {
    // A number with no record is nowhere, as in the location counts.
    this.#byPlace.file(owner, owner.row.vins.filter(this.#findCar).map(this.#findCar));
  }
}
