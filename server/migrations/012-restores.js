export const up = ({ schema }) =>
  schema
    // A hash of the id of all that was deleted, so that a restore can tell it from what it never knew.
    .createTable('deletions', (table) => {
      table.text('id').primary();
      // For a member: whether they deleted the account themselves.
      table.boolean('by_member').notNullable().defaultTo(false);
    })
    .alterTable('members', (table) => {
      // What they had released when a backup was made, until they say whether that still holds.
      table.text('to_confirm').notNullable().defaultTo('[]');
    })
    .alterTable('club', (table) => {
      // What Overview says about the last restore, until an administrator has read it.
      table.text('restore_notice');
    });
