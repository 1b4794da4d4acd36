export const up = ({ schema }) =>
  schema
    .alterTable('members', (table) => {
      table.text('proof');
    })
    .createTable('invitations', (table) => {
      table.increments('seq');
      table.text('id').notNullable().unique();
      table.text('first_name').notNullable();
      table.text('last_name').notNullable();
      table.text('email');
      table.text('vins').notNullable();
      table.text('search_text').notNullable();
      table.text('code_hash').notNullable().unique();
      table.enu('state', ['open', 'used', 'revoked']).notNullable();
      table.text('member_id').references('members.id').onDelete('CASCADE').index();
      table.text('created_at').notNullable();
      table.text('expires_at').notNullable();
    })
    // All that is left of a request that was rejected with a reason.
    .createTable('declined_requests', (table) => {
      table.text('id').primary();
      table.text('login_id').notNullable().index();
      table.text('email_key').index();
      table.text('password_hash').notNullable();
      table.text('reason').notNullable();
      table.text('expires_at').notNullable();
    });
