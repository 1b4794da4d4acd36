import { vettedMember } from '../services/membership.js';
import { submitUpdate } from '../services/updates.js';

export const submit = (context, { session, body, key }) =>
  context.write(async (trx) => submitUpdate(trx, await vettedMember(trx, session), body, key));
