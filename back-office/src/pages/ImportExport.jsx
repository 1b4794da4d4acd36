import { Link } from 'react-router';
import { download } from '../api/client.js';
import { MOST_MB, useImport } from '../api/useImport.js';
import { DialogButton, FormDialog } from '../components/Dialog.jsx';
import { DownloadButton } from '../components/DownloadButton.jsx';
import { Field } from '../components/Form.jsx';
import { ImportPreview } from '../components/ImportPreview.jsx';
import { FileChooser } from '../components/ImportSteps.jsx';
import { Notice, Page } from '../components/Page.jsx';
import { formatCount } from '../format.js';

const Import = () => {
  const importing = useImport('/admin/import');
  const { lastReport } = importing;
  return (
    <section className="card">
      <h2>Import</h2>
      <p>
        Choose a CSV, TSV or XLSX file of up to {MOST_MB} MB, with a heading over each column. Cars
        are matched by number. An empty cell changes nothing, except in an edited export, where it
        clears the value. You see a preview before anything is saved.
      </p>
      <FileChooser
        importing={importing}
        ifLost="The server’s answer was lost, so the file may have been saved. Press Retry: if the preview has nothing to add or change, it was."
      />
      {lastReport?.saved && (
        <Notice tone="good">
          Saved: {formatCount(lastReport.counts.added)} added,{' '}
          {formatCount(lastReport.counts.changed)} changed.{' '}
          <Link to="/vehicles">See the vehicles</Link>
        </Notice>
      )}
      {lastReport && !lastReport.saved && <ImportPreview importing={importing} />}
    </section>
  );
};

const Export = () => (
  <section className="card">
    <h2>Export</h2>
    <p>
      The file has every car, with your private notes on them. It opens in Excel and imports again.
      Leave its last column as it is, so that an import takes only what you edited.
    </p>
    <div className="tools">
      <DownloadButton path="/admin/export">Download CSV</DownloadButton>
    </div>
  </section>
);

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
      makes its own backups too, but this one would outlive its disk.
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
