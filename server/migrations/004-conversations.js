const KEPT = [
  'seq',
  'id',
  'sender_member_id',
  'recipient_member_id',
  'sender_vin',
  'target_vin',
  'body',
  'state',
  'created_at',
  'read_at',
];

// Made anew, since SQLite cannot let a column become nullable. No other table refers to it.
const rebuildMessages = async (knex) => {
  await knex.schema.renameTable('messages', 'old_messages').createTable('messages', (table) => {
    table.increments('seq');
    table.text('id').notNullable();
    table.text('sender_member_id').notNullable().references('members.id').onDelete('CASCADE');
    table.text('recipient_member_id').references('members.id').onDelete('SET NULL');
    table.integer('sender_vin');
    table.integer('target_vin').checkBetween([1, 20105]);
    // Not a foreign key: a reply stays one when the message it answered is gone.
    table.text('reply_to');
    table.text('body').notNullable();
    table.enu('state', ['delivered', 'held']).notNullable();
    table.text('created_at').notNullable();
    table.text('delivered_at');
    // Its place in the recipient's inbox. A clock can go back, and this cannot.
    table.bigInteger('arrival');
    table.text('read_at');
    table.check('length(body) between 1 and 250');
    table.check("state = 'delivered' or (recipient_member_id is null and read_at is null)");
    table.check("state = 'delivered' or reply_to is null");
    table.check('target_vin is not null or reply_to is not null');
  });
  const ifDelivered = (column) => knex.raw("case when state = 'delivered' then ?? end", [column]);
  await knex
    .into(knex.raw('?? (??)', ['messages', [...KEPT, 'delivered_at', 'arrival']]))
    .insert(knex('old_messages').select(...KEPT, ifDelivered('created_at'), ifDelivered('seq')));
  await knex.schema.dropTable('old_messages').alterTable('messages', (table) => {
    table.unique(['id']);
    table.index(['sender_member_id', 'seq']);
    table.index(['sender_member_id', 'created_at']);
    table.index(['sender_member_id', 'recipient_member_id', 'seq']);
    table.index(['recipient_member_id', 'arrival']);
    table.index(['recipient_member_id', 'read_at', 'sender_member_id']);
    table.index(['target_vin', 'state', 'recipient_member_id']);
    // Of held ones only, or SQLite would also take it to look through all that were delivered.
    table.index(['state'], 'messages_held', { predicate: knex.whereRaw("state = 'held'") });
  });
};

export const up = async (knex) => {
  await rebuildMessages(knex);
  // A message can be reported again, for another reason.
  await knex.schema.alterTable('updates', (table) => {
    table.dropUnique(['member_id', 'reported_message_id']);
  });
};
