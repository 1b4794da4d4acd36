import { z } from 'zod';
import { checkUpdate, LIMITS, needsNumber, SUBMITTED_TYPES } from '#rules';
import * as updates from '../controllers/updates.js';
import * as answers from '../schemas/answers.js';
import { prose, vinNumber } from '../schemas/inputs.js';

export const updateRoutes = [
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
