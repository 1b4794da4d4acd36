import { LIMITS } from '#rules';
import { readParts, sortKey, spell } from './fold.js';

const EXACT = 0;
const STARTS_NAME = 1;
const STARTS_LATER_PART = 2;

const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const compareEntries = (a, b) => compareText(a.key, b.key) || compareText(a.order, b.order);

/**
 * For each character of a key, where in the name its letter ends. Null when that is simply the next
 * position, as it is for most names.
 */
const letterEnds = (letters, spelling) => {
  const ends = letters.flatMap(({ end }, at) => Array(spelling[at].length).fill(end));
  return ends.every((end, at) => end === letters[0].start + at + 1) ? null : ends;
};

/** A name is filed under each spelling of what follows the start of each of its parts. */
const entriesFor = (member) => {
  const order = sortKey(member);
  const parts = readParts(member.last_name);
  return parts.flatMap((_, part) => {
    const letters = parts.slice(part).flat();
    return spell(letters).map((spelling, _, spellings) => ({
      alone: parts.length === 1 && spellings.length === 1,
      key: spelling.join(''),
      order,
      member,
      part,
      start: letters[0].start,
      ends: letterEnds(letters, spelling),
    }));
  });
};

/** The slice of the last name that the first `length` characters of an entry's key came from. */
const matchedSlice = ({ start, ends }, length) => [start, ends?.[length - 1] ?? start + length];

const rankOf = (entry, prefix) => {
  if (entry.part > 0) return STARTS_LATER_PART;
  return entry.key.length === prefix.length ? EXACT : STARTS_NAME;
};

const comesBefore = (a, b) => (a.rank === b.rank ? a.order < b.order : a.rank < b.rank);

const isBetter = (match, known) =>
  !known || (match.rank === known.rank ? match.length > known.length : match.rank < known.rank);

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
  search(query, cursor = '0') {
    const after = { rank: Number(cursor[0]), order: cursor.slice(1) };
    const matches = this.#match(query);
    // Only the first few are put in order. Matches come almost sorted, so most fail one comparison.
    const first = [];
    for (const match of matches) {
      const worst = first[LIMITS.page];
      if ((worst && comesBefore(worst, match)) || !comesBefore(after, match)) continue;
      first.splice(first.findLastIndex((other) => comesBefore(other, match)) + 1, 0, match);
      if (worst) first.pop();
    }
    const page = first.slice(0, LIMITS.page);
    return {
      total: matches.length,
      next: first.length > page.length ? `${page.at(-1).rank}${page.at(-1).order}` : null,
      found: page.map(({ entry, length }) => ({
        member: entry.member,
        matched: matchedSlice(entry, length),
      })),
    };
  }

  /** Each matching member's best match. */
  #match(query) {
    const letters = readParts(query).flat();
    if (letters.length === 0) return [];
    const prefixes = spell(letters).map((spelling) => spelling.join(''));
    const matches = [];
    const best = new Map();
    for (const prefix of prefixes) {
      const { length } = prefix;
      const end = this.#seek({ key: `${prefix}\uffff`, order: '' });
      for (let at = this.#seek({ key: prefix, order: '' }); at < end; at++) {
        const entry = this.#entries[at];
        const match = { entry, length, order: entry.order, rank: rankOf(entry, prefix) };
        // Only a name or a query with several spellings or parts can match twice.
        if (entry.alone && prefixes.length === 1) matches.push(match);
        else if (isBetter(match, best.get(entry.member))) best.set(entry.member, match);
      }
    }
    return matches.concat([...best.values()]);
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
