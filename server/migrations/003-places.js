export const up = (knex) =>
  knex.schema.createTable('place_merges', (table) => {
    table.increments('id');
    // The place that is gone, down to `level`. A part above that is null where it was unknown.
    table.enu('level', ['country', 'region', 'city']).notNullable();
    table.text('country');
    table.text('region');
    table.text('city');
    // What it is called now.
    table.text('name').notNullable();
  });
