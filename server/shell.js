/** A word as it can be pasted into a shell. */
export const forShell = (word) =>
  /^[\w/.:@-]+$/.test(word) ? word : `'${word.replaceAll("'", "'\\''")}'`;
