// The update queue: corrections, comments, "Add a car" requests, sales and reported messages.
import { REPORT, SALE } from '#rules';
import { now } from '../clock.js';
import * as updates from '../models/updates.js';
import { randomId } from '../tokens.js';
import { runIdempotently } from './idempotency.js';
import { requireWithinLimit } from './membership.js';

const store = async (trx, member_id, content) => {
  const id = randomId();
  await updates.add(trx, { ...content, id, member_id, status: 'open', created_at: now() });
  return { id, member_id };
};

const enqueue = async (trx, member_id, content) => {
  requireWithinLimit(await updates.allowance(trx, member_id), 'too_many_requests');
  return store(trx, member_id, content);
};

/** A sale does not count towards the day's limit, since giving a car up is never refused. */
export const reportSale = (trx, member, vin_number, wentTo) =>
  store(trx, member.id, { type: SALE, vin_number, text: wentTo ?? '' });

const receipt = async (trx, id) => ({ reference: (await updates.find(trx, id)).reference });

export const submitUpdate = async (trx, member, content, key) => {
  const retry = { scope: `update ${member.id}`, key, content };
  const { id } = await runIdempotently(trx, retry, () => enqueue(trx, member.id, content));
  return receipt(trx, id);
};

/** Reporting a message again makes a new report only if it brings a new reason. */
export const reportMessage = async (trx, member, message, reason) => {
  const { id } =
    (await updates.findReport(trx, member.id, message.id, reason)) ??
    (await enqueue(trx, member.id, {
      type: REPORT,
      text: reason ?? '',
      reported_message_id: message.id,
      reported_member_id: message.sender_member_id,
      reported_text: message.body,
    }));
  return receipt(trx, id);
};
