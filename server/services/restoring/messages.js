// Where each message of a backup is after the restore: see carryForward.js.
import * as holdings from '../../models/holdings.js';
import { deleteMessages, holdMessage, moveMessage } from '../../models/restoring.js';

/** Puts a message where it has gone since the backup, or as near to that as is safe. */
const follow = async ({ trx, since, restored }, later) => {
  const { id, recipient_member_id: recipientId, target_vin } = later;
  const holding = since.holdings.get(later.holding_id);
  if (restored.has(recipientId)) {
    const theirs = await holdings.latest(trx, recipientId, target_vin);
    return moveMessage(trx, id, recipientId, theirs?.id);
  }
  // Whoever has joined since, and still holds the car, gets it when they are verified again.
  const waits = later.state === 'held' || (holding && !holding.end_reason);
  return waits ? holdMessage(trx, id) : moveMessage(trx, id, null);
};

const hasMoved = ({ backup, since }, message, later) => {
  const startOf = (side, { holding_id }) => side.holdings.get(holding_id)?.started_at;
  if (later.state !== message.state) return true;
  // A deleted recipient's messages stay in their holding, and that member may be back.
  if (!later.recipient_member_id) return startOf(since, later) !== startOf(backup, message);
  return later.recipient_member_id !== message.recipient_member_id;
};

export const carryMessages = async (step) => {
  const { trx, backup, since, tally } = step;
  const gone = [];
  for (const message of backup.messages.values()) {
    const later = since.messages.get(message.id);
    if (later) {
      if (hasMoved(step, message, later)) await follow(step, later);
    } else if (since.deletionOf(message.sender_member_id)) {
      gone.push(message.id);
    } else if (since.deletionOf(message.id)) {
      gone.push(message.id);
      tally('withdrawn_messages');
    }
  }
  await deleteMessages(trx, gone);
};
