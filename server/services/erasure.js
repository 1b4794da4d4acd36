import * as declinedRequests from '../models/declinedRequests.js';
import * as deletions from '../models/deletions.js';
import * as history from '../models/history.js';
import * as members from '../models/members.js';
import { correspondentsOf } from '../models/messages.js';
import { requestScrub } from '../models/scrubbing.js';
import * as updates from '../models/updates.js';
import { announceChange } from './delivery.js';
import { endInvitationsOf } from './invitations.js';

/**
 * Foreign keys do the rest: sessions, cars, blocks, sent messages and their invitations go with the
 * account, while received messages, holdings, updates and reported texts stay without a name.
 */
export const eraseAccount = async (trx, id, who) => {
  await deletions.record(trx, [id], who);
  await history.eraseMember(trx, id);
  await updates.eraseMember(trx, id);
  await members.remove(trx, id);
  await requestScrub(trx);
};

/** Also erases what the club holds on the same person beside it. `who` is `{by_member}`. */
export const eraseMember = async (trx, notify, member, who) => {
  const correspondents = await correspondentsOf(trx, member.id);
  await endInvitationsOf(trx, member);
  await declinedRequests.removeFor(trx, member.email);
  await eraseAccount(trx, member.id, who);
  await announceChange(trx, notify, ...correspondents);
};
