import { PLACE_LEVELS } from '#rules';

/** Each place that has cars, as `{country, region, city, cars}`, the fullest first. */
export const inUse = async (db) => {
  const rows = await db('vehicles')
    .select(PLACE_LEVELS)
    .count({ cars: '*' })
    .groupBy(PLACE_LEVELS)
    .orderBy([{ column: 'cars', order: 'desc' }, ...PLACE_LEVELS]);
  return rows.map((row) => ({ ...row, cars: Number(row.cars) }));
};

/** Newest first. */
export const merges = (db) => db('place_merges').orderBy('id', 'desc');

export const findMerge = (db, id) => db('place_merges').where({ id }).first();

export const addMerge = (db, merge) => db('place_merges').insert(merge);

export const updateMerge = (db, id, changes) => db('place_merges').where({ id }).update(changes);

export const removeMerge = (db, id) => db('place_merges').where({ id }).delete();
