import { z } from 'zod';
import { LIMITS } from '#rules';
import * as waiting from '../controllers/officeWaiting.js';
import { count, list, maybe, person, shape, string, time } from '../schemas/answers.js';
import { blankAsAbsent, cursor, ids } from '../schemas/inputs.js';

const howMany = shape({ count, oldest_at: time });
const withStatus = person.extend({ status: string }).nullable();

export const officeWaitingRoutes = [
  {
    call: 'GET /admin/waiting',
    summary: `Members with unread messages, and cars with held ones, up to ${LIMITS.waitingPage} of each a page`,
    query: z.object({
      days: blankAsAbsent(z.coerce.number().min(0).max(3650))
        .default(LIMITS.unreadDays)
        .meta({ description: 'How long a message must have been unread' }),
      cursor: cursor(z.tuple([z.string(), z.int()])),
    }),
    answer: shape({
      unread: z.array(
        howMany.extend({
          member_id: string,
          first_name: string,
          last_name: string,
          email: maybe,
          reminders: z.boolean(),
          reminded_at: time.nullable(),
        }),
      ),
      held: z.array(howMany.extend({ vin_number: count, holder: withStatus, invited: withStatus })),
      next: maybe,
    }),
    handle: waiting.list,
  },
  {
    call: 'POST /admin/waiting/reminders',
    summary:
      'Notes a reminder to each of these members, and gives those who have not turned them off',
    body: z.strictObject({ member_ids: ids }),
    answer: list(string),
    handle: waiting.noteReminders,
  },
].map((route) => ({ access: 'administrator', ...route }));
