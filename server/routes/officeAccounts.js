import { z } from 'zod';
import * as accounts from '../controllers/officeAccounts.js';
import * as answers from '../schemas/answers.js';
import {
  idParam,
  loginId,
  name,
  newAdministrator,
  newPassword,
  typedPassword,
} from '../schemas/inputs.js';

export const officeAccountRoutes = [
  {
    call: 'POST /admin/login',
    summary: 'Signs an administrator in, for 12 hours',
    access: 'anyone',
    body: z.strictObject({ login_id: loginId, password: typedPassword }),
    answer: answers.token,
    refusals: ['wrong_credentials'],
    handle: accounts.signIn,
  },
  {
    call: 'POST /admin/setup',
    summary: 'Creates the first administrator, with the token from the set-up link',
    access: 'anyone',
    body: newAdministrator.extend({ token: z.string() }),
    status: 201,
    answer: answers.token,
    refusals: ['wrong_link'],
    handle: accounts.setUp,
  },
  { call: 'POST /admin/logout', summary: 'Ends this session', handle: accounts.signOut },
  {
    call: 'POST /admin/password',
    summary: 'Changes the administrator’s own password, and ends their other sessions',
    body: z.strictObject({ current_password: typedPassword, password: newPassword }),
    refusals: ['wrong_password'],
    handle: accounts.changePassword,
  },
  {
    call: 'GET /admin/administrators',
    summary: 'The administrators',
    answer: answers.list(answers.administrator, { you: z.string() }),
    handle: accounts.list,
  },
  {
    call: 'POST /admin/administrators',
    summary: 'Adds an administrator',
    body: newAdministrator,
    status: 201,
    answer: answers.administrator,
    handle: accounts.add,
  },
  {
    call: 'DELETE /admin/administrators/:id',
    summary: 'Removes an administrator, if one who has signed in remains',
    params: idParam,
    refusals: ['not_found', 'last_administrator', 'no_successor'],
    handle: accounts.remove,
  },
  {
    call: 'POST /admin/administrators/:id/reset-code',
    summary: 'Issues a one-time code for another administrator’s forgotten password',
    params: idParam,
    answer: answers.resetCode,
    refusals: ['not_found'],
    handle: accounts.issueResetCode,
  },
  {
    call: 'POST /admin/reset',
    summary: 'Sets an administrator’s password with a one-time code, and signs them in',
    access: 'anyone',
    body: newAdministrator.extend({ code: name }),
    answer: answers.token,
    refusals: ['wrong_code'],
    handle: accounts.resetPassword,
  },
].map((route) => ({ access: 'administrator', ...route }));
