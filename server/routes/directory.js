import { z } from 'zod';
import { checkQuery, LIMITS } from '#rules';
import * as directory from '../controllers/directory.js';
import * as answers from '../schemas/answers.js';
import { cursor, idParam, text, vinNumber } from '../schemas/inputs.js';

export const directoryRoutes = [
  {
    call: 'GET /directory',
    summary: 'Verified members by last name or by VIN',
    access: 'verified',
    query: z.object({
      last_name: text(checkQuery, LIMITS.name).optional(),
      vin: vinNumber.optional(),
      cursor: cursor(z.string()),
    }),
    answer: answers.directory,
    refusals: ['query_too_short', 'invalid_number'],
    handle: directory.search,
  },
  {
    call: 'GET /members/:id',
    summary: 'A verified member’s name, VINs and released fields',
    access: 'verified',
    params: idParam,
    answer: answers.profile,
    refusals: ['not_found'],
    handle: directory.showProfile,
  },
];
