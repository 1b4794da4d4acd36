import { z } from 'zod';
import { checkProof, LIMITS, readInvitationCode } from '#rules';
import * as joining from '../controllers/joining.js';
import * as answers from '../schemas/answers.js';
import { clearable, newPassword, personSchema, prose } from '../schemas/inputs.js';

const code = z
  .string()
  .max(2000)
  .overwrite(readInvitationCode)
  .meta({ description: 'An invitation’s code, or its link' });

export const joiningRoutes = [
  {
    call: 'POST /members/join-requests',
    summary:
      'Asks to join. Without a good invitation, it needs an email and is pending until verified',
    access: 'anyone',
    body: personSchema({
      password: newPassword,
      proof: clearable(checkProof, LIMITS.proof, prose),
      invitation: code.nullish(),
    }).refine(({ email, invitation }) => email || invitation, {
      error: 'required',
      path: ['email'],
    }),
    retries: true,
    status: 201,
    answer: answers.joinRequest,
    refusals: ['key_reused', 'wrong_code'],
    handle: joining.requestToJoin,
  },
  {
    // A POST, so that the code is in no address and so in no proxy's log.
    call: 'POST /invitations/lookup',
    summary:
      'Whom an open invitation is for, to fill the join form in. It does not use the code up',
    access: 'anyone',
    body: z.strictObject({ code }),
    answer: answers.invitationLookup,
    refusals: ['wrong_code'],
    handle: joining.showInvitation,
  },
];
