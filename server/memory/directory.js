import { releasedView } from '#rules';
import { Listing, NameIndex } from '../search/nameIndex.js';
import { pageOf } from '../search/paging.js';
import { Suggestions } from '../search/suggestions.js';

/** A directory row. Unreleased fields never get this far, so they cannot affect a search. */
export const rowFor = (member) => {
  const { id, first_name, last_name, vins, city } = releasedView(member);
  return { id, first_name, last_name, vins, city };
};

/** The verified members, by VIN and by last name. */
export class Directory {
  #byId = new Map();
  #byVin = new Map();
  #suggestions = new Suggestions();
  #names;

  constructor(rows) {
    this.#names = new NameIndex(rows.map((row) => this.#list(row)));
  }

  /** Brings one member up to date; `member` is missing once they are erased. */
  refresh(id, member) {
    const old = this.#byId.get(id);
    if (old) {
      this.#byId.delete(id);
      // After a transfer, the VIN may already point at its new owner.
      for (const vin of old.row.vins) if (this.#byVin.get(vin) === old.row) this.#byVin.delete(vin);
      this.#suggestions.remove(old.row.last_name);
      this.#names.remove(old);
    }
    if (member?.status === 'verified') this.#names.add(this.#list(rowFor(member)));
  }

  ownerOf(vinNumber) {
    return this.#byVin.get(vinNumber);
  }

  search(name, cursor) {
    const matches = this.#names.match(name);
    const { page, next } = pageOf(matches, cursor);
    return {
      items: page.map(({ listing, last, first }) => ({
        ...listing.row,
        matched: last,
        matched_first: first,
      })),
      total: matches.length,
      next,
      suggestions: matches.length === 0 ? this.#suggestions.for(name) : [],
    };
  }

  #list(row) {
    const listing = new Listing(row);
    this.#byId.set(row.id, listing);
    for (const vin of row.vins) this.#byVin.set(vin, row);
    this.#suggestions.add(row.last_name);
    return listing;
  }
}
