import { z } from 'zod';
import { checkEmail, CONTACT, LIMITS, RELEASABLE_FIELDS } from '#rules';
import * as account from '../controllers/account.js';
import { requestToJoin } from '../services/joining.js';
import { changePassword, resetPassword, signIn, signOut } from '../services/sessions.js';
import * as answers from '../schemas/answers.js';
import * as inputs from '../schemas/inputs.js';

const { loginId, name, newPassword, someOf, typedPassword } = inputs;

const fields = someOf(RELEASABLE_FIELDS).optional();

const releaseChange = z
  .strictObject({ release: fields, withdraw: fields, released: fields })
  .refine(({ release, withdraw, released }) => Boolean(release || withdraw) !== Boolean(released), {
    path: ['released'],
  })
  .refine(({ release = [], withdraw = [] }) => !release.some((field) => withdraw.includes(field)), {
    path: ['release'],
  });

export const accountRoutes = [
  {
    call: 'POST /members/join-requests',
    summary: 'Asks to join. The account stays pending until the administrator verifies it',
    access: 'open',
    body: z.strictObject({
      first_name: name,
      last_name: name,
      vins: inputs.vinNumbers(1),
      email: inputs.text(checkEmail, LIMITS.email),
      password: newPassword,
    }),
    retries: true,
    status: 201,
    answer: answers.joinRequest,
    refusals: ['key_reused'],
    handle: requestToJoin,
  },
  {
    call: 'POST /auth/login',
    summary: 'Signs in with a member ID or an e-mail address',
    access: 'open',
    body: z.strictObject({ login_id: loginId, password: typedPassword }),
    answer: answers.session,
    refusals: ['wrong_credentials', 'suspended'],
    handle: signIn,
  },
  {
    call: 'POST /auth/reset',
    summary: 'Sets a new password with a one-time code, and ends every session',
    access: 'open',
    body: z.strictObject({ login_id: loginId, code: name, password: newPassword }),
    refusals: ['wrong_code'],
    handle: resetPassword,
  },
  { call: 'POST /auth/logout', summary: 'Ends this session', access: 'member', handle: signOut },
  {
    call: 'GET /me',
    summary: 'The member’s own record, unreleased fields included',
    access: 'member',
    answer: answers.member,
    handle: account.show,
  },
  {
    call: 'PATCH /me',
    summary: 'Changes the contact details that are given',
    access: 'member',
    body: z.strictObject(inputs.fieldSchemas(CONTACT)),
    answer: answers.member,
    handle: account.edit,
  },
  {
    call: 'PATCH /me/released',
    summary: 'Releases or withdraws fields; or, with `released` alone, replaces the whole list',
    access: 'member',
    body: releaseChange,
    answer: answers.member,
    handle: account.editReleased,
  },
  {
    call: 'POST /me/password',
    summary: 'Changes the password, and ends the other sessions',
    access: 'member',
    body: z.strictObject({ current_password: typedPassword, password: newPassword }),
    refusals: ['wrong_password'],
    handle: changePassword,
  },
  {
    call: 'DELETE /me',
    summary: 'Erases the account and the messages it sent',
    access: 'member',
    body: z.strictObject({ password: typedPassword }),
    refusals: ['wrong_password'],
    handle: account.erase,
  },
  {
    call: 'DELETE /me/vins/:vin_number',
    summary: 'Gives a car up: "I sold this car"',
    access: 'member',
    params: inputs.vinParam,
    answer: answers.member,
    refusals: ['invalid_number'],
    handle: account.giveUpCar,
  },
];
