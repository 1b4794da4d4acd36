import { LIMITS, releasedView } from '#rules';
import { Listing, NameIndex, slicesOf } from '../search/nameIndex.js';
import { pageOf, readCursor } from '../search/paging.js';
import { Suggestions } from '../search/suggestions.js';
import { Filters } from './filters.js';
import { sizeOf } from './groups.js';

const sliceJson = (key, slice) => (slice ? `,"${key}":[${slice[0]},${slice[1]}]` : '');

/** Made from the released view alone, so that an unreleased field cannot affect a search. */
export class ListedOwner extends Listing {
  // The groups that `Filters` has them in.
  inPlaces;
  inCity;
  inPreferences;
  #rowJson;

  constructor(member) {
    const { id, first_name, last_name, vins, city, preferences = [] } = releasedView(member);
    super({ id, first_name, last_name, vins, city });
    this.preferences = preferences;
  }

  /**
   * Their row with the slices that matched. Writing each row anew would cost more than the search.
   */
  resultJson({ last, first }) {
    this.#rowJson ??= JSON.stringify(this.row).slice(1, -1);
    return `{${this.#rowJson}${sliceJson('matched', last)}${sliceJson('matched_first', first)}}`;
  }
}

const passingAll = (filters) => (owner) => filters.every(({ passes }) => passes(owner));

/** The verified members, by VIN, by name and by filters. */
export class Directory {
  #byId = new Map();
  #byVin = new Map();
  #suggestions = new Suggestions();
  #filters;
  #names;

  constructor(owners, findCar) {
    this.#filters = new Filters(findCar);
    // The owners are sorted first, so that each is simply added to the end of their groups.
    for (const owner of owners.toSorted((a, b) => (a.order < b.order ? -1 : 1))) this.#list(owner);
    this.#names = new NameIndex(owners);
  }

  /** Brings one member up to date; `member` is missing once they are erased. */
  refresh(id, member) {
    const old = this.#byId.get(id);
    if (old) {
      this.#byId.delete(id);
      // After a transfer, the VIN may already point at its new owner.
      for (const vin of old.row.vins) if (this.#byVin.get(vin) === old) this.#byVin.delete(vin);
      for (const index of [this.#filters, this.#suggestions, this.#names]) index.remove(old);
    }
    if (member?.status === 'verified') {
      const owner = new ListedOwner(member);
      this.#list(owner);
      this.#names.add(owner);
    }
  }

  followCar(vinNumber) {
    if (this.#byVin.has(vinNumber)) this.#filters.followCarsOf(this.#byVin.get(vinNumber));
  }

  get ownedNumbers() {
    return [...this.#byVin.keys()];
  }

  ownerOf(vinNumber) {
    return this.#byVin.get(vinNumber)?.row;
  }

  idsNamed(query, isInRange) {
    return this.#names.idsNamed(query, isInRange);
  }

  /** One page of those who fit `name`, `place` (a path), `city` and `preference`: one or more. */
  search({ name, place, city, preference, cursor }) {
    const after = readCursor(cursor);
    const filters = this.#filters.choose({ place, city, preference });
    const { matches, total, suggestions } = name
      ? this.#byName(name, filters)
      : this.#byFilters(filters, after);
    const { page, next } = pageOf(matches, after);
    const itemsJson = `[${page.map((match) => match.listing.resultJson(slicesOf(match)))}]`;
    const asTown = name && total === 0 && !city && { place, city: name, preference };
    const town_total = asTown
      ? this.#byFilters(this.#filters.choose(asTown), after).total
      : undefined;
    return { itemsJson, total, next, suggestions, town_total };
  }

  #byName(name, filters) {
    const passes = passingAll(filters);
    const named = this.#names.match(name);
    const matches = filters.length > 0 ? named.filter(({ listing }) => passes(listing)) : named;
    const isFound = (owner) => matches.some(({ listing }) => listing === owner);
    const suggestions =
      matches.length > 0
        ? this.#suggestions.otherSpellingsOf(name, passes, isFound)
        : this.#suggestions.closeTo(name, passes);
    return { matches, total: matches.length, suggestions };
  }

  /**
   * Only the narrowest filter's groups are gone through, and only their heads can be on the page.
   */
  #byFilters([narrowest, ...others], after) {
    const groups = narrowest.groups.map((group) =>
      others.length > 0 ? group.only(passingAll(others)) : group,
    );
    const matches = groups
      .flatMap((group) => group.following(after.order, LIMITS.page + 1))
      .map((listing) => ({ listing, rank: 0, order: listing.order }));
    return { matches, total: sizeOf(groups), suggestions: [] };
  }

  #list(owner) {
    this.#byId.set(owner.row.id, owner);
    for (const vin of owner.row.vins) this.#byVin.set(vin, owner);
    this.#filters.add(owner);
    this.#suggestions.add(owner);
  }
}
