/** A register says "Black" and "Texas" thousands of times: this works each text out once. */
export const memoize = (work) => {
  const known = new Map();
  return (text) => {
    let result = known.get(text);
    if (result === undefined) known.set(text, (result = work(text)));
    return result;
  };
};
