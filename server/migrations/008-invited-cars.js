// Each car gets the one invitation, if any, that still vouches for it.

/** Whether a history entry gave `number` to someone, or refused it. An erased one may have. */
const decides = ({ action, before, after }, number) =>
  action !== 'assign_vins' ||
  !after ||
  (JSON.parse(after).vins?.includes(number) && !JSON.parse(before).vins.includes(number));

const stillVouching = async (knex) => {
  const byCar = new Map();
  for (const { id, state, vins } of await knex('invitations').orderBy('seq')) {
    for (const number of JSON.parse(vins)) {
      byCar.set(number, { id, state, unaccounted: (byCar.get(number)?.unaccounted ?? 0) - 1 });
    }
  }
  const entries = await knex('history')
    .join('history_vins', 'history_seq', 'seq')
    .whereIn('action', ['invite', 'verify', 'reject', 'assign_vins'])
    .orderBy('seq');
  for (const entry of entries) {
    const car = byCar.get(entry.vin_number);
    if (!car || !decides(entry, entry.vin_number)) continue;
    car.overtaken = entry.action !== 'invite';
    if (entry.action === 'invite') car.unaccounted++;
  }
  // An invitation that is unaccounted for has been erased, and may have been the newest.
  return [...byCar]
    .filter(
      ([, { state, overtaken, unaccounted }]) => state !== 'used' && !overtaken && unaccounted <= 0,
    )
    .map(([vin_number, { id }]) => ({ vin_number, invitation_id: id }));
};

/** An invitation ends once the person at its address is a member for one of its cars. */
const endThoseOfMembers = async (knex) => {
  const vouching = knex('invited_cars').select('invitation_id');
  const overtaken = knex('invitations').where({ state: 'open' }).whereNotIn('id', vouching);
  for (const { id, email, vins } of await overtaken.whereNotNull('email')) {
    const holding = await knex('holdings')
      .join('members', 'members.id', 'member_id')
      .where({ email_key: email.toLowerCase() })
      .whereIn('vin_number', JSON.parse(vins))
      .first('member_id');
    const ended = { ...holding, state: 'revoked', expires_at: new Date().toISOString() };
    if (holding) await knex('invitations').where({ id }).update(ended);
  }
};

export const up = async (knex) => {
  await knex.schema.createTable('invited_cars', (table) => {
    table.integer('vin_number').primary();
    table
      .text('invitation_id')
      .notNullable()
      .references('invitations.id')
      .onDelete('CASCADE')
      .index();
  });
  await knex.batchInsert('invited_cars', await stillVouching(knex), 500);
  await endThoseOfMembers(knex);
};
