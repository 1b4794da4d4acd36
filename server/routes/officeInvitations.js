import { z } from 'zod';
import { checkEmail, INVITATION_STATUSES, LIMITS } from '#rules';
import * as invitations from '../controllers/officeInvitations.js';
import * as answers from '../schemas/answers.js';
import { importChoices, importReading } from '../schemas/importing.js';
import {
  blankAsAbsent,
  clearable,
  cursor,
  idParam,
  name,
  personSchema,
} from '../schemas/inputs.js';

const { count, shape, string } = answers;
const person = answers.invitee.extend({
  line: count,
  unsure: z.boolean().meta({ description: 'Whether the name could be read another way' }),
});

const listReport = importReading.extend({
  counts: shape({ invited: count, skipped: count, bad: count }),
  reissuable: count.meta({
    description: 'Those of the skipped to whom `reissue` gives a new code',
  }),
  people: z.array(person),
  skipped: z.array(person.extend({ reason: string })),
  invitations: z.array(answers.issuedInvitation),
});

export const officeInvitationRoutes = [
  {
    call: 'GET /admin/invitations',
    summary: 'Invitations, newest first',
    query: z.object({
      status: blankAsAbsent(z.enum(INVITATION_STATUSES)),
      search: blankAsAbsent(name),
      this_week: z
        .stringbool()
        .optional()
        .meta({ description: 'Ended, or ending, within seven days' }),
      cursor: cursor(),
    }),
    answer: answers.page(answers.invitation, {
      reissuable: count.meta({ description: 'How many of them, on all pages, can be reissued' }),
    }),
    handle: invitations.list,
  },
  {
    call: 'POST /admin/invitations',
    summary: `Vouches for an owner. The code works once, for ${LIMITS.invitationDays} days, and is not shown again`,
    body: personSchema({ second_email: clearable(checkEmail, LIMITS.email) }),
    status: 201,
    answer: answers.issuedInvitation,
    handle: invitations.invite,
  },
  {
    call: 'POST /admin/invitations/import',
    summary: 'Previews or invites a member list in CSV, TSV or XLSX. Nobody is invited twice',
    upload: true,
    query: importChoices.extend({
      reissue: z
        .stringbool()
        .default(false)
        .meta({ description: 'Also gives a new code to those who are invited already' }),
    }),
    answer: listReport,
    refusals: ['unreadable_file', 'import_running', 'edit_conflict'],
    handle: invitations.importList,
  },
  {
    call: 'POST /admin/invitations/reissue',
    summary: 'Gives a new code to the open, or expired, invitations that fit the search',
    body: z.strictObject({
      status: z.enum(['open', 'expired']),
      search: blankAsAbsent(name),
      this_week: z.boolean().optional(),
    }),
    answer: answers.list(answers.issuedInvitation),
    handle: invitations.reissueAll,
  },
  {
    call: 'POST /admin/invitations/:id/reissue',
    summary: 'Gives an unused invitation a new code, and its full time again',
    params: idParam,
    answer: answers.issuedInvitation,
    refusals: ['not_found', 'already_used', 'superseded'],
    handle: invitations.reissue,
  },
  {
    call: 'POST /admin/invitations/:id/revoke',
    summary: 'Ends an unused invitation',
    params: idParam,
    refusals: ['not_found', 'already_used'],
    handle: invitations.revoke,
  },
].map((route) => ({ access: 'administrator', ...route }));
