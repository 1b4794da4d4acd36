import { releasedView } from '#rules';
import { NameIndex } from '../search/nameIndex.js';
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
    for (const row of rows) this.#list(row);
    this.#names = new NameIndex(rows);
  }

  /** Brings one member up to date; `member` is missing once they are erased. */
  refresh(id, member) {
    const old = this.#byId.get(id);
    if (old) {
      this.#byId.delete(id);
      // After a transfer, the VIN may already point at its new owner.
      for (const vin of old.vins) if (this.#byVin.get(vin) === old) this.#byVin.delete(vin);
      this.#suggestions.remove(old.last_name);
      this.#names.remove(old);
    }
    if (member?.status === 'verified') {
      const row = rowFor(member);
      this.#list(row);
      this.#names.add(row);
    }
  }

  ownerOf(vinNumber) {
    return this.#byVin.get(vinNumber);
  }

  search(lastName, cursor) {
    const { found, total, next } = this.#names.search(lastName, cursor);
    return {
      items: found.map(({ member: { id, first_name, last_name, vins, city }, matched }) => ({
        id,
        first_name,
        last_name,
        vins,
        city,
        matched,
      })),
      total,
      next,
      suggestions: total === 0 ? this.#suggestions.for(lastName) : [],
    };
  }

  #list(row) {
    this.#byId.set(row.id, row);
    for (const vin of row.vins) this.#byVin.set(vin, row);
    this.#suggestions.add(row.last_name);
  }
}
