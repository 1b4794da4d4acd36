import { LIMITS } from '#rules';

const comesBefore = (a, b) =>
  a.rank === b.rank ? a.listing.order < b.listing.order : a.rank < b.rank;

/**
 * One page of `{listing, rank}`, by rank and then in directory order. `next` is a place in that
 * order, so edits between pages shift nothing.
 */
export const pageOf = (matches, cursor = '0') => {
  const after = { rank: Number(cursor[0]), listing: { order: cursor.slice(1) } };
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
  return { page, next: first.length > page.length ? `${last.rank}${last.listing.order}` : null };
};
