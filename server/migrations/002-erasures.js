export const up = async (knex) => {
  await knex.schema.alterTable('club', (table) => {
    // How many erasures the file may still hold traces of.
    table.integer('unscrubbed').notNullable().defaultTo(0);
  });
  // A club that is in use may hold some already.
  if (await knex('history').first()) await knex('club').update({ unscrubbed: 1 });
};
