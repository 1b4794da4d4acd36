// The rule for messages when a car changes hands: a delivered message belongs to the holding that
// it arrived in, and moves only when the administrator says that this holding was a mistake.
import * as heldMessages from '../models/heldMessages.js';
import * as history from '../models/history.js';
import * as holdings from '../models/holdings.js';
import * as messages from '../models/messages.js';
import { Refusal } from '../refusal.js';
import { announceChange } from './delivery.js';

/** A form that was left open must not act on a holding that it never showed. */
export const requireSeen = ({ id }, expected) => {
  if (expected && !expected.includes(id)) throw new Refusal('edit_conflict');
};

/** Makes an ended holding's messages wait again. History records that against `member`. */
const markMistake = async ({ trx, notify, actor }, member, holding, action) => {
  const { id, member_id, vin_number } = holding;
  const affected = member_id
    ? [member_id, ...(await messages.correspondentsOf(trx, member_id))]
    : await messages.sendersDuring(trx, id);
  await holdings.markMistake(trx, id);
  await messages.dropSenderCar(trx, id);
  const count = await heldMessages.holdAgain(trx, id);
  if (count > 0) {
    const note = count === 1 ? '1 message' : `${count} messages`;
    await history.record(trx, actor, { action, note, member_id: member.id, vins: [vin_number] });
  }
  await announceChange(trx, notify, ...affected);
};

/** For cars that the member no longer holds. Gives the holdings: their last one of each car. */
export const takeBack = async (scope, member, numbers, expected) => {
  const undone = [];
  for (const number of numbers) {
    const holding = await holdings.latest(scope.trx, member.id, number);
    if (!holding) continue;
    requireSeen(holding, expected);
    await markMistake(scope, member, holding, 'take_back');
    undone.push(holding);
  }
  return undone;
};

/** The messages of each car's latest deleted holding wait again, for `member` to receive. */
export const handOn = async (scope, member, numbers, expected) => {
  for (const number of numbers) {
    const holding = (await holdings.ofCars(scope.trx, [number])).find(holdings.isStranded);
    if (!holding) continue;
    requireSeen(holding, expected);
    await markMistake(scope, member, holding, 'hand_on');
  }
};
