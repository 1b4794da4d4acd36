// The server sends no mail, so the administrator tells members that a message is waiting.
import { fullName, LIMITS } from '@owners/rules';
import { client } from '../api/client.js';
import { useChange, useClub } from '../api/data.js';
import { pluralize } from '../format.js';
import { ResultDialog } from './Dialog.jsx';
import { mailto } from './MailLink.jsx';
import { LetterText, placeholders, saveMergeFile } from './MailMerge.jsx';
import { Failure, Notice } from './Page.jsx';

export const canBeReminded = ({ email, reminders }) => email && reminders;

const rowFor = ({ first_name, last_name, email, count }, club) => ({
  first_name,
  last_name,
  email,
  messages: pluralize(count, 'unread message'),
  link: `${club.address}/inbox`,
});

const mailFor = (row, club) => ({
  subject: `A message is waiting for you at ${club.name}`,
  body: [
    `Dear ${fullName(row)},`,
    `You have ${row.messages} from other owners at ${club.name}. You can read and answer here:`,
    row.link,
    'If you would rather not be reminded, turn reminders off under Settings in the app.',
  ].join('\r\n\r\n'),
});

/** Notes the reminders, and gives those of `members` who have not turned them off meanwhile. */
const noteReminders = async (members) => {
  const noted = new Set();
  for (let at = 0; at < members.length; at += LIMITS.waitingPage) {
    const member_ids = members.slice(at, at + LIMITS.waitingPage).map((one) => one.member_id);
    for (const id of (await client.post('/admin/waiting/reminders', { member_ids })).items)
      noted.add(id);
  }
  return members.filter(({ member_id }) => noted.has(member_id));
};

export const RemindOne = ({ member }) => {
  const club = useClub();
  const noting = useChange(noteReminders);
  if (!canBeReminded(member)) return member.reminders ? 'No e-mail address' : 'Reminders are off';
  return (
    <>
      <a
        className="button"
        href={mailto(member.email, mailFor(rowFor(member, club), club))}
        onClick={() => noting.mutate([member])}
      >
        Remind
      </a>
      <Failure error={noting.error} />
    </>
  );
};

export const RemindAll = ({ members, onClose }) => {
  const club = useClub();
  const remind = async () => {
    const rows = (await noteReminders(members)).map((one) => rowFor(one, club));
    if (rows.length === 0) throw new Error('They have all turned reminders off.');
    saveMergeFile('reminders', rows);
    return rows;
  };
  const showLetter = (rows) => (
    <>
      <Notice tone="good">
        The file for {pluralize(rows.length, 'reminder')} has been downloaded. Send them with your
        mail program’s mail merge, then delete the file.
      </Notice>
      <LetterText {...mailFor(placeholders(...Object.keys(rows[0])), club)} />
    </>
  );
  return (
    <ResultDialog
      wide
      title="Remind them all"
      submitLabel="Download the file"
      perform={remind}
      showResult={showLetter}
      onClose={onClose}
    >
      <p>
        You get a mail-merge file and a letter to go with it, and today is noted as the day they
        were reminded. Members with no e-mail address, or with reminders off, are left out.
      </p>
    </ResultDialog>
  );
};
