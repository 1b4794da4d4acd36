// Pages by rank and then in directory order. A cursor is a place in that order, so edits between
// pages shift nothing.
import { LIMITS } from '#rules';

const comesBefore = (a, b) => (a.rank === b.rank ? a.order < b.order : a.rank < b.rank);

export const readCursor = (cursor = '0') => ({ rank: Number(cursor[0]), order: cursor.slice(1) });

/** The page of `matches`, each with a `rank` and an `order`, that comes `after` a cursor. */
export const pageOf = (matches, after) => {
  // Only the first few are put in order. Most of the rest fail one comparison.
  const first = [];
  for (const match of matches) {
    const worst = first[LIMITS.page];
    if ((worst && comesBefore(worst, match)) || !comesBefore(after, match)) continue;
    first.splice(first.findLastIndex((other) => comesBefore(other, match)) + 1, 0, match);
    if (worst) first.pop();
  }
  const page = first.slice(0, LIMITS.page);
  const last = page.at(-1);
  return { page, next: first.length > page.length ? `${last.rank}${last.order}` : null };
};
