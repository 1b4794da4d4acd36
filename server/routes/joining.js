import { z } from 'zod';
import { checkEmail, LIMITS } from '#rules';
import * as joining from '../controllers/joining.js';
import * as answers from '../schemas/answers.js';
import { name, newPassword, text, vinNumbers } from '../schemas/inputs.js';

export const joiningRoutes = [
  {
    call: 'POST /members/join-requests',
    summary: 'Asks to join. The account stays pending until the administrator verifies it',
    access: 'open',
    body: z.strictObject({
      first_name: name,
      last_name: name,
      vins: vinNumbers(1),
      email: text(checkEmail, LIMITS.email),
      password: newPassword,
    }),
    retries: true,
    status: 201,
    answer: answers.joinRequest,
    refusals: ['key_reused'],
    handle: joining.requestToJoin,
  },
];
