// The administrator vets in advance. History names an invitation by its cars alone, since the
// person's details are erased if it goes unused.
import { LIMITS } from '#rules';
import { DAY, fromNow, now } from '../clock.js';
import * as history from '../models/history.js';
import * as invitations from '../models/invitations.js';
import { Refusal } from '../refusal.js';
import { randomId } from '../tokens.js';
import { hashCode, randomCode } from './codes.js';

// Longer than a reset code, since a guess need not name an account and may hit any of thousands.
const CODE_GROUPS = 4;

/** Gives each with its `code`, which is not kept. Those that have an id get a new code under it. */
const issue = async (trx, actor, people, action) => {
  if (people.length === 0) return [];
  const expires_at = fromNow(LIMITS.invitationDays * DAY);
  const issued = people.map(({ id = randomId(), first_name, last_name, email = null, vins }) => ({
    id,
    first_name,
    last_name,
    email,
    vins,
    expires_at,
    code: randomCode(CODE_GROUPS),
  }));
  const created_at = now();
  await invitations.saveAll(
    trx,
    issued.map(({ code, ...invitation }) => ({
      ...invitation,
      created_at,
      code_hash: hashCode(code),
    })),
  );
  await history.record(trx, actor, {
    action,
    vins: issued.flatMap(({ vins }) => vins),
    note: issued.length > 1 ? `${issued.length} invitations` : null,
  });
  return issued;
};

const requireUnused = ({ status }) => {
  if (status === 'used') throw new Refusal('already_used');
};

export const invite = (trx, actor, people) => issue(trx, actor, people, 'invite');

/** Their earlier codes stop working. */
export const reissue = (trx, actor, earlier) => {
  earlier.forEach(requireUnused);
  return issue(trx, actor, earlier, 'reissue_invitation');
};

export const revoke = async (trx, actor, invitation) => {
  requireUnused(invitation);
  if (invitation.status === 'revoked') return;
  await invitations.revoke(trx, invitation.id);
  await history.record(trx, actor, { action: 'revoke_invitation', vins: invitation.vins });
};

export const findByCode = (db, code) => invitations.findOpen(db, hashCode(code));
