import { z } from 'zod';
import { CONTACT, RELEASABLE_FIELDS } from '#rules';
import * as account from '../controllers/account.js';
import * as answers from '../schemas/answers.js';
import {
  fieldSchemas,
  newPassword,
  note,
  someOf,
  typedPassword,
  vinParam,
} from '../schemas/inputs.js';

const fields = someOf(RELEASABLE_FIELDS).optional();

const releaseChange = z
  .strictObject({
    release: fields,
    withdraw: fields,
    expected_version: z.int().optional().meta({ description: 'The released_version last seen' }),
  })
  .refine(({ release, withdraw }) => release || withdraw, { error: 'required', path: ['release'] })
  .refine(({ release = [], withdraw = [] }) => !release.some((field) => withdraw.includes(field)), {
    path: ['release'],
  });

export const accountRoutes = [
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
    body: z.strictObject({ ...fieldSchemas(CONTACT), reminders: z.boolean().optional() }),
    answer: answers.member,
    handle: account.edit,
  },
  {
    call: 'PATCH /me/released',
    summary: 'Releases or withdraws fields. A withdrawal is never refused',
    access: 'member',
    body: releaseChange,
    answer: answers.member,
    refusals: ['withdrawn_since'],
    handle: account.editReleased,
  },
  {
    call: 'POST /me/password',
    summary: 'Changes the password, and ends the other sessions',
    access: 'member',
    body: z.strictObject({ current_password: typedPassword, password: newPassword }),
    refusals: ['wrong_password'],
    handle: account.changePassword,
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
    summary: '"I sold this car": gives it up, and puts the sale in the update queue',
    access: 'member',
    params: vinParam,
    body: z.strictObject({ went_to: note }),
    answer: answers.member,
    refusals: ['invalid_number'],
    handle: account.giveUpCar,
  },
];
