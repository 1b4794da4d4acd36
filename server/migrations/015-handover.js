export const up = async (knex) => {
  await knex.schema.alterTable('administrators', (table) => {
    for (const column of ['signed_in_at', 'reset_code_hash', 'reset_expires_at'])
      table.text(column);
  });
  // Sign-ins were not recorded, but whoever is in History must have signed in by then.
  await knex('administrators').update({
    signed_in_at: knex('history')
      .max('created_at')
      .where('actor', knex.ref('administrators.login_id')),
  });
};
