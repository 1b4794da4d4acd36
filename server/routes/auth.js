import { z } from 'zod';
import * as auth from '../controllers/auth.js';
import * as answers from '../schemas/answers.js';
import { loginId, name, newPassword, typedPassword } from '../schemas/inputs.js';

export const authRoutes = [
  {
    call: 'POST /auth/login',
    summary: 'Signs in with a member ID or an e-mail address',
    access: 'anyone',
    body: z.strictObject({ login_id: loginId, password: typedPassword }),
    answer: answers.session,
    refusals: ['wrong_credentials', 'suspended', 'declined'],
    handle: auth.signIn,
  },
  {
    call: 'POST /auth/reset',
    summary: 'Sets a new password with a one-time code, and ends every session',
    access: 'anyone',
    body: z.strictObject({ login_id: loginId, code: name, password: newPassword }),
    refusals: ['wrong_code'],
    handle: auth.resetPassword,
  },
  {
    call: 'POST /auth/logout',
    summary: 'Ends this session',
    access: 'member',
    handle: auth.signOut,
  },
];
