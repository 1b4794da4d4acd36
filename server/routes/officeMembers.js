import { z } from 'zod';
import { LIMITS, MEMBER_STATUSES } from '#rules';
import * as members from '../controllers/officeMembers.js';
import * as answers from '../schemas/answers.js';
import { blankAsAbsent, cursor, idParam, name, note, vinNumbers } from '../schemas/inputs.js';

const transfer = z.boolean().optional();

const cars = (description) => vinNumbers(0).optional().meta({ description });
const take_back = cars('Cars whose messages are held again, unread, for the true owner');
const hand_on = cars('Cars whose messages to a since deleted member go to this one');
const expected_vins = cars(
  'The member’s cars as last seen. If they differ by now, nothing is done',
);

const decision = (route) => ({
  params: idParam,
  answer: answers.member,
  refusals: [
    'not_found',
    'wrong_status',
    ...(route.body?.shape.transfer ? ['vin_taken', 'edit_conflict'] : []),
  ],
  ...route,
});

export const officeMemberRoutes = [
  {
    call: 'GET /admin/members',
    summary: 'Members, each with what a decision about their cars needs',
    query: z.object({
      status: blankAsAbsent(z.enum(MEMBER_STATUSES)),
      search: blankAsAbsent(name),
      without_car: z.stringbool().optional(),
      cursor: cursor(z.union([z.int(), z.string()])),
    }),
    answer: answers.page(answers.memberWithCars),
    handle: members.list,
  },
  {
    call: 'GET /admin/members/:id',
    summary: 'One member, with their cars and how many messages they received for each car',
    params: idParam,
    answer: answers.memberInFull,
    refusals: ['not_found'],
    handle: members.show,
  },
  {
    call: 'GET /admin/members/:id/cars',
    summary: 'What giving these cars to the member would involve',
    params: idParam,
    query: z.object({
      vins: z
        .string()
        .transform((list) => [list])
        .pipe(vinNumbers(1)),
    }),
    answer: answers.list(answers.carInQuestion),
    handle: members.listCars,
  },
  decision({
    call: 'POST /admin/members/:id/verify',
    summary: 'Verifies a pending member, and releases the messages held for their cars',
    body: z.strictObject({ transfer, note, hand_on, expected_vins }),
    handle: members.verify,
  }),
  decision({
    call: 'POST /admin/members/:id/unverify',
    summary: '"Verified in error": makes them pending. take_back defaults to the cars they hold',
    body: z.strictObject({ note, take_back }),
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
    body: z.strictObject({ vins: vinNumbers(0), transfer, take_back, hand_on, expected_vins }),
    handle: members.assignVins,
  }),
  decision({
    call: 'PATCH /admin/members/:id',
    summary: 'Corrects a member’s name',
    body: z.strictObject({ first_name: name.optional(), last_name: name.optional() }),
    handle: members.rename,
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
