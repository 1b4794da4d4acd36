import { Listing, NameIndex } from '../search/nameIndex.js';

const listingFor = ({ id, first_name, last_name }) => new Listing({ id, first_name, last_name });

/** Pending and suspended members by name, for the back office. No member's search reads this. */
export class Unlisted {
  #byId;
  #names;

  constructor(members) {
    this.#byId = new Map(members.map((member) => [member.id, listingFor(member)]));
    this.#names = new NameIndex([...this.#byId.values()]);
  }

  /** Brings one member up to date; `member` is missing once they are erased. */
  refresh(id, member) {
    if (this.#byId.has(id)) this.#names.remove(this.#byId.get(id));
    this.#byId.delete(id);
    if (member && member.status !== 'verified') {
      this.#byId.set(id, listingFor(member));
      this.#names.add(this.#byId.get(id));
    }
  }

  idsNamed(query, isInRange) {
    return this.#names.idsNamed(query, isInRange);
  }
}
