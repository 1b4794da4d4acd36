import { z } from 'zod';
import { checkMessage, LIMITS } from '#rules';
import * as messages from '../controllers/messages.js';
import * as answers from '../schemas/answers.js';
import { cursor, idParam, note, text, vinNumber } from '../schemas/inputs.js';

export const messageRoutes = [
  {
    call: 'GET /messages',
    summary: 'The inbox or the sent messages, newest first',
    query: z.object({ box: z.enum(['inbox', 'sent']).default('inbox'), cursor: cursor() }),
    answer: answers.messageBox,
    handle: messages.listBox,
  },
  {
    call: 'POST /messages',
    summary: 'Sends a message to a VIN: delivered at once, or held until its owner is verified',
    body: z.strictObject({
      target_vin: vinNumber,
      body: text(checkMessage, LIMITS.message),
      sender_vin: vinNumber.nullish(),
    }),
    retries: true,
    status: 201,
    answer: answers.message,
    refusals: ['invalid_number', 'own_vin', 'blocked', 'key_reused', 'daily_limit', 'not_found'],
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
