// Works out from the history who held each car when, and which holding each message arrived in.
// A message that the history cannot place gets no holding, so it stays with its recipient.

const DECISIONS = ['verify', 'unverify', 'suspend', 'suspend_and_withdraw', 'reinstate'];
const CAR_CHANGES = ['assign_vins', 'transfer', 'give_up_car', 'take_back', 'delete_member'];
const END_REASONS = { give_up_car: 'sold', unverify: 'mistake', delete_member: 'deleted' };

const createHoldings = async (knex) => {
  await knex.schema.createTable('holdings', (table) => {
    table.increments('id');
    table.text('member_id').references('members.id').onDelete('SET NULL').index();
    table.integer('vin_number').notNullable().index();
    // The member from whom the office transferred the car.
    table.text('taken_from').references('members.id').onDelete('SET NULL').index();
    // A time is null where an earlier release did not record it.
    table.text('started_at');
    table.text('ended_at');
    table.enu('end_reason', ['sold', 'mistake', 'deleted']);
    table.unique(['vin_number'], {
      indexName: 'one_open_holding',
      predicate: knex.whereNull('end_reason'),
    });
  });
  for (const column of ['holding_id', 'sender_holding_id']) {
    // Knex would rebuild the whole table to add a reference.
    await knex.raw('alter table messages add column ?? integer references holdings (id)', column);
  }
};

const groupBy = (rows, key) => {
  const groups = new Map();
  for (const row of rows) groups.get(row[key])?.push(row) ?? groups.set(row[key], [row]);
  return (wanted) => groups.get(wanted) ?? [];
};

const numbersIn = (rows) => rows.map(({ vin_number }) => vin_number);

const readEntries = async (knex) => {
  const history = knex('history').whereIn('action', [...DECISIONS, ...CAR_CHANGES]);
  const links = await knex('history_vins').whereIn('history_seq', history.clone().select('seq'));
  const linksOf = groupBy(links, 'history_seq');
  return (await history.orderBy('seq')).map((entry) => ({
    ...entry,
    before: JSON.parse(entry.before) ?? {},
    after: JSON.parse(entry.after) ?? {},
    vins: numbersIn(linksOf(entry.seq)),
  }));
};

/** Replays a member's own entries. Each holding has the `seq` of the entry that began it. */
const holdingsOfMember = (member, presentCars, entries) => {
  const holdings = [];
  const changes = entries.filter(({ action }) => action !== 'take_back');
  let status = changes.find(({ before }) => before.status)?.before.status ?? member.status;
  const moveTo = (cars, { seq = 0, created_at = null, action }) => {
    const owned = status === 'pending' ? [] : cars;
    const open = holdings.filter(({ end_reason }) => !end_reason);
    for (const holding of open.filter(({ vin_number }) => !owned.includes(vin_number))) {
      Object.assign(holding, { ended_at: created_at, end_reason: END_REASONS[action] ?? 'sold' });
    }
    for (const vin_number of owned.filter((number) => !numbersIn(open).includes(number))) {
      holdings.push({ seq, member_id: member.id, vin_number, started_at: created_at });
    }
  };
  for (const entry of changes) {
    // The cars can differ from the entry before, since release 1.0.0 recorded no sale.
    moveTo(entry.before.vins ?? entry.vins, {});
    status = entry.after.status ?? status;
    moveTo(entry.after.vins ?? entry.vins, entry);
  }
  status = member.status;
  moveTo(presentCars, {});
  for (const { seq, vins } of entries.filter(({ action }) => action === 'take_back')) {
    for (const number of vins) {
      const holding = holdings.findLast((one) => one.vin_number === number && one.seq < seq);
      if (holding?.end_reason) holding.end_reason = 'mistake';
    }
  }
  return holdings;
};

/**
 * The entries of deleted members still name their cars, but not the person or what changed. So each
 * entry that may have given someone the car begins a holding, and no two people can share one.
 */
const holdingsOfDeleted = (entries) => {
  const holdings = [];
  const open = new Map();
  for (const { seq, action, before, vins, created_at } of entries) {
    for (const vin_number of vins) {
      if (action === 'verify' || action === 'assign_vins') {
        const guessed = action === 'assign_vins';
        holdings.push({ seq, vin_number, started_at: created_at, end_reason: 'deleted', guessed });
        open.set(vin_number, holdings.at(-1));
      } else if (END_REASONS[action] && before.status !== 'pending' && open.has(vin_number)) {
        const end = { ended_at: created_at, end_reason: END_REASONS[action] };
        Object.assign(open.get(vin_number), end);
        open.delete(vin_number);
      }
    }
  }
  return holdings;
};

/** A transfer's entry comes just before the entry that gives the car to its next holder. */
const takenFrom = (transfers, { vin_number, seq }, earlier) =>
  transfers(earlier?.member_id).some(
    (entry) =>
      entry.seq < seq &&
      entry.created_at === earlier.ended_at &&
      !entry.after.vins.includes(vin_number),
  )
    ? earlier.member_id
    : null;

const listHoldings = async (knex) => {
  const entries = await readEntries(knex);
  const entriesOf = groupBy(entries, 'member_id');
  const carsOf = groupBy(await knex('member_vins'), 'member_id');
  const transfers = groupBy(
    entries.filter(({ action, member_id }) => action === 'transfer' && member_id),
    'member_id',
  );
  const previous = new Map();
  return (await knex('members').select('id', 'status'))
    .flatMap((one) => holdingsOfMember(one, numbersIn(carsOf(one.id)), entriesOf(one.id)))
    .concat(holdingsOfDeleted(entriesOf(null)))
    .sort((a, b) => !a.end_reason - !b.end_reason || a.seq - b.seq)
    .map((holding, at) => {
      const taken_from = takenFrom(transfers, holding, previous.get(holding.vin_number));
      previous.set(holding.vin_number, holding);
      return { ...holding, id: at + 1, taken_from };
    });
};

/** Release 1.0.0 kept the time of writing alone, which can only point to an earlier holding. */
const placeMessages = async (knex) => {
  const holding = (member, car, time) =>
    knex.raw(
      `coalesce(
        (select max(id) from holdings where vin_number = :car: and coalesce(started_at, '') <= :time:
          and coalesce(member_id, '') = coalesce(:member:, '')),
        (select min(id) from holdings where vin_number = :car: and member_id = :member:))`,
      { member, car, time },
    );
  await knex('messages')
    .where({ state: 'delivered', reply_to: null })
    .update({ holding_id: holding('recipient_member_id', 'target_vin', 'delivered_at') });
  await knex('messages').update({
    sender_holding_id: holding('sender_member_id', 'sender_vin', 'created_at'),
  });
  await knex.schema.alterTable('messages', (table) => {
    table.index('holding_id');
    table.index('sender_holding_id');
  });
  await knex('messages')
    .whereIn('sender_holding_id', knex('holdings').select('id').where({ end_reason: 'mistake' }))
    .update({ sender_vin: null, sender_holding_id: null });
};

export const up = async (knex) => {
  await createHoldings(knex);
  const holdings = await listHoldings(knex);
  const rows = holdings.map(({ seq, guessed, ...row }) => row);
  await knex.batchInsert('holdings', rows, 500);
  await placeMessages(knex);
  for (const { id } of holdings.filter(({ guessed }) => guessed)) {
    const hasMessages = await knex('messages').where({ holding_id: id }).first();
    if (!hasMessages) await knex('holdings').where({ id }).delete();
  }
};
