import { inBatches } from './queries.js';

/**
 * Like `insertAll`, for an import's many thousands of rows with the same keys. One statement is
 * prepared for them all, which takes SQLite's own driver, and saves a fifth of the import's time.
 */
export const bulkInsert = async (trx, table, rows, key) => {
  if (rows.length === 0) return;
  // With each column's name as its value, the bindings say which order Knex put them in.
  const insert = trx(table).insert(
    Object.fromEntries(Object.keys(rows[0]).map((name) => [name, name])),
  );
  const { sql, bindings: columns } = (key ? insert.onConflict(key).merge() : insert).toSQL();
  const statement = (await trx.client.acquireConnection()).prepare(sql);
  await inBatches(rows, (batch) => {
    for (const row of batch) statement.run(columns.map((name) => row[name]));
  });
};
