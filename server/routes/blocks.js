import { z } from 'zod';
import * as blocks from '../controllers/blocks.js';
import * as answers from '../schemas/answers.js';

const blockParam = z.object({ member_id: z.string() });

export const blockRoutes = [
  {
    call: 'GET /me/blocks',
    summary: 'The members whom this member has blocked',
    answer: answers.list(answers.person),
    handle: blocks.list,
  },
  {
    call: 'PUT /me/blocks/:member_id',
    summary: 'Blocks a member',
    params: blockParam,
    refusals: ['not_found'],
    handle: blocks.block,
  },
  {
    call: 'DELETE /me/blocks/:member_id',
    summary: 'Unblocks a member',
    params: blockParam,
    handle: blocks.unblock,
  },
].map((route) => ({ access: 'verified', ...route }));
