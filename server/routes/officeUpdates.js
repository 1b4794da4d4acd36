import { z } from 'zod';
import { UPDATE_STATUSES } from '#rules';
import * as updates from '../controllers/officeUpdates.js';
import * as answers from '../schemas/answers.js';
import { blankAsAbsent, cursor, idParam, note } from '../schemas/inputs.js';

export const officeUpdateRoutes = [
  {
    call: 'GET /admin/updates',
    summary: 'The update queue',
    query: z.object({ status: blankAsAbsent(z.enum(UPDATE_STATUSES)), cursor: cursor() }),
    answer: answers.page(answers.update),
    handle: updates.list,
  },
  {
    call: 'POST /admin/updates/:id/resolve',
    summary: 'Marks a submission as resolved. Its member reads the reply, unless it is a report',
    params: idParam,
    body: z.strictObject({ reply: note }),
    answer: answers.update,
    refusals: ['not_found'],
    handle: updates.resolve,
  },
  {
    call: 'POST /admin/updates/:id/reopen',
    summary: 'Puts a resolved submission back in the queue, without its reply',
    params: idParam,
    answer: answers.update,
    refusals: ['not_found'],
    handle: updates.reopen,
  },
].map((route) => ({ access: 'administrator', ...route }));
