// The import of a member list, for the runner.
import { DECIDING_ACTIONS, inviteAll, loadListCheck, reissue } from '../../services/invitations.js';
import { readPeople } from './people.js';

export { MEMBER_LIST_LAYOUT as layout } from './people.js';

export const outdatedBy = DECIDING_ACTIONS;

const SHOWN = 2000;

export const plan = async (db, table, choices) => {
  const { people, rows } = readPeople(table);
  const check = await loadListCheck(db);
  const [toInvite, skipped, standing] = [[], [], new Set()];
  for (const person of people) {
    const { reason, invitation } = check(person);
    if (invitation) standing.add(invitation);
    if (reason) skipped.push({ ...person, reason });
    else toInvite.push(person);
  }
  const toReissue = choices.reissue ? [...standing] : [];
  return {
    rows,
    shown: [toInvite, toReissue],
    counts: { invited: toInvite.length, skipped: skipped.length },
    report: {
      reissuable: standing.size,
      people: toInvite.toSorted((a, b) => b.unsure - a.unsure).slice(0, SHOWN),
      skipped: skipped.slice(0, SHOWN),
      invitations: [],
    },
    save: async (trx, actor) => ({
      invitations: [
        ...(await reissue(trx, actor, toReissue)),
        ...(await inviteAll(trx, actor, toInvite)),
      ],
    }),
  };
};
