// "Did you mean": the listed last names that a query may stand for.
import { fold } from './fold.js';
import { scoreOf, shapesOfName, shapesOfQuery } from './likeness.js';
import { romanize } from './romanize.js';

const MOST = 5;
// Less than one slip: the same letters, or a slip that leaves the sound as it is.
const NEARLY_THE_SAME = 1;
// Ahead of any score for likeness.
const SAME_FAMILY = -1;

/** The same for Muller, Müller and Mueller, and for Ivanov and Иванов. */
const familyOf = (text) => fold(romanize(text) ?? text).replace(/([aou])e|(a)a/g, '$1$2');

/** The `[entry, score]` of each of `entries` that scores less than `limit`. */
const closerThan = (limit, query, entries) => {
  const shapes = shapesOfQuery(query);
  const close = [];
  for (const entry of entries) {
    const score = scoreOf(shapes, entry.shapes);
    if (score < limit) close.push([entry, score]);
  }
  return close;
};

/** A name is suggested only if one of the listings that bear it is `wanted`. */
export class Suggestions {
  #names = new Map();
  #families = new Map();
  #inOtherScripts = new Set();

  add(listing) {
    for (const name of listing.lastNames) this.#addBearer(name, listing);
  }

  remove(listing) {
    for (const name of listing.lastNames) this.#removeBearer(name, listing);
  }

  #addBearer(name, listing) {
    if (this.#names.has(name)) return void this.#names.get(name).bearers.push(listing);
    const entry = { name, bearers: [listing], shapes: shapesOfName(name) };
    const family = familyOf(name);
    this.#names.set(name, entry);
    this.#families.set(family, [entry].concat(this.#families.get(family) ?? []));
    if (romanize(name)) this.#inOtherScripts.add(entry);
  }

  #removeBearer(name, listing) {
    const entry = this.#names.get(name);
    entry.bearers.splice(entry.bearers.indexOf(listing), 1);
    if (entry.bearers.length > 0) return;
    const family = familyOf(entry.name);
    const others = this.#families.get(family).filter((other) => other !== entry);
    if (others.length > 0) this.#families.set(family, others);
    else this.#families.delete(family);
    this.#names.delete(entry.name);
    this.#inOtherScripts.delete(entry);
  }

  /** For a query that found nobody: the closest names. */
  closeTo(query, wanted) {
    return this.#best(query, closerThan(Infinity, query, this.#names.values()), wanted);
  }

  /** For a query that found someone: the same name in the spellings that it did not find. */
  otherSpellingsOf(query, wanted, isFound) {
    const crossesScripts = this.#inOtherScripts.size > 0 && !romanize(query);
    const close = crossesScripts ? closerThan(NEARLY_THE_SAME, query, this.#inOtherScripts) : [];
    return this.#best(query, close, wanted, isFound);
  }

  #best(query, close, wanted, isFound = () => false) {
    const scores = new Map(close);
    const family = familyOf(query);
    if (family) this.#families.get(family)?.forEach((entry) => scores.set(entry, SAME_FAMILY));
    return [...scores]
      .map(([{ name, bearers }, score]) => ({
        name,
        score,
        members: bearers.filter(wanted),
      }))
      .filter(({ members: [first] }) => first && !isFound(first))
      .sort(
        (a, b) =>
          a.score - b.score || b.members.length - a.members.length || a.name.localeCompare(b.name),
      )
      .slice(0, MOST)
      .map(({ name }) => name);
  }
}
