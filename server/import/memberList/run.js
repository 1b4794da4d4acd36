import { connect, transact } from '../../models/database.js';
import { Refusal } from '../../refusal.js';
import { inviteAll, loadListCheck, reissue } from '../../services/invitations.js';
import { digest } from '../../tokens.js';
import { listBadLines } from '../reading/rows.js';
import { readSheets } from '../reading/sheets.js';
import { describeTable, findTable } from '../reading/table.js';
import { MEMBER_LIST_LAYOUT, readPeople } from './people.js';

const SHOWN = 2000;

export const runImport = async ({ file, bytes, actor, choices }, onStep) => {
  const sheets = await readSheets(bytes);
  onStep('checking');
  const table = findTable(sheets, MEMBER_LIST_LAYOUT, choices);
  const { people, rows } = readPeople(table);
  const bad = listBadLines(rows);
  const saved = !choices.dry_run && !table.question && (bad.length === 0 || choices.skip_bad);

  const planAndSave = async (db) => {
    const check = await loadListCheck(db);
    const [toInvite, skipped, standing] = [[], [], new Set()];
    for (const person of people) {
      const { reason, invitation } = check(person);
      if (invitation) standing.add(invitation);
      if (reason) skipped.push({ ...person, reason });
      else toInvite.push(person);
    }
    const toReissue = choices.reissue ? [...standing] : [];
    const plan = digest(JSON.stringify([toInvite, toReissue]));
    if (saved && choices.plan && choices.plan !== plan) {
      const message =
        'The members or invitations have changed since the preview. Nobody was invited: preview again.';
      throw new Refusal('edit_conflict', { message });
    }
    if (saved) onStep('saving');
    return {
      saved,
      counts: { invited: toInvite.length, skipped: skipped.length, bad: bad.length },
      reissuable: standing.size,
      people: toInvite.toSorted((a, b) => b.unsure - a.unsure).slice(0, SHOWN),
      skipped: skipped.slice(0, SHOWN),
      bad: bad.slice(0, SHOWN),
      invitations: saved
        ? [...(await reissue(db, actor, toReissue)), ...(await inviteAll(db, actor, toInvite))]
        : [],
      ...describeTable(table),
      plan,
    };
  };

  const db = connect(file);
  try {
    return await (saved ? transact(db, planAndSave) : db.transaction(planAndSave));
  } finally {
    await db.destroy();
  }
};
