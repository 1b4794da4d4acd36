import { seek } from '../search/seek.js';

/** Listings kept in directory order, so that a page of them needs no sorting. */
class Group {
  constructor(listings = []) {
    this.listings = listings;
  }

  add(listing) {
    const isLast = !(listing.order < this.listings.at(-1)?.order);
    if (isLast) this.listings.push(listing);
    else this.listings.splice(this.#after(listing.order), 0, listing);
  }

  remove(listing) {
    this.listings.splice(this.#after(listing.order) - 1, 1);
  }

  only(test) {
    return new Group(this.listings.filter(test));
  }

  /** The first `count` that come after `order`. */
  following(order, count) {
    const start = this.#after(order);
    return this.listings.slice(start, start + count);
  }

  #after(order) {
    return seek(this.listings, (listing) => listing.order <= order);
  }
}

export const sizeOf = (groups) => groups.reduce((sum, { listings }) => sum + listings.length, 0);

/** A group for each key that someone has, such as a city. `describe(key)` adds to a new group. */
export class Groups {
  #byKey = new Map();
  #describe;

  constructor(describe = () => ({})) {
    this.#describe = describe;
  }

  /** Puts `listing` in the group of each of the distinct `keys`, and gives those groups. */
  join(listing, keys) {
    return [...keys].map((key) => {
      if (!this.#byKey.has(key)) {
        this.#byKey.set(key, Object.assign(new Group(), { key }, this.#describe(key)));
      }
      const group = this.#byKey.get(key);
      group.add(listing);
      return group;
    });
  }

  leave(listing, groups) {
    for (const group of groups) {
      group.remove(listing);
      if (group.listings.length === 0) this.#byKey.delete(group.key);
    }
  }

  get(key) {
    return this.#byKey.get(key) ?? new Group();
  }

  all() {
    return [...this.#byKey.values()];
  }
}
