// What a member shows to others. A withdrawal always takes effect, and no late request undoes it.
import { RELEASABLE_FIELDS } from '#rules';
import * as members from '../models/members.js';
import * as withdrawals from '../models/withdrawals.js';

/**
 * Gives `{member, outdated}`. A release is `outdated`, and releases nothing, when one of its fields
 * was withdrawn after `expected_version`.
 */
export const changeReleased = async (trx, member, request) => {
  const { release = [], withdraw = [], expected_version = member.released_version } = request;
  const withdrawnSince = await withdrawals.since(trx, member.id, expected_version);
  const outdated = release.some((field) => withdrawnSince.includes(field));
  const shown = [...member.released, ...(outdated ? [] : release)];
  const changes = {
    released: RELEASABLE_FIELDS.filter(
      (field) => shown.includes(field) && !withdraw.includes(field),
    ),
    released_version: member.released_version + 1,
    to_confirm: member.to_confirm.filter((field) => ![...shown, ...withdraw].includes(field)),
  };
  await withdrawals.record(trx, member.id, withdraw, changes.released_version);
  return { member: await members.update(trx, member, changes), outdated };
};
