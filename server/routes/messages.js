import { z } from 'zod';
import { checkMessage, LIMITS } from '#rules';
import * as messages from '../controllers/messages.js';
import * as answers from '../schemas/answers.js';
import { cursor, idParam, ids, name, note, prose, vinNumber } from '../schemas/inputs.js';

const newMessage = z
  .strictObject({
    target_vin: vinNumber.optional(),
    body: prose(checkMessage, LIMITS.message),
    sender_vin: vinNumber.nullish(),
    expected_recipient: name.nullish().meta({ description: 'The id of the owner it is meant for' }),
    reply_to: name
      .optional()
      .meta({ description: 'In place of target_vin: a delivered message, sent or received' }),
  })
  .refine(({ target_vin, reply_to }) => (target_vin === undefined) !== (reply_to === undefined), {
    path: ['target_vin'],
  })
  .refine(({ expected_recipient, reply_to }) => !expected_recipient || !reply_to, {
    path: ['expected_recipient'],
  });

export const messageRoutes = [
  {
    call: 'GET /messages',
    summary: 'The inbox, latest arrival first, or the sent messages, newest first',
    query: z.object({
      box: z.enum(['inbox', 'sent']).default('inbox'),
      from: name
        .optional()
        .meta({ description: 'A member’s id: the inbox from them, even if blocked' }),
      cursor: cursor(),
    }),
    answer: answers.messageBox,
    handle: messages.listBox,
  },
  {
    call: 'POST /messages',
    summary: 'Sends a message to a VIN, where it may be held, or to the other member of a message',
    body: newMessage,
    retries: true,
    status: 201,
    answer: answers.message,
    refusals: [
      'invalid_number',
      'own_vin',
      'blocked',
      'unblock_first',
      'withdrawn',
      'unreachable',
      'recipient_changed',
      'key_reused',
      'daily_limit',
      'not_found',
    ],
    handle: messages.send,
  },
  {
    call: 'GET /messages/:id',
    summary: 'A message that the member sent or received',
    params: idParam,
    answer: answers.message,
    refusals: ['not_found'],
    handle: messages.show,
  },
  {
    call: 'GET /messages/:id/thread',
    summary: 'What has passed between a message’s two members, newest first',
    params: idParam,
    query: z.object({ cursor: cursor() }),
    answer: answers.page(answers.message, { first_unread: answers.maybe }),
    refusals: ['not_found'],
    handle: messages.listThread,
  },
  {
    call: 'DELETE /messages/:id',
    summary: 'Withdraws a sent message that is still held',
    params: idParam,
    refusals: ['not_found', 'already_delivered'],
    handle: messages.withdraw,
  },
  {
    call: 'POST /messages/read',
    summary: 'Marks several received messages as read, and passes over any other id',
    body: z.strictObject({ ids }),
    handle: messages.markAllRead,
  },
  {
    call: 'POST /messages/:id/read',
    summary: 'Marks a received message as read; the first time stands',
    params: idParam,
    answer: answers.message,
    refusals: ['not_found'],
    handle: messages.markRead,
  },
  {
    call: 'POST /messages/:id/report',
    summary: 'Puts a copy of a received message in the update queue',
    params: idParam,
    body: z.strictObject({ reason: note }),
    status: 201,
    answer: answers.receipt,
    refusals: ['not_found'],
    handle: messages.report,
  },
].map((route) => ({ access: 'verified', ...route }));
