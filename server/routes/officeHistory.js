import { z } from 'zod';
import * as history from '../controllers/officeHistory.js';
import * as answers from '../schemas/answers.js';
import { blankAsAbsent, cursor, name, vinNumber } from '../schemas/inputs.js';

export const officeHistoryRoutes = [
  {
    call: 'GET /admin/history',
    summary: 'The administrators’ actions, newest first, by car or member',
    query: z.object({
      vin_number: blankAsAbsent(vinNumber),
      member_id: blankAsAbsent(name),
      cursor: cursor(),
    }),
    answer: answers.page(answers.historyEntry),
    refusals: ['invalid_number'],
    handle: history.list,
  },
].map((route) => ({ access: 'administrator', ...route }));
