const reference = (table, column, target, onDelete) =>
  table.text(column).references('id').inTable(target).onDelete(onDelete);

const createRegister = async ({ schema }) => {
  await schema
    .createTable('club', (table) => {
      table.integer('id').primary().checkIn(['1']);
      table.text('name').notNullable();
      table.text('contact').notNullable();
      table.text('rules').notNullable();
      table.boolean('demo').notNullable().defaultTo(false);
    })
    .createTable('vehicles', (table) => {
      table.integer('vin_number').primary().checkBetween([1, 20105]);
      table.text('full_vin');
      table.text('build_date');
      table.text('exterior');
      table.text('interior');
      table.enu('transmission', ['manual', 'automatic']);
      table.text('options').notNullable();
      table.text('original_market');
      table.text('country');
      table.text('region');
      table.text('city');
      table.text('last_seen');
      table.text('updated_at').notNullable();
    })
    .createTable('changes', (table) => {
      table.increments('seq');
      table.enu('kind', ['member', 'vehicle', 'register']).notNullable();
      table.text('key');
    });
};

const createMembers = async (knex) => {
  await knex.schema
    .createTable('members', (table) => {
      table.increments('seq');
      table.text('id').notNullable().unique();
      table.text('login_id').notNullable().unique();
      table.text('password_hash').notNullable();
      table.text('first_name').notNullable();
      table.text('last_name').notNullable();
      table.enu('status', ['pending', 'verified', 'suspended']).notNullable();
      table.text('released').notNullable();
      table.text('email');
      table.text('phone');
      table.text('city');
      table.text('club');
      table.text('preferences').notNullable();
      table.text('email_key').index();
      table.text('sort_key').notNullable();
      table.text('search_text').notNullable();
      table.text('reset_code_hash');
      table.text('reset_expires_at');
      table.text('created_at').notNullable();
      table.index(['status', 'seq']);
      // Holds all that the back office's search reads, so a search never opens the rows.
      table.index(['sort_key', 'status', 'search_text', 'id']);
    })
    .createTable('member_vins', (table) => {
      reference(table, 'member_id', 'members', 'CASCADE').notNullable();
      table.integer('vin_number').notNullable().checkBetween([1, 20105]).index();
      // False for a pending member's claim, which blocks nobody.
      table.boolean('listed').notNullable();
      table.primary(['member_id', 'vin_number']);
      table.unique(['vin_number'], {
        indexName: 'one_listed_owner',
        predicate: knex.whereRaw('listed'),
      });
    })
    .createTable('sessions', (table) => {
      table.text('token_hash').primary();
      reference(table, 'member_id', 'members', 'CASCADE').notNullable().index();
      table.text('expires_at').notNullable();
    })
    .createTable('idempotency_keys', (table) => {
      table.text('key').primary();
      reference(table, 'member_id', 'members', 'CASCADE').notNullable().index();
      table.text('fingerprint').notNullable();
      table.text('result_id').notNullable();
      table.text('expires_at').notNullable();
    });
};

const createMessaging = async (knex) => {
  await knex.schema
    .createTable('messages', (table) => {
      table.increments('seq');
      table.text('id').notNullable().unique();
      reference(table, 'sender_member_id', 'members', 'CASCADE').notNullable();
      reference(table, 'recipient_member_id', 'members', 'SET NULL');
      table.integer('sender_vin');
      table.integer('target_vin').notNullable().checkBetween([1, 20105]);
      table.text('body').notNullable();
      table.enu('state', ['delivered', 'held']).notNullable();
      table.text('created_at').notNullable();
      table.text('read_at');
      table.check('length(body) between 1 and 250');
      table.check("state = 'delivered' or (recipient_member_id is null and read_at is null)");
      table.index(['sender_member_id', 'seq']);
      table.index(['sender_member_id', 'created_at']);
      table.index(['recipient_member_id', 'seq']);
      table.index(['recipient_member_id', 'read_at', 'sender_member_id']);
      table.index(['state', 'target_vin']);
    })
    .createTable('blocks', (table) => {
      reference(table, 'blocker_id', 'members', 'CASCADE').notNullable();
      reference(table, 'blocked_id', 'members', 'CASCADE').notNullable().index();
      table.primary(['blocker_id', 'blocked_id']);
      table.check('blocker_id <> blocked_id');
    })
    .createTable('updates', (table) => {
      table.increments('seq');
      table.text('id').notNullable().unique();
      reference(table, 'member_id', 'members', 'SET NULL');
      table
        .enu('type', ['vin_correction', 'comment', 'suggestion', 'add_car', 'report'])
        .notNullable();
      table.integer('vin_number');
      table.text('text').notNullable();
      table.enu('status', ['open', 'resolved']).notNullable();
      table.text('reported_message_id');
      reference(table, 'reported_member_id', 'members', 'SET NULL').index();
      table.text('reported_text');
      table.text('created_at').notNullable();
      table.unique(['member_id', 'reported_message_id']);
      table.index(['member_id', 'created_at']);
      table.index(['status', 'seq']);
    });
};

const createOffice = async ({ schema }) => {
  await schema
    .createTable('administrators', (table) => {
      table.text('id').primary();
      table.text('login_id').notNullable().unique();
      table.text('password_hash').notNullable();
      table.text('created_at').notNullable();
    })
    .createTable('administrator_sessions', (table) => {
      table.text('token_hash').primary();
      reference(table, 'administrator_id', 'administrators', 'CASCADE').notNullable();
      table.text('expires_at').notNullable();
    })
    .createTable('history', (table) => {
      table.integer('seq').primary();
      table.text('actor').notNullable();
      table.text('action').notNullable();
      reference(table, 'member_id', 'members', 'SET NULL').index();
      table.text('before');
      table.text('after');
      table.text('note');
      table.text('created_at').notNullable();
    })
    .createTable('history_vins', (table) => {
      table.integer('vin_number').notNullable();
      table.integer('history_seq').notNullable().references('seq').inTable('history').index();
      table.primary(['vin_number', 'history_seq']);
    });
};

export const up = async (knex) => {
  for (const create of [createRegister, createMembers, createMessaging, createOffice]) {
    await create(knex);
  }
  await knex('club').insert({
    id: 1,
    name: 'Owners Directory',
    contact: 'The club’s registrar',
    rules: [
      'The directory is for owners, and for club matters only.',
      'Do not copy it, pass it on or use it for advertising.',
      'Be courteous. Abusive or unwanted messages lead to suspension.',
      'Tell the club when you buy or sell a car.',
    ].join('\n'),
  });
};

export const down = () => {
  throw new Error('Migrations only run forwards: restore a backup instead.');
};
