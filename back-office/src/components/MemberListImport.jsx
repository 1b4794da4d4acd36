import { fullName } from '@owners/rules';
import { useImport } from '../api/useImport.js';
import { FIELD_LABELS, formatCount, formatValue, pluralize } from '../format.js';
import { Checkbox } from './Form.jsx';
import { BadLines, FileChooser, ReadingChoices, ReportList } from './ImportSteps.jsx';
import { MailMerge, saveMailMerge } from './InvitationLinks.jsx';

const COLUMN_LABELS = {
  first_name: FIELD_LABELS.first_name,
  last_name: FIELD_LABELS.last_name,
  name: 'Whole name',
  email: FIELD_LABELS.email,
  vins: FIELD_LABELS.vins,
  second_car: 'Second car',
  third_car: 'Third car',
};

const PERSON = { Line: ({ line }) => line, Name: fullName };
const INVITED = {
  ...PERSON,
  'E-mail': ({ email }) => formatValue(email),
  Cars: ({ vins }) => vins.join(', '),
};
const SKIPPED = { ...PERSON, Why: ({ reason }) => reason };

const Preview = ({ importing }) => {
  const { report, lastReport, choices, choose, error, save } = importing;
  const { counts, reissuable, people, skipped, column_question } = lastReport;
  const isRead = !error && !column_question;
  const links = counts.invited + (choices.reissue ? reissuable : 0);
  return (
    <>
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
          {links > 0 && (!counts.bad || choices.skip_bad) && (
            <div className="tools">
              <button className="main" disabled={!report} onClick={save}>
                Invite {pluralize(links, 'owner')}
              </button>
            </div>
          )}
          <BadLines importing={importing} />
        </>
      )}
      <ReadingChoices importing={importing} labels={COLUMN_LABELS} />
      {isRead && (
        <>
          <ReportList title="To invite" total={counts.invited} items={people} columns={INVITED} />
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
  // Also if the page has been left by then: the codes cannot be had again.
  const importing = useImport('/admin/invitations/import', ({ invitations }) =>
    saveMailMerge(invitations),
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
      {lastReport?.saved && <MailMerge invitations={lastReport.invitations} />}
      {lastReport && !lastReport.saved && <Preview importing={importing} />}
    </section>
  );
};
