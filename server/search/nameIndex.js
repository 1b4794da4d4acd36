import { sortKey, spellingsOfText } from './fold.js';
import { endOf, formsOf, rankOf, RANKS } from './forms.js';
import { fit, readingsOf, readWords } from './wholeName.js';

const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const compareForms = (a, b) =>
  compareText(a.key, b.key) || compareText(a.listing.order, b.listing.order);

const isBetter = (match, known) =>
  !known || (match.rank === known.rank ? match.last[1] > known.last[1] : match.rank < known.rank);

/** A member as the index holds them: their `row`, their place in the order, and their names' forms. */
export class Listing {
  constructor(row) {
    this.row = row;
    this.order = sortKey(row);
    this.first = formsOf(row.first_name, this);
    this.last = formsOf(row.last_name, this);
  }
}

/** Listings by prefix of their last name: a sorted list of its forms, searched by halving. */
export class NameIndex {
  #forms;

  constructor(listings) {
    this.#forms = listings.flatMap(({ last }) => last).sort(compareForms);
  }

  add({ last }) {
    for (const form of last) this.#forms.splice(this.#seek(form), 0, form);
  }

  remove({ last }) {
    for (const form of last) this.#forms.splice(this.#seek(form), 1);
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

  /** The ids of those whom `query` matches, and of those whose first name alone it fits. */
  idsNamed(query) {
    const ids = new Set(this.match(query).map(({ listing }) => listing.row.id));
    const words = readWords(query);
    if (words.length > 0) {
      for (const { listing } of this.#forms) if (fit(words, listing.first)) ids.add(listing.row.id);
    }
    return [...ids];
  }

  #matchLastName(query) {
    const prefixes = spellingsOfText(query);
    const matches = [];
    const best = new Map();
    for (const prefix of prefixes) {
      for (const form of this.#startingWith(prefix)) {
        const { listing, part, key, start } = form;
        const rank = rankOf(part, key.length === prefix.length);
        const match = { listing, rank, last: [start, endOf(form, prefix.length)] };
        // Only a name or a query with several spellings or parts can match twice.
        if (listing.last.length === 1 && prefixes.length === 1) matches.push(match);
        else if (isBetter(match, best.get(listing))) best.set(listing, match);
      }
    }
    return matches.concat([...best.values()]);
  }

  #matchWholeName(query) {
    const best = new Map();
    for (const reading of readingsOf(readWords(query))) {
      for (const prefix of reading.last[0].spellings) {
        for (const { listing } of this.#startingWith(prefix)) {
          const first = fit(reading.first, listing.first);
          const last = first && fit(reading.last, listing.last);
          if (!last) continue;
          const match = { listing, rank: RANKS + last.rank, last: last.slice, first: first.slice };
          if (isBetter(match, best.get(listing))) best.set(listing, match);
        }
      }
    }
    return best;
  }

  #startingWith(prefix) {
    const before = (key) => this.#seek({ key, listing: { order: '' } });
    return this.#forms.slice(before(prefix), before(`${prefix}\uffff`));
  }

  /** The position of the first form that does not sort before `probe`. */
  #seek(probe) {
    let low = 0;
    let high = this.#forms.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareForms(this.#forms[middle], probe) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
