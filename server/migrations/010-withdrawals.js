export const up = ({ schema }) =>
  schema
    .alterTable('members', (table) => {
      table.integer('released_version').notNullable().defaultTo(0);
    })
    // The version at which each field was last withdrawn.
    .createTable('withdrawals', (table) => {
      table.text('member_id').notNullable().references('members.id').onDelete('CASCADE');
      table.text('field').notNullable();
      table.integer('version').notNullable();
      table.primary(['member_id', 'field']);
    });
