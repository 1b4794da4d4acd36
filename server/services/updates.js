// The update queue: corrections, comments, "Add a car" requests and reported messages.
import { REPORT } from '#rules';
import { now } from '../clock.js';
import * as history from '../models/history.js';
import * as messages from '../models/messages.js';
import * as updates from '../models/updates.js';
import { orNotFound } from '../refusal.js';
import { randomId } from '../tokens.js';
import { runIdempotently } from './idempotency.js';
import { requireWithinLimit, vettedMember } from './membership.js';

const enqueue = async (trx, member_id, content) => {
  requireWithinLimit(await updates.allowance(trx, member_id), 'too_many_requests');
  const id = randomId();
  await updates.add(trx, { ...content, id, member_id, status: 'open', created_at: now() });
  return { id, member_id };
};

const receipt = async (trx, id) => ({ reference: (await updates.find(trx, id)).reference });

export const submitUpdate = (context, { session, body, key }) =>
  context.write(async (trx) => {
    const member = await vettedMember(trx, session);
    const retry = { scope: `update ${member.id}`, key, content: body };
    const { id } = await runIdempotently(trx, retry, () => enqueue(trx, member.id, body));
    return receipt(trx, id);
  });

/** Reporting a message again gives the first report's reference. */
export const reportMessage = (context, { session, params, body }) =>
  context.write(async (trx) => {
    const member = await vettedMember(trx, session);
    const message = await messages.findFor(trx, member.id, params.id);
    orNotFound(message?.received);
    const { id } =
      (await updates.findReport(trx, member.id, message.id)) ??
      (await enqueue(trx, member.id, {
        type: REPORT,
        text: body.reason ?? '',
        vin_number: message.target_vin,
        reported_message_id: message.id,
        reported_member_id: message.sender_member_id,
        reported_text: message.body,
      }));
    return receipt(trx, id);
  });

export const resolveUpdate = (context, { params, administrator }) =>
  context.write(async (trx) => {
    const update = orNotFound(await updates.find(trx, params.id));
    if (update.status === 'open') {
      await updates.resolve(trx, update.id);
      await history.record(trx, administrator.login_id, {
        action: 'resolve_update',
        member_id: update.member_id,
        vins: update.vin_number ? [update.vin_number] : [],
        before: { status: 'open' },
        after: { status: 'resolved' },
        note: update.reference,
      });
    }
    return { ...update, status: 'resolved' };
  });
