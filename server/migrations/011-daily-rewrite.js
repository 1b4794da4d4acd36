export const up = async (knex) => {
  // The count only rises from now on. Two scrubs at once could take it below 0, and hide an erasure.
  await knex('club').where('unscrubbed', '<', 0).update({ unscrubbed: 1 });
  await knex.schema.alterTable('club', (table) => {
    table.renameColumn('unscrubbed', 'erasures');
    // The day on which the file was last written anew, and how many erasures there had been by then.
    table.text('rewritten_on');
    table.integer('erasures_rewritten').notNullable().defaultTo(0);
  });
};
