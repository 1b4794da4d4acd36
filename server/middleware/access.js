// Who may make a call. Each gate takes the bearer token, if any, and gives the caller.
import { HOUR } from '../clock.js';
import * as administrators from '../models/administrators.js';
import { Refusal } from '../refusal.js';
import { requireVetted } from '../services/membership.js';
import { renewalDueAt, renewSession } from '../services/sessions.js';
import { digest } from '../tokens.js';

const live = async (authorization, find) => {
  if (!authorization) throw new Refusal('sign_in_required');
  const session = await find(digest(authorization.replace(/^bearer +/i, '')));
  if (!session) throw new Refusal('session_expired');
  return session;
};

/** This is not awaited, since no call should wait for a renewal or fail with it. */
const renewInBackground = (context, session) => {
  if (Date.now() < (session.nextRenewal ?? renewalDueAt(session))) return;
  // Memory drops this copy of the session once the renewal is saved.
  session.nextRenewal = Date.now() + HOUR;
  context
    .write((trx) => renewSession(trx, session))
    .catch((error) => context.log.error(error, 'A session could not be renewed'));
};

const member = async (context, authorization) => {
  const session = await live(authorization, (hash) => context.memory.findSession(hash));
  renewInBackground(context, session);
  return { session };
};

export const gates = {
  /** A token is ignored. */
  anyone: () => ({}),
  /** No token is needed, but one that is sent must be a member's live one. */
  member_optional: (context, authorization) =>
    authorization ? member(context, authorization) : {},
  member,
  verified: async (context, authorization) => {
    const caller = await member(context, authorization);
    requireVetted(caller.session);
    return caller;
  },
  administrator: async ({ db }, authorization) => ({
    administrator: await live(authorization, (hash) => administrators.findSession(db, hash)),
  }),
};
