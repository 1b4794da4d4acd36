import { z } from 'zod';
import { checkClubRules, LIMITS } from '#rules';
import * as accounts from '../controllers/officeAccounts.js';
import * as administrators from '../models/administrators.js';
import * as answers from '../schemas/answers.js';
import {
  idParam,
  loginId,
  name,
  newAdministrator,
  newPassword,
  text,
  typedPassword,
} from '../schemas/inputs.js';

export const officeAccountRoutes = [
  {
    call: 'POST /admin/login',
    summary: 'Signs an administrator in, for 12 hours',
    access: 'open',
    body: z.strictObject({ login_id: loginId, password: typedPassword }),
    answer: answers.token,
    refusals: ['wrong_credentials'],
    handle: accounts.signIn,
  },
  {
    call: 'POST /admin/setup',
    summary: 'Creates the first administrator, with the token from the set-up link',
    access: 'open',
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
    handle: async ({ db }, { administrator }) => ({
      items: await administrators.all(db),
      you: administrator.id,
    }),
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
    summary: 'Removes an administrator, but never the last',
    params: idParam,
    refusals: ['not_found', 'last_administrator'],
    handle: accounts.remove,
  },
  {
    call: 'PUT /admin/club',
    summary: 'Sets those of the club’s name, contact and rules that are given',
    body: z
      .strictObject({ name, contact: name, rules: text(checkClubRules, LIMITS.clubRules) })
      .partial(),
    answer: answers.club,
    handle: accounts.editClub,
  },
].map((route) => ({ access: 'administrator', ...route }));
