// The ways to get an invitation to its owner. The server keeps no code, so each is shown only once.
import dayjs from 'dayjs';
import Papa from 'papaparse';
import { fullName } from '@owners/rules';
import { saveFile } from '../api/client.js';
import { useData } from '../api/data.js';
import { pluralize } from '../format.js';
import { mailto } from './MailLink.jsx';
import { Notice } from './Page.jsx';

// After the #, so that it reaches no log and no referrer.
const linkFor = ({ code }) => `${location.origin}/join#${code}`;
const lastDay = ({ expires_at }) => dayjs(expires_at).format('D MMMM YYYY');

const letter = (invitation, clubName) =>
  [
    `Dear ${fullName(invitation)},`,
    `You are invited to join ${clubName} as the owner of No. ${invitation.vins.join(', ')}:`,
    linkFor(invitation),
    `In the app, you can type this code instead: ${invitation.code}`,
    `It works once, until ${lastDay(invitation)}. Please do not pass it on.`,
  ].join('\r\n\r\n');

export const OneLink = ({ invitation }) => {
  const clubName = useData('/club').data?.name ?? 'the owners directory';
  const mail = { subject: `Your invitation to ${clubName}`, body: letter(invitation, clubName) };
  return (
    <>
      <p className="text">
        <b>{linkFor(invitation)}</b>
      </p>
      <p>
        Send this link to {fullName(invitation)}, or give them the code{' '}
        <b className="date">{invitation.code}</b>. It works once, until {lastDay(invitation)}, and
        is not shown again.
      </p>
      {invitation.email && (
        <p>
          <a href={mailto(invitation.email, mail)}>Write the e-mail to {invitation.email}</a>
        </p>
      )}
    </>
  );
};

export const saveMailMerge = (invitations) => {
  const rows = invitations.map((one) => ({
    first_name: one.first_name,
    last_name: one.last_name,
    email: one.email,
    cars: one.vins.join('; '),
    link: linkFor(one),
    code: one.code,
    valid_until: lastDay(one),
  }));
  // Without the byte order mark, Excel reads UTF-8 as the local code page.
  const csv = `\ufeff${Papa.unparse(rows, { escapeFormulae: true })}\r\n`;
  saveFile(
    new Blob([csv], { type: 'text/csv' }),
    `invitations-${dayjs().format('YYYY-MM-DD')}.csv`,
  );
};

/** The file is saved as soon as it is made. This says so, and offers it again. */
export const MailMerge = ({ invitations }) => (
  <Notice tone="good">
    The links for {pluralize(invitations.length, 'invitation')} are in the file that has just been
    downloaded. Send them with your mail program’s mail merge, then delete the file.{' '}
    <button onClick={() => saveMailMerge(invitations)}>Download it again</button>
  </Notice>
);
