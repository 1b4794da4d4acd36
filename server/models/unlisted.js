/** The names of the members whom the directory leaves out. */
export const names = (db) =>
  db('members').whereNot({ status: 'verified' }).select('id', 'first_name', 'last_name');
