import { fullName, LIMITS } from '#rules';
import * as invitations from '../models/invitations.js';
import * as members from '../models/members.js';
import * as waiting from '../models/waiting.js';

const oldestFirst = (rows) => rows.toSorted((a, b) => (a.oldest_at < b.oldest_at ? -1 : 1));
const person = (one) => ({ id: one.id, name: fullName(one), status: one.status });

/** Each car with the suspended member who holds it, or the invitation that would release it. */
const withWayForward = async (db, cars) => {
  const numbers = cars.map(({ vin_number }) => vin_number);
  const holders = new Map(
    (await members.holdersOf(db, numbers)).map((one) => [one.vin_number, person(one)]),
  );
  const invited = new Map(
    (await invitations.forCars(db, numbers))
      .filter(({ status }) => status !== 'revoked')
      .flatMap((one) => one.vouches_for.map((number) => [number, person(one)])),
  );
  return cars.map((car) => ({
    ...car,
    holder: holders.get(car.vin_number) ?? null,
    invited: invited.get(car.vin_number) ?? null,
  }));
};

export const list = async (
  { db },
  { query: { days, cursor: [lastMember, lastCar] = ['', 0] } },
) => {
  const unread = await waiting.unreadAfter(db, days, lastMember);
  const held = await waiting.heldAfter(db, lastCar);
  const isFull = Math.max(unread.length, held.length) === LIMITS.waitingPage;
  return {
    unread: oldestFirst(unread).map((one) => ({ ...one, reminders: Boolean(one.reminders) })),
    held: await withWayForward(db, oldestFirst(held)),
    next: isFull
      ? [unread.at(-1)?.member_id ?? lastMember, held.at(-1)?.vin_number ?? lastCar]
      : null,
  };
};

export const noteReminders = (context, { body }) =>
  context.write(async (trx) => ({ items: await waiting.noteReminders(trx, body.member_ids) }));
