import { sortKey, spellingsOfText } from './fold.js';
import { endOf, formsOf, rankOf, RANKS } from './forms.js';
import { partnerIn, withoutGeneration } from './names.js';
import { seek } from './seek.js';
import { fit, readingsOf, readWords } from './wholeName.js';

const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const compareForms = (a, b) => compareText(a.key, b.key) || compareText(a.order, b.order);

const isBetter = (match, known) =>
  !known || (match.rank === known.rank ? match.last[1] > known.last[1] : match.rank < known.rank);

/** One bit for the first letter of each of `texts`. */
const initialsOf = (texts) =>
  texts.reduce((bits, text) => bits | (1 << (text.charCodeAt(0) % 30)), 0);

/** "Brandt Jr." is filed as Brandt too, and not as Jr. */
const formsOfLastName = (name) => {
  const bare = withoutGeneration(name);
  if (bare === name) return formsOf(name);
  return formsOf(bare).concat(formsOf(name).filter(({ start }) => start < bare.length));
};

/**
 * A member as the index holds them: their `row`, their place in the order, and their names' forms.
 */
export class Listing {
  constructor(row) {
    this.row = row;
    this.order = sortKey(row);
    const partner = partnerIn(row.first_name);
    this.#file(this, row);
    if (partner) this.partner = this.#file({ start: partner.start }, partner);
  }

  /** The forms of every last name that finds this listing. */
  get forms() {
    return this.partner ? this.last.concat(this.partner.last) : this.last;
  }

  get lastNames() {
    const names = [this.row, partnerIn(this.row.first_name)].filter(Boolean);
    return new Set(names.map(({ last_name }) => withoutGeneration(last_name)));
  }

  #file(person, { first_name, last_name }) {
    // The list is copied to drop its spare capacity, which is most of a short list's memory.
    person.first = formsOf(first_name).slice();
    const firstInitials = initialsOf(person.first.map(({ key }) => key));
    const isOnly = !partnerIn(this.row.first_name);
    // A search goes through thousands of these, so each holds what it needs without the listing.
    person.last = formsOfLastName(last_name).map(({ key, part, start, ends }, _, { length }) => ({
      key,
      part,
      start,
      ends,
      person,
      listing: this,
      order: this.order,
      alone: isOnly && length === 1,
      firstInitials,
    }));
    return person;
  }
}

/**
 * The slices of `last_name` and `first_name` that a match covers. A partner is all in the first.
 */
export const slicesOf = ({ listing, person, last, first }) => {
  if (person !== listing.partner || !last) return { last, first };
  const [start, end] = last.map((at) => person.start + at);
  return { first: [first?.[0] ?? start, end] };
};

/** Listings by prefix of their last name: a sorted list of its forms, searched by halving. */
export class NameIndex {
  #forms;

  constructor(listings) {
    this.#forms = listings.flatMap(({ forms }) => forms).sort(compareForms);
  }

  add({ forms }) {
    for (const form of forms) this.#forms.splice(this.#seek(form), 0, form);
  }

  remove({ forms }) {
    for (const form of forms) this.#forms.splice(this.#seek(form), 1);
  }

  /**
   * Each matching listing's best match, with the slices of its `last` and `first` name that matched.
   * Whoever the query finds as a last name ranks before anyone it finds as a whole name.
   */
  match(query) {
    const matches = this.#matchLastName(query);
    const others = this.#matchWholeName(query);
    if (others.size === 0) return matches;
    for (const { listing } of matches) others.delete(listing);
    return matches.concat([...others.values()]);
  }

  /** The ids of those whom `query` matches or whose first name it fits, if their order `isInRange`. */
  idsNamed(query, isInRange) {
    const words = readWords(query);
    const initials = initialsOf(words[0]?.spellings ?? []);
    const byFirstName = this.#forms.filter(
      ({ firstInitials, order, listing }) =>
        firstInitials & initials && isInRange(order) && fit(words, listing.first),
    );
    const byLastName = this.match(query).filter(({ order }) => isInRange(order));
    return [...new Set(byLastName.concat(byFirstName).map(({ listing }) => listing.row.id))];
  }

  #matchLastName(query) {
    const prefixes = spellingsOfText(query);
    const matches = [];
    const best = new Map();
    for (const prefix of prefixes) {
      for (const form of this.#startingWith(prefix)) {
        const { listing, person, order, alone, part, key, start } = form;
        const rank = rankOf(part, key.length === prefix.length);
        const match = { listing, person, rank, order, last: [start, endOf(form, prefix.length)] };
        // Only a name or a query with several spellings or parts can match twice.
        if (alone && prefixes.length === 1) matches.push(match);
        else if (isBetter(match, best.get(listing))) best.set(listing, match);
      }
    }
    for (const match of best.values()) matches.push(match);
    return matches;
  }

  #matchWholeName(query) {
    const best = new Map();
    for (const reading of readingsOf(query)) {
      const initials = initialsOf(reading.first[0].spellings);
      for (const prefix of reading.last[0].spellings) {
        for (const { listing, person, order, firstInitials } of this.#startingWith(prefix)) {
          const first = firstInitials & initials && fit(reading.first, person.first);
          const last = first && fit(reading.last, person.last);
          if (!last) continue;
          const rank = RANKS + last.rank;
          const match = { listing, person, rank, order, last: last.slice, first: first.slice };
          if (isBetter(match, best.get(listing))) best.set(listing, match);
        }
      }
    }
    return best;
  }

  #startingWith(prefix) {
    const before = (key) => this.#seek({ key, order: '' });
    return this.#forms.slice(before(prefix), before(`${prefix}\uffff`));
  }

  /** The position of the first form that does not sort before `probe`. */
  #seek(probe) {
    return seek(this.#forms, (form) => compareForms(form, probe) < 0);
  }
}
