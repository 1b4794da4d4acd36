import { fullName, KNOWN_FIELDS } from '@owners/rules';
import { useClub } from '../api/data.js';
import { useImport } from '../api/useImport.js';
import { FIELD_LABELS, formatCount, formatValue, pluralize } from '../format.js';
import { Checkbox } from './Form.jsx';
import {
  BadLines,
  EncodingChoice,
  FileChooser,
  ReadingChoices,
  ReportList,
  SaveButton,
} from './ImportSteps.jsx';
import { MailMerge, saveMailMerge } from './InvitationLinks.jsx';
import { Pill } from './Page.jsx';

const COLUMN_LABELS = {
  first_name: FIELD_LABELS.first_name,
  last_name: FIELD_LABELS.last_name,
  name: 'Whole name',
  email: FIELD_LABELS.email,
  ...Object.fromEntries(KNOWN_FIELDS.map((field) => [field, FIELD_LABELS[field]])),
  vins: FIELD_LABELS.vins,
  second_car: 'Second car',
  third_car: 'Third car',
};

const PERSON = { Line: ({ line }) => line, Name: fullName };
const INVITED = {
  Line: ({ line, unsure }) => (
    <>
      {line} {unsure && <Pill tone="waiting">Check the name</Pill>}
    </>
  ),
  'First name': ({ first_name }) => first_name,
  'Last name': ({ last_name }) => <b>{last_name}</b>,
  'E-mail': ({ email, second_email }) => formatValue([email, second_email].filter(Boolean)),
  Cars: ({ vins }) => vins.join(', '),
  'Other details': (person) => formatValue(KNOWN_FIELDS.flatMap((field) => person[field] ?? [])),
};
const SKIPPED = { ...PERSON, Why: ({ reason }) => reason };

const Preview = ({ importing }) => {
  const { lastReport, choices, choose, error } = importing;
  const { counts, reissuable, people, skipped, column_question } = lastReport;
  const isRead = !error && !column_question;
  const links = counts.invited + (choices.reissue ? reissuable : 0);
  return (
    <>
      <EncodingChoice importing={importing} />
      {isRead && (
        <>
          <p role="status">
            <b>
              {formatCount(counts.invited)} to invite, {formatCount(counts.skipped)} to pass over.
            </b>{' '}
            This is a preview, and nothing is saved yet.
          </p>
          {reissuable > 0 && (
            <Checkbox
              checked={Boolean(choices.reissue)}
              onChange={({ target }) => choose({ reissue: target.checked })}
            >
              Make new links for the {pluralize(reissuable, 'owner')} on this list who already have
              an invitation. Their earlier links stop working.
            </Checkbox>
          )}
        </>
      )}
      <SaveButton importing={importing} obstacles={[links === 0 && 'There is nobody to invite.']}>
        Invite {pluralize(links, 'owner')}
      </SaveButton>
      {isRead && <BadLines importing={importing} />}
      <ReadingChoices importing={importing} labels={COLUMN_LABELS} />
      {isRead && (
        <>
          <ReportList title="To invite" total={counts.invited} items={people} columns={INVITED}>
            {people[0]?.unsure && (
              <p>
                The names that could be read another way come first. To correct one, write it as
                “Last name, First name” in your file. Owners can also correct their name when they
                join.
              </p>
            )}
          </ReportList>
          <ReportList
            title="To pass over"
            total={counts.skipped}
            items={skipped}
            columns={SKIPPED}
          />
        </>
      )}
    </>
  );
};

export const MemberListImport = () => {
  const club = useClub();
  // The file is saved even if the page has been left, since the codes cannot be fetched again.
  const importing = useImport('/admin/invitations/import', ({ invitations }) =>
    saveMailMerge(invitations, club),
  );
  const { lastReport } = importing;
  return (
    <section className="card">
      <h2>Invite your member list</h2>
      <p>
        Choose a CSV or XLSX file with names, e-mail addresses and cars. You see a preview, then get
        a file of links to send. Whoever uses a link is verified for its cars, so list only owners
        you are sure of.
      </p>
      <FileChooser
        importing={importing}
        ifLost="The server’s answer was lost, so the invitations may have been made without your getting their links. Press Retry: if they were made, the preview offers new links for them."
      />
      {lastReport?.invitations.length > 0 && <MailMerge invitations={lastReport.invitations} />}
      {lastReport && !lastReport.saved && <Preview importing={importing} />}
    </section>
  );
};
