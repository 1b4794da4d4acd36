const KEPT = [
  'seq',
  'id',
  'member_id',
  'type',
  'vin_number',
  'text',
  'status',
  'reported_message_id',
  'reported_member_id',
  'reported_text',
  'created_at',
];

// Made anew, since SQLite cannot add a type to a column's check. No other table refers to it.
const rebuildUpdates = async (knex) => {
  await knex.schema.renameTable('updates', 'old_updates').createTable('updates', (table) => {
    table.increments('seq');
    table.text('id').notNullable();
    table.text('member_id').references('members.id').onDelete('SET NULL');
    table
      .enu('type', ['vin_correction', 'comment', 'suggestion', 'add_car', 'report', 'sale'])
      .notNullable();
    table.integer('vin_number');
    table.text('text').notNullable();
    table.enu('status', ['open', 'resolved']).notNullable();
    table.text('reported_message_id');
    table.text('reported_member_id').references('members.id').onDelete('SET NULL');
    table.text('reported_text');
    table.text('created_at').notNullable();
    table.text('reply');
    table.boolean('unseen').notNullable().defaultTo(false);
  });
  await knex.into(knex.raw('?? (??)', ['updates', KEPT])).insert(knex('old_updates').select(KEPT));
  // The counter may be ahead of the rows, and no reference may be given out twice.
  await knex('sqlite_sequence').where({ name: 'updates' }).delete();
  await knex('sqlite_sequence').where({ name: 'old_updates' }).update({ name: 'updates' });
  await knex.schema.dropTable('old_updates').alterTable('updates', (table) => {
    table.unique(['id']);
    table.index(['reported_member_id']);
    table.index(['member_id', 'created_at']);
    table.index(['status', 'seq']);
  });
};

export const up = async (knex) => {
  await rebuildUpdates(knex);
  await knex.schema
    .alterTable('vehicles', (table) => table.text('notes'))
    .alterTable('members', (table) => {
      table.boolean('reminders').notNullable().defaultTo(true);
      for (const column of ['notes', 'reminded_at', 'left_at']) table.text(column);
    })
    .alterTable('messages', (table) => {
      // Each of the new two holds only the messages that still wait for someone.
      table.dropIndex(['recipient_member_id', 'read_at', 'sender_member_id']);
      table.dropIndex(['target_vin', 'state', 'recipient_member_id']);
      table.dropIndex(['state'], 'messages_held');
    })
    .alterTable('messages', (table) => {
      table.index(
        ['recipient_member_id', 'sender_member_id', 'delivered_at', 'read_at'],
        'messages_unread',
        {
          predicate: knex.whereNull('read_at').whereNotNull('recipient_member_id'),
        },
      );
      table.index(['target_vin', 'sender_member_id', 'created_at', 'state'], 'messages_held', {
        predicate: knex.whereRaw("state = 'held'"),
      });
    });
};
