import { z } from 'zod';
import { LIMITS, MEMBER_STATUSES } from '#rules';
import * as members from '../controllers/officeMembers.js';
import * as answers from '../schemas/answers.js';
import {
  blankAsAbsent,
  cursor,
  idParam,
  name,
  note,
  typedContact,
  vinNumbers,
} from '../schemas/inputs.js';

const cars = (description) => vinNumbers(0).optional().meta({ description });

const givingCars = {
  transfer: z.boolean().optional(),
  transfer_reason: z
    .enum(['sold', 'mistake'])
    .optional()
    .meta({ description: '`sold` by default. `mistake` also moves that holding’s messages' }),
  hand_on: cars('Cars whose latest deleted holding’s messages go to this member'),
};
const takingCars = {
  take_back: cars('Cars whose last holding by this member was a mistake. Its messages move'),
  give_back: cars('Those of take_back that return to the member they were transferred from'),
};
const asLastSeen = {
  expected_vins: cars('The member’s cars as last seen. If they differ by now, nothing is done'),
  expected_holdings: z.array(z.int()).optional().meta({
    description: 'The ids of the holdings seen. If another would change, nothing is done',
  }),
};

const decision = (route) => ({
  params: idParam,
  answer: answers.member,
  refusals: [
    'not_found',
    'wrong_status',
    ...(route.body?.shape.expected_vins ? ['vin_taken', 'edit_conflict'] : []),
  ],
  ...route,
});

const carsInQuestion = {
  query: z.object({
    vins: z
      .string()
      .transform((list) => [list])
      .pipe(vinNumbers(1)),
  }),
  answer: answers.list(answers.carInQuestion),
  handle: members.listCars,
};

const listFilter = z.object({
  status: blankAsAbsent(z.enum(MEMBER_STATUSES)),
  search: blankAsAbsent(name),
  without_car: z.stringbool().optional(),
});

export const officeMemberRoutes = [
  {
    call: 'GET /admin/members',
    summary: 'Members, each with what a decision about their cars needs',
    query: listFilter.extend({ cursor: cursor(z.union([z.int(), z.string()])) }),
    answer: answers.page(answers.memberWithCars),
    handle: members.list,
  },
  {
    call: 'GET /admin/members/export',
    summary: 'The members that the list would give, as CSV. History records it',
    query: listFilter,
    download: 'text/csv',
    handle: members.exportFile,
  },
  {
    call: 'GET /admin/members/:id',
    summary: 'One member, with their cars and their holdings',
    params: idParam,
    answer: answers.memberInFull,
    refusals: ['not_found'],
    handle: members.show,
  },
  {
    call: 'GET /admin/members/:id/cars',
    summary: 'What giving these cars to the member would involve',
    params: idParam,
    ...carsInQuestion,
  },
  {
    call: 'GET /admin/cars',
    summary: 'Who has, had, claims or is invited for each of these cars',
    ...carsInQuestion,
  },
  decision({
    call: 'POST /admin/members/:id/verify',
    summary: 'Verifies a pending member, and releases the messages held for their cars',
    body: z.strictObject({ note, ...givingCars, ...asLastSeen }),
    handle: members.verify,
  }),
  decision({
    call: 'POST /admin/members/:id/unverify',
    summary: '"Verified in error": makes them pending. take_back defaults to the cars they hold',
    body: z.strictObject({ note, ...takingCars, ...asLastSeen }),
    handle: members.unverify,
  }),
  decision({
    call: 'POST /admin/members/:id/suspend',
    summary: 'Suspends a verified member, and ends their sessions',
    body: z.strictObject({ withdraw_held: z.boolean().optional(), note }),
    handle: members.suspend,
  }),
  decision({
    call: 'POST /admin/members/:id/reinstate',
    summary: 'Lifts a suspension, and releases the messages held meanwhile',
    body: z.strictObject({ note }),
    handle: members.reinstate,
  }),
  decision({
    call: 'PUT /admin/members/:id/vins',
    summary: 'Replaces a member’s cars, or a pending member’s claims',
    body: z.strictObject({ vins: vinNumbers(0), ...givingCars, ...takingCars, ...asLastSeen }),
    handle: members.assignVins,
  }),
  decision({
    call: 'PATCH /admin/members/:id',
    summary: 'Changes a name, contact detail or the private notes. A changed detail is unreleased',
    body: z.strictObject({
      first_name: name.optional(),
      last_name: name.optional(),
      ...typedContact,
      notes: note,
    }),
    answer: answers.member.extend({ notes: answers.maybe }),
    handle: members.edit,
  }),
  decision({
    call: 'POST /admin/members/:id/end',
    summary: 'For an owner who has died or left: frees their cars and suspends them',
    body: z.strictObject({ note, expected_vins: asLastSeen.expected_vins }),
    handle: members.endMembership,
  }),
  decision({
    call: 'POST /admin/members/:id/reject',
    summary: 'Erases a pending request. The applicant reads the reason, if any, when they sign in',
    body: z.strictObject({ reason: note }),
    answer: null,
    handle: members.reject,
  }),
  decision({
    call: 'DELETE /admin/members/:id',
    summary: 'Erases any member',
    answer: null,
    handle: members.remove,
  }),
  decision({
    call: 'POST /admin/members/:id/reset-code',
    summary: `Issues a one-time code for a forgotten password, good for ${LIMITS.resetCodeHours} hours`,
    answer: answers.resetCode,
    handle: members.issueResetCode,
  }),
].map((route) => ({ access: 'administrator', ...route }));
