import { z } from 'zod';
import { checkProof, LIMITS } from '#rules';
import * as joining from '../controllers/joining.js';
import * as answers from '../schemas/answers.js';
import {
  clearable,
  name,
  newPassword,
  optionalName,
  personSchema,
  prose,
} from '../schemas/inputs.js';

export const joiningRoutes = [
  {
    call: 'POST /members/join-requests',
    summary: 'Asks to join. Without a good invitation, the account is pending until it is verified',
    access: 'open',
    body: personSchema({
      password: newPassword,
      proof: clearable(checkProof, LIMITS.proof, prose),
      invitation: optionalName.meta({
        description: 'An invitation’s code. With one, email is optional',
      }),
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
    access: 'open',
    body: z.strictObject({ code: name }),
    answer: answers.invitationLookup,
    refusals: ['wrong_code'],
    handle: joining.showInvitation,
  },
];
