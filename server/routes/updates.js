import { z } from 'zod';
import {
  checkUpdate,
  LIMITS,
  needsNumber,
  QUEUED_TYPES,
  SUBMITTED_TYPES,
  UPDATE_STATUSES,
} from '#rules';
import * as updates from '../controllers/updates.js';
import * as answers from '../schemas/answers.js';
import { cursor, ids, prose, vinNumber } from '../schemas/inputs.js';

export const updateRoutes = [
  {
    call: 'GET /updates',
    summary: 'The member’s own updates and their answers, newest first',
    query: z.object({
      type: z.enum(QUEUED_TYPES).optional(),
      status: z.enum(UPDATE_STATUSES).optional(),
      cursor: cursor(),
    }),
    answer: answers.page(answers.ownUpdate, { unseen: answers.count }),
    handle: updates.list,
  },
  {
    call: 'POST /updates/seen',
    summary: 'Notes that the member has seen the answers to these updates',
    body: z.strictObject({ ids }),
    handle: updates.markSeen,
  },
  {
    call: 'POST /updates',
    summary: 'Sends the administrator a correction, comment, suggestion or "Add a car" request',
    body: z
      .strictObject({
        type: z.enum(SUBMITTED_TYPES),
        vin_number: vinNumber.nullish(),
        text: prose(checkUpdate, LIMITS.update),
      })
      .refine(({ type, vin_number }) => !needsNumber(type) || vin_number, {
        error: 'required',
        path: ['vin_number'],
      }),
    retries: true,
    status: 201,
    answer: answers.receipt,
    refusals: ['key_reused'],
    handle: updates.submit,
  },
].map((route) => ({ access: 'verified', ...route }));
