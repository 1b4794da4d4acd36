import { z } from 'zod';
import { checkClubRules, LIMITS } from '#rules';
import * as club from '../controllers/club.js';
import * as answers from '../schemas/answers.js';
import { name, prose } from '../schemas/inputs.js';

export const clubRoutes = [
  {
    call: 'GET /club',
    summary: 'The club’s name, contact and rules',
    access: 'anyone',
    answer: answers.club,
    handle: club.show,
  },
  {
    call: 'GET /health',
    summary: 'Whether the database answers, and memory is up to date with it',
    access: 'anyone',
    answer: z.strictObject({ ok: z.boolean() }),
    refusals: ['unavailable'],
    handle: club.checkHealth,
  },
  {
    call: 'PUT /admin/club',
    summary: 'Sets those of the club’s name, contact and rules that are given',
    access: 'administrator',
    body: z
      .strictObject({ name, contact: name, rules: prose(checkClubRules, LIMITS.clubRules) })
      .partial(),
    answer: answers.club,
    handle: club.edit,
  },
];
