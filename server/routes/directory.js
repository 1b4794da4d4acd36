import { z } from 'zod';
import { checkQuery, LIMITS, PREFERENCES } from '#rules';
import * as directory from '../controllers/directory.js';
import * as answers from '../schemas/answers.js';
import {
  blankAsAbsent,
  cursor,
  idParam,
  name,
  text,
  vinNumber,
  withoutGaps,
} from '../schemas/inputs.js';

const part = blankAsAbsent(name).meta({ description: 'Where one of their cars was last known' });

export const directoryRoutes = [
  {
    call: 'GET /directory',
    summary: 'Verified members by name, place, city and preference, or by VIN',
    access: 'verified',
    query: z
      .object({
        last_name: text(checkQuery, LIMITS.name)
          .optional()
          .meta({ description: 'A last name or a whole name' }),
        country: part,
        region: part,
        city: part,
        lives_in: blankAsAbsent(name).meta({
          description: 'The start of a word of their released city',
        }),
        preference: blankAsAbsent(z.enum(PREFERENCES)),
        vin: vinNumber.optional(),
        cursor: cursor(z.string()),
      })
      .superRefine(withoutGaps),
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
