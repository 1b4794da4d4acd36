import { randomInt } from 'node:crypto';
import { blankRecord, CONTACT } from '#rules';
import { now } from '../clock.js';
import * as credentials from '../models/credentials.js';
import * as members from '../models/members.js';
import { fold } from '../search/fold.js';
import { randomId } from '../tokens.js';

/** Short and memorable, such as harper4821. */
const issueLoginId = async (trx, lastName) => {
  const stem =
    fold(lastName)
      .replace(/[^a-z]/g, '')
      .slice(0, 10) || 'owner';
  for (let tries = 0; ; tries++) {
    // Grows by a digit should a very common name run short of numbers.
    const least = 1000 * 10 ** Math.floor(tries / 10);
    const loginId = `${stem}${randomInt(least, least * 10)}`;
    if ((await credentials.candidates(trx, loginId)).length === 0) return loginId;
  }
};

export const newMember = (details) => ({
  id: randomId(),
  status: 'pending',
  released: [],
  ...blankRecord(CONTACT),
  created_at: now(),
  ...details,
});

export const addApplicant = async (trx, details) => {
  const member = newMember({ ...details, login_id: await issueLoginId(trx, details.last_name) });
  await members.addAll(trx, [member]);
  return member;
};
