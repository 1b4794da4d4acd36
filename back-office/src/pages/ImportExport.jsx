import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router';
import { LIMITS } from '@owners/rules';
import { client, download } from '../api/client.js';
import { useChange, useData } from '../api/data.js';
import { DialogButton, FormDialog } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { ImportPreview } from '../components/ImportPreview.jsx';
import { Failure, Notice, Page } from '../components/Page.jsx';
import { formatCount } from '../format.js';

const STEPS = { reading: 'Reading the file…', checking: 'Checking the rows…', saving: 'Saving…' };
const MOST_MB = LIMITS.importBytes / 1024 / 1024;

const Progress = ({ uploaded }) => {
  const { data } = useData('/admin/import', null, { refetchInterval: 200 });
  const step = Object.keys(STEPS).indexOf(data?.step);
  return (
    <label className="field" role="status">
      {STEPS[data?.step] ?? 'Sending the file…'}
      <progress max={4} value={step === -1 ? uploaded : step + 1} />
    </label>
  );
};

const DateQuestion = ({ question, onAnswer }) => (
  <Notice tone="waiting">
    {question} Which comes first in this file?{' '}
    <button onClick={() => onAnswer('dmy')}>Day first (31/12)</button>{' '}
    <button onClick={() => onAnswer('mdy')}>Month first (12/31)</button>
  </Notice>
);

const Import = () => {
  const [uploaded, setUploaded] = useState(0);
  const sending = useChange(async ({ file, ...params }) => {
    if (file.size > LIMITS.importBytes) throw new Error(`The file is larger than ${MOST_MB} MB.`);
    setUploaded(0);
    return client.post('/admin/import', file, {
      params,
      onUploadProgress: ({ progress }) => setUploaded(progress),
    });
  });
  const { data: report, variables: { file, date_order } = {}, mutate: send } = sending;
  const preview = (more) => send({ file, date_order, dry_run: true, ...more });
  const choose = ({ target }) => {
    if (target.files[0]) send({ file: target.files[0], dry_run: true });
    // So that the same file, once corrected, can be chosen again.
    target.value = '';
  };
  const savable = report && !report.counts.bad && report.counts.added + report.counts.changed > 0;

  return (
    <section className="card">
      <h2>Import</h2>
      <p>
        Choose a CSV, TSV or XLSX file of up to {MOST_MB} MB, with a heading over each column. Cars
        are matched by number, and empty cells change nothing. You see a preview before anything is
        saved.
      </p>
      <div className="tools">
        <label className="button main">
          Choose a file
          <input
            type="file"
            accept=".csv,.tsv,.txt,.xlsx"
            disabled={sending.isPending}
            onChange={choose}
          />
        </label>
        {file?.name}
      </div>
      {sending.isPending && <Progress uploaded={uploaded} />}
      <Failure
        error={sending.error}
        onRetry={['unreadable_file', 'too_large'].includes(sending.error?.code) ? null : preview}
      />
      {report?.saved && (
        <Notice tone="good">
          Saved: {formatCount(report.counts.added)} added, {formatCount(report.counts.changed)}{' '}
          changed. <Link to="/vehicles">See the vehicles</Link>
        </Notice>
      )}
      {report?.date_question && (
        <DateQuestion
          question={report.date_question}
          onAnswer={(order) => preview({ date_order: order })}
        />
      )}
      {report && !report.saved && !report.date_question && (
        <ImportPreview report={report}>
          {savable && (
            <div className="tools">
              <button
                className="main"
                onClick={() => send({ file, date_order, plan: report.plan })}
              >
                Save to the register
              </button>
            </div>
          )}
        </ImportPreview>
      )}
    </section>
  );
};

const Export = () => {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => download('/admin/export') });
  return (
    <section className="card">
      <h2>Export</h2>
      <p>
        Every car, as a file that opens in Excel and imports again. It holds no members. It also
        shows the headings that an import understands.
      </p>
      <Failure error={error} />
      <div className="tools">
        <button disabled={isPending} onClick={() => mutate()}>
          Download CSV
        </button>
      </div>
    </section>
  );
};

const ConfirmBackup = (dialog) => (
  <FormDialog
    title="Download a backup"
    submitLabel="Download"
    perform={(data) => download('/admin/backup', { method: 'post', data })}
    {...dialog}
  >
    <p>
      It holds every member’s details and private messages, so History records who downloaded it.
      Making and checking it can take a few seconds.
    </p>
    <Field
      label="Your password"
      name="password"
      type="password"
      autoComplete="current-password"
      required
    />
  </FormDialog>
);

const Backup = () => (
  <section className="card">
    <h2>Backup</h2>
    <p>
      The whole database, with members’ details and messages: keep it somewhere private. The server
      also makes one each day, and keeps the last 14.
    </p>
    <div className="tools">
      <DialogButton dialog={ConfirmBackup} label="Download backup" />
    </div>
  </section>
);

export const ImportExport = () => (
  <Page title="Import and export">
    <Import />
    <Export />
    <Backup />
  </Page>
);
