// Erases what earlier releases left of deleted members. Their names are gone, so their invitations
// and declined requests are known by their cars: a since deleted member came after, with that car.
const DAY_MS = 24 * 60 * 60 * 1000;
const DECLINED_MS = 30 * DAY_MS;

const entriesWithCars = (knex, actions) =>
  knex('history').join('history_vins', 'history_seq', 'seq').whereIn('action', actions);

/** Gives a function that says whether a deleted member joined with one of `cars` after `time`. */
const loadDeleted = async (knex) => {
  const joining = entriesWithCars(knex, ['verify', 'accept_invitation', 'reject']);
  const entries = await joining.whereNull('member_id').orderBy('seq');
  const lastTime = new Map(entries.map((entry) => [entry.vin_number, entry.created_at]));
  return (cars, time) => cars.some((number) => lastTime.get(number) > time);
};

export const up = async (knex) => {
  await knex('updates').where({ type: 'add_car', member_id: null }).delete();
  const cameAfter = await loadDeleted(knex);

  const unused = knex('invitations').whereNull('member_id');
  for (const { id, vins, created_at } of await unused) {
    if (cameAfter(JSON.parse(vins), created_at)) await knex('invitations').where({ id }).delete();
  }

  for (const { id, email_key, expires_at } of await knex('declined_requests')) {
    const declinedAt = new Date(Date.parse(expires_at) - DECLINED_MS).toISOString();
    // Its entry in the history is the first rejection from that moment on.
    const rejections = await entriesWithCars(knex, ['reject'])
      .where('created_at', '>=', declinedAt)
      .orderBy('seq');
    const own = rejections.filter(({ seq }) => seq === rejections[0].seq);
    const again = knex('members').where({ email_key }).where('created_at', '>', declinedAt);
    const cars = own.map(({ vin_number }) => vin_number);
    if ((await again.first()) || cameAfter(cars, own[0]?.created_at)) {
      await knex('declined_requests').where({ id }).delete();
    }
  }
};
