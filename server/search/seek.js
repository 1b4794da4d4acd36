/** The position of the first item of a sorted list that is not `before`, found by halving. */
export const seek = (sorted, before) => {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (before(sorted[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
};
