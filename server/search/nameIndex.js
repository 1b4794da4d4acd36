import { LIMITS } from '#rules';
import { readParts, sortKey, spell } from './fold.js';

const EXACT = 0;
const STARTS_NAME = 1;
const STARTS_LATER_PART = 2;

const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const compareEntries = (a, b) => compareText(a.key, b.key) || compareText(a.order, b.order);

/** A name is filed under each spelling of what follows the start of each of its parts. */
const entriesFor = (member) => {
  const order = sortKey(member);
  const parts = readParts(member.last_name);
  return parts.flatMap((_, part) =>
    spell(parts.slice(part).flat()).map((spelling, variant) => ({
      key: spelling.join(''),
      order,
      member,
      part,
      variant,
    })),
  );
};

/** The slice of the last name that the first `length` characters of an entry's key came from. */
const matchedSlice = ({ member, part, variant }, length) => {
  const letters = readParts(member.last_name).slice(part).flat();
  let covered = 0;
  const last = spell(letters)[variant].findIndex((piece) => (covered += piece.length) >= length);
  return [letters[0].start, letters[last].end];
};

const rankOf = (entry, prefix) => {
  if (entry.part > 0) return STARTS_LATER_PART;
  return entry.key.length === prefix.length ? EXACT : STARTS_NAME;
};

/** Members by prefix of their last name: a sorted list, searched by halving. */
export class NameIndex {
  #entries;

  constructor(members) {
    this.#entries = members.flatMap(entriesFor).sort(compareEntries);
  }

  add(member) {
    for (const entry of entriesFor(member)) this.#entries.splice(this.#seek(entry), 0, entry);
  }

  remove(member) {
    for (const entry of entriesFor(member)) this.#entries.splice(this.#seek(entry), 1);
  }

  /** One page of matches. `next` is a place in the order, so edits between pages shift nothing. */
  search(query, after) {
    const matches = [...this.#match(query).values()].sort(
      (a, b) => a.rank - b.rank || compareText(a.entry.order, b.entry.order),
    );
    const place = ({ rank, entry }) => `${rank}${entry.order}`;
    const rest = after === undefined ? matches : matches.filter((match) => place(match) > after);
    const page = rest.slice(0, LIMITS.page);
    return {
      total: matches.length,
      next: rest.length > page.length ? place(page.at(-1)) : null,
      found: page.map(({ entry, length }) => ({
        member: entry.member,
        matched: matchedSlice(entry, length),
      })),
    };
  }

  /** Each matching member's best match. */
  #match(query) {
    const best = new Map();
    const letters = readParts(query).flat();
    if (letters.length === 0) return best;
    for (const prefix of spell(letters).map((spelling) => spelling.join(''))) {
      const end = this.#seek({ key: `${prefix}\uffff`, order: '' });
      for (let at = this.#seek({ key: prefix, order: '' }); at < end; at++) {
        const entry = this.#entries[at];
        const rank = rankOf(entry, prefix);
        const known = best.get(entry.member);
        if (!known || rank < known.rank || (rank === known.rank && prefix.length > known.length)) {
          best.set(entry.member, { entry, rank, length: prefix.length });
        }
      }
    }
    return best;
  }

  /** The position of the first entry that does not sort before `probe`. */
  #seek(probe) {
    let low = 0;
    let high = this.#entries.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareEntries(this.#entries[middle], probe) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
