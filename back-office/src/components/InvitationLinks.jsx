// The ways to get an invitation to its owner. The server keeps no code, so each is shown only once.
import dayjs from 'dayjs';
import { QRCodeSVG } from 'qrcode.react';
import { createPortal } from 'react-dom';
import { fullName } from '@owners/rules';
import { useClub } from '../api/data.js';
import { pluralize } from '../format.js';
import { mailto } from './MailLink.jsx';
import { LetterText, placeholders, saveMergeFile } from './MailMerge.jsx';
import { Notice } from './Page.jsx';

const LISTING =
  'Being listed lets other verified owners find you by name or car, and write to you. They see no contact detail unless you release it.';

/** An invitation as a row of the mail-merge file. */
const rowFor = ({ first_name, last_name, email, vins, code, expires_at }, club) => ({
  first_name,
  last_name,
  email,
  cars: vins.join('; '),
  // After the #, so that it reaches no log and no referrer.
  link: `${club.address}/join#${code}`,
  code,
  valid_until: dayjs(expires_at).format('D MMMM YYYY'),
});

const mailFor = (row, club) => ({
  subject: `Your invitation to ${club.name}`,
  body: [
    `Dear ${fullName(row)},`,
    `You are invited to join ${club.name} as the owner of No. ${row.cars}. Open this link, check your details and choose a password:`,
    row.link,
    `In the app, you can type this code instead: ${row.code}`,
    LISTING,
    `The invitation works once, until ${row.valid_until}. Please do not pass it on.`,
  ].join('\r\n\r\n'),
});

const Letter = ({ row, club }) => (
  <article>
    <h1>{club.name}</h1>
    <p>Dear {fullName(row)},</p>
    <p>
      You are invited to join the club’s directory as the owner of No. {row.cars}. {LISTING}
    </p>
    <ol>
      <li>
        Point your phone’s camera at the square, and open the link. Or go to{' '}
        <b>{row.link.split('#')[0]}</b>, choose “I have an invitation code”, and type the code.
      </li>
      <li>Check your details and choose a password. You need no e-mail address.</li>
      <li>Write down the member ID that you are shown. You sign in with it.</li>
    </ol>
    <QRCodeSVG value={row.link} size={180} marginSize={4} level="M" title="The link" />
    <p className="code">{row.code}</p>
    <p>
      The code works once, until {row.valid_until}. Please do not pass it on. If you need help, ask:{' '}
      {club.contact}
    </p>
  </article>
);

/** The letters are in the page, but only a printer shows them. */
const PrintLetters = ({ invitations }) => {
  const club = useClub();
  return (
    <>
      <button onClick={() => print()}>Print {pluralize(invitations.length, 'letter')}</button>
      {createPortal(
        <div className="letters">
          {invitations.map((one) => (
            <Letter key={one.id} row={rowFor(one, club)} club={club} />
          ))}
        </div>,
        document.body,
      )}
    </>
  );
};

const addressesOf = ({ email, second_email }) => [email, second_email].filter(Boolean);

export const OneLink = ({ invitation }) => {
  const club = useClub();
  const row = rowFor(invitation, club);
  const mail = mailFor(row, club);
  return (
    <>
      <p className="text">
        <b>{row.link}</b>
      </p>
      <p>
        Send this link to {fullName(row)}, or give them the code <b className="date">{row.code}</b>.
        It works once, until {row.valid_until}, and is not shown again.
      </p>
      {addressesOf(invitation).map((address) => (
        <p key={address}>
          <a href={mailto(address, mail)}>Write the e-mail to {address}</a>
        </p>
      ))}
      <div className="tools">
        <PrintLetters invitations={[invitation]} />
      </div>
    </>
  );
};

/** One row for each address. Whoever has none gets a row too, so that their code is on file. */
export const saveMailMerge = (invitations, club) =>
  saveMergeFile(
    'invitations',
    invitations.flatMap((one) =>
      (one.email ? addressesOf(one) : [null]).map((email) => rowFor({ ...one, email }, club)),
    ),
  );

/** The file is saved as soon as it is made. This says so, and offers it again. */
export const MailMerge = ({ invitations }) => {
  const byPost = invitations.filter(({ email }) => !email);
  const club = useClub();
  const columns = placeholders(...Object.keys(rowFor(invitations[0], club)));
  return (
    <>
      <Notice tone="good">
        The links for {pluralize(invitations.length, 'invitation')} are in the file that has just
        been downloaded. Send them with your mail program’s mail merge, then delete the file.{' '}
        <button onClick={() => saveMailMerge(invitations, club)}>Download it again</button>
      </Notice>
      {byPost.length > 0 && (
        <Notice tone="waiting">
          Print a letter for each owner with no e-mail address before you leave this page.{' '}
          <PrintLetters invitations={byPost} />
        </Notice>
      )}
      <LetterText {...mailFor(columns, club)} />
    </>
  );
};
