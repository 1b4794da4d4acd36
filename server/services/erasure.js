import * as history from '../models/history.js';
import * as members from '../models/members.js';
import { requestScrub } from '../models/scrubbing.js';

/**
 * Foreign keys do the rest: sessions, VINs, blocks and sent messages go with the member, while
 * received messages, submissions and reported texts stay without a name.
 */
export const eraseMember = async (trx, id) => {
  await history.eraseMember(trx, id);
  await members.remove(trx, id);
  await requestScrub(trx);
};
