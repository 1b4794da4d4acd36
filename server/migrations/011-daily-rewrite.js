export const up = async (knex) => {
  await knex.schema.alterTable('club', (table) => {
    // The day on which the file was last written anew.
    table.text('rewritten_on');
  });
  // Two scrubs at once could take the count below 0, and so hide an erasure.
  await knex('club').where('unscrubbed', '<', 0).update({ unscrubbed: 1 });
};
