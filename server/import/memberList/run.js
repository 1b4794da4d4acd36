import { fullName } from '#rules';
import { connect, transact } from '../../models/database.js';
import * as invitations from '../../models/invitations.js';
import * as members from '../../models/members.js';
import { Refusal } from '../../refusal.js';
import { invite } from '../../services/invitations.js';
import { digest } from '../../tokens.js';
import { listBadLines } from '../reading/rows.js';
import { readSheets } from '../reading/sheets.js';
import { describeTable, findTable } from '../reading/table.js';
import { MEMBER_LIST_LAYOUT, nameKey, readPeople } from './people.js';

const SHOWN = 2000;

const sameAddress = (a, b) => a.email && a.email.toLowerCase() === b.email?.toLowerCase();

/** Gives a function that finds a person among `records`: by name, with their address or a car. */
const finderOf = (records) => {
  const byName = new Map();
  for (const record of records) {
    const key = nameKey(record);
    if (!byName.has(key)) byName.set(key, []);
    byName.get(key).push(record);
  }
  return (person) =>
    byName
      .get(nameKey(person))
      ?.find(
        (one) =>
          sameAddress(person, one) || one.vins.some((number) => person.vins.includes(number)),
      );
};

const byCar = (records) =>
  new Map(records.flatMap((one) => one.vins.map((number) => [number, one])));

/** Gives a function from a person to why they need no invitation, if they need none. */
const loadReasons = async (db) => {
  const [invited, joined] = [await invitations.all(db), await members.roll(db)];
  const [findInvitation, findMember] = [finderOf(invited), finderOf(joined)];
  const holders = byCar(joined.filter(({ status }) => status !== 'pending'));
  const invitees = byCar(invited.filter(({ status }) => status !== 'used'));
  return (person) => {
    const { vins } = person;
    const [member, invitation] = [findMember(person), findInvitation(person)];
    const promised = vins.find((number) => invitees.get(number)?.status === 'open');
    if (member)
      return member.status === 'pending' ? 'Has asked to join: verify the request' : 'Is a member';
    if (invitation)
      return `Has an invitation (${invitation.status}) for No. ${invitation.vins.join(', ')}`;
    if (vins.length === 0) return 'Has no car';
    if (vins.every((number) => holders.has(number)))
      return `No. ${vins[0]} is held by ${fullName(holders.get(vins[0]))}`;
    return (
      promised && `No. ${promised} is in the invitation to ${fullName(invitees.get(promised))}`
    );
  };
};

export const runImport = async ({ file, bytes, actor, choices }, onStep) => {
  const sheets = await readSheets(bytes);
  onStep('checking');
  const table = findTable(sheets, MEMBER_LIST_LAYOUT, choices);
  const { people, rows } = readPeople(table);
  const bad = listBadLines(rows);
  const saved = !choices.dry_run && !table.question && (bad.length === 0 || choices.skip_bad);

  const planAndSave = async (db) => {
    const reasonAgainst = await loadReasons(db);
    const [toInvite, skipped] = [[], []];
    for (const person of people) {
      const reason = reasonAgainst(person);
      if (reason) skipped.push({ ...person, reason });
      else toInvite.push(person);
    }
    const plan = digest(JSON.stringify(toInvite));
    if (saved && choices.plan && choices.plan !== plan) {
      const message =
        'The members or invitations have changed since the preview. Nobody was invited: preview again.';
      throw new Refusal('edit_conflict', { message });
    }
    if (saved) onStep('saving');
    return {
      saved,
      counts: { invited: toInvite.length, skipped: skipped.length, bad: bad.length },
      people: toInvite.slice(0, SHOWN),
      skipped: skipped.slice(0, SHOWN),
      bad: bad.slice(0, SHOWN),
      invitations: saved ? await invite(db, actor, toInvite) : [],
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
